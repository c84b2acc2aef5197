import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';

type Cells = (string | number | null | undefined)[];

/** Sends a CSV that spreadsheets open as UTF-8, and in which no cell can start a formula. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  rows: Iterable<Cells> | AsyncIterable<Cells>,
): FastifyReply {
  // Quoting all text keeps it in one cell where a spreadsheet splits at semicolons or tabs.
  const csv = stringify({
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
  });
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(rows).compose(csv));
}

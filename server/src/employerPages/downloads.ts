import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

export type CsvRow = (string | number | null | undefined)[];

// Quoting keeps a text in one cell where a spreadsheet splits at semicolons or tabs.
const FORMAT = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[;\t\r\n]/ };

async function* csvChunks(headings: string[], batches: AsyncIterable<CsvRow[]> | []): AsyncGenerator<string> {
  yield stringify([headings], { ...FORMAT, bom: true });
  for await (const rows of batches) yield stringify(rows, FORMAT);
}

/** Sends a CSV that spreadsheets open as UTF-8, and in which no cell can start a formula. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  headings: string[],
  batches?: AsyncIterable<CsvRow[]>,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(csvChunks(headings, batches ?? []), { objectMode: false }));
}

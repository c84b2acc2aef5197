import { CsvError, parse } from 'csv-parse/sync';
import { Refusal } from '../../refusal';
import { HEAD_ROWS, type RowVisitor, type Sheet } from './cells';
import { unreadable } from './limits';

/** Commas come last: files with another separator have them in names and amounts. */
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*$/i;
const HEAD_BYTES = 512 * 1024;

export type Decode = (bytes: Buffer) => string;

interface Splitting {
  decode: Decode;
  delimiter: string;
  from_line?: number;
  to?: number;
}

/** Each cell becomes text by itself, so a stray byte harms no other. After a byte order mark the parser gives text. */
function visitRows(bytes: Buffer, { decode, ...splitting }: Splitting, visit: RowVisitor): void {
  let row = 0;
  try {
    parse(bytes, {
      ...splitting,
      bom: true,
      encoding: null,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: (cells: (string | Buffer)[]) =>
        void visit(
          cells.map((cell) => (typeof cell === 'string' ? cell : decode(cell))),
          (row += 1),
        ),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${row + 1} never ends. Look there for a quotation mark that is not closed.`);
  }
}

function firstRows(bytes: Buffer, splitting: Splitting): string[][] {
  const rows: string[][] = [];
  try {
    visitRows(bytes.subarray(0, HEAD_BYTES), { to: HEAD_ROWS, ...splitting }, (cells) =>
      rows.push(cells as string[]),
    );
  } catch (error) {
    // A wrong separator can break the quoting. With the right one, reading the whole file reports it.
    if (!(error instanceof Refusal)) throw error;
  }
  return rows;
}

/** The text as each possible separator would split it, the likeliest first. */
export function textSheets(bytes: Buffer, decode: Decode): Sheet[] {
  const opening = firstRows(bytes.subarray(0, 1024), { decode, delimiter: ',' }).map((cells) => cells.join());
  if (opening.join().replace(/[\P{Cc}\s]/gu, '').length > opening.join().length / 20)
    throw unreadable('This is not a table. Save it as an Excel workbook (.xlsx) or as CSV UTF-8.');
  const declared = SEPARATOR_LINE.exec(opening[0] ?? '')?.[1];
  const splittings = declared
    ? [{ decode, delimiter: declared, from_line: 2 }]
    : SEPARATORS.map((delimiter) => ({ decode, delimiter }));
  const splitRows = ({ head }: Sheet): number => head.filter((row) => row.length > 1).length;
  return splittings
    .map((splitting): Sheet => ({
      head: firstRows(bytes, splitting),
      visitRows: (visit) => visitRows(bytes, splitting, visit),
    }))
    .sort((one, other) => splitRows(other) - splitRows(one));
}

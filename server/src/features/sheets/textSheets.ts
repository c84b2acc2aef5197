import { isUtf8 } from 'node:buffer';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { analyse } from 'chardet';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { Refusal } from '../../refusal';
import { HEAD_ROWS, type Sheet } from './cells';
import { unreadable } from './limits';

/** Commas come last: files with another separator have them in names and amounts. */
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)/i;
const CHUNK_BYTES = 32 * 1024;
const MAX_CHUNKS_IN_A_ROW = 8;

function encodingOf(bytes: Buffer): 'utf-16le' | 'utf-16be' | 'utf-8' | 'windows-1252' {
  const likeliest = analyse(bytes.subarray(0, 1024)).find(
    ({ name, confidence }) => name.startsWith('UTF-16') && confidence > 50,
  );
  if (likeliest) return likeliest.name === 'UTF-16LE' ? 'utf-16le' : 'utf-16be';
  return isUtf8(bytes) ? 'utf-8' : 'windows-1252';
}

function* decodedChunks(bytes: Buffer, encoding: ReturnType<typeof encodingOf>): Generator<string> {
  const decoder = iconv.getDecoder(encoding);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const text = decoder.write(bytes.subarray(start, start + CHUNK_BYTES));
    yield start === 0 ? text.replace(SEPARATOR_LINE, '') : text;
  }
}

async function* rowBatches(chunks: Iterable<string>, separator: string): AsyncGenerator<string[][]> {
  const parser = parse({
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  const rows: string[][] = [];
  let rowCount = 0;
  parser.on('data', (row: string[]) => {
    rows.push(row);
    rowCount += 1;
  });
  const outcome = finished(parser).catch((error: unknown) => error);
  const brokenRow = (): Refusal =>
    unreadable(`Row ${rowCount + 1} never ends. Look there for a quotation mark that is not closed.`);

  let chunksInRow = 0;
  for (const chunk of chunks) {
    parser.write(chunk);
    await setImmediate();
    chunksInRow = rows.length > 0 ? 0 : chunksInRow + 1;
    if (chunksInRow > MAX_CHUNKS_IN_A_ROW) throw brokenRow();
    yield rows.splice(0);
  }
  parser.end();
  const failure = await outcome;
  yield rows;
  if (failure) throw failure instanceof CsvError ? brokenRow() : failure;
}

async function firstRows(batches: AsyncIterable<string[][]>): Promise<string[][]> {
  const rows: string[][] = [];
  try {
    for await (const batch of batches) {
      if (rows.push(...batch.slice(0, HEAD_ROWS)) >= HEAD_ROWS) break;
    }
  } catch (error) {
    // A wrong separator can break the quoting. With the right one, reading the whole file reports it.
    if (!(error instanceof Refusal)) throw error;
  }
  return rows.slice(0, HEAD_ROWS);
}

/** The text as each possible separator would split it, the likeliest first. */
export async function textSheets(bytes: Buffer): Promise<Sheet[]> {
  const encoding = encodingOf(bytes);
  const opening = iconv.decode(bytes.subarray(0, 1024), encoding);
  if (opening.replace(/[\P{Cc}\s\0]/gu, '').length > opening.length / 20) {
    throw unreadable('This is not a table. Upload a CSV file or an Excel workbook (.xlsx).');
  }
  const declared = SEPARATOR_LINE.exec(opening)?.[1];
  const sheets = await Promise.all(
    (declared ? [declared] : SEPARATORS).map(async (separator): Promise<Sheet> => {
      const batches = (): AsyncIterable<string[][]> => rowBatches(decodedChunks(bytes, encoding), separator);
      return { head: await firstRows(batches()), batches };
    }),
  );
  const splitRows = ({ head }: Sheet): number => head.filter((row) => row.length > 1).length;
  return sheets.sort((one, other) => splitRows(other) - splitRows(one));
}

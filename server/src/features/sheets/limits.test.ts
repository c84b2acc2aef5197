import { describe, expect, it } from 'vitest';
import { MAX_FILE_BYTES, MAX_ROWS } from './limits';
import { readOffThread } from './offThread';
import { sampleFile, workbook } from './testing/sampleFiles';

const read = (file: Buffer | string) =>
  readOffThread({ kind: 'payroll', date: '2027-01-08', bytes: Buffer.from(file) }).then(
    ({ content }) => content.rows.length,
    (error) => error.code ?? error,
  );
const people = (count: number) => Array.from({ length: count }, (_, index) => [`E${index}`, 912.4]);
const csv = (count: number, filler = '') =>
  [['ID', 'Net'], ...people(count)].map((cells) => cells.join() + filler).join('\n');

describe("limits, within the worker's heap", { timeout: 180_000 }, () => {
  it('reads the most rows in nearly the most bytes', async () => {
    expect(await read(csv(MAX_ROWS, `,${'filler '.repeat(34)}`))).toBe(MAX_ROWS);
  });

  it('reads the most rows from a workbook, while this thread goes on', async () => {
    const reading = read(workbook({ Pay: [['ID', 'Net'], ...people(MAX_ROWS)] }));
    expect(await Promise.race([reading, read(csv(3))])).toBe(3);
    expect(await reading).toBe(MAX_ROWS);
  });

  it('reads past a note in the last column, or in the last corner', async () => {
    const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const inCorner = workbook({ Pay: [['ID', 'Net'], ...people(2)] }, (xml) =>
      xml.replace('</sheetData>', corner),
    );
    expect(await Promise.all([sampleFile('stray-cell.xlsx'), inCorner].map(read))).toEqual([1000, 2]);
  });

  it.each([
    ['one row too many', () => csv(MAX_ROWS + 1)],
    ['one byte too many', () => Buffer.alloc(MAX_FILE_BYTES + 1, 'a')],
    ['a workbook that unzips to too much', () => workbook({ Pay: ' '.repeat(MAX_FILE_BYTES) })],
    ['a row with more cells than the heap holds', () => `ID,Net\n1,2\n${','.repeat(MAX_FILE_BYTES - 20)}`],
  ])('refuses %s', async (_, file) => {
    expect(await read(file())).toBe('TOO_LARGE');
  });
});

import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { workbook } from '../payroll/testing/sampleFiles';
import { MAX_FILE_BYTES, MAX_ROWS } from './limits';

const READER = `
import { readFileSync } from 'node:fs';
import { readPayrollFile } from ${JSON.stringify(new URL('readFile.ts', import.meta.url).href)};
let turns = 0;
setInterval(() => (turns += 1), 1).unref();
const outcome = await readPayrollFile(readFileSync(process.argv[1]), '2027-01-08').then(
  ({ content }) => ({ rows: content.rows.length, servedOthers: turns > 20 }),
  ({ code }) => ({ code }),
);
console.log(JSON.stringify(outcome));
`;

async function readUnderMemoryCap(file: Buffer | string) {
  const folder = await mkdtemp(join(tmpdir(), 'payroll-limits-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'file'), file);
  const flags = ['--max-old-space-size=300', '--import=tsx', '--input-type=module'];
  const { stdout } = await promisify(execFile)(process.execPath, [
    ...flags,
    '-e',
    READER,
    join(folder, 'file'),
  ]);
  return JSON.parse(stdout);
}

const people = (count: number) => Array.from({ length: count }, (_, index) => [`E${index}`, 912.4]);
const csv = (count: number, filler = '') =>
  `ID,Net${filler}\n${people(count)
    .map((cells) => cells.join() + filler)
    .join('\n')}`;

describe('limits, with 300 MB of heap', { timeout: 180_000 }, () => {
  it('reads the most rows in nearly the most bytes', async () => {
    expect(await readUnderMemoryCap(csv(MAX_ROWS, ',some filler'.repeat(20)))).toEqual({
      rows: MAX_ROWS,
      servedOthers: true,
    });
  });

  it('reads the most rows from a workbook', async () => {
    const file = workbook({ Pay: [['ID', 'Net'], ...people(MAX_ROWS)] });
    expect(await readUnderMemoryCap(file)).toEqual({ rows: MAX_ROWS, servedOthers: true });
  });

  it.each([
    ['one row too many', () => csv(MAX_ROWS + 1)],
    ['one byte too many', () => Buffer.alloc(MAX_FILE_BYTES + 1, 'a')],
    ['a workbook that unzips to too much', () => workbook({ Pay: ' '.repeat(MAX_FILE_BYTES) })],
    [
      'a workbook with a stray cell in its last corner',
      () => workbook({ Pay: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    ],
  ])('refuses %s', async (_, file) => {
    expect(await readUnderMemoryCap(file())).toEqual({ code: 'TOO_LARGE' });
  });

  it('refuses one endless row', async () => {
    expect(await readUnderMemoryCap(Buffer.alloc(MAX_FILE_BYTES, ','))).toEqual({ code: 'FILE_UNREADABLE' });
  });
});

import fs from 'node:fs';
import path from 'node:path';
import * as sheets from '@e965/xlsx';
import { operatorDay } from '@wallet/server/basics';
import {
  addFundedEmployer,
  type Answer,
  atOnce,
  Backstage,
  bodyOf,
  type Client,
  newStorage,
  ROOT,
  send,
  startSandboxProcess,
} from '@wallet/testkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { timeMs, type Trouble, waitsDuring } from './figures';
import { type Server, statusOf, transfer, WAGES } from './site';

const DOCUMENTED_HEAP = { NODE_OPTIONS: '--max-old-space-size=512' };
const ROWS_IN_A_MEGABYTE = 21_000;

function review(clerk: Client, body: Buffer): Promise<Answer> {
  return clerk.attempt('POST /admin/api/imports', {
    query: { kind: 'payroll', payDate: operatorDay(new Date()) },
    body,
  });
}

async function memoryMb({ metricsUrl }: Server): Promise<number> {
  const { text } = await send(metricsUrl, { route: 'GET /metrics' });
  return Math.round(Number(/^process_resident_memory_bytes (\d+)/m.exec(text)?.[1]) / 2 ** 20);
}

function withoutLastColumn(workbook: Buffer): Buffer {
  const parts = Object.entries(unzipSync(workbook)).map(([name, bytes]) => [
    name,
    strToU8(strFromU8(bytes).replace(/<c r="XFD\d+".*?<\/c>|<dimension [^>]*>/g, '')),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(parts)));
}

const strayCell: Trouble = {
  alone: true,
  async run(site) {
    const server = await site.serve(DOCUMENTED_HEAP);
    const [ana, clerk] = [await server.backstage.newUser(WAGES), await server.backstage.administrator()];
    const file = fs.readFileSync(path.join(ROOT, 'server/test-data/payroll/stray-cell.xlsx'));
    const readMs = (bytes: Buffer): Promise<number> => timeMs(() => review(clerk, bytes).then(bodyOf));
    await readMs(withoutLastColumn(file));
    const [calmMs, calmMb] = [await readMs(withoutLastColumn(file)), await memoryMb(server)];
    let troubledMs = 0;
    const waits = await waitsDuring({ 'An approval': await site.tillFor(ana, server) }, 500, async () => {
      troubledMs = await readMs(file);
    });
    return [
      { what: 'Reading it, ms', undisturbed: calmMs, troubled: troubledMs, must: 2 * calmMs + 200 },
      {
        what: 'Memory afterwards, MB',
        undisturbed: calmMb,
        troubled: await memoryMb(server),
        must: calmMb + 100,
      },
      ...waits,
    ];
  },
};

const manyUploads: Trouble = {
  alone: true,
  async run(site, sized) {
    const server = await site.serve(DOCUMENTED_HEAP);
    await addFundedEmployer(site.db, { code: 'OTHER' });
    const ana = await server.backstage.newUser(WAGES);
    const clerks = [await server.backstage.administrator(), await server.backstage.administrator('OTHER')];
    const rows = Array.from({ length: sized(ROWS_IN_A_MEGABYTE) }, (_, row) => [
      `E${row}`,
      `Ana ${row}`,
      100 + row / 100,
    ]);
    const book = sheets.utils.book_new(
      sheets.utils.aoa_to_sheet([['Employee ID', 'Name', 'Net Pay'], ...rows]),
    );
    const file = sheets.write(book, { type: 'buffer', bookType: 'xlsx', compression: true }) as Buffer;

    const calmMb = await memoryMb(server);
    let [mostMb, answers] = [calmMb, [] as Answer[]];
    const acts = {
      'An approval': await site.tillFor(ana, server),
      'A scrape': async () => (mostMb = Math.max(await memoryMb(server), mostMb)),
    };
    const waits = await waitsDuring(acts, 1000, async () => {
      answers = await atOnce(24, (turn) => review(clerks[turn % 2] as Client, file));
    });
    const answered = answers.filter(({ status }) => status === 200 || status === 429).length;
    const what = `Uploads of ${Math.round(file.length / 1024)} KB read, or told to wait`;
    return [
      { what, undisturbed: 24, troubled: String(answered), must: '24' },
      { what: 'Most memory, MB', undisturbed: calmMb, troubled: mostMb },
      {
        what: '/health afterwards',
        undisturbed: '200',
        troubled: await statusOf(server.url, '/health'),
        must: '200',
      },
      ...waits,
    ];
  },
};

const embeddedRoster: Trouble = {
  async run(site, sized) {
    const storage = await newStorage('employers', 'embedded');
    site.onClose(() => storage.remove());
    const backstage = new Backstage('', '');
    site.onClose((await startSandboxProcess(storage, backstage)).kill);
    const [ana, luis] = [await backstage.newUser(WAGES), await backstage.newUser(WAGES)];
    const rows = Array.from({ length: sized(200_000) }, (_, row) => `R${row},Ana Torres,1988-04-19`);
    const roster = ['Employee ID,Name,Date of Birth', ...rows].join('\n');
    const acts = { Balances: ana.balances, 'A transfer': transfer(luis, ana) };
    return waitsDuring(acts, 1000, () => backstage.post({ kind: 'roster' }, roster));
  },
};

export const FILES: Record<string, Trouble> = {
  'embedded-roster': embeddedRoster,
  'stray-cell': strayCell,
  'many-uploads': manyUploads,
};

import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { type Cell, HEAD_ROWS, type Sheet } from './cells';
import { unreadable, MAX_FILE_BYTES, tooLarge } from './limits';

const WORKER_HEAP_MB = 400;
const WORKER_TIMEOUT_MS = 60_000;

/**
 * The library reads a workbook in one blocking call, so it gets a thread with its own memory limit. The source is
 * text so that it is the same in the bundle. The archive is unpacked to its declared sizes and packed again, so
 * the library never sees more than was counted. Rows come back as JSON, to be parsed a batch at a time.
 * The library knows the 1904 calendar only as Excel marks it, with "1"; LibreOffice writes "true".
 */
const WORKER_SOURCE = `
const { parentPort, workerData } = require('node:worker_threads');
const { unzipSync, zipSync } = require(workerData.zipLibrary);
const readWorkbook = require(workerData.workbookLibrary);

function plainCell(cell) {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? '#DATE' : cell.toISOString().slice(0, 10);
  return typeof cell === 'boolean' ? String(cell) : (cell ?? '');
}

async function read() {
  let unzippedBytes = 0;
  const parts = unzipSync(workerData.bytes, {
    filter: ({ name, size, originalSize }) =>
      (unzippedBytes += Math.max(size, originalSize)) <= workerData.maxBytes && /\\.(xml|rels)$/.test(name),
  });
  if (unzippedBytes > workerData.maxBytes) return null;
  const xmlOf = (name) => Buffer.from(parts[name] ?? []).toString();
  const workbook = xmlOf('xl/workbook.xml').replace('date1904="true"', 'date1904="1"');
  parts['xl/workbook.xml'] = Buffer.from(workbook);
  const countsFrom1904 = workbook.includes('date1904="1"') || undefined;
  const looks = {
    hasHiddenRows: Object.keys(parts).some((name) => /<(?:\\w+:)?row [^<>]*hidden="[1t]/.test(xmlOf(name))),
    numberFormats: xmlOf('xl/styles.xml').match(/(?<= formatCode=")[^"]*/g) ?? [],
  };
  const archive = Buffer.from(zipSync(parts, { level: 0 }).buffer);
  const sheets = await readWorkbook(archive, { parseNumber: (stored) => ({ stored, countsFrom1904 }) });
  // A sheet that is only a chart has no data.
  return sheets.map(({ sheet, data = [] }) => ({
    name: sheet,
    looks,
    batches: Array.from({ length: Math.ceil(data.length / 1000) }, (_, batch) =>
      JSON.stringify(data.slice(batch * 1000, (batch + 1) * 1000).map((row) => row.map(plainCell))),
    ),
  }));
}

read().then((sheets) => parentPort.postMessage(sheets));
`;

interface PackedSheet {
  name: string;
  looks: Sheet['looks'];
  batches: string[];
}

async function readInWorker(bytes: Buffer): Promise<PackedSheet[] | null> {
  const { resolve } = createRequire(import.meta.url);
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
    workerData: {
      bytes,
      maxBytes: MAX_FILE_BYTES,
      zipLibrary: resolve('fflate'),
      workbookLibrary: resolve('read-excel-file/node'),
    },
  });
  try {
    const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) });
    return sheets as PackedSheet[] | null;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR')
      throw tooLarge('The workbook has too many cells');
    throw unreadable('The workbook is damaged or incomplete. Open it and save it again, as .xlsx or CSV.');
  } finally {
    await worker.terminate();
  }
}

export async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await readInWorker(bytes);
  if (!sheets) throw tooLarge('The workbook is larger than 50 MB once unzipped');
  const unpack = (batch = '[]'): Cell[][] => JSON.parse(batch) as Cell[][];
  return sheets.map(({ name, looks, batches }) => ({
    name,
    looks,
    head: unpack(batches[0]).slice(0, HEAD_ROWS),
    async *batches(): AsyncGenerator<Cell[][]> {
      for (const batch of batches) yield await setImmediate(unpack(batch));
    },
  }));
}

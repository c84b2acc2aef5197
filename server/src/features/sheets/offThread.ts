import { isUtf8 } from 'node:buffer';
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Refusal } from '../../refusal';
import type { WorkerMessage } from './fileWorker';
import type { FileKind } from './headings';
import { tooLarge } from './limits';
import { type FileReading, type FileToRead, readSheets } from './readFile';
import { whyUnread, workbookFormatOf } from './signatures';
import { textSheets } from './textSheets';

const WORKER_HEAP_MB = 512;
const WORKER_TIMEOUT_MS = 120_000;
/** A few hundred rows of text, which take less to read than a process takes to start. */
const SMALL_TEXT_BYTES = 16 * 1024;

/** Such as a form's one row. It needs none of the worker's libraries, and waits behind no large file. */
export function isSmallText(bytes: Buffer): boolean {
  return bytes.length <= SMALL_TEXT_BYTES && isUtf8(bytes) && !workbookFormatOf(bytes) && !whyUnread(bytes);
}

/** In the built package the worker is a script beside this one. In a checkout it is TypeScript, like this file. */
function workerScript(): { url: URL; loader: string[] } {
  const extension = extname(import.meta.url);
  const tsx = (): string => pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  return {
    url: new URL(`fileWorker${extension}`, import.meta.url),
    loader: extension === '.ts' ? ['--import', tsx()] : [],
  };
}

/** A process, not a thread: its heap has its own limit whatever the server's is, and it alone dies of passing it. */
function readInWorker<Kind extends FileKind>(file: FileToRead<Kind>): Promise<FileReading<Kind>> {
  const { url, loader } = workerScript();
  const worker = fork(url, {
    execArgv: [...loader, `--max-old-space-size=${WORKER_HEAP_MB}`],
    env: { TZ: 'UTC' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: WORKER_TIMEOUT_MS,
  });
  const lists: Record<string, unknown[]> = {};
  let complaint = '';
  worker.stderr?.on('data', (text: Buffer) => (complaint = (complaint + String(text)).slice(0, 4000)));
  return new Promise((resolve, reject) => {
    worker.on('message', (message: WorkerMessage) => {
      if ('list' in message) (lists[message.list] ??= []).push(...message.items);
      else if ('refusal' in message) reject(new Refusal(message.refusal.code, message.refusal.message));
      else {
        const { layout, content } = message.reading;
        resolve({ layout, content: content && { ...content, ...lists } } as FileReading<Kind>);
      }
    });
    worker.on('error', reject);
    worker.on('close', () =>
      reject(
        worker.killed || complaint.includes('out of memory')
          ? tooLarge('The file has too many cells')
          : new Error(`The file worker ended without an answer: ${complaint}`),
      ),
    );
    worker.send(file);
  });
}

/** Reads a file without holding up the serving thread or filling its heap. */
export async function readOffThread<Kind extends FileKind>(
  file: FileToRead<Kind>,
): Promise<FileReading<Kind>> {
  return isSmallText(file.bytes) ? readSheets(textSheets(file.bytes, String), file) : readInWorker(file);
}

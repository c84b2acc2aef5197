// A process that reads the one file that its parent sends, answers in parts, and ends.
import type { ErrorBody } from '@wallet/core/contract';
import { Refusal } from '../../refusal';
import { openSheets } from './formats';
import { type FileReading, type FileToRead, readSheets } from './readFile';

/** The parts of the content's long lists come first, so that the parent never has much to take in at once. */
export type WorkerMessage =
  { list: string; items: unknown[] } | { reading: FileReading } | { refusal: ErrorBody };

const ITEMS_PER_MESSAGE = 2000;

const send = (message: WorkerMessage): Promise<unknown> =>
  new Promise((sent) => process.send?.(message, sent));

async function answer(file: FileToRead): Promise<void> {
  try {
    const reading = readSheets(await openSheets(file.bytes), file);
    for (const [list, items] of Object.entries(reading.content ?? {})) {
      if (!Array.isArray(items)) continue;
      const all = items.splice(0);
      for (let start = 0; start < all.length; start += ITEMS_PER_MESSAGE)
        await send({ list, items: all.slice(start, start + ITEMS_PER_MESSAGE) });
    }
    await send({ reading });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await send({ refusal: error.body });
  }
}

process.once('message', (file: FileToRead) => void answer(file).then(() => process.exit()));

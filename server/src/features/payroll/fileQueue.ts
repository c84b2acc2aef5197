import { MAX_UPLOAD_BYTES } from '@wallet/core/limits';
import PQueue from 'p-queue';
import { Refusal } from '../../refusal';
import { isSmallText } from '../sheets/offThread';

const FILES_AT_ONCE = 2;
const LONGEST_WAIT_MS = 120_000;
const ROOM_BYTES = 5 * MAX_UPLOAD_BYTES;
/** Two of the largest files, each in a form. */
const EMPLOYER_ROOM_BYTES = 2.1 * MAX_UPLOAD_BYTES;

const toldToWait = (): Refusal =>
  new Refusal('RATE_LIMITED', 'Other files are being read. Send this one again in a minute.', {
    retryAfterSeconds: 60,
  });

class Room {
  private readonly heldBytes = new Map<string, number>();

  /** Gives the function that frees it. */
  reserve(employerId: string, bytes: number): () => void {
    const heldBy = (): number => this.heldBytes.get(employerId) ?? 0;
    const heldByAll = [...this.heldBytes.values()].reduce((sum, held) => sum + held, 0);
    if (heldBy() + bytes > EMPLOYER_ROOM_BYTES || heldByAll + bytes > ROOM_BYTES) throw toldToWait();
    this.heldBytes.set(employerId, heldBy() + bytes);
    return () => {
      if (heldBy() > bytes) this.heldBytes.set(employerId, heldBy() - bytes);
      else this.heldBytes.delete(employerId);
    };
  }
}

/** Each employer has one line, so one employer's pile never takes every place. */
class Turns {
  private readonly working = new PQueue({ concurrency: FILES_AT_ONCE });
  private readonly lines = new Map<string, PQueue>();

  take<Result>(employerId: string, work: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(employerId) ?? new PQueue({ concurrency: 1 });
    if (!this.lines.has(employerId)) line.once('idle', () => this.lines.delete(employerId));
    this.lines.set(employerId, line);

    const waiting = new AbortController();
    const { signal } = waiting;
    const patience = setTimeout(() => waiting.abort(toldToWait()), LONGEST_WAIT_MS);
    const start = (): Promise<Result> => {
      clearTimeout(patience);
      return work();
    };
    return line.add(() => this.working.add(start, { signal }), { signal });
  }
}

/** Bounds the bytes that uploads hold, and the files that are worked on. No employer gets more than half of either. */
export class FileQueue {
  private readonly arriving = new Room();
  /** Counted apart, since a file stays in the queue though whoever sent it has left. */
  private readonly queued = new Room();
  private readonly small = new Turns();
  private readonly large = new Turns();

  /** Call it before taking a file in. Gives the function that frees the room. */
  reserve(employerId: string, bytes: number): () => void {
    return this.arriving.reserve(employerId, bytes);
  }

  async inTurn<Result>(employerId: string, file: Buffer, work: () => Promise<Result>): Promise<Result> {
    if (isSmallText(file)) return this.small.take(employerId, work);
    const freeRoom = this.queued.reserve(employerId, file.length);
    return this.large.take(employerId, work).finally(freeRoom);
  }
}

import { Refusal } from '../refusal';

const LONGEST_WAIT_MS = 30_000;

interface Waiting {
  start(): void;
  patience: NodeJS.Timeout;
}

interface Line {
  running: number;
  waiting?: Set<Waiting>;
}

export const tooManyOpen = (): Refusal => Refusal.withDetails('RATE_LIMITED', { retryAfterSeconds: 1 });

/** Runs a caller's work, or refuses it if they have `most` running. */
export function limitForEach(
  most: number,
): (caller: string, work: () => Promise<unknown>) => Promise<unknown> {
  const running = new Map<string, number>();
  return async (caller, work) => {
    const before = running.get(caller) ?? 0;
    if (before >= most) throw tooManyOpen();
    running.set(caller, before + 1);
    try {
      return await work();
    } finally {
      const left = (running.get(caller) ?? 1) - 1;
      if (left > 0) running.set(caller, left);
      else running.delete(caller);
    }
  };
}

/**
 * Lets each caller have some requests running, and makes their others wait in turn. Every request passes here, so one
 * that need not wait costs a counter, and no promise or queue.
 */
export class OpenRequests {
  private readonly lines = new Map<string, Line>();
  private allWaiting = 0;

  constructor(
    private readonly runningForEach: number,
    private readonly mostWaiting: number,
  ) {}

  /** Calls `start` or `refuse`, at once or later. Gives the function to call, once, when the request has ended. */
  enter(caller: string, start: () => void, refuse: () => void): () => void {
    const line = this.lines.get(caller) ?? { running: 0 };
    this.lines.set(caller, line);
    if (line.running < this.runningForEach) {
      line.running += 1;
      start();
      return () => this.passOn(caller, line);
    }
    if (this.allWaiting >= this.mostWaiting) {
      refuse();
      return () => undefined;
    }

    let hasStarted = false;
    const entry: Waiting = {
      start() {
        hasStarted = true;
        start();
      },
      patience: setTimeout(() => {
        this.stopWaiting(line, entry);
        refuse();
      }, LONGEST_WAIT_MS),
    };
    (line.waiting ??= new Set()).add(entry);
    this.allWaiting += 1;
    return () => (hasStarted ? this.passOn(caller, line) : this.stopWaiting(line, entry));
  }

  private stopWaiting(line: Line, entry: Waiting): void {
    clearTimeout(entry.patience);
    if (line.waiting?.delete(entry)) this.allWaiting -= 1;
  }

  private passOn(caller: string, line: Line): void {
    const [next] = line.waiting ?? [];
    if (next) {
      this.stopWaiting(line, next);
      next.start();
    } else if (--line.running === 0) this.lines.delete(caller);
  }
}

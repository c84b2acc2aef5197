import { Refusal } from '../refusal';

const LONGEST_WAIT_MS = 30_000;

interface Waiting {
  start(): void;
  patience: NodeJS.Timeout;
}

interface CallerQueue {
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
  private readonly queues = new Map<string, CallerQueue>();
  private allWaiting = 0;

  constructor(
    private readonly runningForEach: number,
    private readonly mostWaiting: number,
  ) {}

  /** Calls `start` or `refuse`, at once or later. Gives the function to call, once, when the request has ended. */
  enter(caller: string, start: () => void, refuse: () => void): () => void {
    const queue = this.queues.get(caller) ?? { running: 0 };
    this.queues.set(caller, queue);
    if (queue.running < this.runningForEach) {
      queue.running += 1;
      start();
      return () => this.passOn(caller, queue);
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
        this.stopWaiting(queue, entry);
        refuse();
      }, LONGEST_WAIT_MS),
    };
    (queue.waiting ??= new Set()).add(entry);
    this.allWaiting += 1;
    return () => (hasStarted ? this.passOn(caller, queue) : this.stopWaiting(queue, entry));
  }

  private stopWaiting(queue: CallerQueue, entry: Waiting): void {
    clearTimeout(entry.patience);
    if (queue.waiting?.delete(entry)) this.allWaiting -= 1;
  }

  private passOn(caller: string, queue: CallerQueue): void {
    const [next] = queue.waiting ?? [];
    if (next) {
      this.stopWaiting(queue, next);
      next.start();
    } else if (--queue.running === 0) this.queues.delete(caller);
  }
}

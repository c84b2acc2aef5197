import type { Log } from './log';

const ROUND_MS = 1000;
const MOST_STRAGGLERS = 100;

export interface Job {
  /** Runs the job now, or once more if it is running. */
  wake(): void;
}

/** Background work on real-time timers. Every server runs every job, so each must be safe to run twice at once. */
export class Jobs {
  private readonly schedule: { job: Job; everyMs: number }[] = [];
  private readonly running = new Set<Promise<void>>();
  private readonly unfinished = new Map<string, number>();
  private timers: NodeJS.Timeout[] = [];
  private started = false;

  constructor(
    private readonly log: Log,
    private readonly countFailure?: (job: string) => void,
    private readonly isPaused?: () => boolean,
  ) {}

  every(everyMs: number, name: string, work: () => Promise<unknown>): Job {
    let busy = false;
    let wanted = false;
    const runWhileWanted = async (): Promise<void> => {
      busy = true;
      while (wanted && this.started && !this.isPaused?.()) {
        wanted = false;
        await work().catch((err: unknown) => this.report(name, err));
      }
      busy = false;
    };
    const job: Job = {
      wake: () => {
        wanted = true;
        if (!busy) this.inBackground(name, runWhileWanted());
      },
    };
    this.schedule.push({ job, everyMs });
    return job;
  }

  /** Lets work go on unawaited; a failure is logged, and `stop` waits for it. */
  inBackground(name: string, work: Promise<unknown>): void {
    const tracked: Promise<void> = work
      .catch((err: unknown) => this.report(name, err))
      .then(() => void this.running.delete(tracked));
    this.running.add(tracked);
  }

  /** Waits for a job's round of work, but not long for its last few, so that one busy wallet delays no other. */
  finishRound(name: string, round: Promise<unknown>[]): Promise<void> {
    const count = (change: number): number => {
      const left = (this.unfinished.get(name) ?? 0) + change;
      this.unfinished.set(name, left);
      return left;
    };
    count(round.length);
    return new Promise((resolve) => {
      const impatience = setInterval(() => count(0) <= MOST_STRAGGLERS && resolve(), ROUND_MS);
      const outcomes = Promise.allSettled(round.map((work) => work.finally(() => count(-1))));
      const ended = outcomes.then(() => {
        clearInterval(impatience);
        resolve();
        return Promise.all(round);
      });
      this.inBackground(name, ended);
    });
  }

  start(): void {
    this.started = true;
    this.timers = this.schedule.map(({ job, everyMs }) => setInterval(() => job.wake(), everyMs));
    for (const { job } of this.schedule) job.wake();
  }

  async stop(): Promise<void> {
    this.started = false;
    this.timers.forEach(clearInterval);
    while (this.running.size > 0) await Promise.all(this.running);
  }

  private report(job: string, err: unknown): void {
    this.log.warn({ err, job }, 'job failed');
    this.countFailure?.(job);
  }
}

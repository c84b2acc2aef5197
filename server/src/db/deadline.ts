import { DatabaseUnavailable } from './database';

/** Stops waiting for the database. What was asked of it goes on. */
export async function within<Result>(milliseconds: number, asked: Promise<Result>): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const late = new Promise<never>((_resolve, reject) => {
    const giveUp = (): void => reject(new DatabaseUnavailable('The database did not answer in time'));
    // After a stall of this process, an answer that has come meanwhile is read first.
    timer = setTimeout(() => setImmediate(giveUp), milliseconds);
  });
  return Promise.race([asked, late]).finally(() => clearTimeout(timer));
}

/** For probes, which must not pile up on a database that hangs: callers share one question, each for a limited time. */
export function sharedProbe<Result>(ask: () => Promise<Result>): () => Promise<Result> {
  let underWay: Promise<Result> | undefined;
  return () => within(1500, (underWay ??= ask().finally(() => (underWay = undefined))));
}

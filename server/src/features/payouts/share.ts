import { setTimeout as sleep } from 'node:timers/promises';
import type { Job, Jobs } from '../../jobs';
import { ProviderBusy } from '../../providers/types';

const CHECK_EVERY_MS = 1000;
/** Lets rows gather after a claim, so that under load they share their database round trips. */
const PAUSE_AFTER_CLAIM_MS = 50;

export interface Share<Row> {
  /** What the claim, and the work on a row, are called in the log and the metrics. */
  names: [claim: string, work: string];
  callsAtOnce: number;
  /** For work that can wait: any failure holds back the next claim, so an outage is not met with the whole backlog. */
  restAfterFailureMs?: number;
  claim(limit: number): Promise<Row[]>;
  work(row: Row): Promise<void>;
}

/**
 * Works through rows that each need a call to one network. It claims only as many as it has room for, so nothing
 * queues in memory and a slow row holds up no other. It claims none while the network has asked for a rest.
 */
export function workWithinShare<Row>(jobs: Jobs, share: Share<Row>): Job {
  const [claimName, workName] = share.names;
  let underWay = 0;
  let restsUntilMs = 0;
  let moreWaiting = false;

  async function work(row: Row): Promise<void> {
    try {
      await share.work(row);
    } catch (error) {
      const restMs = error instanceof ProviderBusy ? error.retryAfterMs : (share.restAfterFailureMs ?? 0);
      restsUntilMs = Math.max(restsUntilMs, performance.now() + restMs);
      throw error;
    } finally {
      underWay -= 1;
      if (moreWaiting) job.wake();
    }
  }

  const job = jobs.every(CHECK_EVERY_MS, claimName, async () => {
    const room = share.callsAtOnce - underWay;
    if (room === 0 || performance.now() < restsUntilMs) return;
    const rows = await share.claim(room);
    moreWaiting = rows.length === room;
    underWay += rows.length;
    for (const row of rows) jobs.inBackground(workName, work(row));
    if (rows.length > 1) await sleep(PAUSE_AFTER_CLAIM_MS);
  });
  return job;
}

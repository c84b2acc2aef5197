import type { Clock } from '../clock';
import type { Log } from '../log';
import type { Queryable } from './database';

const MOST_SKEW_MS = 60_000;
const COMPARE_EVERY_MS = 2000;
/** A slower answer says too little about when it was given. */
const SLOWEST_ANSWER_MS = 10_000;

/**
 * The machine's clock, for as long as it agrees with the database's; otherwise the database's, and a fault. That one is
 * carried forward by the steady timer, so each reading is checked, and no jump slips through between two comparisons.
 */
export async function checkedClock(
  db: Queryable,
  log: Log,
  machineMs = (): number => Date.now(),
): Promise<Clock> {
  let steadyToDatabaseMs = machineMs() - performance.now();
  let comparedAtMs = 0;
  let wasInStep = true;

  async function compare(): Promise<void> {
    const askedAtMs = (comparedAtMs = performance.now());
    const [row] = await db.query<{ now: Date }>('select clock_timestamp() as now');
    const tookMs = performance.now() - askedAtMs;
    if (row && tookMs < SLOWEST_ANSWER_MS) steadyToDatabaseMs = row.now.getTime() - askedAtMs - tookMs / 2;
  }

  /** Zero while the two agree well enough. */
  function skewAt(nowMs: number): number {
    const steadyMs = performance.now();
    if (steadyMs - comparedAtMs > COMPARE_EVERY_MS) compare().catch(() => undefined);
    const skewMs = nowMs - steadyMs - steadyToDatabaseMs;
    const isInStep = Math.abs(skewMs) <= MOST_SKEW_MS;
    if (isInStep && !wasInStep) log.info("this machine's clock agrees with the database's again");
    if (!isInStep && wasInStep) log.error(faultOf(skewMs));
    wasInStep = isInStep;
    return isInStep ? 0 : skewMs;
  }

  await compare();
  return {
    now() {
      const nowMs = machineMs();
      return new Date(nowMs - skewAt(nowMs));
    },
    fault() {
      const skewMs = skewAt(machineMs());
      return skewMs === 0 ? undefined : faultOf(skewMs);
    },
  };
}

function faultOf(skewMs: number): string {
  const gap = `${Math.round(Math.abs(skewMs) / 1000)} s ${skewMs > 0 ? 'ahead of' : 'behind'}`;
  return `This machine's clock is ${gap} the database's, so it moves no money and runs no plan.`;
}

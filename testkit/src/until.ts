import { setTimeout as sleep } from 'node:timers/promises';

/** Only a run that has really hung gets this far, however busy the machine. A test says why before it times out. */
const GIVE_UP_AFTER_MS = process.env.VITEST ? 50_000 : 360_000;

/** Asks until the answer is truthy, and gives it. */
export async function until<Result>(
  what: string,
  ask: () => Result | Promise<Result>,
  { everyMs = 25, withinMs = GIVE_UP_AFTER_MS } = {},
): Promise<Exclude<NonNullable<Result>, false>> {
  for (const deadline = Date.now() + withinMs; Date.now() < deadline; await sleep(everyMs)) {
    const answer = await ask();
    if (answer) return answer as Exclude<NonNullable<Result>, false>;
  }
  throw new Error(`Waited in vain until ${what}`);
}

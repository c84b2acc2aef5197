import { setTimeout as sleep } from 'node:timers/promises';

/** Only a run that has really hung gets this far, however busy the machine. */
const GIVE_UP_AFTER_MS = 360_000;

/** Asks until the answer is truthy, and gives it. */
export async function until<Result>(
  what: string,
  ask: () => Result | Promise<Result>,
  everyMs = 20,
): Promise<Exclude<NonNullable<Result>, false>> {
  for (const deadline = Date.now() + GIVE_UP_AFTER_MS; Date.now() < deadline; await sleep(everyMs)) {
    const answer = await ask();
    if (answer) return answer as Exclude<NonNullable<Result>, false>;
  }
  throw new Error(`Waited in vain until ${what}`);
}

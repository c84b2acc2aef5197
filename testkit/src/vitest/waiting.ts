import { vi } from 'vitest';

/** For `expect.poll`. */
export const PATIENTLY = { timeout: 40_000, interval: 40 };

/** Tries until it no longer throws. */
export function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(check, PATIENTLY);
}

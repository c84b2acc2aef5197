import { describe } from 'vitest';
import type { Engine } from '../storage';

/** A `describe` that shows as skipped without a PostgreSQL server. */
export function onPostgres(name: string, suite: () => void): void {
  const { TEST_DATABASE_URL, TEST_ENGINE } = process.env;
  describe.skipIf(!TEST_DATABASE_URL || TEST_ENGINE === 'embedded')(`${name}, on postgres`, suite);
}

/** For the few suites that depend on the engine. The embedded one is slow, so the rest run on one. */
export function onBothEngines(name: string, suite: (engine: Engine) => void): void {
  describe(`${name}, on embedded`, () => suite('embedded'));
  onPostgres(name, () => suite('postgres'));
}

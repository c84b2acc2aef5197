import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { APP_FOLDER } from '../expo';

export type Counts = Record<'passed' | 'failed' | 'skipped', number>;

/** One Node program. A test runner also writes a JSON report, from which its tests are counted. */
export interface Step {
  name: string;
  args(reportFile: string): string[];
  env?(reportFile: string): Record<string, string>;
  cwd?: string;
  count?(report: string): Counts;
}

const { resolve } = createRequire(import.meta.url);
const inPackage = (name: string, file: string): string =>
  path.join(path.dirname(resolve(`${name}/package.json`)), file);

/** The runners' shares add up to more than the machine, because much of a test is waiting. */
const workers = (share: number): number => Math.max(1, Math.round(availableParallelism() * share));

/** Vitest writes Jest's format. */
function countLikeJest(report: string): Counts {
  const totals = JSON.parse(report) as Record<`num${'Passed' | 'Failed' | 'Pending'}Tests`, number>;
  return { passed: totals.numPassedTests, failed: totals.numFailedTests, skipped: totals.numPendingTests };
}

export function npmScript(name: string): Step {
  return { name, args: () => [String(process.env.npm_execpath), 'run', '--silent', name] };
}

export function script(name: string): Step {
  return { name, args: () => ['--import', 'tsx', `scripts/${name}.ts`] };
}

/** Needs `buildCli` first: the built command starts in a third of the time. */
export function vitest(name: string, args: string[], { env = {}, share = 1 } = {}): Step {
  return {
    name,
    args: (report) => [
      ...[inPackage('vitest', 'vitest.mjs'), 'run', `--maxWorkers=${workers(share)}`],
      ...['--reporter=default', '--reporter=json', `--outputFile=${report}`, ...args],
    ],
    env: () => ({ TEST_BUILT_CLI: '1', ...env }),
    count: countLikeJest,
  };
}

export function jest(args: string[]): Step {
  return {
    name: 'app',
    cwd: APP_FOLDER,
    args: (report) => [
      ...[inPackage('jest', 'bin/jest.js'), `--maxWorkers=${workers(0.5)}`],
      ...['--json', `--outputFile=${report}`, ...args],
    ],
    count: countLikeJest,
  };
}

/** Needs `buildWeb` and `installBrowser` first. */
export function playwright(args: string[]): Step {
  return {
    name: 'browser',
    args: () => [
      resolve('@playwright/test/cli'),
      'test',
      `--workers=${workers(0.75)}`,
      '--reporter=list,json',
      ...args,
    ],
    env: (report) => ({ PLAYWRIGHT_JSON_OUTPUT_FILE: report }),
    count(report) {
      const { stats } = JSON.parse(report) as {
        stats: Record<'expected' | 'unexpected' | 'skipped', number>;
      };
      return { passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped };
    },
  };
}

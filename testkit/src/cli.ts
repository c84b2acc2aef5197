import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { ROOT } from './root';

export type Environment = Record<string, string | undefined>;

/** `npm test` builds the command first, since it then starts much sooner. */
const IS_BUILT = process.env.TEST_BUILT_CLI === '1';

/** Starts `payroll-wallet` as one process with no settings but these, from source unless `built`. */
export function spawnCli(args: string[], env: Environment, built = IS_BUILT): ChildProcessWithoutNullStreams {
  const program = built ? ['dist/cli.js'] : ['--import', 'tsx', 'cli/src/main.ts'];
  return spawn(process.execPath, [...program, ...args], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...env },
  });
}

export async function runCli(
  args: string[],
  env: Environment,
  built = IS_BUILT,
): Promise<{ code: number | null; stdout: string; stderr: string }> {
  const child = spawnCli(args, env, built);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { code: child.exitCode, stdout, stderr };
}

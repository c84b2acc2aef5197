import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a Node program to its end, and ends this process too if it fails. No shell is involved, so paths
 * work alike on every system. Its output goes to stderr, because `npm pack` prints its result on stdout.
 */
export function runNode(args, options) {
  const { status, error } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    stdio: ['ignore', 2, 2],
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export function runNpm(args, options) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Run this script through npm.');
  runNode([npm, ...args], options);
}

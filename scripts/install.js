// Plain JavaScript with no dependency, because it runs before anything is installed.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runNpm } from './run.js';

function packagesIn(lockfile) {
  const path = join(ROOT, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

// npm writes this record of what it installed as its last step.
const installed = packagesIn('node_modules/.package-lock.json');

const isUpToDate = Object.entries(packagesIn('package-lock.json'))
  .filter(([path]) => path.includes('node_modules/'))
  .every(([path, { version, optional }]) =>
    path in installed ? installed[path].version === version : optional,
  );

if (!isUpToDate) {
  console.error('Installing packages…');
  runNpm(['ci', '--include=dev', '--no-global', '--no-dry-run', '--no-audit', '--no-fund']);
}

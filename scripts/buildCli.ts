import { chmodSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { ROOT } from './run.js';

const outfile = join(ROOT, manifest.bin['payroll-wallet']);

await build({
  absWorkingDir: ROOT,
  entryPoints: ['cli/src/main.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Whatever npm does not install beside the package is inlined, which is @wallet/core.
  external: Object.keys(manifest.dependencies),
});
chmodSync(outfile, 0o755);

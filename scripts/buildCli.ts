import { chmodSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { ROOT } from './run.js';

const outfile = join(ROOT, manifest.bin['payroll-wallet']);

rmSync(join(ROOT, 'dist/chunks'), { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: { cli: 'cli/src/main.ts', 'chunks/fileWorker': 'server/src/features/sheets/fileWorker.ts' },
  outdir: 'dist',
  // In one file, every command would load every library.
  splitting: true,
  chunkNames: 'chunks/[name]-[hash]',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Whatever npm does not install beside the package is inlined, which is the @wallet packages.
  external: Object.keys(manifest.dependencies),
});
chmodSync(outfile, 0o755);

import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { APP_FOLDER, exportApp } from './expo';
import { ROOT } from './run.js';

const WEB_FOLDER = join(ROOT, 'dist', 'web');
const FINGERPRINT_FILE = join(ROOT, 'dist', 'web.fingerprint');
const NOT_BUNDLED = /^(node_modules|android|ios|dist|testing|\.expo)$|\.test\.tsx?$/;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_BUNDLED.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name)) : [join(folder, entry.name)],
    );
}

function sourceFingerprint(): string {
  const files = [
    join(ROOT, 'package-lock.json'),
    ...filesIn(APP_FOLDER),
    ...filesIn(join(ROOT, 'core', 'src')),
  ];
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

const fingerprint = sourceFingerprint();
const isFresh =
  [join(WEB_FOLDER, 'index.html'), FINGERPRINT_FILE].every(existsSync) &&
  readFileSync(FINGERPRINT_FILE, 'utf8') === fingerprint;

if (!isFresh) {
  console.error('Building the app for the web…');
  rmSync(FINGERPRINT_FILE, { force: true });
  exportApp(WEB_FOLDER, ['--platform', 'web']);
  // The server sends these to a browser that takes them, at a third of the size.
  for (const file of filesIn(WEB_FOLDER).filter((name) => /\.(js|ttf)$/.test(name)))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  writeFileSync(FINGERPRINT_FILE, fingerprint);
}

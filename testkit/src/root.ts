import path from 'node:path';

/** The top folder of the project. */
export const ROOT = path.resolve(import.meta.dirname, '../..');

/** The app's web build. */
export const WEB_DIR = path.resolve(process.env.WEB_DIR ?? path.join(ROOT, 'dist/web'));

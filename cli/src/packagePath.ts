import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// `#manifest` is declared in package.json, so it is found alike from the source and from the bundle.
const PACKAGE_FOLDER = dirname(createRequire(import.meta.url).resolve('#manifest'));

/** The place of a file that ships with the package. */
export function packagePath(relativePath: string): string {
  return join(PACKAGE_FOLDER, relativePath);
}

// npm runs `prepare` when someone installs this package from git, which needs a build, and also after
// `npm ci` in a checkout, which does not. They differ in where the npm command was typed.
import { realpathSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT, runNpm } from './run.js';

const typedIn = join(realpathSync(process.env.INIT_CWD ?? ROOT), sep);

if (!typedIn.startsWith(ROOT)) runNpm(['run', 'build']);

import { join } from 'node:path';
import { exportApp } from './expo';
import { ROOT } from './run.js';

// React Native's Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

exportApp(join(ROOT, 'dist', 'native'), [
  ...['--platform', 'ios', '--platform', 'android'],
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

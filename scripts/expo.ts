import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, runNode } from './run.js';

export const APP_FOLDER = join(ROOT, 'app');
export const EXPO_CLI = createRequire(join(APP_FOLDER, 'package.json')).resolve('expo/bin/cli');

/** Keeps Expo from calling its hosted services. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exportApp(outputFolder: string, options: string[]): void {
  runNode([EXPO_CLI, 'export', '--output-dir', outputFolder, ...options], { cwd: APP_FOLDER, env: EXPO_ENV });
}

/** With a platform, Expo builds the app and puts it on a phone. Without, it only serves the script to one that has it. */
export function phoneCommand(given: string[]): string[] {
  const [platform, ...rest] = given;
  return platform === 'android' || platform === 'ios'
    ? [`run:${platform}`, '--device', ...rest]
    : ['start', ...given];
}

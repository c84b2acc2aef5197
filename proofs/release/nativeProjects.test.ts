import { execFile } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { scratchFolder } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { APP_FOLDER, EXPO_CLI, EXPO_ENV, phoneCommand } from '#expo';

const CONFIGURATION = ['package.json', 'app.config.ts', 'assets', 'src/locales'];

test(
  'the generated projects adopt scenes on iOS, and ask for no pictures on Android',
  { timeout: 180_000 },
  async () => {
    const folder = scratchFolder();
    for (const name of CONFIGURATION) cpSync(join(APP_FOLDER, name), join(folder, name), { recursive: true });
    symlinkSync(join(APP_FOLDER, '../node_modules'), join(folder, 'node_modules'), 'junction');
    await promisify(execFile)(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
      cwd: folder,
      env: { ...EXPO_ENV, CI: '1' },
    });
    const read = (name) => {
      const files = ['ios', 'android/app/src/main'].flatMap((top) =>
        readdirSync(join(folder, top), { recursive: true }).map((file) => join(folder, top, file)),
      );
      return readFileSync(
        files.find((file) => file.endsWith(name)),
        'utf8',
      );
    };

    expect(read('Info.plist')).toMatch(/UIApplicationSceneManifest.*UISceneDelegateClassName/s);
    expect(read('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(read('AndroidManifest.xml')).toContain('READ_MEDIA_IMAGES" tools:node="remove"');
  },
);

test('npm run phone builds for a named platform, and never asks for Expo Go', () => {
  expect(phoneCommand(['ios'])).toEqual(['run:ios', '--device']);
  expect(phoneCommand(['android', '--no-build-cache'])).toEqual([
    'run:android',
    '--device',
    '--no-build-cache',
  ]);
  expect(phoneCommand(['--clear'])).toEqual(['start', '--clear']);
});

import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { launchOptions } from '#e2e/browser';
import { runNode } from './run.js';

if (!launchOptions.executablePath && !existsSync(chromium.executablePath())) {
  console.error("No Chromium on the PATH or at CHROMIUM_PATH. Installing Playwright's…");
  runNode([createRequire(import.meta.url).resolve('@playwright/test/cli'), 'install', 'chromium']);
}

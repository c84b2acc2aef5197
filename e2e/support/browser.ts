import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell needs a third of the full browser's processor time.
const BROWSER_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const folders = (process.env.PATH ?? '').split(delimiter);
const onPath = BROWSER_NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find((file) =>
  existsSync(file),
);

/** `CHROMIUM_PATH`, else a Chromium on the PATH, else Playwright's own. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH || onPath };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
};

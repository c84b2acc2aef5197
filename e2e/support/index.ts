import { test as base, expect } from '@playwright/test';
import { type Backstage, TestSandbox } from '@wallet/testkit';
import { AppPage } from './app';

export { expect };

export const test = base.extend<{ app: AppPage }, { backstage: Backstage }>({
  backstage: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const sandbox = await TestSandbox.start({ app: true, samples: true });
      await use(sandbox.backstage);
      await sandbox.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  app: async ({ page, backstage }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error));
    await backstage.resetControls();
    await use(new AppPage(page, backstage.url));
    // A request that a test still holds would fail it when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(crashes).toEqual([]);
  },
});

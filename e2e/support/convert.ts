import { expect } from '@playwright/test';
import type { AppPage } from './app';

/** From Home to a live quote for USD 100. */
export async function quoteHundredDollars(app: AppPage) {
  await app.button('Convert').click();
  await app.field('Amount to pay').fill('100');
  await expect(app.line('You get')).toContainText('MXN 1,782.00');
}

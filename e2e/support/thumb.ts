import type { Locator } from '@playwright/test';

/**
 * Two touches at one point of the screen, whatever is there by the second. The page's timers stand still between them,
 * so a busy machine cannot stretch the gap. Call `page.clock.install()` before opening the app.
 */
export async function touchTwice(control: Locator, gapMs: number, redrawn: () => Promise<unknown>) {
  const page = control.page();
  await control.tap({ trial: true });
  const box = await control.boundingBox();
  const touch = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2_000));
  await touch();
  // The app hands a reply to its screens by a timer, so the gap passes in steps until the reply is drawn.
  let passedMs = 0;
  let waiting = true;
  const drawn = redrawn().finally(() => (waiting = false));
  while (waiting) {
    await page.clock.runFor(passedMs < gapMs ? 1 : 0);
    passedMs = Math.min(gapMs, passedMs + 1);
    await Promise.race([drawn, page.waitForTimeout(20)]);
  }
  await page.clock.runFor(gapMs - passedMs);
  await touch();
  await page.clock.resume();
}

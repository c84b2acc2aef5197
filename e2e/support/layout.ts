import type { Page } from '@playwright/test';

/**
 * Stands in for a phone's text size of 200%, which a browser cannot set: the app is told of the scale, and each text
 * grows as far as its `maxFontSizeMultiplier` lets it.
 */
export async function doubleTextSize(page: Page) {
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
  await page.addInitScript(() => {
    function grow(text) {
      let fiber = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      if (!fiber) return;
      const { style, maxFontSizeMultiplier: scale } = fiber.memoizedProps;
      const { fontSize, lineHeight } = Object.assign({}, ...[style].flat(Infinity));
      text.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) text.style.lineHeight = `${lineHeight * scale}px`;
    }
    const growAll = () => document.querySelectorAll('[dir=auto]').forEach(grow);
    new MutationObserver(growAll).observe(document, {
      subtree: true,
      childList: true,
      attributeFilter: ['style'],
    });
  });
}

/** What is cut off or drawn over on the top screen or sheet. A row of chips may run past the edge, as it scrolls. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const top = document.querySelector('[role=dialog]') ?? document;
    const shown = (selector) =>
      [...top.querySelectorAll(selector)].filter(
        (each) => each.checkVisibility() && !each.closest('[aria-hidden=true]'),
      );
    const boxOf = (element) => element.getBoundingClientRect();
    const overlap = (one, other) =>
      one.left < other.right && other.left < one.right && one.top < other.bottom && other.top < one.bottom;
    const scrolls = (element) =>
      element !== null && (getComputedStyle(element).overflowY === 'auto' || scrolls(element.parentElement));
    function inView(element) {
      element.scrollIntoView({ block: 'center' });
      const { left, right, top, bottom } = boxOf(element);
      return element.contains(document.elementFromPoint((left + right) / 2, (top + bottom) / 2));
    }
    function splitsShortWord({ firstChild: node }) {
      const words = node instanceof Text ? [...node.data.matchAll(/(?<!\S)[\p{L}\d.,]{2,10}(?!\S)/gu)] : [];
      return words.some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      });
    }

    const texts = shown('[dir=auto]:not([role=radio] *)');
    const [title] = top === document ? shown('h1').filter((each) => boxOf(each).top < 30) : [];
    const faults = {
      'past the edge': texts.filter((text) => boxOf(text).left < 0 || boxOf(text).right > innerWidth),
      'split in a word': texts.filter(splitsShortWord),
      'over the title': shown('button').filter(
        (link) => title && !scrolls(link) && overlap(boxOf(title), boxOf(link)),
      ),
      'cut off': shown('input[inputmode=decimal]').filter((input) => input.scrollWidth > input.clientWidth),
      'out of reach': shown('button:not([disabled])').filter((button) => !inView(button)),
    };
    return Object.entries(faults).flatMap(([fault, elements]) =>
      elements.map((element) => `${fault}: ${element.value || element.textContent}`),
    );
  });
}

import type { Page } from '@playwright/test';

/**
 * Stands in for a phone's font scale, which a browser lacks: text grows up to its own
 * `maxFontSizeMultiplier`, boxes stay as they are, and `useWindowDimensions` reports the scale.
 */
export async function scaleText(page: Page, scale: number) {
  await page.route(/\/static\/.*\.(js|css)$/, async (route) => {
    const source = await (await route.fetch()).text();
    const isStyle = route.request().url().endsWith('.css');
    await route.fulfill({
      contentType: isStyle ? 'text/css' : 'text/javascript',
      body: isStyle
        ? source.replace(/font-size:(\d+px)/g, `font-size:calc($1 * var(--scale, ${scale}))`)
        : source.replaceAll('fontScale:1', `fontScale:${scale}`),
    });
  });
  await page.addInitScript((scale) => {
    function limitOf(node) {
      let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))]?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
    }
    new MutationObserver(() => {
      for (const node of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
        if (limitOf(node) < scale) node.style.setProperty('--scale', limitOf(node));
      }
    }).observe(document, { childList: true, subtree: true });
  }, scale);
}

/** Words that are split over two lines, or drawn outside their box. An ellipsis is on purpose. */
export function brokenWords(page: Page) {
  return page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      const holder = text.parentElement;
      if (!holder.checkVisibility({ visibilityProperty: true })) continue;
      if (holder.closest('[aria-hidden=true], [aria-label=Filters], [aria-label=Status]')) continue;
      // An email address or a file name has no better place to break.
      if (/@|\.pdf$/.test(text.textContent)) continue;
      for (const { 0: word, index } of text.textContent.matchAll(/[^\s–-]+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        const box = holder.parentElement.getBoundingClientRect();
        const isCut = getComputedStyle(holder).whiteSpace === 'nowrap';
        const spills =
          left < Math.max(0, box.left - 1) || right > Math.min(innerWidth, box.right + 1);
        if (!isCut && (spills || range.getClientRects().length > 1)) broken.push(word);
      }
    }
    return broken;
  });
}

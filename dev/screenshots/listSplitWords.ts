import type { Page } from '@playwright/test';

/** Returns the displayed words and numbers that are broken across two lines because their box is too narrow. */
export function listSplitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const splitWords = new Set<string>();
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{N}][\p{L}\p{N}.,]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const [firstBox, ...otherBoxes] = range.getClientRects();
        if (otherBoxes.some((box) => box.top > firstBox.top + firstBox.height / 2)) splitWords.add(word);
      }
    }
    return [...splitWords];
  });
}

import type { Page } from '@playwright/test';

/** Returns the displayed words and numbers that are broken across two lines or by the window's right edge. */
export function listSplitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const splitWords = new Set<string>();
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      // An e-mail address can be longer than a line.
      if (node.textContent?.includes('@')) continue;
      // A row of tabs or chips scrolls sideways, and a truncated title ends with an ellipsis.
      const canOverflow =
        !node.parentElement ||
        node.parentElement.closest('[role="tablist"], [role="radiogroup"]') ||
        getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{N}][\p{L}\p{N}.,]+/gu)) {
        // Chinese and Japanese wrap between any two characters.
        if (/\p{Script=Han}/u.test(word)) continue;
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()];
        const isWrapped = boxes.some((box) => box.top > boxes[0].top + boxes[0].height / 2);
        const isCutOff = !canOverflow && boxes.some((box) => box.right > window.innerWidth);
        if (isWrapped || isCutOff) splitWords.add(word);
      }
    }
    return [...splitWords];
  });
}

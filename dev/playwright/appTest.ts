import { test as baseTest, expect } from '@playwright/test';

/** Messages that the browser itself logs, for a refused connection or software rendering. */
const BROWSER_MESSAGE_PATTERN = /Failed to load resource|GL Driver Message|GPU stall/;

/** A Playwright test that also fails on an uncaught exception, console error or console warning. */
export const test = baseTest.extend<{ consoleGuard: void }>({
  consoleGuard: [
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
      });
      await runTest();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

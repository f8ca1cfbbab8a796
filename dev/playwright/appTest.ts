import { expect, test as baseTest } from '@playwright/test';

/** Messages of the browser (refused connection, software rendering) and of @react-three/fiber's own clock. */
const THIRD_PARTY_MESSAGE_PATTERN = /Failed to load resource|GL Driver Message|GPU stall|THREE\.Clock/;

/** A Playwright test that also fails on an uncaught exception, console error or console warning. */
export const test = baseTest.extend<{ consoleGuard: void }>({
  consoleGuard: [
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        if (isProblem && !THIRD_PARTY_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
      });
      await runTest();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

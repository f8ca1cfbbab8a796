import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './browserOptions';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const port = Number(process.env.PREVIEW_PORT ?? 4173);

/** Serves the exported preview to a phone-sized Chromium. Tests, screenshots and benchmarks share it. */
export const PREVIEW_CONFIG: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    timezoneId: 'UTC',
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --dotfiles --host 127.0.0.1 --port ${port}`,
    cwd: ROOT_DIRECTORY,
    port,
  },
};

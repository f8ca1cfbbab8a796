import { defineConfig } from '@playwright/test';
import { PREVIEW_CONFIG } from '@/dev/playwright/previewConfig';

export default defineConfig({
  ...PREVIEW_CONFIG,
  testMatch: '*.screens.ts',
  timeout: 900_000,
  fullyParallel: true,
});

import { defineConfig } from '@playwright/test';
import { PREVIEW_CONFIG } from '@/dev/playwright/previewConfig';

export default defineConfig({ ...PREVIEW_CONFIG, testDir: '__tests__/e2e', testMatch: '*.spec.ts' });

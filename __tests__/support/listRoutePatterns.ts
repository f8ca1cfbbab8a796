import { readdirSync } from 'node:fs';

/** Returns the pattern of every screen in `app/`, such as `/furnace/[furnaceId]/burden`. */
export function listRoutePatterns() {
  return readdirSync('app', { recursive: true })
    .filter((filePath) => filePath.endsWith('.tsx') && !/(_layout|\+native-intent)\.tsx$/.test(filePath))
    .map((filePath) => `/${filePath.replace('(tabs)/', '').replace(/\/?(index)?\.tsx$/, '')}`);
}

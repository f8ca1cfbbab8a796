import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NON_APP_SOURCE_PATTERN = /^\/?(dev|__tests__|server)\//;
const REQUIRED_SOURCE_PATTERN = /^\/?components\/AppRoot\.tsx$/;

/** Returns the project-relative path of every module in the exported bundle of `platform`. */
function listBundledSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources)
    .map((source) => source.replace(process.cwd(), ''));
}

for (const platform of ['android', 'ios']) {
  const sources = listBundledSources(platform);
  if (!sources.some((source) => REQUIRED_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map has no path that matches ${REQUIRED_SOURCE_PATTERN}.`);
  }
  const nonAppSources = sources.filter((source) => NON_APP_SOURCE_PATTERN.test(source));
  if (nonAppSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${nonAppSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, __tests__/ or server/.`);
}

import path from 'node:path';
import type { Page } from '@playwright/test';
import { pressButton } from './appActions';
import { ROOT_DIRECTORY } from './previewConfig';

const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, '__tests__/fixtures/import');

/** On the import screen, picks a file with `content`, or else the fixture called `name`. */
export async function chooseFile(page: Page, name: string, content?: string | Uint8Array): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file =
    content === undefined
      ? path.join(FIXTURE_DIRECTORY, name)
      : { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooserPromise).setFiles(file);
}

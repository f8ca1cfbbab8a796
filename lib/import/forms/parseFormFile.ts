import type { Result } from '@/lib/core/result';
import type { ProgressListener } from '@/lib/import/cells';
import { findFileTables } from '@/lib/import/findFileTables';
import type { ImportFailure } from '@/lib/import/importFailure';
import type { InputGroup } from '@/lib/inputs/inputEntries';
import { detectFormTables, type FormTable } from './detectFormTables';
import { listFormFields } from './formFields';

/** Returns the tables of a file that hold labels and values for `groups`, best first. */
export function parseFormFile(
  bytes: Uint8Array,
  fileName: string,
  groups: readonly InputGroup[],
  onProgress?: ProgressListener,
): Promise<Result<FormTable[], ImportFailure>> {
  return findFileTables(
    bytes,
    fileName,
    (sources) => detectFormTables(sources, listFormFields(groups)),
    onProgress,
  );
}

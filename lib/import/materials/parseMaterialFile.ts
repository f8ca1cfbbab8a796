import type { Result } from '@/lib/core/result';
import type { ProgressListener } from '@/lib/import/cells';
import { findFileTables } from '@/lib/import/findFileTables';
import type { ImportFailure } from '@/lib/import/importFailure';
import type { MaterialSchema } from '@/lib/import/importTarget';
import { detectMaterialTable, type MaterialTable } from './detectMaterialTable';

/** Returns the material tables of a file, best first. It needs no React Native module. */
export function parseMaterialFile(
  bytes: Uint8Array,
  fileName: string,
  schema: MaterialSchema,
  onProgress?: ProgressListener,
): Promise<Result<MaterialTable[], ImportFailure>> {
  return findFileTables(bytes, fileName, (sources) => detectMaterialTable(sources, schema), onProgress);
}

import { normalizeSearchText } from '@/lib/display/searchText';
import { updateHistoryIndex } from '@/lib/features/operations/hearth-wear/wearRecords';
import { MAX_NAME_LENGTH } from '@/lib/inputs/names';
import type { SqlConnection } from '@/lib/storage/database';
import {
  deleteRecord,
  findRecord,
  ignoreUnreadableRecord,
  updateRecord,
  type Table,
} from '@/lib/storage/records';
import { FURNACES_TABLE, listFurnaces, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';
import type { SharingContext } from './createFurnaceFile';
import type { FurnaceFile, FurnaceFileHeader } from './furnaceFile';
import { FurnaceFileError } from './FurnaceFileError';
import { groupChanges, type ChangeGroup } from './groupChanges';
import { mergeFurnaceFile, type MergeOptions, type MergeResult } from './mergeFurnaceFile';
import { readRecordChanges } from './readRecordChanges';
import { readTakeoverRecords, type TakeoverRecords } from './takeover';
import { listTimeConflicts, type TimeConflict } from './timeConflicts';

const OWN_SUFFIX = ' (own)';

/** What accepting a file would do. */
export interface FurnacePreview extends Omit<MergeResult, 'journal'> {
  header: FurnaceFileHeader;
  furnace: Furnace;
  /** A furnace of the same name that was created on this phone, when the file's furnace is new here. */
  namesake: Furnace | null;
  groups: ChangeGroup[];
  timeConflicts: TimeConflict[];
  /** The state after the merge, or null when the state cannot be evaluated, which must not block the handover. */
  takeover: TakeoverRecords | null;
}

export interface AcceptOptions extends MergeOptions {
  /** Whether the `namesake` is deleted. Otherwise it is kept under the name of `createOwnName`. */
  shouldReplaceNamesake?: boolean;
}

/** "BF 2", "bf-2" and "BF2" are one name. */
function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/[\s\-_.#]/g, '');
}

export function createOwnName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH - OWN_SUFFIX.length) + OWN_SUFFIX;
}

async function readFurnaces(
  connection: SqlConnection,
  furnaceId: string,
  isNewFurnace: boolean,
): Promise<Pick<FurnacePreview, 'furnace' | 'namesake'>> {
  const furnace = await findRecord(connection, FURNACES_TABLE, furnaceId);
  if (!furnace) throw new FurnaceFileError('damaged');
  const candidates = isNewFurnace ? (await listFurnaces(connection)).records : [];
  const namesake = candidates.find(
    ({ id, name, isSample }) =>
      id !== furnaceId && !isSample && normalizeName(name) === normalizeName(furnace.name),
  );
  return { furnace, namesake: namesake ?? null };
}

/** Merges `file` in a transaction that is rolled back, so the preview is exactly what Accept does. */
export function previewFurnaceFile(
  { database, tables }: SharingContext,
  file: FurnaceFile,
  onProgress?: MergeOptions['onProgress'],
): Promise<FurnacePreview> {
  const { furnaceId } = file.header;
  return database.dryRun(async (connection) => {
    const { journal, ...result } = await mergeFurnaceFile(connection, tables, file, { onProgress });
    return {
      ...result,
      ...(await readFurnaces(connection, furnaceId, result.isNewFurnace)),
      header: file.header,
      groups: groupChanges(await readRecordChanges(connection, tables, furnaceId, { journal, ...result })),
      timeConflicts: await listTimeConflicts(connection, furnaceId, journal),
      takeover: await readTakeoverRecords(connection, furnaceId).catch(() => null),
    };
  });
}

/** Merges `file`, settles a namesake, and selects the furnace. Call it in a transaction. */
export async function acceptFurnaceFile(
  connection: SqlConnection,
  tables: readonly Table[],
  file: FurnaceFile,
  options: AcceptOptions = {},
): Promise<void> {
  const { furnaceId } = file.header;
  const { isNewFurnace } = await mergeFurnaceFile(connection, tables, file, options);
  const { furnace, namesake } = await readFurnaces(connection, furnaceId, isNewFurnace);
  // An older round makes the index invalid. Without one the result is the same, only slower.
  await updateHistoryIndex(connection, furnace).catch(ignoreUnreadableRecord);
  if (namesake && options.shouldReplaceNamesake) await deleteRecord(connection, FURNACES_TABLE, namesake.id);
  else if (namesake)
    await updateRecord(connection, FURNACES_TABLE, namesake.id, (own) => ({
      ...own,
      name: createOwnName(own.name),
    }));
  await updatePreferences(connection, { selectedFurnaceId: furnaceId });
}

import type { StoredRecord, Table } from '@/lib/storage/records';
import { BURDENS_TABLE } from '@/lib/storage/tables/burdens';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnaces';
import { MATERIALS_TABLE } from '@/lib/storage/tables/materials';
import { PREFERENCES_TABLE } from '@/lib/storage/tables/preferences';
import { RECIPES_TABLE } from '@/lib/storage/tables/recipes';
import { SUGGESTIONS_TABLE } from '@/lib/storage/tables/suggestions';

/** The schemas that the records of a backup are checked against before a restore. */
export const RECORD_TABLES: readonly Table<StoredRecord>[] = [
  BURDENS_TABLE,
  FURNACES_TABLE,
  MATERIALS_TABLE,
  PREFERENCES_TABLE,
  RECIPES_TABLE,
  SUGGESTIONS_TABLE,
];

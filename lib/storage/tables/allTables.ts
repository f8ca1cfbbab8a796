import { IMPORT_MAPPINGS_TABLE } from '@/lib/import/importMappings';
import { CONFIRMED_DEFAULTS_TABLE } from '@/lib/storage/confirmedDefaults';
import type { Table } from '@/lib/storage/records';
import { FURNACE_TABLES } from '@/lib/storage/tables/furnace/furnaceTables';
import { LESSON_PROGRESS_TABLE } from '@/lib/storage/tables/learning/lessonProgress';
import { ACTION_PLAN_EDITS_TABLE } from '@/lib/storage/tables/operations/actionPlanEdits';
import { BURDEN_CHANGES_TABLE } from '@/lib/storage/tables/operations/burdenChanges';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { COOLING_AND_WEAR_TABLES } from '@/lib/storage/tables/operations/coolingAndWearTables';
import { CORRECTIONS_TABLE } from '@/lib/storage/tables/operations/corrections';
import { CORRECTION_SETTINGS_TABLE } from '@/lib/storage/tables/operations/correctionSettings';
import { DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';
import { HEARTH_ENTRIES_TABLE } from '@/lib/storage/tables/operations/hearthEntries';
import { HEARTH_READINGS_TABLE } from '@/lib/storage/tables/operations/hearthReadings';
import { INCIDENTS_TABLE } from '@/lib/storage/tables/operations/incidents';
import { LADLE_WEIGHTS_TABLE } from '@/lib/storage/tables/operations/ladleWeights';
import { LOG_IMPORTS_TABLE } from '@/lib/storage/tables/operations/logImports';
import { LOG_SETTINGS_TABLE } from '@/lib/storage/tables/operations/logSettings';
import { MONTHLY_TARGETS_TABLE } from '@/lib/storage/tables/operations/monthlyTargets';
import { PRODUCTION_RATES_TABLE } from '@/lib/storage/tables/operations/productionRates';
import { SHIFT_NOTES_TABLE } from '@/lib/storage/tables/operations/shiftNotes';
import { SHIFT_PATTERNS_TABLE } from '@/lib/storage/tables/operations/shiftPatterns';
import { SHIFT_SETTINGS_TABLE } from '@/lib/storage/tables/operations/shiftSettings';
import { SHIFT_STATES_TABLE } from '@/lib/storage/tables/operations/shiftStates';
import { TAPHOLE_LOGS_TABLE } from '@/lib/storage/tables/operations/tapholeLogs';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';
import { WATCH_ITEMS_TABLE } from '@/lib/storage/tables/operations/watchItems';
import { GAS_READINGS_TABLE, PLANS_TABLE } from '@/lib/storage/tables/planners/plans';
import { CARBON_CASES_TABLE } from '@/lib/storage/tables/plants/carbonCases';
import { PLANT_CASES_TABLE } from '@/lib/storage/tables/plants/plantCases';
import { PROJECTS_TABLE } from '@/lib/storage/tables/projects/projects';
import { REPAIR_PLANS_TABLE } from '@/lib/storage/tables/projects/repairPlans';
import { BACKUP_META_TABLE } from '@/lib/storage/tables/system/backupMeta';
import { ENTITLEMENTS_TABLE } from '@/lib/storage/tables/system/entitlements';
import { PREFERENCES_TABLE } from '@/lib/storage/tables/system/preferences';
import { REQUEST_QUEUE_TABLE } from '@/lib/storage/tables/system/requestQueue';
import { SUGGESTIONS_TABLE } from '@/lib/storage/tables/system/suggestions';

/** Every table of the app. A table follows the tables that it references. */
export const ALL_TABLES: readonly Table[] = [
  PREFERENCES_TABLE,
  CONFIRMED_DEFAULTS_TABLE,
  ...FURNACE_TABLES,
  ...COOLING_AND_WEAR_TABLES,
  SHIFT_SETTINGS_TABLE,
  SHIFT_PATTERNS_TABLE,
  SHIFT_STATES_TABLE,
  HEARTH_ENTRIES_TABLE,
  HEARTH_READINGS_TABLE,
  PRODUCTION_RATES_TABLE,
  CASTS_TABLE,
  LOG_SETTINGS_TABLE,
  CAST_SAMPLES_TABLE,
  LADLE_WEIGHTS_TABLE,
  DELAYS_TABLE,
  DAY_RECORDS_TABLE,
  MONTHLY_TARGETS_TABLE,
  BURDEN_CHANGES_TABLE,
  CORRECTION_SETTINGS_TABLE,
  CORRECTIONS_TABLE,
  WATCH_ITEMS_TABLE,
  TUYERE_ROUNDS_TABLE,
  TAPHOLE_LOGS_TABLE,
  SHIFT_NOTES_TABLE,
  ACTION_PLAN_EDITS_TABLE,
  INCIDENTS_TABLE,
  PLANS_TABLE,
  GAS_READINGS_TABLE,
  PLANT_CASES_TABLE,
  CARBON_CASES_TABLE,
  PROJECTS_TABLE,
  REPAIR_PLANS_TABLE,
  IMPORT_MAPPINGS_TABLE,
  LOG_IMPORTS_TABLE,
  LESSON_PROGRESS_TABLE,
  SUGGESTIONS_TABLE,
  ENTITLEMENTS_TABLE,
  BACKUP_META_TABLE,
  REQUEST_QUEUE_TABLE,
];

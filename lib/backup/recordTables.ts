import { IMPORT_MAPPINGS_TABLE } from '@/lib/import/importMappings';
import type { StoredRecord, Table } from '@/lib/storage/records';
import { BLAST_SETTINGS_TABLE } from '@/lib/storage/tables/furnace/blastSettings';
import { BURDENS_TABLE } from '@/lib/storage/tables/furnace/burdens';
import { CHARGING_MATRICES_TABLE } from '@/lib/storage/tables/furnace/chargingMatrices';
import { COST_SETTINGS_TABLE } from '@/lib/storage/tables/furnace/costSettings';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { MATERIALS_TABLE } from '@/lib/storage/tables/furnace/materials';
import { OPERATING_PERIODS_TABLE } from '@/lib/storage/tables/furnace/operatingPeriods';
import { PERIOD_COMPARISONS_TABLE } from '@/lib/storage/tables/furnace/periodComparisons';
import { PERMEABILITY_TARGETS_TABLE } from '@/lib/storage/tables/furnace/permeabilityTargets';
import { RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';
import { LESSON_PROGRESS_TABLE } from '@/lib/storage/tables/learning/lessonProgress';
import { ACTION_PLAN_EDITS_TABLE } from '@/lib/storage/tables/operations/actionPlanEdits';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { HEARTH_READINGS_TABLE } from '@/lib/storage/tables/operations/hearthReadings';
import { INCIDENTS_TABLE } from '@/lib/storage/tables/operations/incidents';
import { PRODUCTION_RATES_TABLE } from '@/lib/storage/tables/operations/productionRates';
import { SHIFT_NOTES_TABLE } from '@/lib/storage/tables/operations/shiftNotes';
import { SHIFT_SETTINGS_TABLE } from '@/lib/storage/tables/operations/shiftSettings';
import { SHIFT_STATES_TABLE } from '@/lib/storage/tables/operations/shiftStates';
import { TAPHOLE_LOGS_TABLE } from '@/lib/storage/tables/operations/tapholeLogs';
import { TUYERE_LOGS_TABLE } from '@/lib/storage/tables/operations/tuyereLogs';
import { PLANS_TABLE } from '@/lib/storage/tables/planners/plans';
import { CARBON_CASES_TABLE } from '@/lib/storage/tables/plants/carbonCases';
import { PLANT_CASES_TABLE } from '@/lib/storage/tables/plants/plantCases';
import { PROJECTS_TABLE } from '@/lib/storage/tables/projects/projects';
import { REPAIR_PLANS_TABLE } from '@/lib/storage/tables/projects/repairPlans';
import { PREFERENCES_TABLE } from '@/lib/storage/tables/system/preferences';
import { SUGGESTIONS_TABLE } from '@/lib/storage/tables/system/suggestions';

/** The schemas that the records of a backup are checked against before a restore. */
export const RECORD_TABLES: readonly Table<StoredRecord>[] = [
  ACTION_PLAN_EDITS_TABLE,
  BLAST_SETTINGS_TABLE,
  BURDENS_TABLE,
  CARBON_CASES_TABLE,
  CASTS_TABLE,
  CHARGING_MATRICES_TABLE,
  COST_SETTINGS_TABLE,
  FURNACES_TABLE,
  HEARTH_READINGS_TABLE,
  IMPORT_MAPPINGS_TABLE,
  INCIDENTS_TABLE,
  LESSON_PROGRESS_TABLE,
  MATERIALS_TABLE,
  OPERATING_PERIODS_TABLE,
  PERIOD_COMPARISONS_TABLE,
  PERMEABILITY_TARGETS_TABLE,
  PLANS_TABLE,
  PLANT_CASES_TABLE,
  PREFERENCES_TABLE,
  PRODUCTION_RATES_TABLE,
  PROJECTS_TABLE,
  RECIPES_TABLE,
  REPAIR_PLANS_TABLE,
  SHIFT_NOTES_TABLE,
  SHIFT_SETTINGS_TABLE,
  SHIFT_STATES_TABLE,
  SUGGESTIONS_TABLE,
  TAPHOLE_LOGS_TABLE,
  TUYERE_LOGS_TABLE,
];

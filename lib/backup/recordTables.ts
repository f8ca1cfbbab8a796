import type { StoredRecord, Table } from '@/lib/storage/records';
import { ACTION_PLAN_EDITS_TABLE } from '@/lib/storage/tables/actionPlanEdits';
import { BLAST_SETTINGS_TABLE } from '@/lib/storage/tables/blastSettings';
import { BURDENS_TABLE } from '@/lib/storage/tables/burdens';
import { CARBON_CASES_TABLE } from '@/lib/storage/tables/carbonCases';
import { CASTS_TABLE } from '@/lib/storage/tables/casts';
import { CHARGING_MATRICES_TABLE } from '@/lib/storage/tables/chargingMatrices';
import { COST_SETTINGS_TABLE } from '@/lib/storage/tables/costSettings';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnaces';
import { HEARTH_READINGS_TABLE } from '@/lib/storage/tables/hearthReadings';
import { IMPORT_MAPPINGS_TABLE } from '@/lib/storage/tables/importMappings';
import { INCIDENTS_TABLE } from '@/lib/storage/tables/incidents';
import { LESSON_PROGRESS_TABLE } from '@/lib/storage/tables/lessonProgress';
import { MATERIALS_TABLE } from '@/lib/storage/tables/materials';
import { OPERATING_PERIODS_TABLE } from '@/lib/storage/tables/operatingPeriods';
import { PERIOD_COMPARISONS_TABLE } from '@/lib/storage/tables/periodComparisons';
import { PERMEABILITY_TARGETS_TABLE } from '@/lib/storage/tables/permeabilityTargets';
import { PLANS_TABLE } from '@/lib/storage/tables/plans';
import { PLANT_CASES_TABLE } from '@/lib/storage/tables/plantCases';
import { PREFERENCES_TABLE } from '@/lib/storage/tables/preferences';
import { PRODUCTION_RATES_TABLE } from '@/lib/storage/tables/productionRates';
import { PROJECTS_TABLE } from '@/lib/storage/tables/projects';
import { RECIPES_TABLE } from '@/lib/storage/tables/recipes';
import { REPAIR_PLANS_TABLE } from '@/lib/storage/tables/repairPlans';
import { SHIFT_NOTES_TABLE } from '@/lib/storage/tables/shiftNotes';
import { SHIFT_SETTINGS_TABLE } from '@/lib/storage/tables/shiftSettings';
import { SHIFT_STATES_TABLE } from '@/lib/storage/tables/shiftStates';
import { SUGGESTIONS_TABLE } from '@/lib/storage/tables/suggestions';
import { TAPHOLE_LOGS_TABLE } from '@/lib/storage/tables/tapholeLogs';
import { TUYERE_LOGS_TABLE } from '@/lib/storage/tables/tuyereLogs';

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

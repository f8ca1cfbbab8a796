import type { Table } from '@/lib/storage/records';
import { BLAST_SETTINGS_TABLE } from './blastSettings';
import { BURDENS_TABLE } from './burdens';
import { CHARGING_MATRICES_TABLE } from './chargingMatrices';
import { COST_SETTINGS_TABLE, PRICES_TABLE } from './costSettings';
import { FURNACES_TABLE } from './furnaces';
import { MATERIALS_TABLE } from './materials';
import { OPERATING_PERIODS_TABLE } from './operatingPeriods';
import { PERIOD_COMPARISONS_TABLE } from './periodComparisons';
import { PERMEABILITY_TARGETS_TABLE } from './permeabilityTargets';
import { RECIPES_TABLE } from './recipes';
import { TRIALS_TABLE } from './trials';

/** The tables of the furnace area. A table follows the tables that it references. */
export const FURNACE_TABLES: readonly Table[] = [
  FURNACES_TABLE,
  BURDENS_TABLE,
  MATERIALS_TABLE,
  CHARGING_MATRICES_TABLE,
  PERMEABILITY_TARGETS_TABLE,
  BLAST_SETTINGS_TABLE,
  COST_SETTINGS_TABLE,
  PRICES_TABLE,
  PERIOD_COMPARISONS_TABLE,
  RECIPES_TABLE,
  OPERATING_PERIODS_TABLE,
  TRIALS_TABLE,
];

import type { Table } from '@/lib/storage/records';
import { COOLING_ROUNDS_TABLE, LOOP_READINGS_TABLE } from './coolingRounds';
import { COOLING_CIRCUITS_TABLE, COOLING_SETTINGS_TABLE } from './coolingSetup';
import { WEAR_EVENTS_TABLE, WEAR_ROUNDS_TABLE } from './wearRounds';
import { WEAR_POINTS_TABLE, WEAR_SETTINGS_TABLE } from './wearSetup';

/** The tables of the cooling and hearth wear tools. */
export const COOLING_AND_WEAR_TABLES: readonly Table[] = [
  COOLING_SETTINGS_TABLE,
  COOLING_CIRCUITS_TABLE,
  COOLING_ROUNDS_TABLE,
  LOOP_READINGS_TABLE,
  WEAR_SETTINGS_TABLE,
  WEAR_POINTS_TABLE,
  WEAR_ROUNDS_TABLE,
  WEAR_EVENTS_TABLE,
];

import type { Table } from '@/lib/storage/records';

/** The tables of the cooling and hearth wear tools. */
export const COOLING_AND_WEAR_TABLES: readonly Table[] = [];

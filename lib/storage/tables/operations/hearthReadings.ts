import { z } from 'zod';
import { createNumbersSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

const hearthReadingSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  productionTph: z.number(),
  lastCastEnd: timestampSchema,
  tappedT: z.number(),
  slagTappedT: z.number(),
  /** The iron level. */
  levelM: z.number(),
  slagLayerM: z.number(),
  /** The top of the slag in per cent of the taphole-to-tuyere height. */
  levelPct: z.number(),
  status: z.enum(['green', 'amber', 'red']),
  resolved: createNumbersSchema([
    'diameterM',
    'porosity',
    'tapholeToTuyereM',
    'residualSlagM',
    'slagKgPerThm',
  ]),
  createdAt: timestampSchema,
});

export type HearthReading = z.infer<typeof hearthReadingSchema>;

export const HEARTH_READINGS_TABLE: Table<HearthReading> = {
  name: 'hearth_readings',
  schema: hearthReadingSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'created_at',
};

export function selectHearthReadings(furnaceId: string): LogSelection<HearthReading> {
  return {
    table: HEARTH_READINGS_TABLE,
    timeColumn: 'created_at',
    filter: 'furnace_id = ?',
    parameters: [furnaceId],
  };
}

import { z } from 'zod';
import { MATERIAL_TYPES } from '@/lib/engine/furnace/burden/materials';
import { INJECTANTS } from '@/lib/engine/operations/days/fuels';
import type { SqlConnection } from '@/lib/storage/database';
import { createNumbersSchema, inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, listRecords, type Table } from '@/lib/storage/records';
import { correctionKindSchema } from './correctionKind';

/** The wet weight per charge of one material, in the burden and with the correction. */
const correctedWeightSchema = createNumbersSchema(['oldKg', 'newKg']).extend({
  materialId: z.string(),
  name: z.string(),
  type: z.enum(MATERIAL_TYPES),
});

export type CorrectedWeight = z.infer<typeof correctedWeightSchema>;

/** A correction is lasting, or it runs for `chargeCount` charges, or it runs until the user ends it. */
const correctionSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  kind: correctionKindSchema,
  /** The time of the first charge. It is in the future for a stop burden that is ordered ahead. */
  at: timestampSchema,
  /** The resolved inputs that it was calculated from. */
  inputs: z.record(z.string(), z.number()),
  /** The weights that it changes. */
  weights: z.array(correctedWeightSchema),
  /** The moisture of the first of `weights`, in the burden and with the correction. */
  moisture: createNumbersSchema(['oldPct', 'newPct']).nullable().default(null),
  /** Wet coke that is charged once, before the corrected charges. */
  extraCokeKg: z.number().default(0),
  /** `wetTphPerRate` is the wet t/h of 1 kg/t. */
  injection: createNumbersSchema(['oldKgPerThm', 'newKgPerThm', 'wetTphPerRate'])
    .extend({ fuel: z.enum(INJECTANTS) })
    .nullable()
    .default(null),
  blast: createNumbersSchema([
    'oldAirNm3min',
    'newAirNm3min',
    'oldEnrichmentPct',
    'newEnrichmentPct',
    'newOxygenNm3h',
  ])
    .nullable()
    .default(null),
  isLasting: z.boolean().default(false),
  chargeCount: inputValueSchema,
  /** The expected end of the cause, for a correction that the user ends. */
  expectedEndAt: timestampSchema.nullable().default(null),
  endedAt: timestampSchema.nullable().default(null),
  /** At `productionTph`: the hours and normal charges down to the tuyeres, and the hours that one corrected charge takes. */
  descent: createNumbersSchema(['productionTph', 'transitH', 'transitChargeCount', 'chargeH']),
});

export type Correction = z.infer<typeof correctionSchema>;

export const CORRECTIONS_TABLE: Table<Correction> = {
  name: 'corrections',
  schema: correctionSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
};

export function selectCorrections(furnaceId: string): LogSelection<Correction> {
  return { table: CORRECTIONS_TABLE, timeColumn: 'at', filter: 'furnace_id = ?', parameters: [furnaceId] };
}

/** Returns the corrections that are first charged from `from` and before `until`, oldest first. */
export function listCorrections(
  connection: SqlConnection,
  furnaceId: string,
  from: string,
  until: string,
): Promise<Correction[]> {
  return listRecords(
    connection,
    CORRECTIONS_TABLE,
    'WHERE furnace_id = ? AND at >= ? AND at < ? ORDER BY at, rowid',
    [furnaceId, from, until],
  );
}

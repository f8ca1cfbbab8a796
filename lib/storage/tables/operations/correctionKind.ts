import { z } from 'zod';

/** The causes for which a shift correction calculates a quantity. */
export const correctionKindSchema = z.enum([
  'coldFurnace',
  'hotFurnace',
  'wetMaterial',
  'injectionLoss',
  'oxygenLoss',
  'shortStop',
]);

export type CorrectionKind = z.infer<typeof correctionKindSchema>;

import { clampValue } from '@/lib/core/arithmetic';
import { SUPPLY_PLANTS } from '@/lib/engine/plants/carbon/carbonSite';
import { createId } from '@/lib/storage/createId';
import { carbonCaseSchema, type CarbonCase } from '@/lib/storage/tables/plants/carbonCases';
import { CBAM_YEARS } from './legalFigures';

/** The country of the default grid factor. */
const INITIAL_COUNTRY = 'India';

type CaseFields = Pick<CarbonCase, 'name' | 'plant' | 'defaultsSource'> & Partial<CarbonCase>;

/**
 * Returns an unsaved case for the last complete year. A case with zero defaults takes totals, and
 * buys its coke, sinter and pellets, so that the furnace's figures alone give a result.
 */
export function createCarbonCase(fields: CaseFields): CarbonCase {
  const now = new Date();
  const isEmpty = fields.defaultsSource === 'zero';
  return carbonCaseSchema.parse({
    id: createId(),
    updatedAt: now.toISOString(),
    year: clampValue(now.getFullYear() - 1, Math.min(...CBAM_YEARS), Math.max(...CBAM_YEARS)),
    basis: isEmpty ? 'total' : 'perTonne',
    boughtPlants: isEmpty ? SUPPLY_PLANTS : [],
    cbam: { country: INITIAL_COUNTRY },
    ...fields,
  });
}

import { KG_PER_TONNE } from '@/lib/core/constants';
import { createFailure, type Result } from '@/lib/core/result';
import { convertProse } from '@/lib/display/convertProse';
import { formatQuantity } from '@/lib/display/formatNumber';
import {
  calculateCarbonFootprint,
  type CarbonFootprint,
} from '@/lib/engine/plants/carbon/calculateCarbonFootprint';
import type { CarbonFailure } from '@/lib/engine/plants/carbon/calculatePlantFootprint';
import type { CarbonSite } from '@/lib/engine/plants/carbon/carbonSite';
import type { CarbonCase } from '@/lib/storage/tables/plants/carbonCases';
import { INTENSITY_UNIT, SCOPE_DESCRIPTIONS } from './carbonPlants';
import { resolveCarbonCase } from './resolveCarbonCase';

function describeCarbonFailure(failure: CarbonFailure): string {
  switch (failure.code) {
    case 'zeroOutput': {
      const { title, productName } = SCOPE_DESCRIPTIONS[failure.plant];
      return convertProse(
        `${title}: output is zero, so there is no figure per tonne. Enter the tonnes of ${productName} made.`,
      );
    }
    case 'carbonOutExceedsIn': {
      const formatCarbon = (tPerT: number): string => formatQuantity(tPerT * KG_PER_TONNE, 0, 'kg/t product');
      const hint = failure.plant === 'coke' ? 'coking coal, tar and gas' : 'coke, coal and gas';
      return `${SCOPE_DESCRIPTIONS[failure.plant].title}: more carbon leaves (${formatCarbon(failure.carbonOutTPerT)}) than enters (${formatCarbon(failure.carbonInTPerT)}). Check ${hint} to other users, and their carbon contents.`;
    }
    case 'topGasExportExceedsMade':
      return 'Blast furnace: more gas goes to other users than the furnace makes. Check Top gas made.';
    case 'topGasUseExceedsExport':
      return 'The other plants burn more furnace gas than the furnace sends out. Include it in the furnace’s Gas to other users.';
  }
}

/** Calculates the footprint of `site`. A failure holds the message for the user. */
export function evaluateFootprint(site: CarbonSite): Result<CarbonFootprint, string> {
  const footprint = calculateCarbonFootprint(site);
  return footprint.isOk ? footprint : createFailure(describeCarbonFailure(footprint.error));
}

/** Returns one line such as "2.02 tCO₂/t of hot metal · Route · 2026". */
export function describeCarbonCase(carbonCase: CarbonCase): string {
  const { productName, shortTitle } = SCOPE_DESCRIPTIONS[carbonCase.plant];
  const footprint = evaluateFootprint(resolveCarbonCase(carbonCase).site);
  const result = footprint.isOk
    ? `${formatQuantity(footprint.value.tco2PerT, 2, INTENSITY_UNIT)} of ${productName}`
    : 'No result yet';
  return `${result} · ${shortTitle} · ${carbonCase.year}`;
}

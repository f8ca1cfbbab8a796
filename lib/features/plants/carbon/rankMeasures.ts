import { roundToDecimals } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { formatQuantity } from '@/lib/display/formatNumber';
import {
  applyMeasures,
  HEAT_BALANCE_MEASURE_KEYS,
  MEASURE_KEYS,
  type FurnaceModel,
  type MeasureAmounts,
  type MeasureKey,
} from '@/lib/engine/plants/carbon/applyMeasures';
import type { CarbonFootprint } from '@/lib/engine/plants/carbon/calculateCarbonFootprint';
import { calculateCbamGoods } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import { getMainPlant, listSitePlants, type CarbonSite } from '@/lib/engine/plants/carbon/carbonSite';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import { createFurnaceModel, type ModelSource } from './createFurnaceModel';
import { evaluateFootprint } from './evaluateFootprint';
import { resolveSupplierSee } from './legalFigures';
import { MEASURE_DEFAULTS } from './measureInputs';
import { getPlantOutput, type ResolvedCarbonCase } from './resolveCarbonCase';

/** Changes in kg of CO2 per tonne of the case's product. A saving is negative. */
interface MeasureEffect {
  footprintKgPerT: number;
  /** The saving in embedded emissions, or null for a case without a CBAM good. */
  cbamKgPerT: number | null;
  savedCokeKgPerThm: number;
}

export interface RankedMeasure {
  key: MeasureKey;
  amount: number;
  effect: Result<MeasureEffect, string>;
}

export interface MeasureCombination {
  /** The footprint before any measure. */
  footprint: CarbonFootprint;
  /** All measures that the case does not exclude, applied together. */
  combinedEffect: Result<MeasureEffect, string>;
}

export interface MeasureRanking extends MeasureCombination {
  /** The measures, largest saving first. */
  measures: RankedMeasure[];
}

interface MeasureEvaluation extends MeasureCombination {
  /** Recalculates the case with the measure `key` alone. */
  evaluateMeasure: (key: MeasureKey) => RankedMeasure;
}

function listApplicableMeasures(site: CarbonSite): MeasureKey[] {
  const { bf, coke, sinter, pellet } = site.plants;
  const keys: MeasureKey[] = [];
  if (bf && bf.coke > 0) keys.push(...HEAT_BALANCE_MEASURE_KEYS, 'scrapKgPerThm');
  if (bf && bf.electricity > 0) keys.push('turbineKwhPerThm');
  if (coke) keys.push('dryQuenchingPct');
  if (sinter) keys.push('coolerRecoveryPct');
  if (sinter && sinter.coke > 0) keys.push('breezeCutKgPerT');
  if (pellet && pellet.naturalGas + pellet.fuelOil > 0) keys.push('burnerFuelCutPct');
  if (listSitePlants(site).some(([, quantities]) => quantities.electricity > 0)) keys.push('cleanPowerPct');
  return keys;
}

/** The lowest hot metal silicon of steady operation. Evidence level: practice. */
const MIN_SILICON_PCT = 0.15;

/** Returns the message for a cut that is larger than what the furnace has, or null. */
function findAmountError(
  { humidityCutGPerNm3, siliconCutPct }: MeasureAmounts,
  { inputs }: FurnaceModel,
): string | null {
  const humidityGPerNm3 = inputs.conditions.blastHumidityGPerNm3;
  if (humidityCutGPerNm3 > humidityGPerNm3)
    return `The blast holds only ${formatQuantity(humidityGPerNm3, 1, 'g/Nm³')} of moisture. Use a smaller humidity cut.`;
  const maxCutPct = roundToDecimals(Math.max(0, inputs.burden.hotMetalSiPct - MIN_SILICON_PCT), 2);
  if (siliconCutPct > maxCutPct)
    return `Silicon cannot stay below ${formatQuantity(MIN_SILICON_PCT, 2, '%')}. Cut it by ${formatQuantity(maxCutPct, 2, '%')} at most.`;
  return null;
}

/** Recalculates the case once, with all its included measures. A failure holds the message for the user. */
export function combineMeasures(
  resolved: ResolvedCarbonCase,
  modelSource: ModelSource,
): Result<MeasureEvaluation, string> {
  const { carbonCase, site } = resolved;
  const current = evaluateFootprint(site);
  if (!current.isOk) return current;
  const modelResult = createFurnaceModel(modelSource, site.factors);
  if (!modelResult.isOk) return modelResult;

  const model = modelResult.value;
  const currentTco2PerT = current.value.tco2PerT;
  const outputT = getPlantOutput(resolved, getMainPlant(site.scope));
  const amounts = resolveInputs(carbonCase.measures, MEASURE_DEFAULTS);
  const supplierSee = resolveSupplierSee(carbonCase.cbam, carbonCase.year);
  const calculateSee = (anySite: CarbonSite): number =>
    calculateCbamGoods(anySite, supplierSee)[0].emissions.totalSee;
  const currentSee = site.scope === 'coke' ? null : calculateSee(site);

  function calculateEffect(keys: readonly MeasureKey[]): RankedMeasure['effect'] {
    const selectedAmounts = buildRecord(MEASURE_KEYS, (key) => (keys.includes(key) ? amounts[key] : 0));
    const amountError = findAmountError(selectedAmounts, model);
    if (amountError) return createFailure(amountError);
    const changed = applyMeasures(site, selectedAmounts, model);
    if (!changed.isOk)
      return createFailure(
        'The furnace’s heat balance has no solution that far from today. Use smaller amounts.',
      );
    const footprint = evaluateFootprint(changed.value.site);
    if (!footprint.isOk)
      return createFailure(
        'That leaves less carbon than the products and the gas take out. Use smaller amounts.',
      );
    return createSuccess({
      footprintKgPerT:
        KG_PER_TONNE * (footprint.value.tco2PerT - currentTco2PerT - changed.value.avoidedTco2 / outputT),
      cbamKgPerT: currentSee === null ? null : KG_PER_TONNE * (calculateSee(changed.value.site) - currentSee),
      savedCokeKgPerThm: changed.value.savedCokeKgPerThm,
    });
  }

  const includedKeys = listApplicableMeasures(site).filter(
    (key) => !carbonCase.excludedMeasures.includes(key),
  );
  return createSuccess({
    footprint: current.value,
    combinedEffect: calculateEffect(includedKeys),
    evaluateMeasure: (key) => ({ key, amount: amounts[key], effect: calculateEffect([key]) }),
  });
}

/** Recalculates the case once per measure, and once for the combination. A failure holds the message for the user. */
export function rankMeasures(
  resolved: ResolvedCarbonCase,
  modelSource: ModelSource,
): Result<MeasureRanking, string> {
  const combination = combineMeasures(resolved, modelSource);
  if (!combination.isOk) return combination;
  const { footprint, combinedEffect, evaluateMeasure } = combination.value;
  const getSortValue = ({ effect }: RankedMeasure): number =>
    effect.isOk ? effect.value.footprintKgPerT : Number.MAX_VALUE;
  const measures = listApplicableMeasures(resolved.site)
    .map(evaluateMeasure)
    .sort((first, second) => getSortValue(first) - getSortValue(second));
  return createSuccess({ footprint, combinedEffect, measures });
}

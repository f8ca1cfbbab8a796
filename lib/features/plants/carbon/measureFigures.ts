import type { ChartBar } from '@/lib/charts/buildBarChart';
import { roundToDecimals } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import type { Figure } from '@/lib/display/figures';
import {
  describeValue,
  formatEnteredQuantity,
  formatQuantity,
  formatSignedQuantity,
  formatSignedValue,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import type { MeasureKey } from '@/lib/engine/plants/carbon/applyMeasures';
import { INTENSITY_UNIT } from './carbonPlants';
import { MEASURE_INPUTS } from './measureInputs';
import type { MeasureCombination, MeasureRanking, RankedMeasure } from './rankMeasures';

export function describeMeasureAmount({ key, amount }: RankedMeasure): string {
  return formatEnteredQuantity(amount, MEASURE_INPUTS[key]);
}

export function formatFootprintChange(effect: RankedMeasure['effect']): string {
  return effect.isOk
    ? formatSignedValue(effect.value.footprintKgPerT, 0, 'kg/t product')
    : MISSING_VALUE_TEXT;
}

/** Returns phrases such as "Saves 6.1 kg of coke" and "CBAM −12 kg/t", or the reason that there is no effect. */
export function describeMeasureEffect({ key, effect }: RankedMeasure): string[] {
  if (!effect.isOk) return [effect.error];
  const { savedCokeKgPerThm } = effect.value;
  const cbamKgPerT = roundToDecimals(effect.value.cbamKgPerT ?? 0, 0);
  const cbamText = `CBAM\u00A0${cbamKgPerT === 0 ? 'unchanged' : formatSignedQuantity(cbamKgPerT, 0, 'kg/t product')}`;
  return savedCokeKgPerThm > 0
    ? [
        `Saves ${formatQuantity(savedCokeKgPerThm, 1, 'kg per tonne')} of coke${key === 'hydrogenKgPerThm' ? ', ±30\u00A0%' : ''}`,
        cbamText,
      ]
    : [cbamText];
}

export function describeCombinedEffect({
  footprint,
  combinedEffect,
}: MeasureCombination): Record<'change' | 'before' | 'after', Figure> {
  const change: Figure = {
    label: 'Together',
    value: formatFootprintChange(combinedEffect),
    unit: getUnitLabel('kg/t product'),
  };
  const changeTco2PerT = combinedEffect.isOk ? combinedEffect.value.footprintKgPerT / KG_PER_TONNE : null;
  if (changeTco2PerT !== null && changeTco2PerT < 0 && footprint.tco2PerT > 0) {
    change.status = {
      tone: 'info',
      label: formatQuantity((100 * changeTco2PerT) / footprint.tco2PerT, 1, '%'),
    };
  }
  return {
    change,
    before: { label: 'Footprint today', ...describeValue(footprint.tco2PerT, 2, INTENSITY_UNIT) },
    after: {
      label: 'After',
      ...describeValue(
        changeTco2PerT === null ? null : footprint.tco2PerT + changeTco2PerT,
        2,
        INTENSITY_UNIT,
      ),
    },
  };
}

/** Returns one bar per measure, whose length is its saving. An excluded measure is grey. */
export function listMeasureBars(
  { measures }: MeasureRanking,
  excludedKeys: readonly MeasureKey[],
): ChartBar[] {
  return measures.map(({ key, effect }) => ({
    label: MEASURE_INPUTS[key].title,
    value: effect.isOk ? -effect.value.footprintKgPerT : 0,
    valueText: formatFootprintChange(effect),
    color: excludedKeys.includes(key) ? 'rangeBand' : 'primary',
  }));
}

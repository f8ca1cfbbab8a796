import { clampValue } from '@/lib/core/arithmetic';
import { interpolateLinear, interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { calculateHotMetalFe } from '@/lib/engine/planners/common/chargeRecipe';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import type { BlowInInputs } from './blowInInputs';

const RAMP_DAY_COUNT = 14;
/** The shortfall from rated output at the first cast. */
const INITIAL_SHORTFALL_FRACTION = 0.7;
const NORMAL_HOT_METAL_TEMP_C = 1500;

// The shapes of a ramp-up. Evidence level: practice.
const SHAPE_DAYS = [1, 2, 3, 4, 5, 7, 10, 14];
const ORE_RATIO_PROGRESS = buildProgressTable([2.4, 2.6, 2.8, 3.0, 3.2, 3.5, 3.9, 4.2]);
const SILICON_PROGRESS = buildProgressTable([4.0, 3.0, 2.0, 1.4, 1.0, 0.8, 0.6, 0.5]);
const TEMPERATURE_PROGRESS = buildProgressTable([1385, 1440, 1470, 1490, 1495, 1500, 1500, 1500]);

export interface HotMetalQuality {
  siPct: number;
  tempC: number;
}

/** Day 1 starts at the first cast. */
export interface RampDay extends HotMetalQuality {
  day: number;
  outputT: Overridable;
  oreRatio: Overridable;
  cokeKgPerThm: number;
  coalKgPerThm: number;
}

/** Returns the fraction of the change from the first to the last of `values`, by day. */
function buildProgressTable(values: number[]): InterpolationTable {
  const totalChange = values[values.length - 1] - values[0];
  return values.map((value, index) => [SHAPE_DAYS[index], (value - values[0]) / totalChange]);
}

/** Returns the hot metal on `day`, between `firstIron` and that of normal operation. */
export function estimateHotMetalQuality(
  { basis }: BlowInInputs,
  firstIron: HotMetalQuality,
  day: number,
): HotMetalQuality {
  return {
    siPct: interpolateLinear(
      firstIron.siPct,
      basis.burden.hotMetalSiPct,
      interpolateTable(SILICON_PROGRESS, day),
    ),
    tempC: interpolateLinear(
      firstIron.tempC,
      NORMAL_HOT_METAL_TEMP_C,
      interpolateTable(TEMPERATURE_PROGRESS, day),
    ),
  };
}

/** Returns the fraction of the remaining ore/coke increase that is made on `day`. */
function getOreRatioStep(day: number): number {
  const previousProgress = interpolateTable(ORE_RATIO_PROGRESS, day - 1);
  return (interpolateTable(ORE_RATIO_PROGRESS, day) - previousProgress) / (1 - previousProgress);
}

/**
 * Returns the first 14 days. Output ÷ rated = 1 − 0.70 × exp(−days ÷ τ), taken at midday. Ore/coke
 * moves from `initialOreRatio` to the furnace's own, and stops where coke and coal would fall below
 * `minFuelKgPerThm`. Each day continues from the previous one, overridden or not.
 */
export function calculateRampUp(
  inputs: BlowInInputs,
  firstIron: HotMetalQuality,
  initialOreRatio: number,
): RampDay[] {
  const { basis, values, overrides } = inputs;
  const { burden, normalResult } = basis;
  const { ratedOutputTpd } = basis.profile;
  const normalOreRatio = normalResult.oreKgPerThm / normalResult.cokeKgPerThm;
  const minCokeKgPerThm = values.minFuelKgPerThm - values.maxCoalKgPerThm;

  const days: RampDay[] = [];
  for (let day = 1; day <= RAMP_DAY_COUNT; day += 1) {
    const previous = days.at(-1);
    const shortfallT = previous
      ? (ratedOutputTpd - previous.outputT.value) * Math.exp(-1 / values.rampTimeConstantDays)
      : ratedOutputTpd * INITIAL_SHORTFALL_FRACTION * Math.exp(-0.5 / values.rampTimeConstantDays);
    const quality = estimateHotMetalQuality(inputs, firstIron, day);
    const oreKgPerThm =
      (normalResult.oreKgPerThm * calculateHotMetalFe(burden, quality.siPct)) / burden.hotMetalFePct;
    const rampOreRatio = previous
      ? interpolateLinear(previous.oreRatio.value, normalOreRatio, getOreRatioStep(day))
      : initialOreRatio;
    // No coal is injected on day 1.
    const maxOreRatio = oreKgPerThm / (previous ? minCokeKgPerThm : values.minFuelKgPerThm);
    const oreRatio = resolveOverride(
      overrides,
      { quantity: 'dailyOreRatio', target: day },
      Math.min(rampOreRatio, maxOreRatio),
    );
    const cokeKgPerThm = oreKgPerThm / oreRatio.value;
    days.push({
      ...quality,
      day,
      outputT: resolveOverride(
        overrides,
        { quantity: 'dailyOutputT', target: day },
        ratedOutputTpd - shortfallT,
      ),
      oreRatio,
      cokeKgPerThm,
      coalKgPerThm: clampValue(
        values.minFuelKgPerThm - cokeKgPerThm,
        0,
        previous ? values.maxCoalKgPerThm : 0,
      ),
    });
  }
  return days;
}

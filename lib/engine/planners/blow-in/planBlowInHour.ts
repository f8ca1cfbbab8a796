import type { Overridable } from '@/lib/core/overridable';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import type { BlowInInputs } from './blowInInputs';

/** The set points from `hour` to the next full hour after light-up. */
export interface BlowInHour {
  hour: number;
  blastNm3min: Overridable;
  blastTemperatureC: Overridable;
  openTuyereCount: Overridable;
  /** The most blast that the open tuyeres take. */
  tuyereLimitNm3min: number;
  /** The blast from which the next hour rises. A stop leaves it unchanged; null before the first blast. */
  rampBlastNm3min: number | null;
}

interface CastProgress {
  totalCount: number;
  /** The casts opened in the previous hour. */
  recentCount: number;
}

/**
 * Returns the hour that follows `previous`. Each set point continues from the previous one, overridden or not.
 * Evidence level: practice.
 */
export function planBlowInHour(
  { basis, values, overrides }: BlowInInputs,
  previous: BlowInHour | undefined,
  casts: CastProgress,
): BlowInHour {
  const { tuyereCount, ratedBlastNm3min } = basis.profile;
  const hour = previous ? previous.hour + 1 : 0;
  const raiseValue = (value: number, rise: number, max: number): number =>
    Math.max(value, Math.min(value + rise, max));

  const openTuyereCount = resolveOverride(
    overrides,
    { quantity: 'openTuyereCount', target: hour },
    previous
      ? raiseValue(previous.openTuyereCount.value, casts.recentCount * values.tuyeresPerCast, tuyereCount)
      : tuyereCount - values.pluggedTuyereCount,
  );
  const tuyereLimitNm3min =
    (ratedBlastNm3min * (openTuyereCount.value / tuyereCount) * values.maxTuyereLoadPct) / 100;

  const previousRampNm3min = previous?.rampBlastNm3min ?? null;
  const rampNm3min =
    previousRampNm3min === null
      ? values.initialBlastNm3min
      : raiseValue(previousRampNm3min, values.blastRiseNm3min, values.maxBlastNm3min);
  const blastNm3min = resolveOverride(
    overrides,
    { quantity: 'blastNm3min', target: hour },
    Math.min(rampNm3min, tuyereLimitNm3min),
  );

  const tempRiseC = casts.totalCount > 0 ? values.blastTempRiseCPerH : 0;
  const blastTemperatureC = resolveOverride(
    overrides,
    { quantity: 'blastTempC', target: hour },
    previous
      ? raiseValue(previous.blastTemperatureC.value, tempRiseC, values.maxBlastTempC)
      : values.initialBlastTempC,
  );
  return {
    hour,
    blastNm3min,
    blastTemperatureC,
    openTuyereCount,
    tuyereLimitNm3min,
    rampBlastNm3min: blastNm3min.value > 0 ? blastNm3min.value : previousRampNm3min,
  };
}

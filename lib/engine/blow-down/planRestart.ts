import { interpolateLinear } from '@/lib/engine/math/interpolation';
import { invertTable } from '@/lib/engine/math/invertTable';
import { resolveOverride } from '@/lib/engine/planning/overrides';
import type { BlowDownInputs } from './blowDownInputs';
import { calculateLevelMargin, calculateRatedLevelRise } from './castingEstimates';
import type { BlastHour } from './planShutdown';

/** Blast on is hour 0. */
export interface Restart {
  hours: BlastHour[];
  /** The latest opening of the first cast: the hearth then reaches its amber level. */
  firstCastH: number;
}

/** Raises the blast in equal steps to its rated value at `restartRampH`, continuing from any override. */
export function planRestart({ basis, values, overrides }: BlowDownInputs): Restart {
  const { ratedBlastNm3min } = basis.profile;
  const ratedLevelRise = calculateRatedLevelRise(basis);
  const hours: BlastHour[] = [];
  const levelByTime: [number, number][] = [[0, 0]];
  let rampNm3min = (ratedBlastNm3min * values.restartBlastPct) / 100;
  for (let hour = 0; hour <= values.restartRampH; hour += 1) {
    const stepFraction = hour === 0 ? 0 : 1 / (values.restartRampH - hour + 1);
    const blastNm3min = resolveOverride(
      overrides,
      { quantity: 'restartBlastNm3min', target: hour },
      interpolateLinear(rampNm3min, ratedBlastNm3min, stepFraction),
    );
    hours.push({ hour, blastNm3min });
    levelByTime.push([
      hour + 1,
      levelByTime[hour][1] + (ratedLevelRise * blastNm3min.value) / ratedBlastNm3min,
    ]);
    if (blastNm3min.value > 0) rampNm3min = blastNm3min.value;
  }
  return { hours, firstCastH: invertTable(levelByTime, calculateLevelMargin(basis, values.residualSlagM)) };
}

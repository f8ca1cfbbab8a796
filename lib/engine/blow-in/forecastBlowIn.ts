import { MINUTES_PER_HOUR } from '@/lib/engine/constants';
import { interpolateTable, type InterpolationTable } from '@/lib/engine/math/interpolation';
import { invertTable } from '@/lib/engine/math/invertTable';

interface PlannedBlowIn {
  /** Indexed by hour. */
  blastNm3min: readonly number[];
  firstSlagH: number;
  firstCastH: number;
}

export interface BlowInForecast {
  /** Cumulative blast in Nm³ against hours since light-up. */
  plannedVolumes: InterpolationTable;
  forecastVolumes: InterpolationTable;
  /** The end of the last hour that has an entry. */
  loggedHourCount: number;
  firstSlagH: number;
  firstCastH: number;
}

/**
 * Moves each planned event to the time at which the cumulative blast reaches the volume planned for
 * it. `actualBlastNm3min` is indexed by hour. An hour without an entry resumes the plan from the
 * cumulative blast reached, so a stop of two hours delays every later event by two hours.
 */
export function forecastBlowIn(
  plan: PlannedBlowIn,
  actualBlastNm3min: readonly (number | null)[],
): BlowInForecast {
  const plannedVolumes: [number, number][] = [[0, 0]];
  for (const [hour, blastNm3min] of plan.blastNm3min.entries())
    plannedVolumes.push([hour + 1, plannedVolumes[hour][1] + blastNm3min * MINUTES_PER_HOUR]);

  const loggedHourCount = actualBlastNm3min.map((blast) => blast !== null).lastIndexOf(true) + 1;
  const forecastVolumes: [number, number][] = [[0, 0]];
  let volumeNm3 = 0;
  let planTimeH = 0;
  for (let hour = 0; hour < loggedHourCount || planTimeH < plan.blastNm3min.length; hour += 1) {
    const actualNm3min = actualBlastNm3min[hour] ?? null;
    if (actualNm3min === null) {
      planTimeH += 1;
      volumeNm3 = Math.max(volumeNm3, interpolateTable(plannedVolumes, planTimeH));
    } else {
      volumeNm3 += actualNm3min * MINUTES_PER_HOUR;
      const isPlannedStop = plan.blastNm3min[Math.floor(planTimeH)] === 0;
      planTimeH = Math.max(isPlannedStop ? planTimeH + 1 : planTimeH, invertTable(plannedVolumes, volumeNm3));
    }
    forecastVolumes.push([hour + 1, volumeNm3]);
  }

  const forecastTime = (plannedH: number): number =>
    invertTable(forecastVolumes, interpolateTable(plannedVolumes, plannedH));
  return {
    plannedVolumes,
    forecastVolumes,
    loggedHourCount,
    firstSlagH: forecastTime(plan.firstSlagH),
    firstCastH: forecastTime(plan.firstCastH),
  };
}

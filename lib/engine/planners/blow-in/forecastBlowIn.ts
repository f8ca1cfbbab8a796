import { MINUTES_PER_HOUR } from '@/lib/core/constants';
import { interpolateTable, invertTable, type InterpolationTable } from '@/lib/core/interpolation';

interface PlannedBlowIn {
  /** The planned blast, indexed by hour. */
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
  /** Returns the forecast time of an event that is planned for `plannedH`. */
  forecastTime: (plannedH: number) => number;
  firstSlagH: number;
  firstCastH: number;
}

function accumulateBlast(hourlyNm3min: readonly number[]): InterpolationTable {
  const volumes: [number, number][] = [[0, 0]];
  for (const [hour, blastNm3min] of hourlyNm3min.entries())
    volumes.push([hour + 1, volumes[hour][1] + blastNm3min * MINUTES_PER_HOUR]);
  return volumes;
}

/**
 * Moves each planned event to the time at which the cumulative blast reaches the volume planned for
 * it. `actualBlastNm3min` is indexed by hour. An hour without an entry resumes the planned ramp from
 * the cumulative blast reached, so a stop of two hours delays every later event by two hours. A
 * planned stop keeps its hour.
 * Evidence level: derived; it assumes that burden consumption is proportional to blast volume.
 */
export function forecastBlowIn(
  plan: PlannedBlowIn,
  actualBlastNm3min: readonly (number | null)[],
): BlowInForecast {
  const plannedVolumes = accumulateBlast(plan.blastNm3min);
  const rampVolumes = accumulateBlast(plan.blastNm3min.filter((blastNm3min) => blastNm3min > 0));
  const loggedHourCount = actualBlastNm3min.map((blast) => blast !== null).lastIndexOf(true) + 1;

  const forecastVolumes: [number, number][] = [[0, 0]];
  for (let hour = 0; hour < loggedHourCount + plan.blastNm3min.length; hour += 1) {
    const startNm3 = forecastVolumes[hour][1];
    const fixedNm3min = actualBlastNm3min[hour] ?? (plan.blastNm3min[hour] === 0 ? 0 : null);
    const endNm3 =
      fixedNm3min === null
        ? Math.max(startNm3, interpolateTable(rampVolumes, invertTable(rampVolumes, startNm3) + 1))
        : startNm3 + fixedNm3min * MINUTES_PER_HOUR;
    forecastVolumes.push([hour + 1, endNm3]);
  }

  const forecastTime = (plannedH: number): number =>
    invertTable(forecastVolumes, interpolateTable(plannedVolumes, plannedH));
  return {
    plannedVolumes,
    forecastVolumes,
    loggedHourCount,
    forecastTime,
    firstSlagH: forecastTime(plan.firstSlagH),
    firstCastH: forecastTime(plan.firstCastH),
  };
}

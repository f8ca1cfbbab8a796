import { interpolateLinear, interpolateTable, invertTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import type { BlowDownInputs } from './blowDownInputs';
import { calculateLevelMargin, calculateRatedLevelRise } from './castingEstimates';
import type { BlastHour } from './planShutdown';

/** The level is tabulated for this long at rated blast after the ramp, which covers any first cast. */
const HOURS_AFTER_RAMP = 96;

const RECOVERED_BLAST_FRACTION = 0.9;

/** Blast on is hour 0. */
export interface Restart {
  hours: BlastHour[];
  /** The hours from blast on to 90 % of rated blast. */
  recoveryH: number;
  /** The opening of the first cast. The calculated one is the latest: the hearth then reaches amber. */
  firstCastH: Overridable;
  /** The top of the slag at `firstCastH`, as a fraction of taphole to tuyere. */
  levelFraction: number;
}

/**
 * Raises the blast in equal steps to its rated value at `restartRampH`, continuing from any override.
 * Blast = start + (rated − start) × hours ÷ `restartRampH`. Evidence level: practice. After stops of up to 12
 * h, the time to 90 % blast was within a mean 0.8 and 1.2 h at two furnaces; after more than 48 h, expect
 * half to 2.5 times the ramp.
 */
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
  const [rampEndH, rampEndLevel] = levelByTime[hours.length];
  levelByTime.push([rampEndH + HOURS_AFTER_RAMP, rampEndLevel + ratedLevelRise * HOURS_AFTER_RAMP]);

  const firstCastH = resolveOverride(
    overrides,
    { quantity: 'restartCastH', target: null },
    invertTable(levelByTime, calculateLevelMargin(basis, values.residualSlagM)),
  );
  const residualFraction = values.residualSlagM / basis.profile.tapholeToTuyereM;
  return {
    hours,
    recoveryH:
      hours.find((entry) => entry.blastNm3min.value >= RECOVERED_BLAST_FRACTION * ratedBlastNm3min)?.hour ??
      hours.length,
    firstCastH,
    levelFraction: residualFraction + interpolateTable(levelByTime, firstCastH.value),
  };
}

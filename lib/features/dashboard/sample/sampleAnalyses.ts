import { roundToDecimals } from '@/lib/core/arithmetic';
import { interpolateLinear } from '@/lib/core/interpolation';
import { buildRecord, getKeys } from '@/lib/core/records';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { SAMPLE_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import { USUAL_KEYS } from '@/lib/features/operations/analyses/specification';
import { createId } from '@/lib/storage/createId';
import type { CastSample } from '@/lib/storage/tables/operations/castSamples';
import { getColdDepth } from './coldSpell';
import { drawDrift, drawNoise } from './random';
import { getBurdenAt, type SampleBurden, type SampleBurdens } from './sampleBurdens';
import type { WeighedCast } from './sampleCasts';
import type { SampleTimeline } from './sampleTimeline';

/** The thermal level is in standard deviations. One of them moves silicon and temperature by this much. */
const SI_PCT_PER_LEVEL = 0.055;
const TEMPERATURE_C_PER_LEVEL = 6.5;
/** With its scatter, silicon stays above half the usual level, below which no correction is calculated. */
const COLDEST_LEVEL = -4.2;
/** The scatter fades over the last casts, so that the sample opens in a normal thermal state. */
const SETTLING_CAST_COUNT = 4;
/** The laboratory also analyzes the slag and the minor elements of one cast in this many. */
const FULL_ANALYSIS_INTERVAL = 4;

type SampleValues = CastSample['values'];

/** A hotter furnace reduces more silicon, manganese and titanium, and desulfurizes better. */
function drawValues(
  { evaluation, blast }: SampleBurden,
  level: number,
  drawError: () => number,
): SampleValues {
  const { inputs, result, minor } = evaluation;
  const extraSiPct = SI_PCT_PER_LEVEL * level;
  // Silicon in the metal is silica that the slag lacks.
  const extraSio2Pct = -3.5 * extraSiPct + 0.25 * drawError();
  return {
    temperatureC:
      blast.inputs.conditions.hotMetalTemperatureC + TEMPERATURE_C_PER_LEVEL * level + 4 * drawError(),
    siPct: inputs.hotMetalSiPct + extraSiPct,
    sPct: minor.hotMetalPct.s * Math.exp(-0.12 * level + 0.06 * drawError()),
    mnPct: minor.hotMetalPct.mn * (1 + 0.03 * level),
    pPct: minor.hotMetalPct.p * (1 + 0.015 * drawError()),
    cPct: inputs.hotMetalCPct + 0.04 * level + 0.03 * drawError(),
    tiPct: minor.hotMetalPct.ti * (1 + 0.08 * level),
    slagCaoPct: result.slagPct.cao + 0.35 * drawError(),
    slagSio2Pct: result.slagPct.sio2 + extraSio2Pct,
    slagAl2o3Pct: result.slagPct.al2o3 + 0.15 * drawError(),
    slagMgoPct: result.slagPct.mgo + 0.12 * drawError(),
    slagFeoPct: 0.4 * Math.exp(-0.15 * level),
  };
}

/** Returns one sample of each of `casts`, scattered around what its burden gives. */
export function generateAnalyses(
  timeline: SampleTimeline,
  burdens: SampleBurdens,
  casts: readonly WeighedCast[],
): CastSample[] {
  const { random } = timeline;
  const drifts = drawDrift(random, casts.length, 0.6);
  return casts.map(({ id, furnaceId, castNo, openedAt, closedAt }, index) => {
    const atMs = floorToMinute(interpolateLinear(Date.parse(openedAt), Date.parse(closedAt), 0.6));
    const laterCastCount = casts.length - 1 - index;
    const coldDepth = getColdDepth(timeline, atMs);
    const scatter = Math.min(1, laterCastCount / SETTLING_CAST_COUNT, 1 - 0.85 * coldDepth);
    const level = scatter * drifts[index] + COLDEST_LEVEL * coldDepth;
    const values = drawValues(getBurdenAt(burdens, atMs), level, () => drawNoise(random, scatter));
    const keys = laterCastCount % FULL_ANALYSIS_INTERVAL === 1 ? getKeys(values) : USUAL_KEYS;
    return {
      id: createId(),
      furnaceId,
      at: toIsoString(atMs),
      castId: id,
      castNo,
      values: buildRecord(keys, (key) => roundToDecimals(values[key] ?? 0, SAMPLE_INPUTS[key].decimals)),
    };
  });
}

import { roundToDecimals } from '@/lib/core/arithmetic';
import { MS_PER_DAY } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import { DEFAULT_WATER_C } from '@/lib/engine/operations/hearth-wear/wearLimits';
import { createId } from '@/lib/storage/createId';
import { createItemKey } from '@/lib/storage/tables/operations/roundRecords';
import type { WearRound } from '@/lib/storage/tables/operations/wearRounds';
import type {
  HearthPart,
  StoredLining,
  WearPoint,
  WearSettings,
} from '@/lib/storage/tables/operations/wearSetup';
import { drawDrift } from './random';
import { listDailyTimes, type SampleTimeline } from './sampleTimeline';

const LAST_ROUND_AGE_H = 3;
const ANGLES_DEG = [0, 90, 180, 270];
const PAST_HIGH_AGE_MS = 240 * MS_PER_DAY;
/** Today's skull keeps the sensors at this fraction of their highest rise above the water. */
const SKULL_FRACTION = 0.68;

/** The highest temperature of the cold sensor under a taphole. Between the tapholes, the wall is cooler. */
const WALL_LEVELS = [
  { name: 'Level 4', levelM: 0.8, coldC: 135 },
  { name: 'Level 3', levelM: -0.8, coldC: 185 },
  { name: 'Level 2', levelM: -1.5, coldC: 225 },
  { name: 'Level 1', levelM: -2.3, coldC: 170 },
];
const BOTTOM_POINTS = [
  { name: 'Bottom centre', offsetM: 0, coldC: 150 },
  { name: 'Bottom outer', offsetM: 3, coldC: 135 },
];

/** The depths of a sensor pair, and the ratio of their rises above the water in steady conduction. */
const SENSORS_BY_PART = {
  wall: { coldDepthMm: 100, hotDepthMm: 250, riseRatio: 1.65 },
  bottom: { coldDepthMm: 200, hotDepthMm: 600, riseRatio: 2.2 },
};

function createLining(carbonMm: number, cupMm: number): StoredLining {
  return {
    layers: [
      { material: 'microporeCarbon', thicknessMm: carbonMm, conductivityWPerMK: null },
      { material: 'ceramicCup', thicknessMm: cupMm, conductivityWPerMK: null },
    ],
    datumOffsetMm: 0,
  };
}

/** Returns `settings` with the sample's lining, and its limits confirmed. */
export function applySampleLining(settings: WearSettings): WearSettings {
  return {
    ...settings,
    wall: createLining(1200, 300),
    bottom: createLining(2000, 800),
    inputs: { ...settings.inputs, taphole2Deg: 180 },
    isConfirmed: true,
  };
}

interface SamplePoint {
  point: WearPoint;
  /** The cold sensor's highest temperature above the water. */
  highestRiseC: number;
}

function listPoints({ furnaceBurden, random }: SampleTimeline): SamplePoint[] {
  function createPoint(
    name: string,
    part: HearthPart,
    position: Partial<WearPoint['inputs']>,
    coldC: number,
  ): SamplePoint {
    const { coldDepthMm, hotDepthMm } = SENSORS_BY_PART[part];
    const inputs = {
      angleDeg: 0,
      levelM: null,
      offsetM: null,
      carbonMm: null,
      coldDepthMm,
      hotDepthMm,
      ...position,
    };
    return {
      point: {
        id: createId(),
        furnaceId: furnaceBurden.furnace.id,
        key: createItemKey(),
        name,
        tags: {},
        part,
        inputs,
      },
      highestRiseC: (coldC - DEFAULT_WATER_C) * random(0.92, 1),
    };
  }
  return [
    ...WALL_LEVELS.flatMap(({ name, levelM, coldC }) =>
      ANGLES_DEG.map((angleDeg) =>
        createPoint(
          `${name} at ${angleDeg}°`,
          'wall',
          { levelM, angleDeg },
          angleDeg % 180 === 0 ? coldC : 0.85 * coldC,
        ),
      ),
    ),
    ...BOTTOM_POINTS.map(({ name, offsetM, coldC }) => createPoint(name, 'bottom', { offsetM }, coldC)),
  ];
}

/** Returns the thermocouple points, their past highs, and a round a day that stays below those. */
export function generateWear(timeline: SampleTimeline): { points: WearPoint[]; rounds: WearRound[] } {
  const { furnaceBurden, nowMs, random } = timeline;
  const samplePoints = listPoints(timeline);

  function createRound(at: string, getFraction: (pointIndex: number) => number): WearRound {
    const readings = samplePoints.map(({ point, highestRiseC }, pointIndex) => [
      point.key,
      [1, SENSORS_BY_PART[point.part].riseRatio].map((ratio) =>
        roundToDecimals(DEFAULT_WATER_C + ratio * highestRiseC * getFraction(pointIndex), 1),
      ),
    ]);
    return {
      id: createId(),
      furnaceId: furnaceBurden.furnace.id,
      at,
      enteredAt: at,
      readings: Object.fromEntries(readings),
      note: '',
      waterC: DEFAULT_WATER_C,
      isNearStop: false,
      coversUntil: null,
    };
  }

  const times = listDailyTimes(timeline, LAST_ROUND_AGE_H);
  const drifts = samplePoints.map(() => drawDrift(random, times.length, 0.95));
  const pastHighs = { ...createRound(toIsoString(nowMs - PAST_HIGH_AGE_MS), () => 1), coversUntil: times[0] };
  const rounds = times.map((at, index) =>
    createRound(at, (pointIndex) => SKULL_FRACTION + 0.025 * drifts[pointIndex][index]),
  );
  return { points: samplePoints.map(({ point }) => point), rounds: [pastHighs, ...rounds] };
}

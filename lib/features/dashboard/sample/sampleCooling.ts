import { roundToDecimals } from '@/lib/core/arithmetic';
import type { CoolingZone } from '@/lib/engine/operations/cooling/coolingZones';
import { createCircuitLayout } from '@/lib/features/operations/cooling/circuitLayout';
import { createId } from '@/lib/storage/createId';
import type { CoolingRound } from '@/lib/storage/tables/operations/coolingRounds';
import type { CoolingCircuit } from '@/lib/storage/tables/operations/coolingSetup';
import type { WatchItem } from '@/lib/storage/tables/operations/watchItems';
import { drawNoise } from './random';
import { listDailyTimes, type SampleTimeline } from './sampleTimeline';

const LAST_ROUND_AGE_H = 2;
const INLET_C = 32;

/** The flow of one circuit, and the usual rise of its water. */
const CIRCUITS_BY_ZONE: Record<CoolingZone, { flowM3h: number; riseC: number }> = {
  bottom: { flowM3h: 150, riseC: 2.4 },
  hearthWall: { flowM3h: 130, riseC: 2.4 },
  tuyeres: { flowM3h: 800, riseC: 6 },
  bosh: { flowM3h: 160, riseC: 5 },
  belly: { flowM3h: 120, riseC: 4.5 },
  lowerStack: { flowM3h: 250, riseC: 5 },
  middleStack: { flowM3h: 135, riseC: 4.5 },
  upperStack: { flowM3h: 65, riseC: 4 },
};

/** The east of the belly loses its accretion: its load, as a multiple of the usual one, in the last rounds. */
const RISING_LOAD_FACTORS = [1.1, 1.3, 1.5, 1.75];

function getLoadFactor({ zone, quadrant }: CoolingCircuit, laterRoundCount: number): number {
  return zone === 'belly' && quadrant === 'east' ? (RISING_LOAD_FACTORS.at(-1 - laterRoundCount) ?? 1) : 1;
}

export interface SampleCooling {
  circuits: CoolingCircuit[];
  rounds: CoolingRound[];
  watchItem: WatchItem;
}

/** Returns a circuit for each quadrant of each zone, and a round a day that ends with one amber quadrant. */
export function generateCooling(timeline: SampleTimeline): SampleCooling {
  const { furnaceBurden, random } = timeline;
  const furnaceId = furnaceBurden.furnace.id;
  const circuits = createCircuitLayout(furnaceId, {
    lowerCooler: 'copperStave',
    upperCooler: 'castIronStave',
    hasQuadrants: true,
    isOpenCircuit: false,
  });
  const times = listDailyTimes(timeline, LAST_ROUND_AGE_H);
  const rounds = times.map((at, index) => {
    const inletC = roundToDecimals(INLET_C + drawNoise(random, 0.4), 1);
    const wallActivity = 1 + drawNoise(random, 0.04);
    const readings = circuits.map((circuit) => {
      const { flowM3h, riseC } = CIRCUITS_BY_ZONE[circuit.zone];
      const loadFactor = wallActivity * getLoadFactor(circuit, times.length - 1 - index) * random(0.96, 1.04);
      const outletC = roundToDecimals(inletC + riseC * loadFactor, 1);
      return [circuit.key, [Math.round(flowM3h * random(0.99, 1.01)), inletC, outletC]];
    });
    return {
      id: createId(),
      furnaceId,
      at,
      enteredAt: at,
      note: '',
      outputTpd: null,
      readings: Object.fromEntries(readings),
    };
  });
  const text = 'The heat load in the east of the belly is rising. Look at the tuyeres below it.';
  return {
    circuits,
    rounds,
    watchItem: { id: createId(), furnaceId, text, createdAt: times[times.length - 1], closedAt: null },
  };
}

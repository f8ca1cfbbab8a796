import { estimateCastingPractice } from '@/lib/engine/furnace/setup/estimateCastingPractice';
import { estimateFurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import {
  calculateHearthLevel,
  calculateMaxProductionRate,
} from '@/lib/engine/operations/hearth/calculateHearthLevel';

const MINUTE_MS = 60_000;
const NO_FLOW = { outflows: [], tappedTotal: null };
const HEARTH = {
  diameterM: 10,
  porosity: 0.3,
  tapholeToTuyereM: 4,
  tapholeCount: 1,
  residualSlagM: 0.5,
  slagKgPerThm: 300,
  drillTimeMin: 15,
};
/** 7.0 t/m³ × 78.54 m² × 0.3. */
const IRON_T_PER_M = 164.934;

function createEvents(fields = {}) {
  return {
    dryTimesMs: [0],
    initialProductionTph: 250,
    rateChanges: [],
    iron: NO_FLOW,
    slag: NO_FLOW,
    ...fields,
  };
}

function createFlows(...flows) {
  const outflows = flows.map(([startMin, endMin, massT]) => ({
    startMs: startMin * MINUTE_MS,
    endMs: endMin * MINUTE_MS,
    massT,
  }));
  return { outflows, tappedTotal: null };
}

function calculateAt(minutes, eventFields = {}, hearthFields = {}) {
  return calculateHearthLevel({ ...HEARTH, ...hearthFields }, createEvents(eventFields), minutes * MINUTE_MS);
}

it('returns 3.03 m of iron for 2 h at 250 t/h in a 10 m hearth', () => {
  expect(calculateAt(120).ironLevelM).toBeCloseTo(3.03, 2);
});

it('adds 150 t of slag to the residual layer as 2.45 m', () => {
  expect(calculateAt(120).slagLayerM).toBeCloseTo(0.5 + 2.45, 2);
});

it.each([
  [650, 1820, 350, [61, 81]],
  [4000, 9000, 320, [38, 60]],
])(
  'takes a %d m³ furnace at %d t/d and %d kg/t to amber and red in %j min',
  (volumeM3, outputTpd, slagKgPerThm, expectedMinutes) => {
    const { hearthDiameterM, hearthPorosity, tapholeToTuyereM } = estimateFurnaceProfile(volumeM3);
    const { residualSlagM } = estimateCastingPractice(volumeM3);
    const hearth = {
      diameterM: hearthDiameterM,
      porosity: hearthPorosity,
      tapholeToTuyereM,
      residualSlagM,
      slagKgPerThm,
    };

    const { amberAtMs, redAtMs } = calculateAt(
      0,
      { initialProductionTph: outputTpd / 24 },
      hearth,
    ).levelTimes;

    expect([amberAtMs, redAtMs].map((timeMs) => Math.round(timeMs / MINUTE_MS))).toEqual(expectedMinutes);
  },
);

it('raises the slag while only iron runs', () => {
  expect(calculateAt(60, { iron: createFlows([30, 90, 300]) }).slagLayerM).toBeCloseTo(
    calculateAt(60).slagLayerM,
  );
});

it('preserves the remainder of a cast that is not dry', () => {
  expect(calculateAt(60, { iron: createFlows([30, 60, 150]) }).ironLevelM).toBeCloseTo(100 / IRON_T_PER_M);
});

it('resets to the residual slag at a dry cast', () => {
  expect(calculateAt(60, { dryTimesMs: [0, 60 * MINUTE_MS] }).topLevelM).toBe(0.5);
});

it('adds the outflows of overlapping casts', () => {
  expect(calculateAt(60, { iron: createFlows([30, 60, 90], [45, 60, 60]) }).ironTappedT).toBeCloseTo(150);
});

it('does not credit an outflow beyond an empty hearth to later production', () => {
  expect(calculateAt(60, { iron: createFlows([0, 30, 1000]) }).ironLevelM).toBeCloseTo(125 / IRON_T_PER_M);
});

it('replaces the outflows so far with a tapped total', () => {
  const iron = { ...createFlows([30, 60, 150]), tappedTotal: { atMs: 60 * MINUTE_MS, massT: 50 } };

  expect(calculateAt(60, { iron }).ironLevelM).toBeCloseTo(200 / IRON_T_PER_M);
});

it('applies a rate change from its own time onward', () => {
  const rateChanges = [{ atMs: 60 * MINUTE_MS, productionTph: 100 }];

  expect(calculateAt(120, { rateChanges }).ironLevelM).toBeCloseTo(350 / IRON_T_PER_M);
});

it.each([
  [1, 59, 'green'],
  [1, 60, 'amber'],
  [1, 90, 'red'],
  [2, 29, 'green'],
  [2, 30, 'amber'],
  [2, 60, 'red'],
])(
  'classifies %d taphole(s) closed for %d min as %s at a low level',
  (tapholeCount, minutes, expectedStatus) => {
    expect(calculateAt(minutes, { initialProductionTph: 10 }, { tapholeCount }).status).toBe(expectedStatus);
  },
);

it.each([
  [59, 'green'],
  [60, 'amber'],
  [90, 'red'],
])('classifies %d min of iron without slag on two tapholes as %s', (minutes, expectedStatus) => {
  const events = { initialProductionTph: 10, iron: createFlows([10, 160, 100]) };

  expect(calculateAt(minutes, events, { tapholeCount: 2 }).status).toBe(expectedStatus);
});

it('returns amber below 70 % when the danger level is nearer than the drilling time', () => {
  expect(calculateAt(40, {}, { drillTimeMin: 30 })).toMatchObject({ levelPct: 58, status: 'amber' });
});

it('returns no time to the danger level at zero production', () => {
  expect(calculateAt(10, { initialProductionTph: 0 }).levelTimes.redAtMs).toBeNull();
});

it('returns the highest whole rate that stays below red until ladles and drilling', () => {
  const maxTph = calculateMaxProductionRate(HEARTH, calculateAt(30), 120 * MINUTE_MS);
  const getLevelAtOpening = (productionTph) =>
    calculateAt(135, { rateChanges: [{ atMs: 30 * MINUTE_MS, productionTph }] }).levelPct;

  expect([getLevelAtOpening(maxTph), getLevelAtOpening(maxTph + 1)]).toEqual([89, 90]);
});

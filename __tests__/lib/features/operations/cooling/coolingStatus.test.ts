import { listRoutePatterns } from '@/__tests__/support/listRoutePatterns';
import {
  createFurnaceDatabase,
  getTimeAgo,
  NOW_MS,
  seedCircuits,
  seedCoolingRound,
} from '@/__tests__/support/roundRecords';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { COOLING_ZONES } from '@/lib/engine/operations/cooling/coolingZones';
import { DELAY_CAUSES } from '@/lib/engine/operations/delays/delayCauses';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { ACTION_PLANS } from '@/lib/features/operations/action-plans/actionPlans';
import { createCircuit } from '@/lib/features/operations/cooling/circuitLayout';
import { describePattern } from '@/lib/features/operations/cooling/coolingFindings';
import { readCoolingSection, readCoolingStatus } from '@/lib/features/operations/cooling/coolingStatus';
import { evaluateCooling } from '@/lib/features/operations/cooling/evaluateCooling';
import { readCoolingRecords, readCoolingSetup } from '@/lib/features/operations/cooling/readCoolingRecords';
import { calculateDesignFlow, resolveCircuits } from '@/lib/features/operations/cooling/resolveCircuits';
import { createId } from '@/lib/storage/createId';
import { saveRecord } from '@/lib/storage/records';
import { LOOP_READINGS_TABLE } from '@/lib/storage/tables/operations/coolingRounds';
import {
  circuitInputsSchema,
  COOLING_CIRCUITS_TABLE,
  updateCoolingSettings,
} from '@/lib/storage/tables/operations/coolingSetup';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';
import { addTuyereRound } from '@/lib/storage/tables/operations/tuyereRounds';

let connection;
let furnace;

beforeEach(async () => ({ connection, furnace } = await createFurnaceDatabase()));

function readStatus() {
  return readCoolingStatus(connection, furnace, NOW_MS);
}

async function readEvaluation() {
  return evaluateCooling(await readCoolingRecords(connection, furnace, NOW_MS), NOW_MS);
}

async function seedLoop(makeUpM3, fields = {}) {
  const loops = [{ id: 'loop', name: 'Staves', volumeM3: 400, tankAreaM2: 3, normalLossKgPerH: null }];
  await updateCoolingSettings(connection, furnace.id, (settings) => ({ ...settings, loops }));
  for (const [ageH, makeUpTotalM3] of [
    [8, 0],
    [0, makeUpM3],
  ]) {
    const values = { levelMm: 1500, supplyC: 36, returnC: 40, makeUpTotalM3, drainedM3: null };
    const flags = { isRestart: false, isBlastOff: false, hasLeakSigns: false, note: '' };
    await saveRecord(connection, LOOP_READINGS_TABLE, {
      id: createId(),
      furnaceId: furnace.id,
      loopId: 'loop',
      at: getTimeAgo(ageH),
      values,
      ...flags,
      ...fields,
    });
  }
}

it('returns no status for a furnace that never started the tool', async () => {
  expect(await readStatus()).toBeNull();
});

it('is green after a complete round on confirmed circuits', async () => {
  await seedCoolingRound(connection, await seedCircuits(connection, furnace), 1);

  expect(await readStatus()).toMatchObject({ statusLabel: { tone: 'green' }, findings: [] });
});

it('is not green on typical limits', async () => {
  await seedCoolingRound(connection, await seedCircuits(connection, furnace), 1);
  await updateCoolingSettings(connection, furnace.id, (settings) => ({ ...settings, isConfirmed: false }));

  expect((await readStatus()).statusLabel).toEqual({ tone: 'neutral', label: 'Typical limits' });
});

it('is not green while one circuit was never read', async () => {
  await seedCoolingRound(connection, (await seedCircuits(connection, furnace)).slice(1), 1);

  expect((await readStatus()).statusLabel).toEqual({ tone: 'neutral', label: '1 not checked' });
});

it('reports an overdue round with the route of a new one', async () => {
  await seedCoolingRound(connection, await seedCircuits(connection, furnace), 25);

  expect((await readStatus()).findings).toMatchObject([
    { tone: 'amber', title: 'Round overdue', route: `/furnace/${furnace.id}/cooling/round` },
  ]);
});

it('preserves the red of a circuit that three months of later rounds left out', async () => {
  const circuits = await seedCircuits(connection, furnace);
  await seedCoolingRound(connection, circuits, 2200, () => [0]);
  await seedCoolingRound(connection, circuits.slice(1), 1);

  expect((await readStatus()).findings[0]).toMatchObject({
    tone: 'red',
    title: 'Belly, north: no flow',
    actionPlanIds: ['cooling-water-failure'],
  });
});

it('ignores the rounds of another furnace with the same circuit keys', async () => {
  const other = createFurnace({ name: 'BF 3' });
  await addFurnace(connection, createStartingBurden(other));
  await seedCoolingRound(connection, await seedCircuits(connection, other), 1, () => [0]);
  await seedCircuits(connection, furnace);

  expect((await readStatus()).statusLabel.label).toBe('No round');
});

it('links only to action plans and routes that exist', async () => {
  const circuits = await seedCircuits(connection, furnace, COOLING_ZONES);
  await seedCoolingRound(connection, circuits, 1, ({ quadrant }) =>
    quadrant === 'east' ? [0] : [900, 45, 65],
  );
  await seedLoop(9, { hasLeakSigns: true });
  const patterns = ['hotQuadrant', 'coldQuadrant', 'spike', 'workingWall'].map((kind) =>
    describePattern({ kind, zone: 'bosh', quadrant: 'east', ratio: 2 }, furnace.id),
  );
  const findings = [...(await readStatus()).findings, ...patterns];

  expect(ACTION_PLANS.map(({ id }) => id)).toEqual(
    expect.arrayContaining(findings.flatMap(({ actionPlanIds }) => actionPlanIds)),
  );
  expect(listRoutePatterns()).toEqual(
    expect.arrayContaining(
      findings.map(({ route }) => route.replace(furnace.id, '[furnaceId]').split('?')[0]),
    ),
  );
});

describe('the total', () => {
  const FLUXES = {
    upperStack: 8,
    middleStack: 15,
    lowerStack: 25,
    belly: 30,
    bosh: 25,
    hearthWall: 6,
    bottom: 3,
  };

  async function seedExampleRound(isRead = (_circuit) => true) {
    const circuits = await seedCircuits(connection, furnace, COOLING_ZONES);
    const resolved = resolveCircuits(await readCoolingSetup(connection, furnace));
    await seedCoolingRound(connection, circuits.filter(isRead), 1, ({ key, zone }) => {
      const { model, values } = resolved.find(({ circuit }) => circuit.key === key);
      return [
        (zone === 'tuyeres' ? 150 * values.tuyereCount : FLUXES[zone] * model.areaM2) / (1.155 * 4),
        32,
        36,
      ];
    });
  }

  async function calculateCalibratedTotal() {
    const records = await readCoolingRecords(connection, furnace, NOW_MS);
    const baseline = { parameters: { lowerHeatLossMjPerThm: 400, upperHeatLossMjPerThm: 200 } };
    return evaluateCooling({ ...records, blastSettings: { ...records.blastSettings, baseline } }, NOW_MS)
      .total;
  }

  it('is 337 MJ/t for the example fluxes, or 0.56 of a calibrated 600', async () => {
    await seedExampleRound();

    expect(await calculateCalibratedTotal()).toMatchObject({
      isPartial: false,
      lossMjPerT: expect.closeTo(337, 0),
      balanceRatio: expect.closeTo(0.56, 2),
    });
  });

  it('is partial and not compared when a circuit is missing', async () => {
    await seedExampleRound(({ name }) => name !== 'Bosh, west');

    expect(await calculateCalibratedTotal()).toMatchObject({ isPartial: true, balanceRatio: null });
  });
});

it('subtracts the area of an added stave from its quadrant', async () => {
  await seedCircuits(connection, furnace, ['bosh']);
  const stave = createCircuit(furnace.id, {
    name: 'Stave 7',
    quadrant: 'north',
    inputs: circuitInputsSchema.parse({ areaM2: 2 }),
  });
  await saveRecord(connection, COOLING_CIRCUITS_TABLE, stave);

  expect((await readEvaluation()).circuits.slice(0, 3).map(({ model }) => model.areaM2)).toEqual([
    27.6, 2, 29.6,
  ]);
});

it.each([
  ['designFluxKwPerM2', 120, 1],
  ['allowedRiseC', 12, -1],
  ['areaM2', 40, 1],
  ['minVelocityMPerS', 3, 1],
  ['pipeCount', 20, 1],
  ['boreMm', 70, 1],
])('moves the required flow with %s', async (key, value, sign) => {
  const setup = await readCoolingSetup(connection, furnace);
  const calculateFlow = (patch) => {
    const circuit = createCircuit(furnace.id, {
      quadrant: 'north',
      cooler: 'copperStave',
      inputs: circuitInputsSchema.parse({ pipeCount: 12, boreMm: 50, ...patch }),
    });
    return calculateDesignFlow(resolveCircuits({ ...setup, circuits: [circuit] })[0]).flowM3h;
  };

  expect(Math.sign(calculateFlow({ [key]: value }) - calculateFlow({}))).toBe(sign);
});

it('never says that a tight loop has no leak', async () => {
  await seedLoop(0);

  expect((await readEvaluation()).loops[0].text).toMatch(/^No loss above 35\skg\/h detected/);
});

it('classifies a tight loop as red while the tuyere watch shows a leak', async () => {
  await seedLoop(0);
  await addTuyereRound(connection, {
    id: createId(),
    furnaceId: furnace.id,
    at: getTimeAgo(1),
    observations: { 4: 'leaking' },
  });

  expect((await readStatus()).findings).toMatchObject([
    { tone: 'red', actionPlanIds: ['tuyere-water-leak', 'stave-leak'] },
  ]);
});

it('classifies a small loss as red while the delay log has the blast off', async () => {
  await seedLoop(1);
  await saveRecord(connection, DELAYS_TABLE, {
    id: createId(),
    furnaceId: furnace.id,
    cause: DELAY_CAUSES[0],
    kind: 'off',
    startedAt: getTimeAgo(1),
    confirmedAt: getTimeAgo(1),
  });

  expect((await readStatus()).statusLabel.tone).toBe('red');
});

describe('the section of a past shift', () => {
  const range = { startMs: NOW_MS - 16 * MS_PER_HOUR, endMs: NOW_MS - 8 * MS_PER_HOUR };

  it('omits later rounds', async () => {
    const circuits = await seedCircuits(connection, furnace);
    await seedCoolingRound(connection, circuits, 10);
    await seedCoolingRound(connection, circuits, 1, () => [0]);

    expect((await readCoolingSection(connection, furnace, range, NOW_MS)).items).toMatchObject([
      { tone: 'green' },
    ]);
  });

  it('lists an alarm that cleared within it', async () => {
    const circuits = await seedCircuits(connection, furnace);
    await seedCoolingRound(connection, circuits.slice(0, 1), 14, () => [0]);
    await seedCoolingRound(connection, circuits, 10);

    expect((await readCoolingSection(connection, furnace, range, NOW_MS)).items[1]).toMatchObject({
      tone: 'red',
      text: expect.stringMatching(/^Earlier, .*no flow/),
    });
  });
});

import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import {
  createFurnaceDatabase,
  NOW_MS,
  seedCircuits,
  seedCoolingRound,
  seedWall,
  seedWearRound,
} from '@/__tests__/support/roundRecords';
import { toIsoString } from '@/lib/display/clockTime';
import { listAttentionItems } from '@/lib/features/dashboard/home/attention';
import { describeFurnaceStatus } from '@/lib/features/dashboard/home/furnaceSummary';
import { readFurnaceOverview } from '@/lib/features/dashboard/home/readFurnaceOverview';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createPlan } from '@/lib/features/planners/plans/createPlan';
import { Database } from '@/lib/storage/database';
import { saveFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import { listOpenIncidents } from '@/lib/storage/tables/operations/incidents';
import { TAPHOLE_LOGS_TABLE } from '@/lib/storage/tables/operations/tapholeLogs';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';
import { savePlan } from '@/lib/storage/tables/planners/plans';

const NOW = getLogTime(13, '10:30');

async function readHome(connection, nowMs = NOW) {
  jest.useFakeTimers({ now: nowMs });
  const { records: furnaces, selectedFurnace } = await readFurnaceSelection(connection);
  const database = new Database(connection);
  const overviews = await Promise.all(
    furnaces.map((furnace) => readFurnaceOverview(database, furnace, nowMs)),
  );
  const { records: incidents } = await listOpenIncidents(connection);
  const selectedFurnaceId = selectedFurnace.id;
  return {
    items: listAttentionItems({ overviews, incidents, backupAlert: null, selectedFurnaceId }),
    status: describeFurnaceStatus(overviews[0], incidents),
    states: overviews[0].states,
  };
}

async function readTitles(connection, nowMs = NOW) {
  return (await readHome(connection, nowMs)).items.map(({ tone, title }) => `${tone} ${title}`);
}

function addTuyereRound({ addRecord }, time, observations) {
  return addRecord(TUYERE_ROUNDS_TABLE, { at: toIsoString(getLogTime(13, time)), observations });
}

function addTapholeCheck({ addRecord }, day, fields = {}) {
  const check = { tapholeNo: 1, lengthM: 3, drillTimeMin: 9, targetLengthM: 3, note: '' };
  return addRecord(TAPHOLE_LOGS_TABLE, { ...check, at: toIsoString(getLogTime(day, '08:00')), ...fields });
}

afterEach(() => jest.useRealTimers());

describe('a furnace that is only calculated', () => {
  it.each([
    ['sinterCoal', 650, 'bell'],
    ['sinterCoal', 2200, 'bellless'],
    ['sinterCoal', 4000, 'bellless'],
    ['pelletGas', 1500, 'bellless'],
    ['charcoal', 150, 'bell'],
  ])('lists nothing for a new %s furnace of %d m³', async (kind, innerVolumeM3, topType) => {
    const { connection } = await createTestDatabase();
    await addFurnace(
      connection,
      createStartingBurden(createFurnace({ name: 'BF', kind, innerVolumeM3, topType })),
    );

    expect(await readTitles(connection)).toEqual([]);
  });

  it('returns no status', async () => {
    const { connection } = await createLogDevice();

    expect((await readHome(connection)).status).toBeUndefined();
  });

  it('lists a slag value outside its limits', async () => {
    const { connection, furnaceBurden } = await createLogDevice();
    const overrides = { cao: 46, sio2: 30, al2o3: 14, mgo: 8 };
    await saveFurnaceBurden(connection, { ...furnaceBurden, burden: { ...furnaceBurden.burden, overrides } });

    expect(await readTitles(connection)).toContain('red Basicity B2: too high');
  });
});

describe('amber and red', () => {
  it('lists a hearth that is past its danger level', async () => {
    const log = await createLogDevice();
    await log.addCast(13, '07:00');

    expect(await readTitles(log.connection)).toContain('red Hearth: tap now');
  });

  it('displays the tapping advice for a full hearth while the blast is off', async () => {
    const log = await createLogDevice();
    await log.addCast(13, '07:00');
    await log.addDelay(13, '10:20', 0, 'tuyere', { endedAt: null });

    const { items } = await readHome(log.connection);

    expect(items[0]).toMatchObject({ title: 'Hearth: tap now', text: expect.stringMatching(/at once/) });
  });

  it('lists a chilled cast', async () => {
    const log = await createLogDevice();
    await log.addSample(13, '10:00', { temperatureC: 1400 });

    expect(await readTitles(log.connection)).toContain('red The hearth is very cold');
  });

  it('lists a stop once when the hearth level is safe', async () => {
    const log = await createLogDevice();
    await log.addCast(13, '10:00');
    await log.addDelay(13, '10:10', 0, 'tuyere', { endedAt: null });

    expect(await readTitles(log.connection)).toEqual(['amber Blast off']);
  });

  it('lists a leaking tuyere', async () => {
    const log = await createLogDevice();
    await addTuyereRound(log, '10:00', { 7: 'leaking' });

    expect(await readTitles(log.connection)).toEqual(['red Tuyere 7 is leaking']);
  });

  it('links a short taphole to its own checks', async () => {
    const log = await createLogDevice();
    await addTapholeCheck(log, 13, { tapholeNo: 2, lengthM: 1.2 });

    expect((await readHome(log.connection)).items).toMatchObject([
      { tone: 'red', route: `/furnace/${log.furnaceId}/tapholes?tapholeNo=2` },
    ]);
  });

  it('links a rise of top gas H₂ to its day', async () => {
    const log = await createLogDevice();
    for (const day of [10, 11]) await log.addDay(day, { topGasH2Pct: 3.5 });
    await log.addDay(12, { topGasH2Pct: 4.6 });

    expect((await readHome(log.connection)).items).toMatchObject([
      { title: 'Check for a water leak', route: `/furnace/${log.furnaceId}/day?day=2027-01-12` },
    ]);
  });

  it('lists a cooling circuit without flow', async () => {
    const { connection, furnace } = await createFurnaceDatabase();
    const [circuit] = await seedCircuits(connection, furnace);
    await seedCoolingRound(connection, [circuit], 1, () => [0, 32, 36]);

    expect((await readHome(connection, NOW_MS)).items[0]).toMatchObject({ tone: 'red', source: 'cooling' });
  });

  it('lists a hearth wall without a history', async () => {
    const { connection, furnace } = await createFurnaceDatabase();
    await seedWall(connection, furnace);
    await seedWearRound(connection, furnace, 1, { A: [150, 240] });

    expect((await readHome(connection, NOW_MS)).items[0]).toMatchObject({ tone: 'amber', source: 'wear' });
  });

  it('lists the gas alarm of a blow-down plan', async () => {
    const { connection, furnaceId } = await createLogDevice();
    const plan = createPlan(furnaceId, { kind: 'blowDown' }, 'Reline');
    const reading = { id: 'reading', furnaceId, planId: plan.id, at: toIsoString(NOW) };
    await savePlan(connection, {
      ...plan,
      gasReadings: [{ ...reading, hydrogenPct: 15, oxygenPct: 2, topTempC: 300 }],
    });

    expect(await readTitles(connection)).toEqual(['red Gas alarm: Reline']);
  });

  it('lists an unreadable log beside the findings of the other tools', async () => {
    const log = await createLogDevice();
    await addTapholeCheck(log, 13);
    await addTuyereRound(log, '10:00', { 7: 'leaking' });
    await log.connection.execAsync(`UPDATE taphole_logs SET data = json_set(data, '$.lengthM', 'x')`);

    expect(await readTitles(log.connection)).toEqual([
      'red Tuyere 7 is leaking',
      'amber Taphole check could not be read',
    ]);
  });

  it('sorts red before amber before an overdue entry', async () => {
    const log = await createLogDevice();
    await log.addSample(13, '04:00', { siPct: 0.5, temperatureC: 1490 });
    await addTuyereRound(log, '10:00', { 3: 'blocked' });
    await addTapholeCheck(log, 13, { lengthM: 1.2 });

    expect((await readHome(log.connection)).items.map(({ tone }) => tone)).toEqual([
      'red',
      'amber',
      'neutral',
    ]);
  });
});

describe('overdue entries', () => {
  it.each([
    ['10:01', []],
    ['10:00', ['neutral Cast 1843 has no analysis']],
  ])('lists a cast that closed at %s as %j', async (time, expectedTitles) => {
    const log = await createLogDevice();
    await log.addSample(13, '08:00', { siPct: 0.5, temperatureC: 1490 });
    await log.addCast(13, time, { castNo: '1843' });

    expect((await readTitles(log.connection)).filter((title) => title.startsWith('neutral'))).toEqual(
      expectedTitles,
    );
  });

  it('lists no missing analysis before the first one is entered', async () => {
    const log = await createLogDevice();
    await log.addCast(13, '09:50');

    expect((await readTitles(log.connection)).filter((title) => title.includes('analysis'))).toEqual([]);
  });

  it('lists a tuyere round after 4 h', async () => {
    const log = await createLogDevice();
    await addTuyereRound(log, '06:00', { 1: 'bright' });

    expect(await readTitles(log.connection)).toEqual(['neutral A tuyere round is due']);
  });

  it('reports the tuyeres of a stale round as not checked', async () => {
    const log = await createLogDevice();
    await addTuyereRound(log, '06:00', { 1: 'bright' });

    expect((await readHome(log.connection)).states.tuyeres.reading.value).toBe('28 not checked');
  });

  it('lists no tuyere round while the blast is off', async () => {
    const log = await createLogDevice();
    await addTuyereRound(log, '06:00', { 1: 'bright' });
    await log.addDelay(13, '10:10', 0, 'planned', { endedAt: null });

    expect(await readTitles(log.connection)).toEqual(['amber Blast off']);
  });

  it('lists a taphole check after a day', async () => {
    const log = await createLogDevice();
    await addTapholeCheck(log, 12);

    expect(await readTitles(log.connection)).toEqual(['neutral A taphole check is due']);
  });

  it('lists no check of a resting taphole', async () => {
    const log = await createLogDevice();
    await addTapholeCheck(log, 5, { tapholeNo: 2 });
    await addTapholeCheck(log, 13);

    expect(await readTitles(log.connection)).toEqual([]);
  });

  it('lists the days without a record since the first one', async () => {
    const log = await createLogDevice();
    await log.addDay(10, { outputT: 4600 });

    expect(await readTitles(log.connection)).toEqual(['neutral 2 day records missing']);
  });

  it('lists nothing for logs without an entry in 14 days', async () => {
    const log = await createLogDevice();
    await log.addDay(12, { outputT: 4600 });
    await log.addSample(13, '10:00', { siPct: 0.5, temperatureC: 1490 });
    await addTuyereRound(log, '10:00', { 1: 'bright' });

    expect(await readTitles(log.connection, getLogTime(28, '10:30'))).toEqual([]);
  });
});

describe('the status of a furnace', () => {
  it('returns green only for the heat when no cast is logged', async () => {
    const log = await createLogDevice();
    await log.addSample(13, '10:00', { siPct: 0.5, temperatureC: 1490 });

    expect((await readHome(log.connection)).status).toEqual({ tone: 'green', label: 'Heat normal' });
  });

  it('returns no green for a stale analysis', async () => {
    const log = await createLogDevice();
    await log.addSample(13, '04:00', { siPct: 0.5, temperatureC: 1490 });

    expect((await readHome(log.connection)).status).toEqual({ tone: 'neutral', label: 'Not current' });
  });

  it('returns the red of any tool over a normal analysis', async () => {
    const log = await createLogDevice();
    await log.addSample(13, '10:00', { siPct: 0.5, temperatureC: 1490 });
    await addTuyereRound(log, '10:00', { 7: 'leaking' });

    expect((await readHome(log.connection)).status).toEqual({ tone: 'red', label: '1 leaking' });
  });
});

it('omits the alerts of a sample while another furnace is selected', async () => {
  const log = await createLogDevice({ isSample: true });
  await addTuyereRound(log, '10:00', { 7: 'leaking' });
  await addFurnace(
    log.connection,
    createStartingBurden(createFurnace({ name: 'BF 1', innerVolumeM3: 2200 })),
  );

  expect(await readTitles(log.connection)).toEqual([]);
});

import { readFormatFixture } from '@/__tests__/support/formatFixtures';
import { dumpTables } from '@/__tests__/support/testDevice';
import { openSqlJsConnection } from '@/dev/fakes/openSqlJsConnection';
import { getDeviceTimeZone } from '@/lib/display/timeZone';
import { listIncidentSteps } from '@/lib/features/operations/action-plans/incidents';
import { getTappedEntry, readHearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { listActualBlast } from '@/lib/features/planners/blow-in/blowInBaseline';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { prepareDatabase } from '@/lib/storage/migrateDatabase';
import { listRecords } from '@/lib/storage/records';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { getPrice, readCostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { INCIDENTS_TABLE } from '@/lib/storage/tables/operations/incidents';
import {
  listLatestTuyereLogs,
  listRoundLogs,
  TUYERE_ROUNDS_TABLE,
} from '@/lib/storage/tables/operations/tuyereRounds';
import { findPlan } from '@/lib/storage/tables/planners/plans';
import { readPreferences } from '@/lib/storage/tables/system/preferences';

const AT = '2027-01-05T10:00:00.000Z';
let connection;
let furnaceId;

async function listData(tableName, clause = '') {
  const rows = await connection.getAllAsync(`SELECT id, data FROM ${tableName} ${clause}`, []);
  return rows.map(({ id, data }) => ({ id, ...JSON.parse(data) }));
}

function insertRow(tableName, id, data) {
  return connection.runAsync(`INSERT OR REPLACE INTO ${tableName} (id, furnace_id, data) VALUES (?, ?, ?)`, [
    id,
    furnaceId,
    JSON.stringify(data),
  ]);
}

beforeEach(async () => {
  connection = await openSqlJsConnection(readFormatFixture(1).databaseFile);
  furnaceId = (await listData('settings'))[0].selectedFurnaceId;
});

it('preserves every tuyere observation', async () => {
  const describeLog = ({ at, tuyereNo, observation, note }) => [at, tuyereNo, observation, note].join();
  const expectedLogs = (await listData('tuyere_logs')).map(describeLog).sort();

  await prepareDatabase(connection);

  expect(
    (await listRecords(connection, TUYERE_ROUNDS_TABLE)).flatMap(listRoundLogs).map(describeLog).sort(),
  ).toEqual(expectedLogs);
});

it('stores the observations of one instant as one round with a deterministic id', async () => {
  for (const tuyereNo of [1, 2])
    await insertRow('tuyere_logs', `log-${tuyereNo}`, { tuyereNo, observation: 'bright', note: '', at: AT });

  await prepareDatabase(connection);

  expect(await listData('tuyere_rounds', `WHERE at = '${AT}'`)).toMatchObject([
    { id: `${furnaceId}/${AT}/001`, observations: { 1: 'bright', 2: 'bright' } },
  ]);
});

it('preserves what superseded a tuyere observation', async () => {
  const log = { tuyereNo: 40, note: '' };
  await insertRow('tuyere_logs', 'future', {
    ...log,
    observation: 'bright',
    at: '2031-01-01T00:00:00.000Z',
    supersededBy: 'leak',
  });
  await insertRow('tuyere_logs', 'leak', { ...log, observation: 'leaking', at: AT });

  await prepareDatabase(connection);

  expect(await listLatestTuyereLogs(connection, furnaceId, [40], MAX_TIMESTAMP)).toMatchObject([
    { observation: 'leaking' },
  ]);
});

it('preserves a typed tapped total in force', async () => {
  const [dryAt, openedAt, closedAt, enteredAt] = ['08:00', '08:30', '09:00', '09:10'].map(
    (time) => `2029-01-05T${time}:00.000Z`,
  );
  await connection.execAsync('DELETE FROM casts');
  await insertRow('casts', 'wet', {
    tapholeNo: 1,
    openedAt,
    closedAt,
    slagStartedAt: null,
    confirmedAt: null,
    isDry: false,
    ironT: 80.5,
  });
  await insertRow('shift_states', furnaceId, {
    lastCastEnd: { at: dryAt, enteredAt: dryAt },
    ironTapped: { massT: 90, since: dryAt, enteredAt },
  });

  await prepareDatabase(connection);

  expect(
    getTappedEntry(await readHearthLog(connection, furnaceId, Date.parse(enteredAt)), 'iron').massT,
  ).toBe(90);
});

it('moves the alert switch to the preferences', async () => {
  await insertRow('shift_states', furnaceId, { isAlertEnabled: true });

  await prepareDatabase(connection);

  expect(await readPreferences(connection)).toMatchObject({
    selectedFurnaceId: furnaceId,
    alertFurnaceIds: [furnaceId],
  });
});

it('moves every price to the prices table', async () => {
  const materials = await listData('materials', `WHERE furnace_id = '${furnaceId}'`);
  const [{ currency, coalPricePerT }] = await listData('cost_settings');

  await prepareDatabase(connection);

  const settings = await readCostSettings(connection, furnaceId);
  expect([
    settings.currency,
    settings.coalPricePerT,
    ...materials.map((material) => getPrice(settings, material)),
  ]).toEqual([currency, coalPricePerT, ...materials.map(({ pricePerT }) => pricePerT)]);
});

it('retains no price in a shared table', async () => {
  await prepareDatabase(connection);

  const sharedNames = ALL_TABLES.filter(({ isShared }) => isShared).map(({ name }) => name);
  expect(JSON.stringify(await dumpTables({ connection }, sharedNames))).not.toContain('pricePerT');
});

it('preserves the ticks, hourly blast and gas readings of every plan', async () => {
  const expectedPlans = (await listData('plans')).map(
    ({ id, checklist, actualBlastNm3min = [], gasReadings = [] }) => ({
      id,
      tickCount: checklist.filter(({ done }) => done).length,
      blast: actualBlastNm3min,
      hydrogen: gasReadings.map(({ hydrogenPct }) => hydrogenPct),
    }),
  );

  await prepareDatabase(connection);

  const plans = await Promise.all(expectedPlans.map(({ id }) => findPlan(connection, id)));
  expect(
    plans.map((plan) => ({
      id: plan.id,
      tickCount: Object.values(plan.ticks).filter(Boolean).length,
      blast: plan.kind === 'blowIn' ? listActualBlast(plan) : [],
      hydrogen: (plan.gasReadings ?? []).map(({ hydrogenPct }) => hydrogenPct),
    })),
  ).toEqual(expectedPlans);
});

it('preserves the steps and ticks of every incident', async () => {
  const expectedSteps = (await listData('incidents')).map(({ steps }) => steps);

  await prepareDatabase(connection);

  expect((await listRecords(connection, INCIDENTS_TABLE)).map(listIncidentSteps)).toEqual(expectedSteps);
});

it.each([
  ['Sample furnace', false, true],
  ['BF 3', false, false],
  ['Sample furnace', true, false],
])('migrates a sample named %s with logs %s to isSample %s', async (name, hasLogs, expectedIsSample) => {
  furnaceId = 'sample';
  await connection.runAsync('INSERT INTO furnaces (id, data) VALUES (?, ?)', [
    furnaceId,
    JSON.stringify({ name, isSample: true }),
  ]);
  if (hasLogs) await insertRow('shift_notes', 'note', { shiftStart: AT, text: 'Mine' });

  await prepareDatabase(connection);

  expect(await listData('furnaces', `WHERE id = 'sample'`)).toMatchObject([
    { isSample: expectedIsSample, timeZone: getDeviceTimeZone() },
  ]);
});

it('preserves a malformed record', async () => {
  await connection.execAsync(`UPDATE materials SET data = 'not json'`);

  await prepareDatabase(connection);

  expect(await connection.getAllAsync('SELECT DISTINCT data FROM materials', [])).toEqual([
    { data: 'not json' },
  ]);
});

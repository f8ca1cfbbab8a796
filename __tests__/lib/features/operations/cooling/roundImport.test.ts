import { selectUnits } from '@/__tests__/support/displayUnits';
import {
  createFurnaceDatabase,
  createWallPoint,
  NOW_MS,
  seedCircuits,
  seedWall,
} from '@/__tests__/support/roundRecords';
import { createCoolingImport } from '@/lib/features/operations/cooling/createCoolingImport';
import { parseRoundFile } from '@/lib/features/operations/cooling/detectRoundTables';
import { readCoolingSetup } from '@/lib/features/operations/cooling/readCoolingRecords';
import { readRoundTable } from '@/lib/features/operations/cooling/readRoundTable';
import { createHeadingMatcher } from '@/lib/features/operations/cooling/roundImportSchema';
import { createWearImport } from '@/lib/features/operations/hearth-wear/createWearImport';
import { evaluateWear } from '@/lib/features/operations/hearth-wear/evaluateWear';
import { readWearRecords, readWearSetup } from '@/lib/features/operations/hearth-wear/wearRecords';
import { trimChannelValues } from '@/lib/storage/tables/operations/roundRecords';

let connection;
let furnace;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  ({ connection, furnace } = await createFurnaceDatabase());
});
afterEach(() => jest.restoreAllMocks());

async function readText(roundImport, text, { answers = {}, timeZone = 'UTC' } = {}) {
  const tables = await parseRoundFile(roundImport.schema, new TextEncoder().encode(text), 'round.csv');
  const reading = readRoundTable(tables.value[0], roundImport.schema, {
    answers,
    timeZone,
    nowMs: NOW_MS,
    undatedMs: NOW_MS,
  });
  return { ...reading, samples: roundImport.selectSamples(reading.samples) };
}

function listValues({ samples }) {
  return [...samples.values()].flat().map(({ values }) => trimChannelValues(values));
}

describe('a cooling table', () => {
  let roundImport;

  beforeEach(async () => {
    await seedCircuits(connection, furnace);
    roundImport = createCoolingImport(await readCoolingSetup(connection, furnace));
  });

  it.each([
    ['a row per circuit', 'Circuit,Flow,Inlet,Outlet\n"Belly, east",180,32,36.5'],
    ['decimal commas under a title', 'BF 2 water\n\nCircuit;Flow;Inlet;Outlet\nBELLY EAST;180;32,0;36,5'],
    ['a zone and a quadrant column', 'Zone\tSide\tWater flow\tT in\tT out\nBelly\tEast\t180\t32\t36.5'],
    ['a row of units', 'Circuit,Flow,Inlet,Outlet\n,L/min,°F,°F\nBelly east,3000,89.6,97.7'],
    [
      'a column per sensor and one inlet',
      'Date,Inlet,Belly east flow (m3/h),Belly east outlet\n2027-03-09,32,180,36.5',
    ],
    ['two rows of headings', 'Date,Belly east,,\n,Flow,Inlet,Outlet\n2027-03-09,180,32,36.5'],
    [
      'a column per day',
      'Sensor,2027-03-09\nBelly east flow,180\nBelly east inlet,32\nBelly east outlet,36.5',
    ],
  ])('reads %s', async (_, text) => {
    expect(listValues(await readText(roundImport, text))).toEqual([
      [180, 32, 36.5].map((value) => expect.closeTo(value, 6)),
    ]);
  });

  it('prompts for the unit of a heat load', async () => {
    const { questions, samples } = await readText(roundImport, 'Circuit,Heat load\nBelly east,0.72');

    expect([questions[0].id, samples.size]).toEqual(['unit:heat load', 0]);
  });

  it.each([
    ['MW', 720],
    ['GJ/h', 200],
    ['Gcal/h', 837.36],
  ])('reads a heat load of 0.72 %s', async (unit, expectedKw) => {
    const reading = await readText(roundImport, 'Circuit,Heat load\nBelly east,0.72', {
      answers: { 'unit:heat load': unit },
    });

    expect(listValues(reading)[0][5]).toBeCloseTo(expectedKw, 6);
  });

  it('prompts a user of US units about values without a unit', async () => {
    selectUnits('us');

    expect((await readText(roundImport, 'Circuit,Flow,Outlet\nBelly east,180,36')).questions).toHaveLength(2);
  });

  it.each([
    ['a circuit twice without dates', 'Circuit,Flow\nBelly east,180\nBelly east,0', 'red'],
    ['a value twice', 'Circuit,Flow,Water flow\nBelly east,180,0', 'red'],
    ['rows without a name', 'Flow,Outlet\n180,36', 'amber'],
    ['an unreadable value', 'Circuit,Flow,Outlet\nBelly east,Bad,36', 'amber'],
    ['a row in the future', 'Date,Belly east flow\n2027-04-20,180', 'amber'],
    [
      'a row that unquoted decimal commas shift',
      'Circuit,Flow,Inlet,Outlet\nBelly east,180,32,5,36,5',
      'amber',
    ],
  ])('reports %s', async (_, text, tone) => {
    expect((await readText(roundImport, text)).advice[0].tone).toBe(tone);
  });

  it('reads times on the furnace’s clock', async () => {
    const { samples } = await readText(roundImport, 'Date,Time,Belly east flow\n2027-03-09,14:30,180', {
      timeZone: 'Asia/Kolkata',
    });

    expect([...samples.values()][0][0].atMs).toBe(Date.UTC(2027, 2, 9, 9));
  });

  it('remembers an assigned tag', async () => {
    const text = 'Date,FT-104\n2027-03-09,180';
    const itemKey = roundImport.schema.items[0].key;
    await roundImport.saveSamples(
      connection,
      new Map([[itemKey, [{ atMs: NOW_MS, day: '', values: [180] }]]]),
      { 'FT-104': { itemKey, channel: 'flowM3h' } },
    );

    expect(
      listValues(await readText(createCoolingImport(await readCoolingSetup(connection, furnace)), text)),
    ).toEqual([[180]]);
  });

  it('stores nothing on a second import', async () => {
    const { samples } = await readText(roundImport, 'Date,Belly east flow\n2027-03-09,180');
    await roundImport.saveSamples(connection, samples, {});

    expect(await roundImport.saveSamples(connection, samples, {})).toEqual([]);
  });
});

describe('a thermocouple table', () => {
  const HOURLY_LOG = [
    'Time,TE-1,TE-2,B',
    '2027-03-08 02:00,150,240,200',
    '2027-03-08 09:00,300,490,201',
    '2027-03-08 17:00,310,400,230',
    '2027-03-09 01:00,152,243,202',
    '2027-03-09 22:00,150,240,199',
  ].join('\n');
  let roundImport;

  beforeEach(async () => {
    await seedWall(connection, furnace, [
      createWallPoint(furnace, 'A', {}, { tags: { coldC: 'TE-1', hotC: 'TE-2' } }),
      createWallPoint(furnace, 'B', { coldDepthMm: null, angleDeg: 90 }),
    ]);
    roundImport = createWearImport(await readWearSetup(connection, furnace), false);
  });

  async function importText(text) {
    await roundImport.saveSamples(connection, (await readText(roundImport, text)).samples, {});
    return evaluateWear(await readWearRecords(connection, furnace, NOW_MS), NOW_MS).points;
  }

  it('preserves each day’s hottest row and the last row', async () => {
    expect(listValues(await readText(roundImport, HOURLY_LOG)).slice(0, 3)).toEqual([
      [300, 490],
      [152, 243],
      [150, 240],
    ]);
  });

  it('stores each point’s hottest row at its own time', async () => {
    expect((await importText(HOURLY_LOG)).map(({ history }) => history.hottest.atMs)).toEqual([
      Date.UTC(2027, 2, 8, 9),
      Date.UTC(2027, 2, 8, 17),
    ]);
  });

  it('preserves the day’s true high beside an impossible spike', async () => {
    const text =
      'Time,TE-1,TE-2\n2027-03-08 02:00,300,490\n2027-03-08 03:00,300,1370\n2027-03-08 04:00,150,240';

    expect(listValues(await readText(roundImport, text))).toContainEqual([300, 490]);
  });

  it('pairs the rows of a table with a row per thermocouple', async () => {
    expect(listValues(await readText(roundImport, 'Tag,Temperature\nTE-1,300\nTE-2,490'))).toEqual([
      [300, 490],
    ]);
  });

  it('does not guess which sensor of a pair a lone value is', async () => {
    expect((await readText(roundImport, 'Point,Temperature\nA,300')).unmatched).toMatchObject([
      { name: 'A' },
    ]);
  });

  it('does not complete the history with an ordinary log', async () => {
    expect((await importText(HOURLY_LOG))[0].condition.isHistoryComplete).toBe(false);
  });

  it('completes the history with past highs', async () => {
    roundImport = createWearImport(await readWearSetup(connection, furnace), true);

    expect((await importText('Point,Date,Cold,Hot\nA,2025-06-20,300,490'))[0].condition).toMatchObject({
      isHistoryComplete: true,
      remaining: { carbonMm: 550 },
    });
  });
});

it.each([
  ['L1 10°', 'L11 0°'],
  ['Level -1.5', 'Level 1.5'],
])('does not take “%s” for the item “%s”', (heading, name) => {
  const matchHeading = createHeadingMatcher({
    definitions: {},
    items: [{ key: 'a', name, tags: {}, channels: [] }],
  });

  expect(matchHeading(heading).targets).toEqual([]);
});

import { MS_PER_HOUR } from '@/lib/core/constants';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createCircuitLayout } from '@/lib/features/operations/cooling/circuitLayout';
import { createCoolingRound } from '@/lib/features/operations/cooling/coolingRoundForm';
import { createId } from '@/lib/storage/createId';
import { saveRecord, saveRecords } from '@/lib/storage/records';
import { COOLING_ROUNDS_TABLE } from '@/lib/storage/tables/operations/coolingRounds';
import { COOLING_CIRCUITS_TABLE, updateCoolingSettings } from '@/lib/storage/tables/operations/coolingSetup';
import { WEAR_ROUNDS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { updateWearSettings, WEAR_POINTS_TABLE } from '@/lib/storage/tables/operations/wearSetup';
import { createTestDatabase } from './createTestDatabase';

export const NOW_MS = new Date(2027, 2, 10, 12).getTime();

export function getTimeAgo(ageH) {
  return new Date(NOW_MS - ageH * MS_PER_HOUR).toISOString();
}

/** Returns a database that holds the 2,200 m³ furnace "BF 2". */
export async function createFurnaceDatabase() {
  const { connection } = await createTestDatabase();
  const furnace = createFurnace({ name: 'BF 2', innerVolumeM3: 2200 });
  await addFurnace(connection, createStartingBurden(furnace));
  return { connection, furnace };
}

export function createLayout(furnace) {
  return createCircuitLayout(furnace.id, {
    lowerCooler: 'copperStave',
    upperCooler: 'castIronStave',
    hasQuadrants: true,
    isOpenCircuit: false,
  });
}

/** Stores the layout's circuits in `zones`, as confirmed, and returns them. */
export async function seedCircuits(connection, furnace, zones = ['belly']) {
  const circuits = createLayout(furnace).filter(({ zone }) => zones.includes(zone));
  await saveRecords(connection, COOLING_CIRCUITS_TABLE, circuits);
  await updateCoolingSettings(connection, furnace.id, (settings) => ({ ...settings, isConfirmed: true }));
  return circuits;
}

/** Stores a round with `getValues(circuit)` for each of `circuits`. */
export async function seedCoolingRound(connection, circuits, ageH, getValues = (_circuit) => [120, 32, 36]) {
  const readings = Object.fromEntries(circuits.map((circuit) => [circuit.key, getValues(circuit)]));
  const round = { ...createCoolingRound(circuits[0].furnaceId), at: getTimeAgo(ageH), readings };
  await saveRecord(connection, COOLING_ROUNDS_TABLE, round);
  return round;
}

export const EXAMPLE_WALL = {
  layers: [
    { material: 'microporeCarbon', thicknessMm: 1200, conductivityWPerMK: null },
    { material: 'ceramicCup', thicknessMm: 300, conductivityWPerMK: null },
  ],
  datumOffsetMm: 0,
};

export function createWallPoint(furnace, name, inputs = {}, fields = {}) {
  const position = {
    angleDeg: 0,
    levelM: -1.5,
    offsetM: null,
    coldDepthMm: 100,
    hotDepthMm: 250,
    carbonMm: null,
  };
  return {
    id: `${furnace.id}/${name}`,
    furnaceId: furnace.id,
    key: name,
    name,
    tags: {},
    part: 'wall',
    inputs: { ...position, ...inputs },
    ...fields,
  };
}

/** Stores the example wall with confirmed limits, and `points`. */
export async function seedWall(connection, furnace, points = [createWallPoint(furnace, 'A')]) {
  await updateWearSettings(connection, furnace.id, (settings) => ({
    ...settings,
    wall: EXAMPLE_WALL,
    isConfirmed: true,
    inputs: { ...settings.inputs, radiusM: 6.4 },
  }));
  await saveRecords(connection, WEAR_POINTS_TABLE, points);
}

export function buildWearRound(furnace, ageH, readings, fields = {}) {
  const at = getTimeAgo(ageH);
  return {
    id: createId(),
    furnaceId: furnace.id,
    at,
    enteredAt: at,
    readings,
    note: '',
    waterC: 35,
    isNearStop: false,
    coversUntil: null,
    ...fields,
  };
}

export async function seedWearRound(connection, furnace, ageH, readings, fields = {}) {
  const round = buildWearRound(furnace, ageH, readings, fields);
  await saveRecord(connection, WEAR_ROUNDS_TABLE, round);
  return round;
}

export function seedPastHigh(connection, furnace, readings) {
  return seedWearRound(connection, furnace, 5000, readings, { coversUntil: getTimeAgo(0) });
}

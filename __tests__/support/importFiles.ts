import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createBurdenSchema } from '@/lib/features/furnace/burden/burdenSchema';
import { parseMaterialFile } from '@/lib/import/materials/parseMaterialFile';
import { readMaterials } from '@/lib/import/materials/readMaterials';

export const BURDEN_SCHEMA = createBurdenSchema('USD');

export const REFERENCE_ROWS = [
  ['Material', 'Fe', 'SiO2', 'Al2O3', 'CaO', 'MgO', 'C', 'Moisture', 'Charge kg'],
  ['Sinter', 55.82, 5.41, 2.87, 10.24, 2.08, '', '', 46000],
  ['Pellet', 63.91, 3.62, 2.31, 1.15, 0.045, '', 1.2, 12500],
  ['Lump ore', 62.48, 3.14, 2.79, '', 0.06, '', 4.1, 8000],
  ['Coke', 0.62, 6.95, 3.42, 0.38, 0.12, 86.3, 4.5, 16000],
  ['Dolomite', 0.3, 1.9, 0.45, 30.1, 20.8, '', 0.5, 600],
];

/** What `REFERENCE_ROWS` and every sample file hold. */
export const REFERENCE_MATERIALS = REFERENCE_ROWS.slice(1).map((row, index) => {
  const [name, fe, sio2, al2o3, cao, mgo, c, moisture, chargeKg] = row.map((cell) =>
    cell === '' ? null : cell,
  );
  const type = ['sinter', 'pellet', 'ore', 'coke', 'dolomite'][index];
  return { name, type, fe, sio2, al2o3, cao, mgo, c, moisture, chargeKg };
});

export function readFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/import', fileName)));
}

export function encodeContent(content) {
  return typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
}

export function createPickedFile(name, content = readFixture(name)) {
  const bytes = encodeContent(content);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Reads the best table of `content`, which is bytes or text. */
export async function readTable(
  content,
  { fileName = 'report.csv', schema = BURDEN_SCHEMA, mapping = {}, answers = {} } = {},
) {
  const result = await parseMaterialFile(encodeContent(content), fileName, schema);
  if (!result.isOk) throw new Error(result.error);
  return readMaterials(result.value[0], schema, { mapping, answers });
}

/** Returns the value of `reading`, or "pending" or "invalid". */
export function getReadValue(reading) {
  return reading.kind === 'value' ? reading.value : reading.kind;
}

/** Returns the suggested materials of `content` as plain records. */
export async function readRecords(content, options) {
  const { materials } = await readTable(content, options);
  return materials
    .filter((material) => material.isSuggested)
    .map(({ name, type, readings }) => ({
      name,
      type,
      ...Object.fromEntries(Object.entries(readings).map(([key, reading]) => [key, getReadValue(reading)])),
    }));
}

/** Answers the first question about `content` with the choice labeled `label`, and reads it again. */
export async function readWithAnswer(content, label) {
  const [question] = (await readTable(content)).questions;
  const choice = question.choices.find((candidate) => candidate.label.replace(/\s/g, ' ') === label);
  return readRecords(content, { answers: { [question.id]: choice.value } });
}

/** @exodus/bytes takes a global Buffer, which Hermes lacks, to mean that TextDecoder is Node's and not Expo's. */
export function loadTextDecoder() {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
}

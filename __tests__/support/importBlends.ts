import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createBurdenTarget } from '@/lib/features/furnace/burden/createBurdenTarget';
import { buildBlendRows } from '@/lib/import/materials/buildBlendRows';
import { identifyChange, listSelectedRows } from '@/lib/import/materials/rowSelection';
import { createId } from '@/lib/storage/createId';
import { createCostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { readTable } from './importFiles';

export const TODAY = '2027-01-10';

/** Holds `record` as a database would, and returns it with the import target that `createTarget` makes for it. */
export function openRecord(record, createTarget) {
  const store = { record };
  store.target = createTarget(record, (update) => {
    store.record = update(store.record);
  });
  return store;
}

/** Opens a burden as `openRecord` does. Its prices are in `store.costs.record`. */
export function openBurden(furnaceBurden, currency = 'USD') {
  const costs = openRecord(
    { ...createCostSettings(furnaceBurden.furnace.id), currency },
    (value, update) => ({ value, update }),
  );
  const store = openRecord(furnaceBurden, (value, update) =>
    createBurdenTarget({ value, update }, costs.target, TODAY),
  );
  return Object.assign(store, { costs });
}

export function openSampleBurden() {
  return openBurden(createSampleFurnace());
}

/** Returns what the preview of `content` shows for `target`. */
export async function previewImport(content, target, { fileName, ...choices } = {}) {
  const reading = await readTable(content, { schema: target, fileName, answers: choices.answers });
  const { rows, questions } = buildBlendRows(reading.materials, target, choices);
  return {
    ...reading,
    rows,
    selectedRows: listSelectedRows(rows),
    questions: [...reading.questions, ...questions],
  };
}

/** Applies `rows` to the record of `store`, and returns the function that undoes them. */
export function applyRows(store, rows) {
  return store.target.applyChanges(rows.map((row) => identifyChange(row.change, createId())));
}

/** Applies the rows of `content` that start selected, and returns the resulting record. */
export async function applyImport(content, store, choices) {
  applyRows(store, (await previewImport(content, store.target, choices)).selectedRows);
  return store.record;
}

import { buildRecord, getKeys } from '@/lib/core/records';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { applyUndoably } from '@/lib/import/applyUndoably';
import type { BlendMaterial, BlendOutcome, BlendTarget, MaterialChange } from '@/lib/import/importTarget';
import { describeRange, getInputRule, validateInputValue } from '@/lib/inputs/validateInput';
import type { UpdateValue } from '@/lib/storage/recordSource';
import type { BurdenInputKey, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { MATERIAL_INPUT_KEYS, materialSchema, type Material } from '@/lib/storage/tables/furnace/materials';
import { listHeadlineFigures, listSlagFigures } from './burdenFigures';
import { BURDEN_INPUTS } from './burdenInputs';
import { BURDEN_SCHEMA, STREAM_TYPES } from './burdenSchema';
import { checkChemistry, checkWeight } from './checkImportedMaterial';
import { clearSlagOverrides, evaluateBurden } from './evaluateBurden';

type Stream = keyof typeof STREAM_TYPES;

const MAX_MATERIAL_COUNT = 100;
/** A new analysis or charge sheet seldom moves the coke rate by more than this share of it. */
const MAX_USUAL_COKE_CHANGE = 0.1;
const STREAM_KEYS: Record<Stream, Record<string, BurdenInputKey>> = {
  coal: { fe: 'coalFe', sio2: 'coalSio2', al2o3: 'coalAl2o3', cao: 'coalCao', mgo: 'coalMgo', c: 'coalC' },
  dust: { fe: 'dustFe', sio2: 'dustSio2', al2o3: 'dustAl2o3', cao: 'dustCao', mgo: 'dustMgo', c: 'dustC' },
};

function findStream({ type }: BlendMaterial): Stream | undefined {
  return getKeys(STREAM_TYPES).find((stream) => stream === type);
}

/** The import sees a material that is out of the charge as 0 kg. */
function listBlendMaterials({ burden, materials }: FurnaceBurden): BlendMaterial[] {
  const streams = getKeys(STREAM_TYPES).map((stream) => ({
    id: stream,
    name: STREAM_TYPES[stream].label,
    type: stream,
    values: buildRecord(getKeys(STREAM_KEYS[stream]), (key) => burden.inputs[STREAM_KEYS[stream][key]]),
  }));
  const charged = materials.map((material) => ({
    id: material.id,
    name: material.name,
    type: material.type,
    values: {
      ...buildRecord(MATERIAL_INPUT_KEYS, (key) => material[key]),
      chargeKg: material.isCharged ? material.chargeKg : 0,
    },
  }));
  return [...charged, ...streams];
}

function createChangedMaterial({ furnace, materials }: FurnaceBurden, change: BlendMaterial): Material {
  const { id, name, type } = change;
  const { chargeKg, ...values } = change.values;
  // A new material starts out of the charge, so a file without weights never adds weight to it.
  const material = materials.find((stored) => stored.id === id) ?? {
    id: id ?? '',
    furnaceId: furnace.id,
    isCharged: false,
  };
  const weight =
    typeof chargeKg === 'number' && (chargeKg > 0 ? { chargeKg, isCharged: true } : { isCharged: false });
  return materialSchema.parse({ ...material, ...values, ...weight, name, type });
}

/** A material that has been deleted since the file was read stays deleted. */
function applyChange(furnaceBurden: FurnaceBurden, change: MaterialChange): FurnaceBurden {
  const { burden, materials } = furnaceBurden;
  const stream = findStream(change);
  if (stream) {
    const entries = Object.entries(change.values).map(([key, value]) => [STREAM_KEYS[stream][key], value]);
    return {
      ...furnaceBurden,
      burden: { ...burden, inputs: { ...burden.inputs, ...Object.fromEntries(entries) } },
    };
  }
  const changed = createChangedMaterial(furnaceBurden, change);
  const updated = materials.map((material) => (material.id === change.id ? changed : material));
  return {
    ...furnaceBurden,
    materials: change.isNew && !updated.includes(changed) ? [...updated, changed] : updated,
  };
}

function checkStream(stream: Stream, { values }: BlendMaterial): Advice[] {
  return Object.entries(values).flatMap(([key, value]) => {
    const definition = BURDEN_INPUTS[STREAM_KEYS[stream][key]];
    const result = value === null ? null : validateInputValue(definition, value);
    return result?.isOk === false
      ? { tone: 'red', text: `${definition.label} must be ${describeRange(getInputRule(definition))}.` }
      : [];
  });
}

function checkChange(furnaceBurden: FurnaceBurden, change: BlendMaterial): Advice[] {
  const stream = findStream(change);
  if (stream) return checkStream(stream, change);
  const { furnace, materials } = furnaceBurden;
  const material = createChangedMaterial(furnaceBurden, change);
  const storedMaterial = materials.find(({ id }) => id === change.id);
  return [
    checkChemistry(material, furnace),
    checkWeight(change.values.chargeKg ?? null, storedMaterial, furnace),
  ].filter((advice) => advice !== null);
}

/** The slag is the calculated one, because an entered slag analysis would hide what the import does. */
function evaluateOutcome(oldBurden: FurnaceBurden, newBurden: FurnaceBurden): BlendOutcome {
  const [before, after] = [oldBurden, newBurden].map((burden) => evaluateBurden(clearSlagOverrides(burden)));
  if (!after.isOk) return { figures: [], advice: [{ tone: 'red', text: after.error }] };
  const { result, checks } = after.value;
  const figures = [...listHeadlineFigures(result), ...listSlagFigures(checks)];
  const oldCokeKg = before.isOk ? before.value.result.cokeKgPerThm : result.cokeKgPerThm;
  if (Math.abs(result.cokeKgPerThm - oldCokeKg) <= MAX_USUAL_COKE_CHANGE * oldCokeKg)
    return { figures, advice: [] };
  const text = `The coke rate goes from ${formatValue(oldCokeKg, 0, 'kg/t')} to ${formatQuantity(result.cokeKgPerThm, 0, 'kg/t')}. Check that no material is counted twice or left out.`;
  return { figures, advice: [{ tone: 'amber', text }] };
}

/** Returns the import target for a burden. Its changes go through `updateBurden`, so they apply to the stored one. */
export function createBurdenTarget(
  furnaceBurden: FurnaceBurden,
  updateBurden: UpdateValue<FurnaceBurden>,
): BlendTarget {
  const { furnace, materials } = furnaceBurden;
  return {
    ...BURDEN_SCHEMA,
    kind: 'blend',
    id: furnace.id,
    title: `${furnace.name} burden`,
    materials: listBlendMaterials(furnaceBurden),
    freeMaterialCount: Math.max(0, MAX_MATERIAL_COUNT - materials.length),
    applyChanges: (changes) =>
      applyUndoably(furnaceBurden, updateBurden, (current) => changes.reduce(applyChange, current)),
    checkChange: (change) => checkChange(furnaceBurden, change),
    evaluateChanges: (changes) => evaluateOutcome(furnaceBurden, changes.reduce(applyChange, furnaceBurden)),
  };
}

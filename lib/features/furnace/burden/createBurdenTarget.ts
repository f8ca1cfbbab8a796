import { buildRecord, getKeys } from '@/lib/core/records';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { applyUndoably } from '@/lib/import/applyUndoably';
import type { BlendMaterial, BlendOutcome, BlendTarget, MaterialChange } from '@/lib/import/importTarget';
import { describeRange, getInputRule, validateInputValue } from '@/lib/inputs/validateInput';
import type { UpdateValue } from '@/lib/storage/recordSource';
import { COAL_KEYS, DUST_KEYS, readStream } from '@/lib/storage/tables/furnace/burdenKeys';
import type { BurdenInputKey, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { getPrice, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { materialSchema, type Material } from '@/lib/storage/tables/furnace/materials';
import { dateChangedAnalysis } from './analysisDate';
import { listHeadlineFigures, listSlagFigures } from './burdenFigures';
import { BURDEN_INPUTS } from './burdenInputs';
import { createBurdenSchema, STREAM_TYPES } from './burdenSchema';
import { checkAshEffect, checkChemistry, checkWeight } from './checkImportedMaterial';
import { clearSlagOverrides, evaluateBurden } from './evaluateBurden';
import { FULL_MATERIAL_INPUTS } from './minorInputs';
import { ORE_INPUTS } from './oreInputs';

type Stream = keyof typeof STREAM_TYPES;

const MAX_MATERIAL_COUNT = 100;
/** A new analysis or charge sheet seldom moves the coke rate by more than this share of it. */
const MAX_USUAL_COKE_CHANGE = 0.1;
const STREAM_KEYS: Record<Stream, Record<string, BurdenInputKey>> = { coal: COAL_KEYS, dust: DUST_KEYS };
const MATERIAL_KEYS = [...getKeys(FULL_MATERIAL_INPUTS), ...getKeys(ORE_INPUTS)];

/** A stored value as the screen shows it, and the function that edits the stored one. */
interface Editable<Value> {
  value: Value;
  update: UpdateValue<Value>;
}

function findStream({ type }: BlendMaterial): Stream | undefined {
  return getKeys(STREAM_TYPES).find((stream) => stream === type);
}

/** The import sees a material that is out of the charge as 0 kg. */
function listBlendMaterials(
  { burden, materials }: FurnaceBurden,
  costSettings: CostSettings,
): BlendMaterial[] {
  const streams = getKeys(STREAM_TYPES).map((stream) => ({
    id: stream,
    name: STREAM_TYPES[stream].label,
    type: stream,
    values: {
      ...readStream(burden.inputs, STREAM_KEYS[stream]),
      ...(stream === 'coal' && { pricePerT: costSettings.coalPricePerT }),
    },
  }));
  const charged = materials.map((material) => ({
    id: material.id,
    name: material.name,
    type: material.type,
    values: {
      ...buildRecord(MATERIAL_KEYS, (key) => material[key]),
      chargeKg: material.isCharged ? material.chargeKg : 0,
      pricePerT: getPrice(costSettings, material),
    },
    analyzedOn: material.analyzedOn,
  }));
  return [...charged, ...streams];
}

/** An analysis without a date in the file is dated `today`, as a typed one is. */
function createChangedMaterial(
  { furnace, materials }: FurnaceBurden,
  change: BlendMaterial,
  today: string,
): Material {
  const { id, name, type, analyzedOn } = change;
  const { chargeKg, ...values } = change.values;
  const stored = materials.find((material) => material.id === id);
  // A new material starts in the stock, so a file without weights never adds weight to the charge.
  const base = stored ?? { id: id ?? '', furnaceId: furnace.id, isCharged: false };
  const weight =
    typeof chargeKg === 'number' && (chargeKg > 0 ? { chargeKg, isCharged: true } : { isCharged: false });
  const material = materialSchema.parse({ ...base, ...values, ...weight, name, type });
  return analyzedOn ? { ...material, analyzedOn } : dateChangedAnalysis(material, stored, today);
}

/** Returns the burden inputs that `change` sets for the coal or the dust. */
function listStreamValues(stream: Stream, { values }: BlendMaterial): [BurdenInputKey, number | null][] {
  return Object.entries(STREAM_KEYS[stream]).flatMap(([key, inputKey]) =>
    key in values ? [[inputKey, values[key]]] : [],
  );
}

/** A material that has been deleted since the file was read stays deleted. */
function applyChange(furnaceBurden: FurnaceBurden, change: MaterialChange, today: string): FurnaceBurden {
  const { burden, materials } = furnaceBurden;
  const stream = findStream(change);
  if (stream) {
    const inputs = { ...burden.inputs, ...Object.fromEntries(listStreamValues(stream, change)) };
    return { ...furnaceBurden, burden: { ...burden, inputs } };
  }
  const changed = createChangedMaterial(furnaceBurden, change, today);
  const updated = materials.map((material) => (material.id === change.id ? changed : material));
  return {
    ...furnaceBurden,
    materials: change.isNew && !updated.includes(changed) ? [...updated, changed] : updated,
  };
}

function applyPrice(
  settings: CostSettings,
  { id, type, values: { pricePerT } }: MaterialChange,
): CostSettings {
  return type === 'coal'
    ? { ...settings, coalPricePerT: pricePerT }
    : { ...settings, pricesByMaterial: { ...settings.pricesByMaterial, [id]: pricePerT } };
}

function checkStream(stream: Stream, change: BlendMaterial): Advice[] {
  return listStreamValues(stream, change).flatMap(([key, value]) => {
    const definition = BURDEN_INPUTS[key];
    const result = value === null ? null : validateInputValue(definition, value);
    return result?.isOk === false
      ? { tone: 'red', text: `${definition.label} must be ${describeRange(getInputRule(definition))}.` }
      : [];
  });
}

function checkChange(furnaceBurden: FurnaceBurden, change: BlendMaterial, today: string): Advice[] {
  const stream = findStream(change);
  if (stream) return checkStream(stream, change);
  const { furnace, materials } = furnaceBurden;
  const material = createChangedMaterial(furnaceBurden, change, today);
  const hasAnalysis = Object.keys(change.values).some((key) => key !== 'chargeKg' && key !== 'pricePerT');
  const storedMaterial = materials.find(({ id }) => id === change.id);
  return [
    hasAnalysis ? checkChemistry(material, change.values, furnace) : null,
    checkAshEffect(material, change.values),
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

/** Returns the import target for a burden and its prices. `today` is the ISO date of an undated analysis. */
export function createBurdenTarget(
  burden: Editable<FurnaceBurden>,
  costs: Editable<CostSettings>,
  today: string,
): BlendTarget {
  const { furnace, materials } = burden.value;
  const applyAll = (current: FurnaceBurden, changes: readonly MaterialChange[]): FurnaceBurden =>
    changes.reduce((changed, change) => applyChange(changed, change, today), current);

  function applyChanges(changes: readonly MaterialChange[]): () => void {
    const undoBurden = applyUndoably(burden.value, burden.update, (current) => applyAll(current, changes));
    const pricedChanges = changes.filter(({ values }) => 'pricePerT' in values);
    if (pricedChanges.length === 0) return undoBurden;
    const undoPrices = applyUndoably(costs.value, costs.update, (current) =>
      pricedChanges.reduce(applyPrice, current),
    );
    return () => {
      undoBurden();
      undoPrices();
    };
  }

  return {
    ...createBurdenSchema(costs.value.currency),
    kind: 'blend',
    id: furnace.id,
    title: `${furnace.name} burden`,
    materials: listBlendMaterials(burden.value, costs.value),
    freeMaterialCount: Math.max(0, MAX_MATERIAL_COUNT - materials.length),
    applyChanges,
    checkChange: (change) => checkChange(burden.value, change, today),
    evaluateChanges: (changes) => evaluateOutcome(burden.value, applyAll(burden.value, changes)),
  };
}

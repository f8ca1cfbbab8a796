import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { ANALYSIS_KEYS, isFluxType } from '@/lib/engine/furnace/burden/materials';
import type { BlendTarget } from '@/lib/import/importTarget';
import { createBlendTarget } from '@/lib/import/materials/createBlendTarget';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import { findImplausibleInput } from '@/lib/inputs/plausibility';
import { describeRange, getInputRule } from '@/lib/inputs/validateInput';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { listSlagFigures } from './burdenFigures';
import { BURDEN_SCHEMA } from './burdenSchema';
import { checkAnalysis } from './checkAnalysis';
import { createMaterial } from './createBurden';
import { evaluateBurden } from './evaluateBurden';
import { MATERIAL_INPUTS, MATERIAL_TYPE_LABELS } from './materialInputs';
import { getMaterialDefaults, resolveMaterial } from './resolveBurdenInputs';

/** Coke has about 7 % SiO₂, and its ash about 55 %. */
const MAX_COKE_SIO2_PCT = 30;
/** A value this many percentage points from the default suggests a wrong column, scale or type. */
const MAX_DEVIATION_PCT = 20;
/** A larger change suggests the weight of a sample or a delivery. Flux weights do vary this much. */
const MAX_WEIGHT_RATIO = 5;

function checkChemistry(material: Material, furnace: Furnace): Advice | null {
  const { name, type } = material;
  const defaults = getMaterialDefaults(type, furnace);
  const values = resolveInputs(material, defaults);
  const advice = checkAnalysis(name, values);
  if (advice?.tone === 'red' && type === 'coke' && values.sio2 > MAX_COKE_SIO2_PCT)
    return {
      tone: 'red',
      text: `${name}: these oxides look like per cent of the ash. In the file, multiply each by ash % ÷ 100.`,
    };
  const unusualKey = ANALYSIS_KEYS.find((key) => Math.abs(values[key] - defaults[key]) > MAX_DEVIATION_PCT);
  const implausibility = findImplausibleInput(MATERIAL_INPUTS, { ...material, chargeKg: null }, defaults);
  if (advice || type === 'other') return advice;
  if (implausibility || !unusualKey) return implausibility;
  return {
    tone: 'amber',
    text: `${MATERIAL_TYPE_LABELS[type]} usually has about ${formatQuantity(defaults[unusualKey], 0, '%')} ${MATERIAL_INPUTS[unusualKey].label}. Check the value and the type.`,
  };
}

/** Explains what the weight of `row` does to the charge, and warns of one that may be in another unit. */
function checkWeight(
  { chargeKg }: Material,
  storedMaterial: Material | undefined,
  furnace: Furnace,
): Advice | null {
  if (chargeKg === null) return null;
  if (chargeKg > 0 && chargeKg < MATERIAL_INPUTS.chargeKg.min)
    return {
      tone: 'red',
      text: `The weight must be 0, or ${describeRange(getInputRule(MATERIAL_INPUTS.chargeKg))}.`,
    };
  if (!storedMaterial)
    return chargeKg > 0
      ? null
      : { tone: 'neutral', text: 'It has no weight, so it is added switched out of the charge.' };
  const oldKg = resolveMaterial(storedMaterial, furnace).chargeKg;
  if (oldKg === chargeKg) return null;
  if (oldKg === 0 || chargeKg === 0)
    return {
      tone: 'neutral',
      text: `This weight switches it ${chargeKg > 0 ? 'into' : 'out of'} the charge.`,
    };
  if (isFluxType(storedMaterial.type) || Math.max(chargeKg / oldKg, oldKg / chargeKg) <= MAX_WEIGHT_RATIO)
    return null;
  return {
    tone: 'amber',
    text: `You now charge ${formatQuantity(oldKg, 0, 'kg')}. Check that this is the weight of one charge.`,
  };
}

/**
 * Returns the import target for a burden. The import sees a material that is out of the charge as 0 kg.
 * A new material starts out of the charge, so a file without weights never adds weight to it.
 */
export function createBurdenTarget(
  furnaceBurden: FurnaceBurden,
  onChange: (materials: Material[]) => void,
): BlendTarget {
  const { furnace, materials } = furnaceBurden;
  const findStoredMaterial = (row: Material): Material | undefined =>
    materials.find(({ id }) => id === row.id);

  function restoreChargeFlag(row: Material): Material {
    if (row.chargeKg !== 0) return { ...row, isCharged: true };
    return { ...row, isCharged: false, chargeKg: findStoredMaterial(row)?.chargeKg ?? null };
  }

  return createBlendTarget({
    ...BURDEN_SCHEMA,
    title: `${furnace.name} burden`,
    rows: materials.map((material) => (material.isCharged ? material : { ...material, chargeKg: 0 })),
    createRow: (name, type) => ({ ...createMaterial(furnace.id, type), name, chargeKg: 0 }),
    onChange: (rows) => onChange(rows.map(restoreChargeFlag)),
    checkRow: (row) =>
      [checkChemistry(row, furnace), checkWeight(row, findStoredMaterial(row), furnace)].filter(
        (advice) => advice !== null,
      ),
    listFigures(rows) {
      const outcome = evaluateBurden({ ...furnaceBurden, materials: rows.map(restoreChargeFlag) });
      return outcome.isOk ? listSlagFigures(outcome.value.checks) : [];
    },
  });
}

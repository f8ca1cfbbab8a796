import { buildRecord } from '@/lib/core/records';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { ANALYSIS_KEYS, isFluxType, MINOR_KEYS } from '@/lib/engine/furnace/burden/materials';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { findImplausibleInput } from '@/lib/inputs/plausibility';
import { describeRange, getInputRule } from '@/lib/inputs/validateInput';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { checkAnalysis, checkAshAnalysis, checkMinorElements } from './checkAnalysis';
import { MATERIAL_INPUTS, MATERIAL_TYPE_LABELS } from './materialInputs';
import { getMaterialDefaults, resolveMaterial } from './resolveMaterial';

/** A value this many percentage points from the default suggests a wrong column, scale or type. */
const MAX_DEVIATION_PCT = 20;
/** A larger change suggests the weight of a sample or a delivery. Flux weights do vary this much. */
const MAX_WEIGHT_RATIO = 5;

/** Checks the analysis of `material`. Only those of its minor elements that `importedValues` has are queried. */
export function checkChemistry(
  material: Material,
  importedValues: InputValues<string>,
  furnace: Furnace,
): Advice | null {
  const { name, type } = material;
  const defaults = getMaterialDefaults(type, furnace);
  const values = resolveMaterial(material, furnace);
  const advice =
    checkAnalysis(name, values) ??
    checkAshAnalysis(name, material) ??
    checkMinorElements(buildRecord(MINOR_KEYS, (key) => importedValues[key] ?? 0));
  const unusualKey = ANALYSIS_KEYS.find((key) => Math.abs(values[key] - defaults[key]) > MAX_DEVIATION_PCT);
  const implausibility = findImplausibleInput(MATERIAL_INPUTS, { ...material, chargeKg: null }, defaults);
  if (advice || type === 'other') return advice;
  if (implausibility || !unusualKey) return implausibility;
  return {
    tone: 'amber',
    text: `${MATERIAL_TYPE_LABELS[type]} usually has about ${formatQuantity(defaults[unusualKey], 0, '%')} ${MATERIAL_INPUTS[unusualKey].label}. Check the value and the type.`,
  };
}

/** Explains what `chargeKg` does to the charge, and warns of one that may be in another unit. */
export function checkWeight(
  chargeKg: number | null,
  storedMaterial: Material | undefined,
  furnace: Furnace,
): Advice | null {
  if (!storedMaterial && !chargeKg)
    return { tone: 'neutral', text: 'It has no weight, so it goes to the stock.' };
  if (chargeKg === null) return null;
  if (chargeKg > 0 && chargeKg < MATERIAL_INPUTS.chargeKg.min)
    return {
      tone: 'red',
      text: `The weight must be 0, or ${describeRange(getInputRule(MATERIAL_INPUTS.chargeKg))}.`,
    };
  if (!storedMaterial) return null;
  const oldKg = resolveMaterial(storedMaterial, furnace).chargeKg;
  if (oldKg === chargeKg) return null;
  if (oldKg === 0 || chargeKg === 0)
    return {
      tone: 'neutral',
      text:
        chargeKg > 0
          ? 'This weight puts it in the charge.'
          : 'This weight takes it out of the charge, to the stock.',
    };
  if (isFluxType(storedMaterial.type) || Math.max(chargeKg / oldKg, oldKg / chargeKg) <= MAX_WEIGHT_RATIO)
    return null;
  return {
    tone: 'amber',
    text: `You now charge ${formatQuantity(oldKg, 0, 'kg')}. Check that this is the weight of one charge.`,
  };
}

/** An entered oxide does not follow the ash, so a new ash content alone would change nothing unnoticed. */
export function checkAshEffect(material: Material, importedValues: InputValues<string>): Advice | null {
  const isOverridden =
    typeof importedValues.ash === 'number' && !('sio2' in importedValues) && material.sio2 !== null;
  return isOverridden
    ? {
        tone: 'neutral',
        text: 'Your entered oxides are kept, so this ash does not change the slag. Clear them to let them follow it.',
      }
    : null;
}

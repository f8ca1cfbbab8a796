import type { NumberFieldProps } from '@/components/forms/NumberField';
import type { BurdenEditor } from '@/components/furnace/burden/useBurdenEditor';
import { getKeys } from '@/lib/core/records';
import { calculateSharePct } from '@/lib/engine/furnace/burden-cost/burdenShares';
import type { BurdenCause } from '@/lib/engine/furnace/burden-cost/costProblem';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { MINOR_BAND_INPUTS } from '@/lib/features/furnace/burden/minorBandInputs';
import {
  BURDEN_COEFFICIENT_INPUTS,
  COST_INPUTS,
  SHARE_INPUTS,
  type ShareKey,
} from '@/lib/features/furnace/burden-cost/costInputs';
import {
  getCostDefaults,
  getShareDefaults,
  isCandidate,
  MINOR_LIMIT_BANDS,
} from '@/lib/features/furnace/burden-cost/resolveCostProblem';
import { COEFFICIENT_DEFAULTS } from '@/lib/features/furnace/periods/periodInputs';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import type { UpdateValue } from '@/lib/storage/recordSource';
import type { CostInputKey, CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import type { Material } from '@/lib/storage/tables/furnace/materials';

export interface CostBindings {
  fields: Record<CostInputKey, InputBinding>;
  coefficientFields: Record<BurdenCause, InputBinding>;
  /** The bands that limit the optimizer once they are entered. */
  minorLimitFields: NumberFieldProps[];
  shares: { material: Material; sharePct: number; fields: Record<ShareKey, InputBinding> }[];
  /** Every input of the optimizer, for the "Uses defaults" flag. */
  inputGroups: InputGroup[];
}

/** `current` is the evaluation of the burden of `editor`, which the default limits follow. */
export function bindCostInputs(
  editor: BurdenEditor,
  current: BurdenEvaluation,
  settings: CostSettings,
  updateSettings: UpdateValue<CostSettings>,
): CostBindings {
  const { furnace, burden, materials } = editor.furnaceBurden;
  const fields = bindInputs(COST_INPUTS, settings.inputs, getCostDefaults(furnace, current), (patch) =>
    updateSettings((stored) => ({ ...stored, inputs: { ...stored.inputs, ...patch } })),
  );
  const coefficientFields = bindInputs(
    BURDEN_COEFFICIENT_INPUTS,
    settings.coefficients,
    COEFFICIENT_DEFAULTS,
    (patch) =>
      updateSettings((stored) => ({ ...stored, coefficients: { ...stored.coefficients, ...patch } })),
  );
  const shares = materials.flatMap((material, index) => {
    if (!isCandidate(material, settings)) return [];
    const sharePct = calculateSharePct(current.inputs.materials[index], current.inputs.materials);
    const shareFields = bindInputs(SHARE_INPUTS, material, getShareDefaults(material, sharePct), (patch) =>
      editor.patchMaterial(material.id, patch),
    );
    return [{ material, sharePct, fields: shareFields }];
  });
  const minorLimitFields = getKeys(MINOR_LIMIT_BANDS).map((key): NumberFieldProps => ({
    definition: MINOR_BAND_INPUTS[key],
    value: burden.bands[key],
    defaultValue: null,
    onChange: (value) => editor.patchSection('bands', { [key]: value }),
  }));
  const inputGroups = [
    { id: `${furnace.id}/cost`, title: 'Limits and output', bindings: Object.values(fields) },
    ...shares.map((share) => ({
      id: share.material.id,
      title: `${share.material.name} share`,
      bindings: Object.values(share.fields),
    })),
    {
      id: `${furnace.id}/costCoefficients`,
      title: 'Coke corrections',
      bindings: Object.values(coefficientFields),
    },
    ...editor.inputGroups,
  ];
  return { fields, coefficientFields, minorLimitFields, shares, inputGroups };
}

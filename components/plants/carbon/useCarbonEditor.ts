import { useRecordUpdate } from '@/components/storage/useRecord';
import type { CarbonPlant, FactorKey, QuantityKey } from '@/lib/engine/plants/carbon/carbonSite';
import { SCOPE_DESCRIPTIONS } from '@/lib/features/plants/carbon/carbonPlants';
import { CBAM_INPUTS, getCbamDefaults, type CbamInputKey } from '@/lib/features/plants/carbon/cbamInputs';
import { FACTOR_INPUTS } from '@/lib/features/plants/carbon/factorInputs';
import { getQuantityInputs } from '@/lib/features/plants/carbon/quantityInputs';
import {
  getPlantOutput,
  resolveCarbonCase,
  type ResolvedCarbonCase,
} from '@/lib/features/plants/carbon/resolveCarbonCase';
import { listUsedInputs, type CarbonBoundary } from '@/lib/features/plants/carbon/usedInputs';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import { selectDatedRecord, type UpdateValue } from '@/lib/storage/recordSource';
import { CARBON_CASES_TABLE, type CarbonCase } from '@/lib/storage/tables/plants/carbonCases';

export interface CarbonEditor extends ResolvedCarbonCase {
  updateCase: UpdateValue<CarbonCase>;
  bindQuantities: (plant: CarbonPlant) => Record<QuantityKey, InputBinding>;
  bindCbamInputs: () => Record<CbamInputKey, InputBinding>;
  factorFields: Record<FactorKey, InputBinding>;
  /** Returns the inputs that the result of `boundary` depends on, for the "Uses defaults" flag. */
  listInputGroups: (boundary: CarbonBoundary) => InputGroup[];
}

export interface CarbonEditorProps {
  editor: CarbonEditor;
}

/** Binds the inputs of `carbonCase`, and resolves it. */
export function useCarbonEditor(carbonCase: CarbonCase): CarbonEditor {
  const updateCase = useRecordUpdate(selectDatedRecord(CARBON_CASES_TABLE, carbonCase.id));
  const resolved = resolveCarbonCase(carbonCase);

  const bindQuantities: CarbonEditor['bindQuantities'] = (plant) =>
    bindInputs(
      getQuantityInputs(carbonCase.basis, getPlantOutput(resolved, plant)),
      carbonCase.inputs[plant],
      resolved.quantityDefaults[plant],
      (patch) =>
        updateCase((current) => ({
          ...current,
          inputs: { ...current.inputs, [plant]: { ...current.inputs[plant], ...patch } },
        })),
    );

  const bindCbamInputs: CarbonEditor['bindCbamInputs'] = () =>
    bindInputs(CBAM_INPUTS, carbonCase.cbam.inputs, getCbamDefaults(carbonCase), (patch) =>
      updateCase((current) => ({
        ...current,
        cbam: { ...current.cbam, inputs: { ...current.cbam.inputs, ...patch } },
      })),
    );

  const factorFields = bindInputs(FACTOR_INPUTS, carbonCase.factors, resolved.factorDefaults, (patch) =>
    updateCase((current) => ({ ...current, factors: { ...current.factors, ...patch } })),
  );

  const listInputGroups: CarbonEditor['listInputGroups'] = (boundary) => {
    const { quantities, factorKeys } = listUsedInputs(resolved, boundary);
    const plantGroups = quantities.map(({ plant, keys }) => {
      const fields = bindQuantities(plant);
      return {
        id: `${carbonCase.id}/${plant}`,
        title: SCOPE_DESCRIPTIONS[plant].title,
        bindings: keys.map((key) => fields[key]),
      };
    });
    return [
      ...plantGroups,
      {
        id: `${carbonCase.id}/factors`,
        title: 'Emission factors',
        bindings: factorKeys.map((key) => factorFields[key]),
      },
    ];
  };

  return { ...resolved, updateCase, bindQuantities, bindCbamInputs, factorFields, listInputGroups };
}

import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useRecordUpdate } from '@/components/storage/useRecord';
import type { CbamGoodKey } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import {
  CARBON_PLANTS,
  type CarbonPlant,
  type FactorKey,
  type QuantityKey,
} from '@/lib/engine/plants/carbon/carbonSite';
import { SCOPE_DESCRIPTIONS } from '@/lib/features/plants/carbon/carbonPlants';
import {
  CBAM_INPUTS,
  getCbamDefaults,
  getShipmentKey,
  type CbamInputKey,
} from '@/lib/features/plants/carbon/cbamInputs';
import { FACTOR_INPUTS } from '@/lib/features/plants/carbon/factorInputs';
import { findLinkedSources, findLinkedUpdate } from '@/lib/features/plants/carbon/linkedValues';
import { getQuantityInputs } from '@/lib/features/plants/carbon/quantityInputs';
import {
  getPlantOutput,
  resolveCarbonCase,
  type ResolvedCarbonCase,
} from '@/lib/features/plants/carbon/resolveCarbonCase';
import { listUsedInputs, type CarbonBoundary } from '@/lib/features/plants/carbon/usedInputs';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import { listConfirmedDefaults } from '@/lib/storage/confirmedDefaults';
import { selectDatedRecord, type UpdateValue } from '@/lib/storage/recordSource';
import {
  CARBON_CASES_TABLE,
  type CarbonCase,
  type LinkedValues,
} from '@/lib/storage/tables/plants/carbonCases';

export interface CarbonEditor extends ResolvedCarbonCase {
  updateCase: UpdateValue<CarbonCase>;
  bindQuantities: (plant: CarbonPlant) => Record<QuantityKey, InputBinding>;
  /** The current figures of the burden and plant cases, when they differ from those that the case took. */
  linkedUpdate: LinkedValues | null;
  bindCbamInputs: (goodKey: CbamGoodKey) => Record<CbamInputKey, InputBinding>;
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
  const { id, furnaceId, plantCaseIds } = carbonCase;
  const groupIds = [...CARBON_PLANTS, 'factors'].map((section) => `${id}/${section}`);
  const { data: confirmedIds } = useDatabaseQuery(['confirmedDefaults', ...groupIds], (connection) =>
    listConfirmedDefaults(connection, groupIds),
  );
  const { data: sources } = useDatabaseQuery(['linkedSources', furnaceId, plantCaseIds], (connection) =>
    findLinkedSources(connection, { furnaceId, plantCaseIds }),
  );
  const linkedUpdate = sources ? findLinkedUpdate(carbonCase.linkedValues, sources) : null;
  const resolved = { ...resolveCarbonCase(carbonCase), confirmedIds, isOutdated: linkedUpdate !== null };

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

  const bindCbamInputs: CarbonEditor['bindCbamInputs'] = (goodKey) => {
    const shipmentKey = getShipmentKey(resolved.site, goodKey);
    const { inputs } = carbonCase.cbam;
    const patchInputs = (patch: Partial<typeof inputs>): void =>
      updateCase((current) => ({
        ...current,
        cbam: { ...current.cbam, inputs: { ...current.cbam.inputs, ...patch } },
      }));
    const fields = bindInputs(CBAM_INPUTS, inputs, getCbamDefaults(carbonCase), patchInputs);
    return {
      ...fields,
      shipmentT: {
        ...fields.shipmentT,
        inputId: shipmentKey,
        value: inputs[shipmentKey],
        onChange: (value) => patchInputs({ [shipmentKey]: value }),
      },
    };
  };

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

  return {
    ...resolved,
    linkedUpdate,
    updateCase,
    bindQuantities,
    bindCbamInputs,
    factorFields,
    listInputGroups,
  };
}

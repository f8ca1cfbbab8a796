import { buildRecord, getKeys } from '@/lib/core/records';
import type { Facility } from '@/lib/engine/projects/studies/calculateProjectPlan';
import type { FacilityValueKey, FlowKey, TotalKey } from '@/lib/engine/projects/studies/projectInputs';
import { applyMoneyUnit } from '@/lib/features/projects/pricing/pricing';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import { bindInputs, type InputBinding } from '@/lib/inputs/inputEntries';
import type { Project } from '@/lib/storage/tables/projects/projects';
import { CAPACITY_INPUT, FLOW_INPUTS, RATE_INPUTS } from './capacityInputs';
import { getFacilityOverrides, overrideFacility } from './editProject';
import { getProjectDefaults, type Study } from './evaluateProject';
import { FACILITY_SIZE_INPUTS, FACILITY_VALUE_INPUTS } from './facilityInputs';
import { TOTAL_INPUTS } from './studyInputs';

export type UpdateProject = (getNextProject: (current: Project) => Project) => void;

export interface StudyEditor {
  study: Study;
  updateProject: UpdateProject;
}

/** The plant that consumes each flow that does not go to the furnaces. */
const FLOW_PLANTS = {
  sinterOre: 'sinter',
  sinterFlux: 'sinter',
  pelletOre: 'pellet',
  pelletFlux: 'pellet',
  cokingCoal: 'coke',
} as const;

export function bindCapacity(project: Project, updateProject: UpdateProject): InputBinding {
  return {
    inputId: 'capacityMtpa',
    definition: CAPACITY_INPUT,
    value: project.capacityMtpa,
    defaultValue: CAPACITY_INPUT.defaultValue,
    onChange: (capacityMtpa) => updateProject((current) => ({ ...current, capacityMtpa })),
  };
}

export function bindProjectInputs<Key extends keyof Project['inputs']>(
  definitions: InputDefinitions<Key>,
  inputs: Project['inputs'],
  updateProject: UpdateProject,
): Record<Key, InputBinding> {
  return bindInputs(definitions, inputs, getProjectDefaults(inputs), (patch) =>
    updateProject((current) => ({ ...current, inputs: { ...current.inputs, ...patch } })),
  );
}

function bindOverrides<Key extends keyof Project['overrides']>(
  { study, updateProject }: StudyEditor,
  definitions: InputDefinitions<Key>,
  calculatedValues: Record<Key, number>,
): Record<Key, InputBinding> {
  return bindInputs(definitions, study.project.overrides, calculatedValues, (patch) =>
    updateProject((current) => ({ ...current, overrides: { ...current.overrides, ...patch } })),
  );
}

export function bindRates(editor: StudyEditor): InputBinding[] {
  return Object.values(bindOverrides(editor, RATE_INPUTS, editor.study.calculatedRates));
}

/** Omits the feeds of a plant that is not built. */
export function listFlowKeys({ plan }: Study): FlowKey[] {
  const unusedKeys: FlowKey[] = getKeys(FLOW_PLANTS).filter(
    (key) => plan.flow.madeKt[FLOW_PLANTS[key]] === 0,
  );
  return getKeys(FLOW_INPUTS).filter((key) => !unusedKeys.includes(key));
}

export function bindFlows(editor: StudyEditor): InputBinding[] {
  const { annualKt } = editor.study.plan.flow;
  const bindings = bindOverrides(
    editor,
    FLOW_INPUTS,
    buildRecord(getKeys(annualKt), (key) => annualKt[key].calculatedValue),
  );
  return listFlowKeys(editor.study).map((key) => bindings[key]);
}

export function bindFacilityValue(
  { study, updateProject }: StudyEditor,
  facility: Facility,
  key: FacilityValueKey,
): InputBinding {
  const definition = key === 'size' ? FACILITY_SIZE_INPUTS[facility.type] : FACILITY_VALUE_INPUTS[key];
  return {
    inputId: key,
    definition:
      key === 'cost'
        ? applyMoneyUnit(definition, study.pricing.currency, study.plan.budget.total.calculatedValue)
        : definition,
    value: getFacilityOverrides(study.project, facility.type)[key],
    defaultValue: facility[key].calculatedValue,
    onChange: (value) =>
      updateProject((current) => overrideFacility(current, facility.type, { [key]: value })),
  };
}

export function bindTotal(
  { study: { project, plan }, updateProject }: StudyEditor,
  key: TotalKey,
): InputBinding {
  const { calculatedValue } = key === 'landHa' ? plan.landHa : plan[key].total;
  return {
    inputId: key,
    definition:
      key === 'budget'
        ? applyMoneyUnit(TOTAL_INPUTS.budget, project.currency, calculatedValue)
        : TOTAL_INPUTS[key],
    value: project[key],
    defaultValue: calculatedValue,
    onChange: (value) => updateProject((current) => ({ ...current, [key]: value })),
  };
}

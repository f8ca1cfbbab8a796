import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { useRecordUpdate } from '@/components/storage/useRecord';
import type { Choice } from '@/components/ui/Choices';
import type { ActionPlan } from '@/lib/features/operations/action-plans/actionPlan';
import {
  findIncident,
  listIncidentSteps,
  setIncidentStep,
  type IncidentStep,
} from '@/lib/features/operations/action-plans/incidents';
import {
  readPlanEdit,
  resolvePlanSteps,
  selectPlanEdit,
} from '@/lib/features/operations/action-plans/planSteps';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import { listOpenIncidents, type Incident } from '@/lib/storage/tables/operations/incidents';

interface PlanProgress {
  isPending: boolean;
  /** When true, `steps` are the original ones: a storage failure must not hide an emergency plan. */
  isError: boolean;
  steps: IncidentStep[];
  incident: Incident | null;
  /** The plan's correction, while the shown steps are older than it. */
  correction: string | null;
  acknowledgeCorrection: (() => void) | null;
  furnaceId: string | null;
  furnaceName: string | undefined;
  furnaceChoices: Choice<string | null>[];
  selectFurnace: (furnaceId: string | null) => void;
  setStep: (stepIndex: number, isDone: boolean) => void;
}

/** Returns the steps of `plan` and its open incident on the chosen furnace. */
export function usePlanProgress(plan: ActionPlan): PlanProgress {
  const parameters = useLocalSearchParams<{ furnaceId?: string }>();
  const updateEdit = useRecordUpdate(selectPlanEdit(plan));
  const writeDatabase = useDatabaseWrite();
  const { data, isPending, isError } = useDatabaseQuery(['planProgress', plan.id], async (connection) => ({
    edit: await readPlanEdit(connection, plan),
    incidents: (await listOpenIncidents(connection)).records.filter(
      ({ actionPlanId }) => actionPlanId === plan.id,
    ),
    furnaceSelection: await readFurnaceSelection(connection),
  }));
  const [chosenFurnaceId, selectFurnace] = useState<string | null | undefined>(parameters.furnaceId);
  const furnaces = data?.furnaceSelection.records ?? [];
  const incidents = data?.incidents ?? [];
  if (data && chosenFurnaceId === undefined) {
    const { selectedFurnace } = data.furnaceSelection;
    const selectedId = selectedFurnace?.id ?? null;
    const hasIncident = (id: string | null): boolean =>
      incidents.some((incident) => incident.furnaceId === id);
    selectFurnace(hasIncident(null) && !hasIncident(selectedId) ? null : selectedId);
  }

  const furnace = furnaces.find(({ id }) => id === chosenFurnaceId);
  const target = {
    plan,
    furnaceId: furnace?.id ?? null,
    steps: data ? resolvePlanSteps(plan, data.edit) : plan.steps,
  };
  const incident = findIncident(incidents, target);
  const hasUnlinkedChoice = !furnace || incidents.some(({ furnaceId }) => furnaceId === null);
  const isUnacknowledged = data?.edit.isCorrectionAcknowledged === false;
  const hasOlderSteps = incident !== null && incident.stepTexts.join() !== target.steps.join();
  const acknowledgeCorrection = (): void =>
    updateEdit((edit) => ({ ...edit, isCorrectionAcknowledged: true }));
  return {
    correction: ((isUnacknowledged || hasOlderSteps) && plan.correction) || null,
    acknowledgeCorrection: isUnacknowledged ? acknowledgeCorrection : null,
    isPending,
    isError,
    steps: listIncidentSteps(incident ?? { stepTexts: [...target.steps], doneAtByStep: {} }),
    incident,
    furnaceId: target.furnaceId,
    furnaceName: furnace?.name,
    furnaceChoices: [
      ...furnaces.map(({ id, name }) => ({
        value: id,
        label: incidents.some((other) => other.furnaceId === id) ? `${name} · open` : name,
      })),
      ...(hasUnlinkedChoice ? [{ value: null, label: 'No furnace' }] : []),
    ],
    selectFurnace,
    setStep: (stepIndex, isDone) =>
      void writeDatabase(
        (connection) => setIncidentStep(connection, target, stepIndex, isDone),
        `${target.furnaceId}/${stepIndex}`,
      ),
  };
}

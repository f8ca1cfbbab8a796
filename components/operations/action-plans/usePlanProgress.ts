import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import type { Choice } from '@/components/ui/Choices';
import type { ActionPlan } from '@/lib/features/operations/action-plans/actionPlan';
import {
  findIncident,
  restoreIncidentPlan,
  setIncidentStep,
  type IncidentStep,
} from '@/lib/features/operations/action-plans/incidents';
import type { PlanState } from '@/lib/features/operations/action-plans/readPlanState';
import type { Incident } from '@/lib/storage/tables/operations/incidents';

interface PlanProgress {
  /** The text that `incident` started with, or without one, the current plan. */
  shownPlan: ActionPlan;
  steps: IncidentStep[];
  incident: Incident | null;
  furnaceId: string | null;
  furnaceName: string | undefined;
  furnaceChoices: Choice<string | null>[];
  selectFurnace: (furnaceId: string | null) => void;
  setStep: (stepIndex: number, isDone: boolean) => void;
}

/** Returns the steps of a plan and its open incident on the chosen furnace. */
export function usePlanProgress({ plan, incidents, furnaces, selectedFurnaceId }: PlanState): PlanProgress {
  const parameters = useLocalSearchParams<{ furnaceId?: string }>();
  const writeDatabase = useDatabaseWrite();
  const hasIncident = (id: string | null): boolean => incidents.some(({ furnaceId }) => furnaceId === id);
  const [chosenFurnaceId, selectFurnace] = useState(
    parameters.furnaceId ?? (hasIncident(null) && !hasIncident(selectedFurnaceId) ? null : selectedFurnaceId),
  );

  const furnace = furnaces.find(({ id }) => id === chosenFurnaceId);
  const target = { plan, furnaceId: furnace?.id ?? null };
  const incident = findIncident(incidents, target);
  const shownPlan = incident ? restoreIncidentPlan(incident, plan) : plan;
  return {
    shownPlan,
    steps: shownPlan.steps.map(({ text }, index) => ({
      text,
      doneAt: incident?.doneAtByStep[index] ?? null,
    })),
    incident,
    furnaceId: target.furnaceId,
    furnaceName: furnace?.name,
    furnaceChoices: [
      ...furnaces.map(({ id, name }) => ({ value: id, label: hasIncident(id) ? `${name} · open` : name })),
      ...(!furnace || hasIncident(null) ? [{ value: null, label: 'No furnace' }] : []),
    ],
    selectFurnace,
    setStep: (stepIndex, isDone) =>
      void writeDatabase(
        (connection) => setIncidentStep(connection, target, stepIndex, isDone),
        `${target.furnaceId}/${stepIndex}`,
      ),
  };
}

import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecord, updateRecord } from '@/lib/storage/records';
import { INCIDENTS_TABLE, listOpenIncidents, type Incident } from '@/lib/storage/tables/operations/incidents';
import type { ActionPlan } from './actionPlan';

/** A plan as it applies to one furnace, or to none. */
interface IncidentTarget {
  plan: ActionPlan;
  furnaceId: string | null;
  steps: readonly string[];
}

export function findIncident(
  incidents: readonly Incident[],
  { plan, furnaceId }: IncidentTarget,
): Incident | null {
  return (
    incidents.find((incident) => incident.actionPlanId === plan.id && incident.furnaceId === furnaceId) ??
    null
  );
}

/** Returns a text such as "2 of 9 done". */
export function describeProgress(steps: IncidentStep[]): string {
  return `${steps.filter((step) => step.doneAt !== null).length} of ${steps.length} done`;
}

export interface IncidentStep {
  text: string;
  doneAt: string | null;
}

export function listIncidentSteps({
  stepTexts,
  doneAtByStep,
}: Pick<Incident, 'stepTexts' | 'doneAtByStep'>): IncidentStep[] {
  return stepTexts.map((text, index) => ({ text, doneAt: doneAtByStep[index] ?? null }));
}

/** Ticks or unticks a step. The first tick opens an incident, which then stays until it is closed or deleted. */
export async function setIncidentStep(
  connection: SqlConnection,
  target: IncidentTarget,
  stepIndex: number,
  isDone: boolean,
): Promise<void> {
  const now = new Date().toISOString();
  const incident = findIncident((await listOpenIncidents(connection)).records, target) ?? {
    id: createId(),
    furnaceId: target.furnaceId,
    actionPlanId: target.plan.id,
    title: target.plan.title,
    stepTexts: [...target.steps],
    doneAtByStep: {},
    note: '',
    startedAt: now,
    closedAt: null,
  };
  const doneAtByStep = { ...incident.doneAtByStep, [stepIndex]: isDone ? now : null };
  await saveRecord(connection, INCIDENTS_TABLE, { ...incident, doneAtByStep });
}

export function closeIncident(connection: SqlConnection, incident: Incident, note: string): Promise<void> {
  const closedAt = new Date().toISOString();
  return updateRecord(connection, INCIDENTS_TABLE, incident.id, (current) => ({
    ...current,
    note: note.trim(),
    closedAt,
  }));
}

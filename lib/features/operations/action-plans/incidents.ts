import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, saveRecord } from '@/lib/storage/records';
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

export function createIncidentSteps(steps: readonly string[]): Incident['steps'] {
  return steps.map((text) => ({ text, doneAt: null }));
}

/** Checks or unchecks a step. The first check opens an incident, and removing the last check discards it. */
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
    steps: createIncidentSteps(target.steps),
    note: '',
    startedAt: now,
    closedAt: null,
  };
  const doneAt = isDone ? now : null;
  const steps = incident.steps.map((step, index) => (index === stepIndex ? { ...step, doneAt } : step));
  if (steps.some((step) => step.doneAt !== null))
    await saveRecord(connection, INCIDENTS_TABLE, { ...incident, steps });
  else await deleteRecord(connection, INCIDENTS_TABLE, incident.id);
}

export function closeIncident(connection: SqlConnection, incident: Incident, note: string): Promise<void> {
  return saveRecord(connection, INCIDENTS_TABLE, {
    ...incident,
    note: note.trim(),
    closedAt: new Date().toISOString(),
  });
}

/** Returns a text such as "2 of 9 done". */
export function describeProgress(steps: Incident['steps']): string {
  return `${steps.filter((step) => step.doneAt !== null).length} of ${steps.length} done`;
}

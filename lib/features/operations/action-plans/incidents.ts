import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecord, updateRecord } from '@/lib/storage/records';
import { INCIDENTS_TABLE, listOpenIncidents, type Incident } from '@/lib/storage/tables/operations/incidents';
import type { ActionPlan } from './actionPlan';
import { findCorrectionKind } from './actionPlans';
import { EMPTY_PLAN } from './resolvePlans';

/** A plan as it applies to one furnace, or to none. */
interface IncidentTarget {
  plan: ActionPlan;
  furnaceId: string | null;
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

/** The correction of each step, returns a text such as "2 of 9 done". */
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

/**
 * Returns the plan as `incident` started with it. `currentPlan` supplies its links, and the text that format 1
 * did not store. It is null for a plant's plan that was deleted, or that only another phone has.
 */
export function restoreIncidentPlan(incident: Incident, currentPlan: ActionPlan | null): ActionPlan {
  const { actionPlanId, title, stepTexts, planSnapshot } = incident;
  const { correctionKinds, ...texts } = planSnapshot ?? {
    correctionKinds: stepTexts.map((text) => findCorrectionKind(actionPlanId, text)),
  };
  return {
    ...(currentPlan ?? EMPTY_PLAN),
    ...texts,
    id: actionPlanId,
    title,
    steps: stepTexts.map((text, index) => ({ text, correctionKind: correctionKinds[index] })),
  };
}

/** Returns the safety changes that the steps of `incident`, or else of `plan`, are older than. */
export function findRevisionNote(plan: ActionPlan, incident: Incident | null): string | null {
  const isFormat1Incident = incident !== null && incident.planSnapshot === undefined;
  return plan.isRevisionPending || isFormat1Incident ? (plan.revisionNote ?? null) : null;
}

function createIncident({ plan, furnaceId }: IncidentTarget, startedAt: string): Incident {
  return {
    id: createId(),
    furnaceId,
    actionPlanId: plan.id,
    title: plan.title,
    stepTexts: plan.steps.map(({ text }) => text),
    planSnapshot: {
      origin: plan.origin,
      hazard: plan.hazard,
      safetyNote: plan.safetyNote,
      signs: [...plan.signs],
      prohibitions: [...plan.prohibitions],
      correctionKinds: plan.steps.map(({ correctionKind }) => correctionKind),
    },
    doneAtByStep: {},
    note: '',
    startedAt,
    closedAt: null,
  };
}

/** Ticks or unticks a step. The first tick opens an incident, which then stays until it is closed or deleted. */
export async function setIncidentStep(
  connection: SqlConnection,
  target: IncidentTarget,
  stepIndex: number,
  isDone: boolean,
): Promise<void> {
  const now = new Date().toISOString();
  const incident =
    findIncident((await listOpenIncidents(connection)).records, target) ?? createIncident(target, now);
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

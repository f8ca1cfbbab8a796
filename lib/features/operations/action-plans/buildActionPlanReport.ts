import { floorToMinute, formatDuration } from '@/lib/display/clockTime';
import type { Figure } from '@/lib/display/figures';
import { formatDate, formatDateTime, formatTime } from '@/lib/display/formatDate';
import { GUIDANCE_NOTE, type Report, type ReportSection } from '@/lib/reports/report';
import type { Incident } from '@/lib/storage/tables/operations/incidents';
import type { ActionPlan } from './actionPlan';
import { listIncidentSteps, type IncidentStep } from './incidents';
import { describePlan, ORIGIN_NOTES } from './planLabels';

export function buildStepsSection(steps: IncidentStep[], title = 'Steps'): ReportSection {
  return {
    kind: 'checklist',
    title,
    items: steps.map(({ text, doneAt }, index) => ({
      text: `${index + 1}. ${text}${doneAt ? ` (${formatDateTime(doneAt)})` : ''}`,
      done: doneAt !== null,
    })),
  };
}

function buildProhibitionsSection(prohibitions: readonly string[]): ReportSection {
  return { kind: 'advice', title: 'Never', items: prohibitions.map((text) => ({ tone: 'red', text })) };
}

export function buildActionPlanReport(
  plan: ActionPlan,
  steps: IncidentStep[],
  furnaceName?: string,
  revisionNote: string | null = null,
): Report {
  return {
    title: plan.title,
    subject: furnaceName ? `Action plan · ${furnaceName}` : 'Action plan',
    sections: [
      {
        kind: 'advice',
        title: 'Safety',
        items: [
          { tone: 'red', text: `${plan.hazard} ${plan.safetyNote} ${GUIDANCE_NOTE}`.trim() },
          { tone: 'neutral', text: describePlan(plan) },
        ],
      },
      { kind: 'text', title: 'Signs', paragraphs: plan.signs },
      {
        kind: 'advice',
        title: 'Correction to these steps',
        items: revisionNote ? [{ tone: 'red', text: revisionNote }] : [],
      },
      buildStepsSection(steps),
      buildProhibitionsSection(plan.prohibitions),
    ],
  };
}

export function listIncidentFigures({ startedAt, closedAt }: Incident): Figure[] {
  const started = { label: 'Started', value: formatTime(startedAt), note: formatDate(startedAt) };
  if (!closedAt) return [started];
  const duration = formatDuration(floorToMinute(closedAt) - floorToMinute(startedAt));
  return [started, { label: 'Closed', value: formatTime(closedAt), note: `After ${duration}` }];
}

export function getIncidentOriginNote({ planSnapshot }: Incident): string {
  return ORIGIN_NOTES[planSnapshot?.origin ?? 'builtIn'];
}

export function buildIncidentReport(incident: Incident, furnaceName?: string): Report {
  return {
    title: incident.title,
    subject: furnaceName ? `Incident · ${furnaceName}` : 'Incident',
    sections: [
      { kind: 'figures', title: 'Times', figures: listIncidentFigures(incident) },
      buildStepsSection(listIncidentSteps(incident)),
      buildProhibitionsSection(incident.planSnapshot?.prohibitions ?? []),
      { kind: 'text', title: 'Note', paragraphs: incident.note.split('\n').filter(Boolean) },
      { kind: 'text', title: 'About this plan', paragraphs: [getIncidentOriginNote(incident)] },
    ],
  };
}

import { floorToMinute, formatDuration } from '@/lib/display/clockTime';
import type { Figure } from '@/lib/display/figures';
import { formatDate, formatDateTime, formatTime } from '@/lib/display/formatDate';
import { GUIDANCE_NOTE, type Report, type ReportSection } from '@/lib/reports/report';
import type { Incident } from '@/lib/storage/tables/operations/incidents';
import type { ActionPlan } from './actionPlan';
import { listIncidentSteps, type IncidentStep } from './incidents';
import { REVIEW_NOTE } from './planPhrases';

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

export function buildActionPlanReport(
  plan: ActionPlan,
  steps: IncidentStep[],
  furnaceName?: string,
  correction: string | null = null,
): Report {
  return {
    title: plan.title,
    subject: furnaceName ? `Action plan · ${furnaceName}` : 'Action plan',
    sections: [
      {
        kind: 'advice',
        title: 'Safety',
        items: [
          { tone: 'red', text: `${plan.hazard} ${plan.safetyNote} ${GUIDANCE_NOTE}` },
          { tone: 'neutral', text: REVIEW_NOTE },
        ],
      },
      { kind: 'text', title: 'Signs', paragraphs: plan.signs },
      {
        kind: 'advice',
        title: 'Correction to these steps',
        items: correction ? [{ tone: 'red', text: correction }] : [],
      },
      buildStepsSection(steps),
      { kind: 'advice', title: 'Never', items: plan.prohibitions.map((text) => ({ tone: 'red', text })) },
    ],
  };
}

export function listIncidentFigures({ startedAt, closedAt }: Incident): Figure[] {
  const started = { label: 'Started', value: formatTime(startedAt), note: formatDate(startedAt) };
  if (!closedAt) return [started];
  const duration = formatDuration(floorToMinute(closedAt) - floorToMinute(startedAt));
  return [started, { label: 'Closed', value: formatTime(closedAt), note: `After ${duration}` }];
}

export function buildIncidentReport(incident: Incident, furnaceName?: string): Report {
  return {
    title: incident.title,
    subject: furnaceName ? `Incident · ${furnaceName}` : 'Incident',
    sections: [
      { kind: 'figures', title: 'Times', figures: listIncidentFigures(incident) },
      buildStepsSection(listIncidentSteps(incident)),
      { kind: 'text', title: 'Note', paragraphs: incident.note.split('\n').filter(Boolean) },
    ],
  };
}

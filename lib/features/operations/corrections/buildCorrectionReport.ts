import { formatDateTime, formatDayTime } from '@/lib/display/formatDate';
import { buildWeightChangeTable } from '@/lib/features/furnace/burden/weightChanges';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import { buildDescentDrawing } from './buildDescentDrawing';
import type { CorrectionContext } from './correctionContext';
import {
  buildOrderHeadline,
  listCarriedNotes,
  listOrderSteps,
  type CorrectionOrder,
} from './correctionInstruction';
import { listCorrectionNotes } from './correctionMethod';
import { describeCause } from './describeCorrection';
import type { CorrectionProposal } from './proposal';

export function buildCorrectionReport(
  context: CorrectionContext,
  { correction, explanation, advice }: CorrectionProposal,
  order: CorrectionOrder,
): Report {
  const { furnaceBurden, nowMs } = context;
  const headline = buildOrderHeadline(order);
  const weightSections: ReportSection[] =
    order.changes.length > 0
      ? [{ kind: 'table', title: 'Changed weights', ...buildWeightChangeTable(order.changes) }]
      : [];
  return {
    title: `Correction: ${CORRECTION_LABELS[correction.kind].toLowerCase()}`,
    subject: `${furnaceBurden.furnace.name} · ${formatDateTime(nowMs)} · proposed, not applied`,
    sections: [
      { kind: 'figures', title: 'Answer', figures: [{ ...headline, note: headline.change }] },
      {
        kind: 'text',
        title: 'Basis',
        paragraphs: [describeCause(correction), explanation, ...listCarriedNotes(order, formatDayTime)],
      },
      {
        kind: 'checklist',
        title: 'Steps',
        items: listOrderSteps(order, nowMs, formatDayTime).map((text) => ({ text, done: false })),
      },
      { kind: 'advice', title: 'Take care', items: advice },
      ...weightSections,
      {
        kind: 'chart',
        title: 'In the shaft',
        buildDrawing: (width) => buildDescentDrawing(context, order.track, width),
      },
      buildMethodSection(listCorrectionNotes(correction.kind)),
    ],
  };
}

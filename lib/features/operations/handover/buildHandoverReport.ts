import type { Advice, TableColumn } from '@/lib/display/figures';
import { formatDate, formatDateTime, formatTime } from '@/lib/display/formatDate';
import { formatQuantity, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { OBSERVATION_STATUSES } from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import { buildStepsSection } from '@/lib/features/operations/action-plans/buildActionPlanReport';
import { describeProgress, listIncidentSteps } from '@/lib/features/operations/action-plans/incidents';
import { getCastLabel } from '@/lib/features/operations/casts/casts';
import { formatCastWeight } from '@/lib/features/operations/casts/castWeights';
import { toReportSection } from '@/lib/features/operations/daily-report/findingSections';
import { buildLevelChart } from '@/lib/features/operations/hearth/buildLevelChart';
import { describeHearth } from '@/lib/features/operations/hearth/hearthAdvice';
import { getHeadlineFigure, listLevelFigures } from '@/lib/features/operations/hearth/hearthFigures';
import { formatShiftTimes } from '@/lib/features/operations/shifts/shifts';
import { listTuyereNumbers, OBSERVATION_LABELS } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { listTuyereAdvice } from '@/lib/features/operations/tuyeres/tuyereAdvice';
import type { Report, ReportSection } from '@/lib/reports/report';
import { buildCastTimeline } from './buildCastTimeline';
import { buildQualitySections, buildWatchListSection, getDelaySection } from './shiftLog';
import { listCastTotals, type ShiftSummary } from './summarizeShift';

const NOTE_COLUMN = { label: 'Note', weight: 3 };

function createColumns(...labels: string[]): TableColumn[] {
  return labels.map((label) => ({ label }));
}

function formatOptionalTime(timestamp: string | null): string {
  return timestamp ? formatTime(timestamp) : MISSING_VALUE_TEXT;
}

function buildIncidentSections({ incidents }: ShiftSummary): ReportSection[] {
  const items = incidents.map((incident): Advice => {
    const { title, startedAt, closedAt, note } = incident;
    const state = closedAt ? `closed at ${formatTime(closedAt)}` : 'still open';
    return {
      tone: closedAt ? 'neutral' : 'red',
      text: `${title}: started ${formatDateTime(startedAt)}, ${state}, ${describeProgress(listIncidentSteps(incident))}. ${note}`.trim(),
    };
  });
  const openIncidents = incidents.filter((incident) => incident.closedAt === null);
  return [
    {
      kind: 'advice',
      title: 'Incidents',
      items: items.length > 0 ? items : [{ tone: 'neutral', text: 'None recorded.' }],
    },
    ...openIncidents.map((incident) =>
      buildStepsSection(listIncidentSteps(incident), `${incident.title}: steps`),
    ),
  ];
}

function buildHearthSections({ hearth, shift, asOfMs, records }: ShiftSummary): ReportSection[] {
  const { level, settings, statusLabel } = hearth;
  const title = `Hearth at ${formatTime(asOfMs)}, estimated`;
  const advice = {
    kind: 'advice',
    items: [{ tone: statusLabel.tone, text: describeHearth(hearth) }],
  } as const;
  const readings: ReportSection = {
    kind: 'table',
    title: 'Hearth readings',
    columns: createColumns('Time', 'Production', 'Dry at', 'Iron', 'Slag', 'Level'),
    rows: records.readings.map((reading) => [
      formatTime(reading.createdAt),
      formatQuantity(reading.productionTph, 0, 't/h'),
      formatTime(reading.lastCastEnd),
      formatQuantity(reading.levelM, 2, 'm'),
      formatQuantity(reading.slagLayerM, 2, 'm'),
      { tone: reading.status, label: formatQuantity(reading.levelPct, 0, '%') },
    ]),
  };
  if (!level) return [{ ...advice, title: `Hearth at ${formatTime(asOfMs)}: level unknown` }, readings];
  return [
    { kind: 'figures', title, figures: [...listLevelFigures(hearth), getHeadlineFigure(hearth)] },
    { ...advice, title: 'Tapping advice' },
    {
      kind: 'chart',
      title: 'Hearth level',
      buildDrawing: (width) => buildLevelChart(level, settings.tapholeToTuyereM, shift, width),
    },
    readings,
  ];
}

function buildCastSections(summary: ShiftSummary): ReportSection[] {
  if (summary.casts.length === 0)
    return [{ kind: 'advice', title: 'Casts', items: [{ tone: 'neutral', text: 'None recorded.' }] }];
  const rows = summary.casts.map((cast) => {
    const weights = (['iron', 'slag'] as const).map((liquid) =>
      cast.closedAt ? formatCastWeight(cast, liquid, summary.hearth) : MISSING_VALUE_TEXT,
    );
    return [
      String(cast.tapholeNo),
      ...[cast.openedAt, cast.slagStartedAt, cast.closedAt].map(formatOptionalTime),
      ...weights,
      getCastLabel(cast, summary.hearth),
    ];
  });
  return [
    { kind: 'figures', title: 'Cast totals', figures: listCastTotals(summary) },
    { kind: 'chart', title: 'Casts by taphole', buildDrawing: (width) => buildCastTimeline(summary, width) },
    {
      kind: 'table',
      title: 'Casts',
      columns: createColumns('Taphole', 'Opened', 'Slag from', 'Closed', 'Iron', 'Slag', 'State'),
      rows,
    },
  ];
}

function buildTuyereSections({ tuyeres: evaluation, records }: ShiftSummary): ReportSection[] {
  const { statusLabel, lastEntryMs, tuyeres } = evaluation;
  const pluggedNumbers = listTuyereNumbers(tuyeres, 'plugged');
  const overview = [
    statusLabel.label,
    lastEntryMs === null ? 'Nothing recorded' : `Last observation ${formatDateTime(lastEntryMs)}`,
    ...(pluggedNumbers.length > 0 ? [`Plugged: ${pluggedNumbers.join(', ')}`] : []),
  ];
  const faults = listTuyereAdvice(evaluation).map(({ tone, title, text }) => ({
    tone,
    text: `${title}. ${text}`,
  }));
  return [
    {
      kind: 'advice',
      title: 'Tuyeres',
      items: [{ tone: statusLabel.tone, text: `${overview.join('. ')}.` }, ...faults],
    },
    {
      kind: 'table',
      title: 'Tuyere findings',
      columns: [...createColumns('Time', 'Tuyere', 'Seen'), NOTE_COLUMN],
      rows: records.tuyereFindings.map(({ at, tuyereNo, observation, note }) => [
        formatTime(at),
        String(tuyereNo),
        { tone: OBSERVATION_STATUSES[observation] ?? 'neutral', label: OBSERVATION_LABELS[observation] },
        note,
      ]),
    },
  ];
}

function buildTapholeSections({ tapholes, records }: ShiftSummary): ReportSection[] {
  return [
    {
      kind: 'advice',
      title: 'Tapholes',
      items: tapholes.map(({ tone, label, reason }, index) => ({
        tone,
        text: `Taphole ${index + 1}: ${label}. ${reason}`,
      })),
    },
    {
      kind: 'table',
      title: 'Taphole checks',
      columns: [...createColumns('Time', 'Taphole', 'Length', 'Drill time'), NOTE_COLUMN],
      rows: records.tapholeLogs.map(({ at, tapholeNo, lengthM, drillTimeMin, note }) => [
        formatTime(at),
        String(tapholeNo),
        formatQuantity(lengthM, 2, 'm'),
        formatQuantity(drillTimeMin, 0, 'min'),
        note,
      ]),
    },
  ];
}

/** `noteText` is the edited text of the shift's first note. */
export function buildHandoverReport(summary: ShiftSummary, noteText: string): Report {
  const { furnaceName, shift, records } = summary;
  const [ownNote, ...otherNotes] = records.notes;
  const notes = [{ ...ownNote, text: noteText }, ...otherNotes].map(({ id, text }) =>
    records.noteAuthors[id] && text.trim() ? `${records.noteAuthors[id]}: ${text.trim()}` : text,
  );
  return {
    title: 'Shift handover',
    subject: [
      furnaceName,
      `${formatDate(shift.startMs)}, ${formatShiftTimes(shift)}`,
      records.noteAuthors[ownNote.id] && `from ${records.noteAuthors[ownNote.id]}`,
    ]
      .filter(Boolean)
      .join(' · '),
    sections: [
      {
        kind: 'text',
        title: 'Note',
        paragraphs: notes.flatMap((text) => text.split('\n')).filter((line) => line.trim() !== ''),
      },
      buildWatchListSection(summary),
      ...buildIncidentSections(summary),
      ...[getDelaySection(summary), ...records.findings].map(toReportSection),
      ...buildHearthSections(summary),
      ...buildCastSections(summary),
      ...buildQualitySections(summary),
      ...buildTuyereSections(summary),
      ...buildTapholeSections(summary),
    ],
  };
}

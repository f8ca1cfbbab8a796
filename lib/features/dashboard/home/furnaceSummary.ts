import type { Figure, StatusLabel } from '@/lib/display/figures';
import { appendUnit, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { TOOL_IDS, type ToolId } from '@/lib/features/dashboard/tools/toolCatalog';
import { formatReading, type ToolStates } from '@/lib/features/dashboard/tools/toolState';
import { compareUrgency, isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import type { Incident } from '@/lib/storage/tables/operations/incidents';
import type { FurnaceOverview } from './readFurnaceOverview';

const HEADLINE_COUNT = 3;
/** The tools that supply headline figures: measured ones before calculated ones. */
const HEADLINE_TOOL_IDS: readonly ToolId[] = ['hearth', 'thermal', 'burden'];

/** Returns the three figures that tell the state of a furnace now, each with the tool that it comes from. */
export function listHeadlines(states: ToolStates): { toolId: ToolId; figure: Figure }[] {
  return HEADLINE_TOOL_IDS.flatMap((toolId) =>
    (states[toolId]?.figures ?? []).map((figure) => ({ toolId, figure })),
  ).slice(0, HEADLINE_COUNT);
}

/**
 * Returns the worst amber or red of a furnace. Otherwise it is green only for what a current hearth level or
 * analysis shows, and undefined with neither.
 */
export function describeFurnaceStatus(
  { furnace, states }: FurnaceOverview,
  incidents: readonly Incident[],
): StatusLabel | undefined {
  if (incidents.some(({ furnaceId }) => furnaceId === furnace.id)) return { tone: 'red', label: 'Incident' };
  const alarms = TOOL_IDS.flatMap((toolId) => {
    const { status, alerts = [] } = states[toolId] ?? {};
    return alerts
      .filter(isAlarm)
      .map(({ tone }) => ({ tone, label: status?.tone === tone ? status.label : 'Check' }));
  });
  if (alarms.length > 0) return alarms.sort(compareUrgency)[0];
  const [hearth, thermal] = [states.hearth?.status, states.thermal?.status];
  const unknown = [hearth, thermal].find((status) => status && status.tone !== 'green');
  if (unknown) return unknown;
  if (hearth && thermal) return { tone: 'green', label: 'Normal' };
  if (hearth) return { tone: 'green', label: 'Level normal' };
  return thermal && { tone: 'green', label: 'Heat normal' };
}

function formatFigure({ value, unit }: Figure): string {
  return unit ? appendUnit(value, unit) : value;
}

/** Returns the lines of a furnace's compact row: its state now, then yesterday against its target. */
export function summarizeOverview({ furnace, states, recentLog }: FurnaceOverview): string {
  const level = states.hearth?.figures && states.hearth.reading;
  const heat = states.thermal?.reading;
  const measuredLines = [level && formatReading(level), heat && `${heat.value} · ${heat.note}`].filter(
    Boolean,
  );
  const [b2, coke] = states.burden?.figures ?? [];
  const calculatedLine = b2 && `${b2.note}: B2 ${b2.value} · coke ${formatFigure(coke)}`;
  const yesterday = recentLog?.trends.at(0)?.figure;
  const yesterdayTexts = yesterday && [
    yesterday.value !== MISSING_VALUE_TEXT && formatFigure(yesterday),
    yesterday.note?.toLowerCase(),
  ];
  return [
    furnace.isSample && 'Sample data',
    ...(measuredLines.length > 0 ? measuredLines : [calculatedLine]),
    yesterdayTexts && `Yesterday ${yesterdayTexts.filter(Boolean).join(', ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}

import { formatDayTime } from '@/lib/display/formatDate';
import { getToolRoute, TOOL_IDS, type ToolId } from '@/lib/features/dashboard/tools/toolCatalog';
import type { ToolAlert } from '@/lib/features/dashboard/tools/toolState';
import { describeProgress, listIncidentSteps } from '@/lib/features/operations/action-plans/incidents';
import { compareUrgency } from '@/lib/features/operations/cooling/roundStatus';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Incident } from '@/lib/storage/tables/operations/incidents';
import type { FurnaceOverview } from './readFurnaceOverview';

/** A row of "Needs attention". */
export type AttentionItem = Omit<ToolAlert, 'route'> & {
  /** The item's furnace, or null for an item that belongs to no furnace. */
  furnace: Furnace | null;
} & ({ source: ToolId | 'backup'; route: string } | { source: 'incident'; incident: Incident });

function listToolItems({ furnace, states }: FurnaceOverview): AttentionItem[] {
  return TOOL_IDS.flatMap((source) =>
    (states[source]?.alerts ?? []).map((alert) => ({
      ...alert,
      source,
      furnace,
      route: alert.route ?? getToolRoute(source, furnace.id),
    })),
  );
}

function convertIncidentToItem(incident: Incident, overviews: readonly FurnaceOverview[]): AttentionItem {
  return {
    source: 'incident',
    furnace: overviews.find(({ furnace }) => furnace.id === incident.furnaceId)?.furnace ?? null,
    tone: 'red',
    title: incident.title,
    text: `Open since ${formatDayTime(incident.startedAt)} · ${describeProgress(listIncidentSteps(incident))}`,
    incident,
  };
}

interface AttentionSources {
  overviews: readonly FurnaceOverview[];
  incidents: readonly Incident[];
  backupAlert: ToolAlert | null;
  selectedFurnaceId: string | undefined;
}

/**
 * Returns everything that needs attention, worst first. The alerts of a sample are listed only while it is
 * selected, and after those of equal urgency from a real furnace.
 */
export function listAttentionItems({
  overviews,
  incidents,
  backupAlert,
  selectedFurnaceId,
}: AttentionSources): AttentionItem[] {
  const items: AttentionItem[] = [
    ...incidents.map((incident) => convertIncidentToItem(incident, overviews)),
    ...overviews.filter(({ furnace }) => !furnace.isSample).flatMap(listToolItems),
    ...overviews
      .filter(({ furnace }) => furnace.isSample && furnace.id === selectedFurnaceId)
      .flatMap(listToolItems),
  ];
  if (backupAlert) items.push({ ...backupAlert, source: 'backup', furnace: null, route: '/backup' });
  return items.sort(compareUrgency);
}

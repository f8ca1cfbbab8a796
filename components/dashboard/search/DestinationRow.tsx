import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { TOOL_ICONS } from '@/components/dashboard/tools/toolIcons';
import { ListRow } from '@/components/ui/ListRow';
import { convertProse } from '@/lib/display/convertProse';
import { APP_PAGES, type AppPage } from '@/lib/features/dashboard/search/appPages';
import { describeDestination, type Destination } from '@/lib/features/dashboard/search/searchApp';
import { getToolRoute } from '@/lib/features/dashboard/tools/toolCatalog';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

/** Opens `destination`. A furnace's tool opens for `furnace`, and without one the form that adds a furnace opens. */
export function openDestination(destination: Destination, furnace: Furnace | null): void {
  if ('toolId' in destination) {
    router.push(furnace ? getToolRoute(destination.toolId, furnace.id) : APP_PAGES.newFurnace.route);
    return;
  }
  const { route, isTab }: AppPage = APP_PAGES[destination.pageId];
  if (isTab) router.dismissTo(route);
  else router.push(route);
}

export function DestinationRow({
  destination,
  furnace,
}: {
  destination: Destination;
  furnace: Furnace | null;
}): ReactElement {
  const { title, description } = describeDestination(destination);
  const isFurnaceTool = 'toolId' in destination;
  return (
    <ListRow
      icon={isFurnaceTool ? TOOL_ICONS[destination.toolId] : ArrowUpRight}
      title={title}
      subtitle={isFurnaceTool && !furnace ? 'Add a furnace first' : convertProse(description)}
      onPress={() => openDestination(destination, furnace)}
    />
  );
}

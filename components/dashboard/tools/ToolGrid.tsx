import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePremium } from '@/components/system/premium/usePremium';
import { Column, Row } from '@/components/ui/Layout';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { SPACING } from '@/lib/display/tokens';
import { getToolRoute, type ToolId } from '@/lib/features/dashboard/tools/toolCatalog';
import type { ToolStates } from '@/lib/features/dashboard/tools/toolState';
import { openToolRoute } from './openToolRoute';
import { ToolTile } from './ToolTile';

/** Tile widths at the default text size. */
const MIN_TILE_WIDTH = 136;
const MIN_CHIP_TILE_WIDTH = 168;
const MAX_TILE_WIDTH = 250;
const PLANNER_IDS: readonly ToolId[] = ['blowIn', 'blowDown'];

interface ToolGridProps {
  furnaceId: string;
  toolIds: readonly ToolId[];
  /** The states of the tools, or null while they load. */
  states: ToolStates | null;
}

/** Tiles in as many columns as the container holds. */
export function ToolGrid({ furnaceId, toolIds, states }: ToolGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { isPremium, isLoading } = usePremium();
  const width = (useContainerWidth() - 2 * SPACING.lg) / fontScale;
  const columnCount = width < 2 * MIN_TILE_WIDTH ? 1 : Math.max(2, Math.ceil(width / MAX_TILE_WIDTH));
  const rows = Array.from({ length: Math.ceil(toolIds.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => toolIds.at(rowIndex * columnCount + index)),
  );

  function renderTile(toolId: ToolId): ReactElement {
    const state = states && (states[toolId] ?? {});
    const isLocked = PLANNER_IDS.includes(toolId) && !isPremium && !isLoading;
    return (
      <ToolTile
        key={toolId}
        toolId={toolId}
        isNarrow={width / columnCount < MIN_CHIP_TILE_WIDTH}
        state={
          isLocked && state && !state.status
            ? { ...state, status: { tone: 'info', label: 'Premium' } }
            : state
        }
        onPress={() => openToolRoute(state?.route ?? getToolRoute(toolId, furnaceId))}
      />
    );
  }

  return (
    <Column gap="sm">
      {rows.map((row) => (
        <Row key={row[0]} gap="sm" align="stretch">
          {row.map((toolId, index) =>
            toolId ? renderTile(toolId) : columnCount > 2 && <Column key={index} shouldFill />,
          )}
        </Row>
      ))}
    </Column>
  );
}

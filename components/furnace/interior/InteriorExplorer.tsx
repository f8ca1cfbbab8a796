import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnCount } from '@/components/ui/ColumnGrid';
import { ResultPane } from '@/components/ui/ResultPane';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { clampValue } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import type { InteriorEvaluation } from '@/lib/features/furnace/interior/evaluateInterior';
import { INTERIOR_ZONES } from '@/lib/features/furnace/interior/interiorZones';
import type { InputGroup } from '@/lib/inputs/inputEntries';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';
import { InteriorDetails } from './InteriorDetails';
import { InteriorView } from './InteriorView';
import { ScenarioCard } from './ScenarioCard';
import { ScenarioChips } from './ScenarioChips';
import { ZoneSheet } from './ZoneSheet';

/** The header, the control bar, the scenario chips, the first line under them and the tab bar. */
const RESERVED_HEIGHT = 316;
/** The header, the control bar and a margin, where the picture has a pane of its own. */
const SPLIT_RESERVED_HEIGHT = 128;
const PICTURE_HEIGHT = { min: 380, max: 680 };

interface InteriorExplorerProps {
  interior: InteriorEvaluation;
  /** The furnace's id, or null when `interior` is not that of a stored furnace. */
  furnaceId: string | null;
  /** The furnace that a scenario's action plan opens for. Default: `furnaceId`. */
  planFurnaceId?: string;
  initialScenarioId: ScenarioId | null;
  inputGroups?: readonly InputGroup[];
}

/** The cutaway, the choice of scenario, and the explanation of what is shown. */
export function InteriorExplorer({
  interior,
  furnaceId,
  planFurnaceId,
  initialScenarioId,
  inputGroups = [],
}: InteriorExplorerProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [scenarioId, setScenarioId] = useState(initialScenarioId);
  const [selectedLabelId, setSelectedLabelId] = useState<string | null>(null);
  const zoneId = getKeys(INTERIOR_ZONES).find((id) => id === selectedLabelId);
  const isSplit = useColumnCount(2) === 2;
  const freeHeight =
    windowHeight - insets.top - insets.bottom - (isSplit ? SPLIT_RESERVED_HEIGHT : RESERVED_HEIGHT);
  return (
    <ScreenScrollView>
      <ResultPane>
        <InteriorView
          interior={interior}
          scenarioId={scenarioId}
          height={clampValue(freeHeight, PICTURE_HEIGHT.min, PICTURE_HEIGHT.max)}
          selectedLabelId={selectedLabelId}
          onSelectLabel={scenarioId ? undefined : setSelectedLabelId}
        />
      </ResultPane>
      <ScenarioChips scenarioId={scenarioId} onChange={setScenarioId} />
      {scenarioId ? (
        <ScenarioCard scenarioId={scenarioId} furnaceId={planFurnaceId ?? furnaceId} />
      ) : (
        <InteriorDetails
          interior={interior}
          furnaceId={furnaceId}
          inputGroups={inputGroups}
          onSelectZone={setSelectedLabelId}
        />
      )}
      {zoneId && (
        <ZoneSheet
          zoneId={zoneId}
          interior={interior}
          furnaceId={furnaceId}
          onClose={() => setSelectedLabelId(null)}
        />
      )}
    </ScreenScrollView>
  );
}

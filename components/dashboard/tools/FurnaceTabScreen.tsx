import { router } from 'expo-router';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactElement } from 'react';
import { SampleNotice } from '@/components/dashboard/sample/SampleNotice';
import { NoFurnaceState } from '@/components/furnace/burden/NoFurnaceState';
import { CourseRow } from '@/components/learning/lessons/CourseRow';
import { ActionPlansRow } from '@/components/operations/action-plans/ActionPlansRow';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { ColumnGrid, useColumnCount } from '@/components/ui/ColumnGrid';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TOOL_GROUP_LABELS } from '@/lib/features/dashboard/tools/toolCatalog';
import type { RecordList } from '@/lib/storage/records';
import { readFurnaceSelection, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { TOOL_GROUPS } from '@/lib/storage/tables/system/preferences';
import { FurnaceSheet } from './FurnaceSheet';
import { SearchButton } from './SearchButton';
import { ToolGroupView } from './ToolGroupView';

const TITLE = 'Furnace';
const GROUP_CHOICES = TOOL_GROUPS.map((value) => ({ value, label: TOOL_GROUP_LABELS[value] }));

/** A phone shows the selected group, and a wide container all four. */
function SelectedFurnaceScreen({
  furnaces: { records, unreadableCount },
  furnace,
}: {
  furnaces: RecordList<Furnace>;
  furnace: Furnace;
}): ReactElement {
  const { preferences, patchPreferences } = usePreferences();
  const [isChoosing, setIsChoosing] = useState(false);
  const isWide = useColumnCount(2) > 1;
  const group = preferences?.toolGroup ?? null;
  return (
    <Screen
      title={furnace.name}
      subtitle={furnace.isSample ? 'Sample data' : undefined}
      isTabRoot
      contentKey={furnace.id}
      isWide={isWide}
      titleAction={{ label: `Change furnace, now ${furnace.name}`, onPress: () => setIsChoosing(true) }}
      actions={
        <>
          <SearchButton />
          <IconButton
            label="Furnace setup"
            icon={Settings2}
            onPress={() => router.push(`/furnace/${furnace.id}/setup`)}
          />
        </>
      }
      toolbar={
        !isWide && (
          <SegmentedControl
            label="Tool group"
            choices={GROUP_CHOICES}
            value={group}
            onChange={(toolGroup) => patchPreferences({ toolGroup })}
          />
        )
      }
    >
      <UnreadableNotice count={unreadableCount} />
      {isWide
        ? TOOL_GROUPS.map((eachGroup) => (
            <Section key={eachGroup} title={TOOL_GROUP_LABELS[eachGroup]}>
              <ToolGroupView furnace={furnace} group={eachGroup} />
            </Section>
          ))
        : group && <ToolGroupView key={group} furnace={furnace} group={group} />}
      <ColumnGrid maxColumnCount={2}>
        <ListCard>
          <ActionPlansRow />
          <CourseRow courseId="furnace" />
        </ListCard>
        {furnace.isSample && <SampleNotice furnace={furnace} />}
      </ColumnGrid>
      {isChoosing && (
        <FurnaceSheet furnaces={records} selectedId={furnace.id} onClose={() => setIsChoosing(false)} />
      )}
    </Screen>
  );
}

export function FurnaceTabScreen(): ReactElement {
  // Read while covered, so that the tab never opens on the previous furnace after one is added.
  const query = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection, { isReadWhileCovered: true });
  return (
    <QueryScreen title={TITLE} isTabRoot query={query}>
      {({ selectedFurnace, ...furnaces }) =>
        selectedFurnace ? (
          <SelectedFurnaceScreen furnaces={furnaces} furnace={selectedFurnace} />
        ) : (
          <Screen title={TITLE} isTabRoot actions={<SearchButton />}>
            <UnreadableNotice count={furnaces.unreadableCount} />
            <NoFurnaceState />
            <ListCard>
              <CourseRow courseId="furnace" />
            </ListCard>
          </Screen>
        )
      }
    </QueryScreen>
  );
}

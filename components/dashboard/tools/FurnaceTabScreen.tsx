import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { NoFurnaceState } from '@/components/furnace/burden/NoFurnaceState';
import { FurnaceIdentity } from '@/components/furnace/setup/FurnaceIdentity';
import { CourseRow } from '@/components/learning/lessons/CourseRow';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { IconButton, TextButton } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { readFurnaceSelection, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';
import { FurnaceTools } from './FurnaceTools';

const TITLE = 'Furnace';

function SelectedFurnace({ furnaces, furnace }: { furnaces: Furnace[]; furnace: Furnace }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  return (
    <>
      {furnaces.length > 1 && (
        <ChoiceChips
          label="Furnace"
          isScrollable
          choices={furnaces.map(({ id, name }) => ({ value: id, label: name }))}
          value={furnace.id}
          onChange={(selectedFurnaceId) =>
            void writeDatabase(
              (connection) => updatePreferences(connection, { selectedFurnaceId }),
              selectedFurnaceId,
            )
          }
        />
      )}
      <Card>
        <FurnaceIdentity furnace={furnace}>
          <TextButton
            label="Setup"
            accessibilityLabel="Furnace setup"
            onPress={() => router.push(`/furnace/${furnace.id}/setup`)}
          />
        </FurnaceIdentity>
      </Card>
      <FurnaceTools key={furnace.id} furnaceId={furnace.id} />
    </>
  );
}

export function FurnaceTabScreen(): ReactElement {
  // Read while covered, so that the tab never opens on the previous furnace after one is added.
  const query = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection, { isReadWhileCovered: true });
  return (
    <QueryScreen title={TITLE} isTabRoot query={query}>
      {({ records, unreadableCount, selectedFurnace }) => (
        <Screen
          title={TITLE}
          isTabRoot
          actions={<IconButton label="Add furnace" icon={Plus} onPress={() => router.push('/new-furnace')} />}
        >
          <UnreadableNotice count={unreadableCount} />
          {selectedFurnace ? (
            <SelectedFurnace furnaces={records} furnace={selectedFurnace} />
          ) : (
            <NoFurnaceState />
          )}
          <Section title="Learn">
            <ListCard>
              <CourseRow courseId="furnace" />
            </ListCard>
          </Section>
        </Screen>
      )}
    </QueryScreen>
  );
}

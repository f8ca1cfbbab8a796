import { router, useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getFileErrorText } from '@/lib/features/dashboard/sharing/describeFileError';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import { SendFurnaceScreen } from './SendFurnaceScreen';

const TITLE = 'Send a furnace';
const NO_FURNACE_TEXT = {
  title: 'No furnace to send',
  text: 'Add your furnace first, or receive one from a colleague.',
};

/** Sends the furnace of the route's `furnaceId`. Without one, the user chooses among their own. */
export function SendScreen(): ReactElement {
  const { furnaceId } = useLocalSearchParams<{ furnaceId?: string }>();
  const query = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection);
  const [chosenId, setChosenId] = useState<string | null>(null);
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ records, selectedFurnace }) => {
        const candidates = records.filter(({ id }) => id === (furnaceId ?? id));
        const furnaces = candidates.filter(({ isSample }) => !isSample);
        const furnace = furnaces.find(({ id }) => id === (chosenId ?? selectedFurnace?.id)) ?? furnaces.at(0);
        if (!furnace) {
          const { title, text } = candidates.length > 0 ? getFileErrorText('sampleFurnace') : NO_FURNACE_TEXT;
          return (
            <Screen title={TITLE}>
              <EmptyState icon={Send} title={title} message={text}>
                <Button label="Add furnace" onPress={() => router.replace('/new-furnace')} />
              </EmptyState>
            </Screen>
          );
        }
        const choices = furnaces.map(({ id, name }) => ({ value: id, label: name }));
        return (
          <SendFurnaceScreen
            key={furnace.id}
            furnace={furnace}
            furnaceChoice={
              choices.length > 1 && (
                <ChoiceChips
                  label="Furnace"
                  isScrollable
                  choices={choices}
                  value={furnace.id}
                  onChange={setChosenId}
                />
              )
            }
          />
        );
      }}
    </QueryScreen>
  );
}

import { useDeferredValue, useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { createAppSearch } from '@/lib/features/dashboard/search/searchApp';
import { listGroupTools, TOOL_GROUP_LABELS } from '@/lib/features/dashboard/tools/toolCatalog';
import type { GlossaryEntry } from '@/lib/features/learning/glossary/glossary';
import { readFurnaceSelection, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { TOOL_GROUPS } from '@/lib/storage/tables/system/preferences';
import { DestinationRow } from './DestinationRow';
import { InputSheet } from './InputSheet';
import { SearchResultList } from './SearchResultList';

const EXAMPLE_CHOICES = ['Hanging', 'Water leak', 'Silicon', 'Basicity', 'Coke rate'].map((label) => ({
  value: label,
  label,
}));

/** Every tool by group, shown until something is typed. */
function ToolDirectory({ furnace }: { furnace: Furnace | null }): ReactElement {
  return (
    <>
      {TOOL_GROUPS.map((group) => (
        <Section key={group} title={TOOL_GROUP_LABELS[group]}>
          <ListCard>
            {listGroupTools(group).map((toolId) => (
              <DestinationRow key={toolId} destination={{ toolId }} furnace={furnace} />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

export function SearchScreen(): ReactElement {
  const [searchApp] = useState(createAppSearch);
  const [text, setText] = useState('');
  const [openEntry, setOpenEntry] = useState<GlossaryEntry | null>(null);
  const query = useDeferredValue(text.trim());
  const { data: selection } = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection);
  const furnace = selection?.selectedFurnace ?? null;
  return (
    <Screen
      title="Search"
      subtitle={furnace ? `Tools open for ${furnace.name}` : undefined}
      toolbar={
        <SearchField label="Tool, symptom, input or term" value={text} onChange={setText} shouldFocus />
      }
      contentKey={query}
    >
      {query === '' ? (
        <>
          <ChoiceChips
            label="Examples"
            isScrollable
            choices={EXAMPLE_CHOICES}
            value={null}
            onChange={setText}
          />
          {selection && <ToolDirectory furnace={furnace} />}
        </>
      ) : (
        <SearchResultList
          query={query}
          results={searchApp(query)}
          furnace={furnace}
          onOpenInput={setOpenEntry}
        />
      )}
      {openEntry && <InputSheet entry={openEntry} furnace={furnace} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}

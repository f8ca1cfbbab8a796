import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { VirtualList } from '@/components/ui/VirtualList';
import { searchGlossary, type GlossaryEntry } from '@/lib/features/glossary/glossary';
import { InputHelp } from './InputHelp';

export function GlossaryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [openEntry, setOpenEntry] = useState<GlossaryEntry | null>(null);
  return (
    <Screen
      title="Glossary"
      isScrollable={false}
      toolbar={<SearchField label="Search the glossary" value={query} onChange={setQuery} />}
    >
      <VirtualList
        items={searchGlossary(query)}
        renderRow={(entry) => (
          <ListRow
            title={entry.definition.label}
            subtitle={`${entry.topic} · ${entry.definition.help.meaning}`}
            onPress={() => setOpenEntry(entry)}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No entry found"
            message="Try a shorter word, or a formula such as Al2O3."
          />
        }
      />
      {openEntry && (
        <Sheet title={openEntry.definition.label} onClose={() => setOpenEntry(null)}>
          <InputHelp definition={openEntry.definition} />
        </Sheet>
      )}
    </Screen>
  );
}

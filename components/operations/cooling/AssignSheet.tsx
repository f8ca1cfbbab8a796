import { useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { matchesQuery, normalizeSearchText } from '@/lib/display/searchText';
import type { RoundTableReading } from '@/lib/features/operations/cooling/readRoundTable';
import type {
  ImportItem,
  RoundImportSchema,
  RoundTarget,
} from '@/lib/features/operations/cooling/roundImportSchema';

interface AssignSheetProps {
  schema: RoundImportSchema;
  unmatched: RoundTableReading['unmatched'];
  onAssign: (name: string, target: RoundTarget) => void;
  onClose: () => void;
}

const MAX_LISTED_COUNT = 30;

/** Matches the table's unknown names, one at a time: first the name, then its item, then its sensor. */
export function AssignSheet({ schema, unmatched, onAssign, onClose }: AssignSheetProps): ReactElement {
  const [source, setSource] = useState<AssignSheetProps['unmatched'][number] | null>(null);
  const [item, setItem] = useState<ImportItem | null>(null);
  const [query, setQuery] = useState('');

  function selectSource(next: typeof source): void {
    setSource(next);
    setItem(null);
    setQuery('');
  }

  function assignSource(name: string, target: RoundTarget): void {
    onAssign(name, target);
    if (unmatched.length === 1) onClose();
    selectSource(null);
  }

  function listOptions(): { title: string; onPress: () => void }[] {
    if (!source) return unmatched.map((each) => ({ title: each.name, onPress: () => selectSource(each) }));
    if (item)
      return item.channels.map((channel) => ({
        title: schema.definitions[channel].label,
        onPress: () => assignSource(source.name, { itemKey: item.key, channel }),
      }));
    return schema.items.map((each) => ({
      title: each.name,
      onPress: () =>
        source.hasChannel ? assignSource(source.name, { itemKey: each.key, channel: null }) : setItem(each),
    }));
  }

  const options = listOptions();
  const isSearchable = options.length > MAX_LISTED_COUNT;
  const matches = options.filter(
    ({ title }) => !isSearchable || matchesQuery(normalizeSearchText(title), query),
  );
  const question = item ? `Which value of ${item.name} is it?` : `Which ${schema.itemLabel} is it?`;
  return (
    <Sheet title={source?.name ?? 'Match the names'} onClose={source ? () => selectSource(null) : onClose}>
      <AppText color="textSecondary">
        {source ? question : 'Choose a name from the table. Its match is remembered for the next import.'}
      </AppText>
      {isSearchable && (
        <SearchField label={`Search all ${options.length}`} value={query} onChange={setQuery} />
      )}
      {matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_LISTED_COUNT).map((option) => (
            <ListRow key={option.title} {...option} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { ListCard } from '@/components/ui/Card';
import type { Choice } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import { matchesQuery, normalizeSearchText } from '@/lib/display/searchText';

const MIN_SEARCHABLE_CHOICE_COUNT = 12;

interface ChoiceRowProps<Value> {
  title: string;
  icon?: LucideIcon;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A `ListCard` row that shows the chosen label and opens a sheet of `choices`. */
export function ChoiceRow<Value>({
  title,
  icon,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const matchingChoices = choices.filter(({ label }) => matchesQuery(normalizeSearchText(label), query));

  function closeSheet(): void {
    setIsOpen(false);
    setQuery('');
  }

  function selectValue(nextValue: Value): void {
    closeSheet();
    onChange(nextValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          {choices.length >= MIN_SEARCHABLE_CHOICE_COUNT && (
            <SearchField label="Search" value={query} onChange={setQuery} />
          )}
          <ListCard>
            {matchingChoices.map((choice) => (
              <RadioRow
                key={String(choice.value)}
                title={choice.label}
                isChecked={choice.value === value}
                onSelect={() => selectValue(choice.value)}
              />
            ))}
            {matchingChoices.length === 0 && (
              <ListRow title="No match" subtitle="Show the whole list" onPress={() => setQuery('')} />
            )}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

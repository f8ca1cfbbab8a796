import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { InputHelp } from '@/components/forms/InputHelp';
import { SearchField } from '@/components/forms/TextField';
import { ChoiceChips } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { VirtualList } from '@/components/ui/VirtualList';
import { convertProse } from '@/lib/display/convertProse';
import { formatHeading } from '@/lib/display/formatNumber';
import {
  buildGlossary,
  GLOSSARY_TOPICS,
  searchGlossary,
  type GlossaryEntry,
} from '@/lib/features/learning/glossary/glossary';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

const ALL_TOPICS = 'All';
const TOPIC_CHOICES = [ALL_TOPICS, ...GLOSSARY_TOPICS].map((topic) => ({ value: topic, label: topic }));

function GlossaryRow({
  entry,
  onOpen,
}: {
  entry: GlossaryEntry;
  onOpen: (definition: InputDefinition) => void;
}): ReactElement {
  const { label, meaning, topic, definition } = entry;
  if (!definition) return <ListRow title={label} subtitle={meaning} />;
  return (
    <ListRow
      title={formatHeading(convertProse(label), definition.unit)}
      subtitle={`${topic} · ${meaning}`}
      onPress={() => onOpen(definition)}
    />
  );
}

export function GlossaryScreen(): ReactElement {
  const [entries] = useState(buildGlossary);
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState(ALL_TOPICS);
  const [openDefinition, setOpenDefinition] = useState<InputDefinition | null>(null);
  const deferredQuery = useDeferredValue(query);
  const topicEntries = entries.filter((entry) => topic === ALL_TOPICS || entry.topic === topic);
  const hint =
    topic === ALL_TOPICS
      ? 'Try a shorter word, or a formula such as Al2O3.'
      : 'Choose All to search every topic.';

  return (
    <Screen
      title="Glossary"
      isScrollable={false}
      contentKey={`${topic}/${deferredQuery}`}
      toolbar={
        <>
          <SearchField label="Search the glossary" value={query} onChange={setQuery} />
          <ChoiceChips label="Topic" isScrollable choices={TOPIC_CHOICES} value={topic} onChange={setTopic} />
        </>
      }
    >
      <VirtualList
        items={searchGlossary(topicEntries, deferredQuery)}
        renderRow={(entry) => <GlossaryRow entry={entry} onOpen={setOpenDefinition} />}
        emptyState={<EmptyState icon={SearchX} title="No entry found" message={hint} />}
      />
      {openDefinition && (
        <Sheet title={openDefinition.label} onClose={() => setOpenDefinition(null)}>
          <InputHelp definition={openDefinition} />
        </Sheet>
      )}
    </Screen>
  );
}

import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SearchX from 'lucide-react-native/icons/search-x';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';
import { ActionPlanRow } from '@/components/operations/action-plans/ActionPlanRow';
import { ActionPlansRow } from '@/components/operations/action-plans/ActionPlansRow';
import { useActionPlans } from '@/components/operations/action-plans/useActionPlans';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { convertProse } from '@/lib/display/convertProse';
import { formatHeading } from '@/lib/display/formatNumber';
import { describeDestination, type SearchResults } from '@/lib/features/dashboard/search/searchApp';
import type { GlossaryEntry } from '@/lib/features/learning/glossary/glossary';
import { searchActionPlans } from '@/lib/features/operations/action-plans/actionPlans';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { DestinationRow } from './DestinationRow';
import { ResultSection } from './ResultSection';
interface SearchResultListProps {
  query: string;
  results: SearchResults;
  furnace: Furnace | null;
  onOpenInput: (entry: GlossaryEntry) => void;
}

export function SearchResultList({
  query,
  results,
  furnace,
  onOpenInput,
}: SearchResultListProps): ReactElement {
  const plans = searchActionPlans(query, useActionPlans().plans);
  const { destinations, inputs, terms, lessons } = results;
  if ([plans, destinations, inputs, terms, lessons].every((items) => items.length === 0)) {
    return (
      <>
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          message="Try one word, such as hanging, silicon, basicity or cooling."
        />
        <ListCard>
          <ActionPlansRow />
        </ListCard>
      </>
    );
  }
  return (
    <>
      <ResultSection
        title="Tools"
        items={destinations}
        renderRow={(destination) => (
          <DestinationRow
            key={describeDestination(destination).title}
            destination={destination}
            furnace={furnace}
          />
        )}
      />
      <ResultSection
        title="Action plans"
        items={plans}
        renderRow={(plan) => <ActionPlanRow key={plan.id} plan={plan} />}
      />
      <ResultSection
        title="Inputs"
        items={inputs}
        renderRow={(entry) => (
          <ListRow
            key={entry.id}
            icon={TextCursorInput}
            title={formatHeading(convertProse(entry.label), entry.definition?.unit ?? '')}
            subtitle={entry.topic}
            onPress={() => onOpenInput(entry)}
          />
        )}
      />
      <ResultSection
        title="Glossary"
        items={terms}
        renderRow={({ id, label, meaning }) => (
          <ListRow key={id} title={label} subtitle={convertProse(meaning)} />
        )}
      />
      <ResultSection
        title="Lessons"
        items={lessons}
        renderRow={({ id, title, summary }) => (
          <ListRow
            key={id}
            icon={GraduationCap}
            title={title}
            subtitle={summary}
            onPress={() => router.push(`/lessons/${id}`)}
          />
        )}
      />
    </>
  );
}

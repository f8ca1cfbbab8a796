import { useState, type ReactElement } from 'react';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

const COLLAPSED_COUNT = 4;
/** Later matches are too weak to be worth their rendering time. */
const EXPANDED_COUNT = 30;

interface ResultSectionProps<Item> {
  title: string;
  /** Best first. */
  items: readonly Item[];
  /** Returns a row with a `key`. */
  renderRow: (item: Item) => ReactElement;
}

/** The best results of one kind. It renders nothing without a result. */
export function ResultSection<Item>({
  title,
  items,
  renderRow,
}: ResultSectionProps<Item>): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  return (
    <Section
      title={title}
      trailing={
        !isExpanded &&
        items.length > COLLAPSED_COUNT && (
          <TextButton
            label="Show more"
            accessibilityLabel={`Show more ${title.toLowerCase()}`}
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    >
      <ListCard>{items.slice(0, isExpanded ? EXPANDED_COUNT : COLLAPSED_COUNT).map(renderRow)}</ListCard>
    </Section>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

/** A heading, with optional `TextButton`s or a caption in `trailing`, above its content. */
export function Section({
  title,
  trailing,
  children,
}: PropsWithChildren<{ title: string; trailing?: ReactNode }>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Column>
      <Row justify="space-between" shouldWrap={isLargeText} style={styles.heading}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        <Row gap="md" style={styles.trailing}>
          {trailing}
        </Row>
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

interface CollapsibleCardProps {
  title: string;
  /** The main values inside, shown while collapsed too. */
  summary?: string;
  isInitiallyExpanded?: boolean;
}

export function CollapsibleCard({
  title,
  summary,
  isInitiallyExpanded = false,
  children,
}: PropsWithChildren<CollapsibleCardProps>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card style={styles.collapsible}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Column shouldFill>
          <AppText variant="bodyStrong">{title}</AppText>
          {summary ? (
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          ) : null}
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET.regular, marginTop: -SPACING.xs, columnGap: SPACING.md },
  trailing: { maxWidth: '100%' },
  collapsible: { padding: 0, gap: 0 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.regular + SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

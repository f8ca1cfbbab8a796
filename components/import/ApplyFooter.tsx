import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';

interface ApplyFooterProps {
  verb: string;
  /** What the button applies, such as "3 materials". */
  itemsText: string;
  /** Why it cannot be pressed, or null. */
  blocker: string | null;
  onPress: () => void;
}

export function describeOpenQuestions(openCount: number): string {
  return `Answer ${openCount === 1 ? 'the question' : `${openCount} questions`} at the top first.`;
}

export function ApplyFooter({ verb, itemsText, blocker, onPress }: ApplyFooterProps): ReactElement {
  return (
    <Column gap="sm" shouldFill>
      {blocker && (
        <AppText variant="caption" color="textSecondary" align="center">
          {blocker}
        </AppText>
      )}
      <Button
        label={blocker ? verb : `${verb} ${itemsText}`}
        isDisabled={blocker !== null}
        onPress={onPress}
      />
    </Column>
  );
}

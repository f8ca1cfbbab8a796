import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';

/** `ChoiceChips` under a visible label. */
export function ChoiceField<Value>(props: ComponentProps<typeof ChoiceChips<Value>>): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="caption" color="textSecondary">
        {props.label}
      </AppText>
      <ChoiceChips {...props} />
    </Column>
  );
}

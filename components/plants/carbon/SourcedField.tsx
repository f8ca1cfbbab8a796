import type { ReactElement } from 'react';
import { NumberField, type NumberFieldProps } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';

/** A number field with the `source` of its current value under it. */
export function SourcedField({ source, ...fieldProps }: NumberFieldProps & { source: string }): ReactElement {
  return (
    <Column gap="xs">
      <NumberField {...fieldProps} />
      <AppText variant="caption" color="textSecondary">
        {source}
      </AppText>
    </Column>
  );
}

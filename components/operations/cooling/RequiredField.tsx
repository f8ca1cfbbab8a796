import type { ReactElement } from 'react';
import { FieldError } from '@/components/forms/InputBox';
import { NumberField, type NumberFieldProps } from '@/components/forms/NumberField';
import { Column } from '@/components/ui/Layout';

/** A `NumberField` without a default. Once `isSubmitted`, it asks for its missing value. */
export function RequiredField({
  isSubmitted,
  ...field
}: Omit<NumberFieldProps, 'defaultValue'> & { isSubmitted: boolean }): ReactElement {
  return (
    <Column gap="xs">
      <NumberField {...field} defaultValue={null} />
      {isSubmitted && field.value === null && (
        <FieldError message={`Enter the ${field.definition.label.toLowerCase()}.`} />
      )}
    </Column>
  );
}

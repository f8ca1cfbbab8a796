import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import type { NumberFieldProps } from './NumberField';
import { DraftMessage, NumberInput } from './NumberInput';
import { useNumberDraft } from './useNumberDraft';

export type NumberCellProps = Omit<NumberFieldProps, 'label'> & { accessibilityLabel: string };

function NumberCell({ accessibilityLabel, defaultValue, ...binding }: NumberCellProps): ReactElement {
  const draft = useNumberDraft({ ...binding, defaultValue }, accessibilityLabel);
  return (
    <Column gap="xs" shouldFill>
      <NumberInput
        definition={binding.definition}
        draft={draft}
        accessibilityLabel={accessibilityLabel}
        defaultValue={defaultValue}
      />
      <DraftMessage draft={draft} fieldName={accessibilityLabel} />
    </Column>
  );
}

/** Two number inputs that stay side by side at any width, under a label that the caller supplies. */
export function NumberPair({ left, right }: { left: NumberCellProps; right: NumberCellProps }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <NumberCell {...left} />
      <NumberCell {...right} />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { convertProse } from '@/lib/display/convertProse';
import { formatEnteredQuantity } from '@/lib/display/formatNumber';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { describeRange, getInputRule } from '@/lib/inputs/validateInput';

/** The glossary entry of `definition`. */
export function InputHelp({ definition }: { definition: InputDefinition }): ReactElement {
  const { defaultValue, help } = definition;
  const details = [
    [
      'Typical value',
      typeof defaultValue === 'string'
        ? convertProse(defaultValue)
        : formatEnteredQuantity(defaultValue, definition),
    ],
    ['Allowed range', describeRange(getInputRule(definition))],
    ['Where to get it', convertProse(help.source)],
    ['What it affects', convertProse(help.effect)],
  ];
  return (
    <Column gap="md">
      <AppText>{convertProse(help.meaning)}</AppText>
      {details.map(([label, text]) => (
        <Column key={label}>
          <AppText variant="captionStrong" color="textSecondary">
            {label}
          </AppText>
          <AppText>{text}</AppText>
        </Column>
      ))}
    </Column>
  );
}

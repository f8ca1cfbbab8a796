import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { appendUnit, formatEnteredNumber } from '@/lib/display/formatNumber';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { describeRange } from '@/lib/inputs/validateInput';

/** The glossary entry of `definition`. */
export function InputHelp({ definition }: { definition: InputDefinition }): ReactElement {
  const { defaultValue, unit, help } = definition;
  const details = [
    [
      'Typical value',
      typeof defaultValue === 'string' ? defaultValue : appendUnit(formatEnteredNumber(defaultValue), unit),
    ],
    ['Allowed range', describeRange(definition)],
    ['Where to get it', help.source],
    ['What it affects', help.effect],
  ];
  return (
    <Column gap="md">
      <AppText>{help.meaning}</AppText>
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

import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { RangeResult } from '@/components/ui/RangeResult';
import { appendUnit } from '@/lib/display/formatNumber';
import { describeRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import { describeCurrentValue } from '@/lib/features/furnace/setup/currentValues';

interface ComparedResultProps {
  check: RangeCheck;
  /** The same result without the trial. */
  current: RangeCheck | null | undefined;
  /** A sentence after the current value. */
  explanation?: string;
}

/** A `RangeResult` that names its current value where a trial changes it. */
export function ComparedResult({ check, current, explanation }: ComparedResultProps): ReactElement {
  const currentFigure = current ? describeRangeCheck(current) : undefined;
  const currentText = describeCurrentValue(describeRangeCheck(check), currentFigure);
  return (
    <Column gap="xs">
      <RangeResult check={check} />
      {currentText && (
        <AppText variant="caption" color="primary">
          {appendUnit(currentText, currentFigure?.unit ?? '') + (explanation ? `. ${explanation}` : '')}
        </AppText>
      )}
    </Column>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FieldError } from '@/components/forms/InputBox';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { useNow } from '@/components/ui/useNow';
import {
  countTrendDays,
  createCustomTrendRange,
  createTrendRange,
  formatTrendRange,
  stepTrendRange,
  type TrendRange,
  type TrendSpan,
} from '@/lib/charts/trendRange';
import { DAYS_PER_YEAR } from '@/lib/core/constants';
import { SPACING } from '@/lib/display/tokens';

const SPAN_CHOICES: readonly Choice<TrendSpan>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Range' },
];

const MAX_RANGE_YEARS = 10;

interface TrendRangeControlProps {
  range: TrendRange;
  onChange: (range: TrendRange) => void;
}

/** Chooses the days of a trend: a week, month or year with Earlier and Later buttons, or two dates. */
export function TrendRangeControl({ range, onChange }: TrendRangeControlProps): ReactElement {
  const nowMs = useNow();
  const lastDayMs = range.endMs - 1;
  const [dateError, setDateError] = useState<string | null>(null);

  function selectDates(firstMs: number, lastMs: number): void {
    const customRange = createCustomTrendRange(firstMs, lastMs);
    const isTooLong = countTrendDays(customRange) > MAX_RANGE_YEARS * (DAYS_PER_YEAR + 1);
    setDateError(isTooLong ? `A range can be up to ${MAX_RANGE_YEARS} years long.` : null);
    if (!isTooLong) onChange(customRange);
  }

  function selectSpan(span: TrendSpan): void {
    if (span === range.span) return;
    onChange(span === 'custom' ? { ...range, span } : createTrendRange(span, Math.min(lastDayMs, nowMs)));
  }

  return (
    <Column>
      <SegmentedControl label="Period" choices={SPAN_CHOICES} value={range.span} onChange={selectSpan} />
      {range.span === 'custom' ? (
        <View style={styles.dates}>
          <FieldGrid>
            <DateTimeField
              label="From"
              modes={['date']}
              value={new Date(range.startMs)}
              onChange={(date) => selectDates(date.getTime(), lastDayMs)}
            />
            <DateTimeField
              label="To"
              modes={['date']}
              value={new Date(lastDayMs)}
              onChange={(date) => selectDates(range.startMs, date.getTime())}
            />
          </FieldGrid>
          <FieldError message={dateError} />
        </View>
      ) : (
        <Row justify="space-between" style={styles.stepper}>
          <IconButton
            label="Earlier"
            icon={ChevronLeft}
            color="primary"
            onPress={() => onChange(stepTrendRange(range, -1))}
          />
          <AppText variant="bodyStrong" align="center">
            {formatTrendRange(range)}
          </AppText>
          <IconButton
            label="Later"
            icon={ChevronRight}
            color="primary"
            isDisabled={range.endMs > nowMs}
            onPress={() => onChange(stepTrendRange(range, 1))}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dates: { paddingTop: SPACING.md },
  stepper: { marginBottom: -SPACING.sm },
});

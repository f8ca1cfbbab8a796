import { isSameDay } from 'date-fns';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { useNow } from '@/components/ui/useNow';
import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { formatDay, formatTime } from '@/lib/display/formatDate';
import { formatValue } from '@/lib/display/formatNumber';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { getUnitLabel } from '@/lib/display/units';
import { formatSampleValues } from '@/lib/features/operations/analyses/castQuality';
import { formatCastName, type LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import { SAMPLE_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import {
  getSpecificationAt,
  judgeValue,
  listOffSpecificationKeys,
  type SpecificationHistory,
} from '@/lib/features/operations/analyses/specification';
import type { SampleKey } from '@/lib/storage/tables/operations/castSamples';
const COLUMN_KEYS = ['siPct', 'sPct', 'temperatureC'] as const;
const COLUMN_WIDTHS = { ironT: 44, siPct: 52, sPct: 58, temperatureC: 60 };
const MAX_CELL_FONT_SCALE = 1.2;
/** The container width, at the default text size, below which the weight has no column. */
const MIN_WEIGHT_COLUMN_WIDTH = 375;
const POSITION_MARKS = { low: '↓', within: '', high: '↑' };

function useHasWeightColumn(): boolean {
  const width = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WEIGHT_COLUMN_WIDTH;
}

function Cell({
  column,
  ...textProps
}: ComponentProps<typeof AppText> & { column: keyof typeof COLUMN_WIDTHS }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = COLUMN_WIDTHS[column] * clampValue(fontScale, 1, MAX_CELL_FONT_SCALE);
  return (
    <AppText
      align="right"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={[styles.cell, { width }]}
      {...textProps}
    />
  );
}

export function CastTableHead(): ReactElement {
  const hasWeightColumn = useHasWeightColumn();
  const textProps = { variant: 'caption', color: 'textSecondary' } as const;
  return (
    <Row aria-hidden style={styles.head}>
      <AppText {...textProps} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.name}>
        Cast
      </AppText>
      {hasWeightColumn && (
        <Cell column="ironT" {...textProps}>
          {getUnitLabel('t')}
        </Cell>
      )}
      <Cell column="siPct" {...textProps}>
        Si, %
      </Cell>
      <Cell column="sPct" {...textProps}>
        S, %
      </Cell>
      <Cell column="temperatureC" {...textProps}>
        {getUnitLabel('°C')}
      </Cell>
    </Row>
  );
}

interface CastTableRowProps {
  cast: LoggedCast;
  history: SpecificationHistory;
  onPress: () => void;
}

/** One cast with its usual values. A value outside the specification has an arrow as well as its colour. */
export function CastTableRow({ cast, history, onPress }: CastTableRowProps): ReactElement {
  const nowMs = useNow();
  const hasWeightColumn = useHasWeightColumn();
  const { values, sampleIds, castNo, atMs } = cast;
  const specification = getSpecificationAt(history, atMs);
  const offKeys = listOffSpecificationKeys(values, specification);
  const formatName = (key: SampleKey): string => SAMPLE_INPUTS[key].label;
  const day = isSameDay(atMs, nowMs) ? '' : formatDay(atMs);
  const time = cast.isUntimed ? formatDay(atMs) : `${day} ${formatTime(atMs)}`.trim();
  const notes = [
    castNo !== null && (cast.isOpen ? 'Open' : time),
    sampleIds.length > 1 && `${sampleIds.length} samples`,
    ...offKeys
      .filter((key) => !COLUMN_KEYS.some((columnKey) => columnKey === key))
      .map((key) => `${formatName(key)} off spec`),
  ].filter(Boolean);
  const summary = sampleIds.length === 0 ? 'add analysis' : formatSampleValues(values);
  const offText =
    offKeys.length > 0 ? `. Outside the specification: ${offKeys.map(formatName).join(', ')}` : '';

  function renderValue(key: (typeof COLUMN_KEYS)[number]): ReactElement {
    const value = values[key];
    const position = value === undefined ? 'within' : judgeValue(key, value, specification);
    const isChilled = key === 'temperatureC' && Math.round(value ?? Infinity) < history.redTemperatureC;
    const offColor = isChilled ? 'danger' : 'warning';
    return (
      <Cell
        key={key}
        column={key}
        variant={position === 'within' ? 'body' : 'button'}
        color={position === 'within' ? 'text' : offColor}
      >
        {POSITION_MARKS[position] +
          formatValue(value ?? null, SAMPLE_INPUTS[key].decimals, SAMPLE_INPUTS[key].unit)}
      </Cell>
    );
  }

  return (
    <Touchable
      aria-label={`${formatCastName(cast, nowMs)}: ${summary}${offText}`}
      onPress={onPress}
      style={styles.row}
    >
      <Column shouldFill>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {castNo ?? time}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {notes.join(' · ')}
          </AppText>
        )}
      </Column>
      {hasWeightColumn && (
        <Cell column="ironT" color="textSecondary">
          {cast.ironT === null ? '' : formatValue(cast.ironT, 0, 't')}
        </Cell>
      )}
      {sampleIds.length > 0 ? (
        COLUMN_KEYS.map(renderValue)
      ) : (
        <AppText
          variant="button"
          color="primary"
          align="right"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.action}
        >
          Add analysis
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 40, paddingHorizontal: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  cell: { flexShrink: 0, fontSize: 14 },
  action: { flexShrink: 0, width: sumBy(COLUMN_KEYS, (key) => COLUMN_WIDTHS[key]) },
});

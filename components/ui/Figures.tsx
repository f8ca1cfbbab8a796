import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Figure } from '@/lib/display/figures';
import { SPACING } from '@/lib/display/tokens';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Column, Row } from './Layout';
import { StatusChip } from './StatusChip';

type FigureSize = 'headline' | 'result' | 'title';

/** A headline is large already, and any larger it would not hold a seven-digit number. */
const MAX_HEADLINE_FONT_SCALE = 1.4;

/** A number followed by its unit in smaller grey text. */
export function Quantity({
  value,
  unit,
  size = 'title',
  maxFontScale = MAX_FONT_SCALE,
}: Pick<Figure, 'value' | 'unit'> & { size?: FigureSize; maxFontScale?: number }): ReactElement {
  return (
    <Row align="baseline" shouldWrap style={styles.quantity}>
      <AppText
        variant={size}
        maxFontSizeMultiplier={size === 'headline' ? MAX_HEADLINE_FONT_SCALE : maxFontScale}
      >
        {value}
      </AppText>
      {unit ? (
        <AppText
          variant={size === 'headline' ? 'body' : 'caption'}
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScale}
        >
          {unit}
        </AppText>
      ) : null}
    </Row>
  );
}

interface FigureViewProps extends Figure {
  size?: FigureSize;
  /** The width of its cell in a `FigureRow`. */
  widthPct?: number;
}

/** A labelled result. Its accessible name is "label: value unit". */
export function FigureView({
  label,
  value,
  unit,
  note,
  status,
  size = 'result',
  widthPct,
}: FigureViewProps): ReactElement {
  const { tone, label: statusLabel } = status ?? {};
  return (
    <Column style={widthPct === undefined ? styles.figure : [styles.cell, { width: `${widthPct}%` }]}>
      <Column accessible role="group" aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <Quantity value={value} unit={unit} size={size} />
      </Column>
      {note ? (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
      {tone && statusLabel ? <StatusChip tone={tone} label={statusLabel} subject={label} isPlain /> : null}
    </Column>
  );
}

interface FigureRowProps {
  figures: readonly Figure[];
  /** Default: one per figure, up to three. Large text reduces it. */
  columnCount?: number;
  size?: FigureSize;
}

export function FigureRow({ figures, columnCount, size }: FigureRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const unscaledColumnCount = columnCount ?? Math.min(figures.length, 3);
  const scaledColumnCount = Math.max(1, Math.round(unscaledColumnCount / Math.max(1, fontScale)));
  return (
    <Row align="flex-start" shouldWrap style={styles.grid}>
      {figures.map((figure) => (
        <FigureView
          key={figure.label}
          {...figure}
          size={size}
          widthPct={Math.floor(100 / scaledColumnCount)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  quantity: { columnGap: 3 },
  grid: { rowGap: SPACING.md, marginRight: -SPACING.sm },
  figure: { maxWidth: '100%' },
  cell: { paddingRight: SPACING.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '@/lib/core/arithmetic';
import { formatEnteredNumber, formatNumber } from '@/lib/display/formatNumber';
import { convertRangeCheck, describeRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import { SPACING, TONE_COLORS, type Tone } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { useColorStyles } from './colorStyles';
import { Quantity } from './Figures';
import { Column, Row } from './Layout';
import { StatusChip } from './StatusChip';

/** Limits closer than this share one label, because two would overlap. */
const MIN_LABEL_DISTANCE_PCT = 16;
const LABEL_WIDTH = 120;

interface RangeScaleProps extends Pick<RangeCheck['band'], 'greenMin' | 'greenMax'> {
  scaleMin: number;
  scaleMax: number;
  decimals: number;
}

function getOffsetPct(value: number, scaleMin: number, scaleMax: number): number {
  return clampValue((100 * (value - scaleMin)) / (scaleMax - scaleMin), 0, 100);
}

/** The green band and its limits. They do not depend on the value, so a keystroke does not render them. */
function RangeScale({ scaleMin, scaleMax, greenMin, greenMax, decimals }: RangeScaleProps): ReactElement {
  const { background } = useColorStyles();
  const startPct = getOffsetPct(greenMin ?? scaleMin, scaleMin, scaleMax);
  const endPct = getOffsetPct(greenMax ?? scaleMax, scaleMin, scaleMax);
  const limits = [greenMin, greenMax].filter((limit) => limit !== undefined);
  const formatLimit = (limit: number): string =>
    Number.isInteger(limit) && decimals >= 2 ? formatNumber(limit, 1) : formatEnteredNumber(limit);
  const labels =
    limits.length === 2 && endPct - startPct < MIN_LABEL_DISTANCE_PCT
      ? [{ offsetPct: (startPct + endPct) / 2, text: limits.map(formatLimit).join('–') }]
      : limits.map((limit) => ({
          offsetPct: getOffsetPct(limit, scaleMin, scaleMax),
          text: formatLimit(limit),
        }));
  return (
    <>
      <View
        style={[styles.band, background.rangeBand, { left: `${startPct}%`, right: `${100 - endPct}%` }]}
      />
      {labels.map(({ offsetPct, text }) => (
        <AppText
          key={text}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { left: `${offsetPct}%` }]}
        >
          {text}
        </AppText>
      ))}
    </>
  );
}

function RangeBar({ check, tone }: { check: RangeCheck; tone: Tone }): ReactElement {
  const { background } = useColorStyles();
  const {
    scale: [scaleMin, scaleMax],
    value,
    band,
    decimals,
  } = convertRangeCheck(check);
  const markerColor = tone === 'green' ? 'text' : TONE_COLORS[tone].foreground;
  const markerPct = getOffsetPct(value, scaleMin, scaleMax);
  return (
    <View aria-hidden style={[styles.track, background.surfaceMuted]}>
      <RangeScale
        scaleMin={scaleMin}
        scaleMax={scaleMax}
        greenMin={band.greenMin}
        greenMax={band.greenMax}
        decimals={decimals}
      />
      <View style={[styles.marker, background[markerColor], { left: `${markerPct}%` }]} />
    </View>
  );
}

/** A value with its status chip and a bar that shows its position against the green band. */
export function RangeResult({ check }: { check: RangeCheck }): ReactElement {
  const { label, value, unit, note, status } = describeRangeCheck(check);
  return (
    <Column gap="sm">
      <Row justify="space-between" shouldWrap style={styles.heading}>
        <Row gap="sm" align="baseline" style={styles.title}>
          <AppText variant="bodyStrong">{label}</AppText>
          {note ? (
            <AppText variant="caption" color="primary">
              {note}
            </AppText>
          ) : null}
        </Row>
        <Row gap="sm">
          <Quantity value={value} unit={unit} />
          <StatusChip tone={status.tone} label={status.label} subject={label} />
        </Row>
      </Row>
      <RangeBar check={check} tone={status.tone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.sm },
  title: { maxWidth: '100%' },
  track: { height: 6, borderRadius: 3, marginBottom: 18 },
  band: { position: 'absolute', height: 6, borderRadius: 3 },
  marker: { position: 'absolute', top: -5, width: 5, height: 16, marginLeft: -2.5, borderRadius: 2.5 },
  label: { position: 'absolute', top: 10, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, fontSize: 12 },
});

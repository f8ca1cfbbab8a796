import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { GANTT_COLORS, type GanttBar, type GanttSection } from '@/lib/charts/buildGanttChart';
import { SPACING } from '@/lib/display/tokens';

const TRACK_HEIGHT = 14;

function formatPercentage(fraction: number): DimensionValue {
  return `${100 * fraction}%`;
}

function GanttTrack({ bar, ticks }: { bar: GanttBar } & Pick<GanttSection, 'ticks'>): ReactElement {
  const colors = useColors();
  const barColor = colors[GANTT_COLORS[bar.isCritical ? 'critical' : 'flexible']];
  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {ticks.map(({ position }) => (
        <View
          key={position}
          style={[styles.gridLine, { left: formatPercentage(position), backgroundColor: colors.surface }]}
        />
      ))}
      <View
        style={[
          styles.float,
          {
            left: formatPercentage(bar.end),
            width: formatPercentage(bar.floatEnd - bar.end),
            backgroundColor: barColor,
          },
        ]}
      />
      <View
        style={[
          styles.bar,
          {
            left: formatPercentage(bar.start),
            width: formatPercentage(bar.end - bar.start),
            backgroundColor: barColor,
          },
        ]}
      >
        <View
          style={{
            height: TRACK_HEIGHT,
            width: formatPercentage(bar.progress),
            backgroundColor: colors[GANTT_COLORS.done],
          }}
        />
      </View>
    </View>
  );
}

interface GanttRowProps extends Pick<GanttSection, 'ticks'> {
  bar: GanttBar;
  onSelectTask: (id: string) => void;
}

function GanttRow({ bar, ticks, onSelectTask }: GanttRowProps): ReactElement {
  const { id, label, durationText, detailText } = bar;
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${label}, ${durationText}, ${detailText}`}
      onPress={() => onSelectTask(id)}
      style={styles.row}
    >
      <Row gap="sm" align="baseline" justify="space-between" shouldWrap={isLargeText}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="captionStrong" style={styles.duration}>
          {durationText}
        </AppText>
      </Row>
      <GanttTrack bar={bar} ticks={ticks} />
      <AppText variant="caption" color="textSecondary">
        {detailText}
      </AppText>
    </Touchable>
  );
}

/** One phase of a schedule. Each name sits above its bar, so that the time axis has the full width of a phone. */
export function GanttChart({
  section: { title, ticks, bars },
  onSelectTask,
}: {
  section: GanttSection;
  onSelectTask: (id: string) => void;
}): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <AppText variant="button" role="heading">
          {title}
        </AppText>
        <View aria-hidden style={[styles.axis, { borderColor: colors.inputBorder }]}>
          {ticks.map(({ position, label }) => (
            <View
              key={position}
              style={[styles.tick, { left: formatPercentage(position), borderColor: colors.inputBorder }]}
            >
              <AppText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1}
                style={styles.tickLabel}
              >
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </Column>
      {bars.map((bar) => (
        <GanttRow key={bar.id} bar={bar} ticks={ticks} onSelectTask={onSelectTask} />
      ))}
    </Card>
  );
}

export function GanttLegend({ hasProgress }: { hasProgress: boolean }): ReactElement {
  const colors = useColors();
  const items = [
    { label: 'Critical path', color: GANTT_COLORS.critical, height: 8 },
    { label: 'Other', color: GANTT_COLORS.flexible, height: 8 },
    { label: 'Float', color: GANTT_COLORS.flexible, height: 2 },
    ...(hasProgress ? [{ label: 'Done', color: GANTT_COLORS.done, height: 8 }] : []),
  ];
  return (
    <Row gap="md" shouldWrap aria-hidden>
      {items.map(({ label, color, height }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { height, backgroundColor: colors[color] }]} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  duration: { flexShrink: 0 },
  card: { gap: 0, paddingBottom: SPACING.sm, overflow: 'hidden' },
  axis: { height: 20, borderBottomWidth: 1, marginBottom: SPACING.xs },
  tick: { position: 'absolute', bottom: 0, width: 72, borderLeftWidth: 1, paddingLeft: 3 },
  tickLabel: { fontSize: 12 },
  row: { gap: 3, paddingVertical: SPACING.sm },
  track: { height: TRACK_HEIGHT, borderRadius: 4 },
  gridLine: { position: 'absolute', width: 1.5, height: TRACK_HEIGHT },
  float: { position: 'absolute', top: TRACK_HEIGHT / 2 - 1, height: 2 },
  bar: { position: 'absolute', minWidth: 3, height: TRACK_HEIGHT, borderRadius: 4, overflow: 'hidden' },
  swatch: { width: 14, borderRadius: 2 },
});

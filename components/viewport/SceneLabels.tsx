import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { buildPolylinePath, type Point } from '@/lib/charts/drawing';
import { clampValue } from '@/lib/core/arithmetic';
import { DARK_COLORS, RADIUS, TOUCH_TARGET } from '@/lib/display/tokens';
import type { CameraPose, ViewportSize } from '@/lib/scenes/cameraPose';
import {
  layOutLabels,
  PIN_FONT_SIZE,
  type LabelLayout,
  type PlacedLabel,
  type SceneLabel,
} from '@/lib/scenes/layOutLabels';

const MAX_LABEL_FONT_SCALE = 1.2;

export interface SceneLabelOptions {
  labels?: readonly SceneLabel[];
  labelLayout?: LabelLayout;
  selectedLabelId?: string | null;
  /** Makes the labels buttons. */
  onSelectLabel?: (labelId: string) => void;
}

/** Returns the point of a pin's rounded outline that is nearest to its anchor. */
function getNearestPinPoint({ anchorPoint, left, top, width, height }: PlacedLabel): Point {
  const radius = height / 2;
  const x = clampValue(anchorPoint.x, left + radius, left + width - radius);
  const y = top + radius;
  const directionRad = Math.atan2(anchorPoint.y - y, anchorPoint.x - x);
  return { x: x + radius * Math.cos(directionRad), y: y + radius * Math.sin(directionRad) };
}

function buildLeaderPath(placedLabel: PlacedLabel, layout: LabelLayout): string {
  const { anchorPoint, left, top, width } = placedLabel;
  if (layout === 'pins') {
    return buildPolylinePath([anchorPoint, getNearestPinPoint(placedLabel)]);
  }
  return buildPolylinePath([
    anchorPoint,
    { x: Math.max(left, anchorPoint.x), y: top },
    { x: left + width, y: top },
  ]);
}

interface LabelBoxProps extends Pick<SceneLabelOptions, 'onSelectLabel'> {
  placedLabel: PlacedLabel;
  layout: LabelLayout;
  isSelected: boolean;
}

function LabelBox({ placedLabel, layout, isSelected, onSelectLabel }: LabelBoxProps): ReactElement {
  const { label, left, top, width, height } = placedLabel;
  const boxStyle = [styles[layout], { left, top, width, height }];
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE };
  const content = (
    <>
      <AppText
        {...textProps}
        variant="captionStrong"
        color={isSelected ? 'primary' : 'text'}
        style={layout === 'pins' ? styles.smallText : styles.columnText}
      >
        {label.title}
      </AppText>
      {layout === 'column' && label.detail ? (
        <AppText
          {...textProps}
          variant="caption"
          color="textSecondary"
          style={[styles.smallText, styles.columnText]}
        >
          {label.detail}
        </AppText>
      ) : null}
    </>
  );
  if (!onSelectLabel) return <View style={[boxStyle, styles.passive]}>{content}</View>;
  return (
    <Touchable
      hitSlop={(TOUCH_TARGET.regular - height) / 2}
      onPress={() => onSelectLabel(label.id)}
      style={boxStyle}
    >
      {content}
    </Touchable>
  );
}

/** Native text labels, each joined by a leader line to its anchor in the scene. */
export function SceneLabels({
  labels = [],
  labelLayout = 'pins',
  selectedLabelId,
  onSelectLabel,
  pose,
  size,
}: SceneLabelOptions & { pose: CameraPose; size: ViewportSize }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const placedLabels = layOutLabels(labels, labelLayout, pose, size, fontScale);
  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.passive]}>
        <Svg {...size}>
          {placedLabels.map((placedLabel) => {
            const { label, anchorPoint } = placedLabel;
            const color = label.id === selectedLabelId ? DARK_COLORS.primary : DARK_COLORS.text;
            return (
              <Fragment key={label.id}>
                <Path
                  d={buildLeaderPath(placedLabel, labelLayout)}
                  fill="none"
                  stroke={color}
                  opacity={0.5}
                />
                <Circle
                  cx={anchorPoint.x}
                  cy={anchorPoint.y}
                  r={labelLayout === 'pins' ? 2.5 : 3.5}
                  fill={color}
                  stroke={DARK_COLORS.scrim}
                />
              </Fragment>
            );
          })}
        </Svg>
      </View>
      {placedLabels.map((placedLabel) => (
        <LabelBox
          key={placedLabel.label.id}
          placedLabel={placedLabel}
          layout={labelLayout}
          isSelected={placedLabel.label.id === selectedLabelId}
          onSelectLabel={onSelectLabel}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
  pins: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: `${DARK_COLORS.background}D9`,
  },
  column: { position: 'absolute', alignItems: 'flex-end', paddingTop: 2 },
  // The tint keeps the text legible when a zoomed scene passes behind it.
  columnText: { paddingHorizontal: 3, borderRadius: 4, backgroundColor: `${DARK_COLORS.surface}B3` },
  smallText: { fontSize: PIN_FONT_SIZE, lineHeight: 16 },
});

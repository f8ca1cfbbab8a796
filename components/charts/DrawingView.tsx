import { useId, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { useColors } from '@/components/ui/theme';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { DEFAULT_FONT_SIZE, resolveShapeStyle, type Drawing, type Shape } from '@/lib/charts/drawing';
import { FONT_FAMILIES, SPACING, type Colors } from '@/lib/display/tokens';

/** The screen margin, card padding and card border on both sides of a chart. */
const CARD_INSET = 2 * (2 * SPACING.lg + 1);
/** The width of a chart in a card on a 320 dp screen, which every drawing fits. */
const MIN_LAYOUT_WIDTH = 320 - CARD_INSET;

function renderShape(shape: Shape, key: number, colors: Colors, gradientId: string): ReactElement {
  if (shape.kind === 'text') {
    return (
      <Text
        key={key}
        x={shape.x}
        y={shape.y}
        fill={colors[shape.color ?? 'textSecondary']}
        fontSize={shape.fontSize ?? DEFAULT_FONT_SIZE}
        fontFamily={shape.isBold ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
        textAnchor={shape.anchor ?? 'start'}
      >
        {shape.text}
      </Text>
    );
  }
  const style = resolveShapeStyle(shape, colors, gradientId);
  switch (shape.kind) {
    case 'path':
      return <Path key={key} d={shape.d} {...style} />;
    case 'rect':
      return (
        <Rect
          key={key}
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          rx={shape.radius}
          {...style}
        />
      );
    case 'circle':
      return <Circle key={key} cx={shape.x} cy={shape.y} r={shape.radius} {...style} />;
    case 'line':
      return <Line key={key} x1={shape.x1} y1={shape.y1} x2={shape.x2} y2={shape.y2} {...style} />;
  }
}

/** Shows `drawing` at `scale` times its own size. */
export function DrawingView({ drawing, scale = 1 }: { drawing: Drawing; scale?: number }): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const { width, height } = drawing;
  return (
    <View accessible role="img" aria-label={drawing.description}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.hotMetalBright} />
            <Stop offset="1" stopColor={colors.hotMetal} />
          </LinearGradient>
        </Defs>
        <G strokeLinecap="round" strokeLinejoin="round">
          {drawing.shapes.map((shape, index) => renderShape(shape, index, colors, gradientId))}
        </G>
      </Svg>
    </View>
  );
}

interface ChartSize {
  /** The width at which to lay out the drawing. */
  width: number;
  scale: number;
  measureWidth: (event: LayoutChangeEvent) => void;
}

/**
 * Returns the size of a drawing that fills its container, which is assumed to be a card until measured.
 * With large system text it is laid out narrower and enlarged, so that its labels grow too.
 */
export function useChartSize(): ChartSize {
  const containerWidth = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || containerWidth - CARD_INSET;
  const scale = Math.max(1, Math.min(fontScale, width / MIN_LAYOUT_WIDTH));
  return {
    width: width / scale,
    scale,
    measureWidth: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}

/** Lays out a drawing at the width of its container. */
export function Chart({ buildDrawing }: { buildDrawing: (width: number) => Drawing }): ReactElement {
  const { width, scale, measureWidth } = useChartSize();
  return (
    <View onLayout={measureWidth}>
      <DrawingView drawing={buildDrawing(width)} scale={scale} />
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Chart } from '@/components/charts/DrawingView';
import { buildTuyereDrawing, findTuyereAt } from '@/lib/features/operations/tuyeres/buildTuyereDrawing';
import type { TuyereState } from '@/lib/features/operations/tuyeres/evaluateTuyeres';

interface TuyerePlanViewProps {
  tuyeres: readonly TuyereState[];
  onSelect: (tuyereNo: number) => void;
}

/** A tap selects the nearest tuyere. Screen readers and gloved hands use the grid of buttons instead. */
export function TuyerePlanView({ tuyeres, onSelect }: TuyerePlanViewProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [pressedTuyereNo, setPressedTuyereNo] = useState<number | null>(null);

  function locatePress({ nativeEvent }: GestureResponderEvent): void {
    setPressedTuyereNo(
      findTuyereAt({ x: nativeEvent.locationX, y: nativeEvent.locationY }, tuyeres.length, width),
    );
  }

  return (
    <View>
      <Chart buildDrawing={(drawingWidth) => buildTuyereDrawing(tuyeres, drawingWidth)} />
      <Pressable
        testID="tuyere-plan-view"
        accessible={false}
        focusable={false}
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onPressIn={locatePress}
        onPress={() => pressedTuyereNo && onSelect(pressedTuyereNo)}
      />
    </View>
  );
}

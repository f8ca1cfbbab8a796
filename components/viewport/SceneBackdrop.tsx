import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { SCENE_COLORS } from '@/lib/scenes/sceneColors';

export function SceneBackdrop(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="48%" cy="48%" r="70%">
            <Stop offset="0" stopColor={SCENE_COLORS.backdropCenter} />
            <Stop offset="1" stopColor={SCENE_COLORS.backdropEdge} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type ColorName, type Tone } from '@/lib/display/tokens';
import { useColors } from './theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: the package root bundles every icon. */
  icon: LucideIcon;
  size?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
}: IconProps & { color?: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, size = 40, tone = 'neutral' }: IconProps & { tone?: Tone }): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

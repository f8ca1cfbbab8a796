import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { useColors } from '@/components/ui/theme';
import { RADIUS, TONE_COLORS, type Tone } from '@/lib/display/tokens';

const BADGE_SIZE = 28;

/** A circle that shows `icon`, or `text` when there is none. It is hidden from screen readers. */
export function RoundBadge({
  text,
  icon,
  tone,
}: {
  text: string;
  icon?: LucideIcon;
  tone: Tone;
}): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column aria-hidden style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon icon={icon} size={18} color={foreground} />
      ) : (
        <AppText variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

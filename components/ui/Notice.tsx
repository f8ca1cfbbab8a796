import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Advice } from '@/lib/display/figures';
import { attachUnitSigns } from '@/lib/display/formatNumber';
import { RADIUS, SPACING, TONE_COLORS } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { TextButton, type Action } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { STATUS_ICONS } from './StatusChip';
import { useColors } from './theme';

interface NoticeProps extends Advice {
  title?: string;
  icon?: LucideIcon;
  action?: Action;
}

/** A tinted message: advice, a warning or an error. */
export function Notice({ tone, text, title, icon, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row justify="flex-end" shouldWrap style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row gap="md" align="flex-start" style={styles.message}>
        <Icon icon={icon ?? STATUS_ICONS[tone] ?? Info} color={foreground} />
        <Column shouldFill>
          {title ? (
            <AppText variant="button" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText color={foreground} style={styles.text}>
            {attachUnitSigns(text)}
          </AppText>
        </Column>
      </Row>
      {action && <TextButton {...action} color={foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { columnGap: SPACING.md, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 220, paddingVertical: SPACING.md },
  text: { fontSize: 14, lineHeight: 20 },
});

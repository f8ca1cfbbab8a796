import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';

interface StepLinkProps {
  icon: LucideIcon;
  title: string;
  /** Such as a calculated quantity. */
  subtitle?: string;
  onPress: () => void;
}

/** A link under a step, to the plan that it names or to its correction. */
export function StepLink({ icon, title, subtitle, onPress }: StepLinkProps): ReactElement {
  const { background } = useColorStyles();
  return (
    <Touchable onPress={onPress} style={[styles.link, background.primarySurface]}>
      <Icon icon={icon} color="primary" />
      <Column shouldFill>
        <AppText variant="button" color="primary">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="primary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Icon icon={ChevronRight} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.large,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});

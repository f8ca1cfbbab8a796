import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Factory from 'lucide-react-native/icons/factory';
import Flame from 'lucide-react-native/icons/flame';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useIsTablet } from '@/components/ui/useIsTablet';
import { SPACING } from '@/lib/display/tokens';

const TABS: { routeName: string; label: string; icon: LucideIcon }[] = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'furnace', label: 'Furnace', icon: Flame },
  { routeName: 'plants', label: 'Plants', icon: Factory },
  { routeName: 'projects', label: 'Projects', icon: ChartGantt },
  { routeName: 'more', label: 'More', icon: Ellipsis },
];

export const RAIL_WIDTH = 84;

/** The tabs, as a bottom bar on a phone and as a side rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const isRail = useIsTablet();
  const tabs = TABS.flatMap((tab) =>
    state.routes.filter((route) => route.name === tab.routeName).map((route) => ({ ...tab, route })),
  );

  return (
    <View
      role="tablist"
      style={[
        isRail ? [styles.rail, { paddingTop: insets.top + SPACING.lg }] : styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {tabs.map(({ route, label, icon }) => {
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'primary' : 'textSecondary';

        function selectTab(): void {
          if (!isSelected) navigation.navigate(route.name);
          else if (route.name !== 'index') router.dismissTo(`/${route.name}`);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <Icon icon={icon} size={24} color={color} />
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: RAIL_WIDTH, borderRightWidth: 1 },
  tab: { alignItems: 'center', justifyContent: 'center' },
  barTab: { flex: 1, height: 58, gap: 1 },
  railTab: { height: 68, gap: SPACING.xs },
  label: { fontSize: 12 },
});

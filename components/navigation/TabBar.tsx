import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Factory from 'lucide-react-native/icons/factory';
import Flame from 'lucide-react-native/icons/flame';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

const TABS: { routeName: string; label: string; icon: LucideIcon }[] = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'furnace', label: 'Furnace', icon: Flame },
  { routeName: 'plants', label: 'Plants', icon: Factory },
  { routeName: 'projects', label: 'Projects', icon: ChartGantt },
  { routeName: 'more', label: 'More', icon: Ellipsis },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const tabs = TABS.flatMap((tab) =>
    state.routes.filter((route) => route.name === tab.routeName).map((route) => ({ ...tab, route })),
  );

  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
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
            style={styles.tab}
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
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { fontSize: 12 },
});

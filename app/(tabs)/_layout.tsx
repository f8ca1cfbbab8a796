import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { RAIL_WIDTH, TabBar } from '@/components/navigation/TabBar';
import { ContainerWidthContext, useContainerWidth } from '@/components/ui/useContainerWidth';
import { useIsTablet } from '@/components/ui/useIsTablet';

export default function TabsLayout(): ReactElement {
  const hasRail = useIsTablet();
  const width = useContainerWidth();
  return (
    <ContainerWidthContext value={hasRail ? width - RAIL_WIDTH : width}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </ContainerWidthContext>
  );
}

import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchButton } from '@/components/dashboard/tools/SearchButton';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AdBanner } from '@/components/system/premium/AdBanner';
import { UpdateBanner } from '@/components/system/update/UpdateBanner';
import { Button } from '@/components/ui/Button';
import { useColorStyles } from '@/components/ui/colorStyles';
import { useColumnCount } from '@/components/ui/ColumnGrid';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import { HomeContent } from './HomeContent';

const ACTION_PLANS_LABEL = 'Emergency action plans';

function openActionPlans(): void {
  router.navigate('/action-plans');
}

/** The emergency action plans never scroll away: they are in the header of a wide Home, and else at its foot. */
export function HomeScreen(): ReactElement {
  const { background, border } = useColorStyles();
  const query = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection, { isReadWhileCovered: true });
  const isWide = useColumnCount(2) > 1 && query.data?.records.length !== 0;
  return (
    <Screen
      title="Ironstave"
      isTabRoot
      isWide={isWide}
      isScrollable={false}
      actions={
        <>
          {isWide && (
            <Button label={ACTION_PLANS_LABEL} icon={Siren} variant="danger" onPress={openActionPlans} />
          )}
          <SearchButton />
        </>
      }
    >
      <ScreenScrollView>
        <UpdateBanner />
        <HomeContent query={query} />
        <AdBanner />
      </ScreenScrollView>
      {!isWide && (
        <View style={[styles.actionPlans, background.surface, border.border]}>
          <ListRow
            leading={<IconTile icon={Siren} tone="red" size={28} />}
            title={ACTION_PLANS_LABEL}
            onPress={openActionPlans}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actionPlans: { borderTopWidth: 1 },
});

import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';

/** The production `AdSlot`: the app's own banner for Premium. It makes no network request. */
export function PremiumAd(): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon={TrendingUp}
        iconTone="info"
        title="Plan your next blow-in"
        subtitle="With Ironstave Premium"
        trailing={<StatusChip tone="neutral" label="Ad" />}
        onPress={() => router.push('/premium')}
      />
    </ListCard>
  );
}

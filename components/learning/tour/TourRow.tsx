import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';

export function TourRow(): ReactElement {
  return (
    <ListRow
      icon={CirclePlay}
      iconTone="info"
      title="Guided 3D tour"
      subtitle="From ore to iron in three minutes"
      onPress={() => router.push('/tour')}
    />
  );
}

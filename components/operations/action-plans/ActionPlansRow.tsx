import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';

export function ActionPlansRow(): ReactElement {
  return (
    <ListRow
      icon={Siren}
      iconTone="red"
      title="Emergency action plans"
      subtitle="Hanging, water leak, power failure…"
      onPress={() => router.push('/action-plans')}
    />
  );
}

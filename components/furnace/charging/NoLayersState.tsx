import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import {
  CHARGING_FAILURE_MESSAGES,
  type ChargingFailure,
} from '@/lib/features/furnace/charging/evaluateCharging';

/** Says why a furnace has no layers, and opens the screen on which to correct it. */
export function NoLayersState({
  furnaceId,
  failure,
}: {
  furnaceId: string;
  failure: ChargingFailure;
}): ReactElement {
  const { title, text } = CHARGING_FAILURE_MESSAGES[failure];
  const isBurdenEmpty = failure === 'noCoke' || failure === 'noOre';
  return (
    <EmptyState icon={Layers} title={title} message={text}>
      <Button
        label={isBurdenEmpty ? 'Open the burden' : 'Open the charging matrix'}
        onPress={() => router.navigate(`/furnace/${furnaceId}/${isBurdenEmpty ? 'burden' : 'charging'}`)}
      />
    </EmptyState>
  );
}

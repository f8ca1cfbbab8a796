import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useChargingRecords, type ChargingRecords } from './useChargingRecords';

interface MatrixRouteProps {
  /** Heads the loading and error states. */
  title: string;
  screen: ComponentType<ChargingRecords>;
}

/** Loads the burden, matrix and targets of the route's `furnaceId` for `screen`. */
export function MatrixRoute({ title, screen: MatrixScreen }: MatrixRouteProps): ReactElement {
  const { furnaceId } = useLocalSearchParams<{ furnaceId: string }>();
  return (
    <QueryScreen title={title} query={useChargingRecords(furnaceId)}>
      {(records) => <MatrixScreen key={furnaceId} {...records} />}
    </QueryScreen>
  );
}

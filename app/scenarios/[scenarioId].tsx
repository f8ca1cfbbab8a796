import type { ReactElement } from 'react';
import { ScenarioScreen } from '@/components/furnace/interior/ScenarioScreen';
import { LiveInteriorScreen } from '@/components/operations/hearth/LiveInteriorScreen';

export default function ScenarioRoute(): ReactElement {
  return <ScenarioScreen Interior={LiveInteriorScreen} />;
}

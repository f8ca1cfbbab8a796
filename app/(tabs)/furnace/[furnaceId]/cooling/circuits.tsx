import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { CircuitSetupScreen } from '@/components/operations/cooling/CircuitSetupScreen';

export default function CircuitSetupRoute(): ReactElement {
  return <FurnaceRoute title="Circuits and limits" screen={CircuitSetupScreen} />;
}

import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { CorrectedThermalScreen } from '@/components/operations/corrections/CorrectedThermalScreen';

export default function ThermalStateRoute(): ReactElement {
  return <FurnaceRoute title="Thermal state" screen={CorrectedThermalScreen} />;
}

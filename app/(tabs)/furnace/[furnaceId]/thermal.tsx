import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { ThermalStateScreen } from '@/components/operations/analyses/ThermalStateScreen';

export default function ThermalStateRoute(): ReactElement {
  return <FurnaceRoute title="Thermal state" screen={ThermalStateScreen} />;
}

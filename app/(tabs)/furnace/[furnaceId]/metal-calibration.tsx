import type { ReactElement } from 'react';
import { MetalCalibrationScreen } from '@/components/furnace/burden/MetalCalibrationScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function MetalCalibrationRoute(): ReactElement {
  return <FurnaceRoute title="Calibrate the hot metal" screen={MetalCalibrationScreen} />;
}

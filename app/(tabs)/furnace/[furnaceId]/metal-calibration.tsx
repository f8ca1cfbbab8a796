import type { ReactElement } from 'react';
import { MetalCalibrationScreen } from '@/components/furnace/burden/MetalCalibrationScreen';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { MetalFillRow } from '@/components/operations/measurements/CalculatorFillRows';

function MetalCalibrationContent(props: FurnaceProps): ReactElement {
  return <MetalCalibrationScreen {...props} logRow={<MetalFillRow {...props} />} />;
}

export default function MetalCalibrationRoute(): ReactElement {
  return <FurnaceRoute title="Calibrate the hot metal" screen={MetalCalibrationContent} />;
}

import type { ReactElement } from 'react';
import { CalibrationScreen } from '@/components/furnace/periods/CalibrationScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function CalibrationRoute(): ReactElement {
  return <FurnaceRoute title="Calibration" screen={CalibrationScreen} />;
}

import type { ReactElement } from 'react';
import { CalibrationScreen } from '@/components/blast/CalibrationScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function CalibrationRoute(): ReactElement {
  return <FurnaceRoute title="Calibration" screen={CalibrationScreen} />;
}

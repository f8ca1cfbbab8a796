import type { ReactElement } from 'react';
import { CalibrationScreen } from '@/components/furnace/periods/CalibrationScreen';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { CalibrationFillRow } from '@/components/operations/measurements/CalculatorFillRows';

function CalibrationContent(props: FurnaceProps): ReactElement {
  return <CalibrationScreen {...props} logRow={<CalibrationFillRow {...props} />} />;
}

export default function CalibrationRoute(): ReactElement {
  return <FurnaceRoute title="Calibration" screen={CalibrationContent} />;
}

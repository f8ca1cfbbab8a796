import { roundToDecimals } from '@/lib/core/arithmetic';
import { classifyValue } from '@/lib/core/status';
import type { Figure, StatusLabel } from '@/lib/display/figures';
import { describeValue, formatQuantity } from '@/lib/display/formatNumber';
import {
  calculateMaxBlastPressure,
  calculateTankHoldUpTime,
  TANK_TIME_BAND_MIN,
} from '@/lib/engine/operations/cooling/emergencyTank';
import type { CoolingSettings } from '@/lib/storage/tables/operations/coolingSetup';

export interface TankEvaluation {
  /** The hold-up time, or null until the volume and the flow are entered. */
  holdUp: { minutes: number; statusLabel: StatusLabel; text: string } | null;
  maxBlastKpa: number | null;
}

const LABELS = { green: 'Enough', amber: 'Short', red: 'Too short' };

export function evaluateTank({
  inputs: { tankVolumeM3, emergencyFlowM3h, tankHeightM },
}: CoolingSettings): TankEvaluation {
  const maxBlastKpa = tankHeightM === null ? null : Math.floor(calculateMaxBlastPressure(tankHeightM));
  if (tankVolumeM3 === null || emergencyFlowM3h === null) return { holdUp: null, maxBlastKpa };
  const minutes = Math.floor(roundToDecimals(calculateTankHoldUpTime(tankVolumeM3, emergencyFlowM3h), 6));
  const { status } = classifyValue(minutes, 0, TANK_TIME_BAND_MIN);
  const fact = `With every pump stopped, the tank lasts ${formatQuantity(minutes, 0, 'min')}.`;
  const remedy = `That is under ${formatQuantity(TANK_TIME_BAND_MIN.greenMin, 0, 'min')}: the blast must be off before it runs dry.`;
  const text = status === 'green' ? fact : `${fact} ${remedy}`;
  return { holdUp: { minutes, statusLabel: { tone: status, label: LABELS[status] }, text }, maxBlastKpa };
}

export function listTankFigures({ holdUp, maxBlastKpa }: TankEvaluation): Figure[] {
  return [
    { label: 'Tank lasts', ...describeValue(holdUp?.minutes ?? null, 0, 'min'), status: holdUp?.statusLabel },
    {
      label: 'Highest blast pressure',
      ...describeValue(maxBlastKpa, 0, 'kPa gauge'),
      note: 'Less pipe friction',
    },
  ];
}

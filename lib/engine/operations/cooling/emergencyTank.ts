import { MINUTES_PER_HOUR } from '@/lib/core/constants';

const WATER_KPA_PER_M = 9.81;
const MIN_WATER_OVERPRESSURE_KPA = 50;
export const TANK_TIME_BAND_MIN = { greenMin: 30, amberMin: 10 };

/**
 * Returns the minutes for which the tank alone supplies `emergencyFlowM3h`. Pumps get no credit.
 * Time = volume ÷ flow. Evidence level: derived.
 */
export function calculateTankHoldUpTime(usableVolumeM3: number, emergencyFlowM3h: number): number {
  return (MINUTES_PER_HOUR * usableVolumeM3) / emergencyFlowM3h;
}

/** Returns the highest blast pressure in kPa gauge on tank water from `heightM` above the tuyeres, before pipe friction. */
export function calculateMaxBlastPressure(heightM: number): number {
  return Math.max(0, WATER_KPA_PER_M * heightM - MIN_WATER_OVERPRESSURE_KPA);
}

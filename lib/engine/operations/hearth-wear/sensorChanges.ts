import { MS_PER_DAY } from '@/lib/core/constants';
import type { ReadingFault, WearReading } from './analyzeWearReading';
import { FAULT_WINDOW_MS, findWindowStart } from './wearHistory';

export type SensorKey = 'hotC' | 'coldC';
export type SensorFault = ReadingFault | 'jump' | 'unchanged';

const JUMP_C = 50;
/** Readings that are further apart show a drift, and not a jump. */
const MAX_JUMP_INTERVAL_MS = 2 * MS_PER_DAY;

/** Returns the usable temperatures of one sensor in the fault window that ends at `readings[endIndex]`. */
function listWindowSamples(
  readings: readonly WearReading[],
  endIndex: number,
  key: SensorKey,
): { atMs: number; temperatureC: number }[] {
  return readings.slice(findWindowStart(readings, endIndex), endIndex + 1).flatMap((reading) => {
    const temperatureC = reading[key];
    return temperatureC !== null && temperatureC > reading.waterC ? { atMs: reading.atMs, temperatureC } : [];
  });
}

/**
 * Returns the faults that the last three days of a sensor show.
 * Evidence level: practice.
 */
export function listSensorFaults(
  readings: readonly WearReading[],
  endIndex: number,
  key: SensorKey,
): SensorFault[] {
  const samples = listWindowSamples(readings, endIndex, key);
  if (samples.length < 2) return [];
  const hasJump = samples
    .slice(1)
    .some(
      ({ atMs, temperatureC }, index) =>
        atMs - samples[index].atMs <= MAX_JUMP_INTERVAL_MS &&
        Math.abs(temperatureC - samples[index].temperatureC) >= JUMP_C,
    );
  if (hasJump) return ['jump'];
  const isLasting = samples[samples.length - 1].atMs - samples[0].atMs >= FAULT_WINDOW_MS;
  return isLasting && samples.every(({ temperatureC }) => temperatureC === samples[0].temperatureC)
    ? ['unchanged']
    : [];
}

/**
 * Returns the greatest rise in °C per day that ends at `readings[endIndex]`, or 0. Daily readings are not
 * exactly a day apart, so the rise from the previous reading is divided by whole days only.
 */
export function calculateDailyRise(
  readings: readonly WearReading[],
  endIndex: number,
  key: SensorKey,
): number {
  const samples = listWindowSamples(readings, endIndex, key);
  const last = samples.pop();
  if (last?.atMs !== readings[endIndex].atMs) return 0;
  const rises = samples.map(({ atMs, temperatureC }, index) => {
    const dayCount = (last.atMs - atMs) / MS_PER_DAY;
    return (
      (last.temperatureC - temperatureC) /
      Math.max(1, index === samples.length - 1 ? Math.floor(dayCount) : dayCount)
    );
  });
  return Math.max(0, ...rises);
}

import { MS_PER_MINUTE } from '@/lib/core/constants';
import { formatAge } from '@/lib/display/clockTime';
import type { Advice, Figure, StatusLabel } from '@/lib/display/figures';
import { formatValue } from '@/lib/display/formatNumber';
import { describeClassification } from '@/lib/display/rangeCheck';
import { getUnitLabel } from '@/lib/display/units';
import { getFindingsStatus, sortBySeverity } from '@/lib/features/planners/common/planSteps';
import { GAS_READING_KEYS, type BlowDownPlan, type GasReadingKey } from '@/lib/storage/tables/planners/plans';
import { GAS_READING_INPUTS } from './blowDownInputs';
import {
  classifyMeasurement,
  findLatestMeasurement,
  GAS_LABELS,
  listGasAdvice,
  type GasBands,
} from './gasLimits';

/** Evidence level: assumption. */
const MAX_READING_AGE_MIN = 30;
const ANALYSER_KEYS: GasReadingKey[] = ['hydrogenPct', 'oxygenPct'];

/** A time after `nowMs` means that the device clock was set back, so the age is unknown. */
function isStale(measuredAt: string, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(measuredAt);
  return ageMs < 0 || ageMs > MAX_READING_AGE_MIN * MS_PER_MINUTE;
}

function describeCurrentMeasurement(
  { gasReadings, lostSystems }: BlowDownPlan,
  key: GasReadingKey,
  bands: GasBands,
  nowMs: number,
): Pick<Figure, 'value' | 'note' | 'status'> {
  const latest = findLatestMeasurement(gasReadings, key);
  const { decimals, unit } = GAS_READING_INPUTS[key];
  const value = formatValue(latest && latest.value, decimals, unit);
  if (!latest) return { value, note: 'No reading' };

  const describeStatus = (): StatusLabel => {
    const status = describeClassification(classifyMeasurement(key, latest.value, bands));
    if (status.tone !== 'green') return status;
    if (lostSystems.includes('analyser') && ANALYSER_KEYS.includes(key))
      return { tone: 'red', label: 'Unknown' };
    return isStale(latest.at, nowMs) ? { tone: 'amber', label: 'Too old' } : status;
  };
  return { value, note: formatAge(latest.at, nowMs), status: describeStatus() };
}

/** Returns the latest measurement of each quantity. None is green once it is stale or its analyser is lost. */
export function listGasFigures(plan: BlowDownPlan, bands: GasBands, nowMs: number): Figure[] {
  return GAS_READING_KEYS.map((key) => ({
    ...describeCurrentMeasurement(plan, key, bands, nowMs),
    label: GAS_LABELS[key],
    unit: getUnitLabel(GAS_READING_INPUTS[key].unit),
  }));
}

/** Once the log has a reading, names the quantities whose measurement is stale or missing. */
function listStaleGasAdvice({ gasReadings }: BlowDownPlan, nowMs: number): Advice[] {
  const staleLabels = GAS_READING_KEYS.filter((key) => {
    const latest = findLatestMeasurement(gasReadings, key);
    return !latest || isStale(latest.at, nowMs);
  }).map((key) => GAS_LABELS[key]);
  if (gasReadings.length === 0 || staleLabels.length === 0) return [];
  const text = `${staleLabels.join(', ')}: no reading in the last ${MAX_READING_AGE_MIN} minutes. Take one now.`;
  return [{ tone: 'amber', text }];
}

/** Returns the advice on the latest readings, red first. A finished plan needs no new reading. */
export function listCurrentGasAdvice(plan: BlowDownPlan, bands: GasBands, nowMs: number): Advice[] {
  const staleAdvice = plan.state === 'done' ? [] : listStaleGasAdvice(plan, nowMs);
  return sortBySeverity([...listGasAdvice(plan, bands), ...staleAdvice]);
}

/** Returns the label that replaces the plan's state while `gasAdvice` needs attention, or null. */
export function describeGasAlert(gasAdvice: readonly Advice[]): StatusLabel | null {
  const tone = getFindingsStatus(gasAdvice);
  return tone === 'green' ? null : { tone, label: tone === 'red' ? 'Gas alarm' : 'Check gas' };
}

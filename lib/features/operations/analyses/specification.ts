import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { classifyValue, type Classification } from '@/lib/core/status';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { formatQuantity, formatRange } from '@/lib/display/formatNumber';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { SqlConnection } from '@/lib/storage/database';
import { readFurnaceRecord, saveRecord } from '@/lib/storage/records';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { SampleKey } from '@/lib/storage/tables/operations/castSamples';
import {
  LOG_SETTINGS_TABLE,
  type LogSettings,
  type Specification,
} from '@/lib/storage/tables/operations/logSettings';
import type { SampleMeans } from './loggedCasts';
import { SAMPLE_INPUTS, SPECIFICATION_INPUTS } from './sampleInputs';

type LimitKey = keyof Specification;

/** The values that have limits, in the order of a report. */
const LIMIT_KEYS: Partial<Record<SampleKey, { min?: LimitKey; max: LimitKey }>> = {
  temperatureC: { min: 'temperatureMinC', max: 'temperatureMaxC' },
  siPct: { min: 'siMinPct', max: 'siMaxPct' },
  sPct: { max: 'sMaxPct' },
  mnPct: { min: 'mnMinPct', max: 'mnMaxPct' },
  pPct: { max: 'pMaxPct' },
  tiPct: { max: 'tiMaxPct' },
};
const JUDGED_KEYS = getKeys(LIMIT_KEYS);

/** The values that every cast is expected to have. */
export const USUAL_KEYS = ['temperatureC', 'siPct', 'sPct'] as const;

export const SPECIFICATION_DEFAULTS = buildRecord(getKeys(SPECIFICATION_INPUTS), (key) =>
  Number(SPECIFICATION_INPUTS[key].defaultValue),
);

/** A furnace's specification over time. */
export interface SpecificationHistory {
  current: Specification;
  earlier: NonNullable<LogSettings['earlierSpecifications']>;
  redTemperatureC: number;
}

export function resolveSpecification({ burden }: FurnaceBurden, settings: LogSettings): SpecificationHistory {
  const { redTemperatureC, ...limits } = resolveInputs(settings.inputs, SPECIFICATION_DEFAULTS);
  return {
    current: { ...limits, sMaxPct: 0.05, pMaxPct: null, mnMinPct: null, mnMaxPct: null, tiMaxPct: null },
    earlier: settings.earlierSpecifications ?? [],
    redTemperatureC,
  };
}

export async function readSpecification(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
): Promise<SpecificationHistory> {
  return resolveSpecification(
    furnaceBurden,
    await readFurnaceRecord(connection, LOG_SETTINGS_TABLE, furnaceBurden.furnace.id),
  );
}

export function getSpecificationAt({ current, earlier }: SpecificationHistory, atMs: number): Specification {
  return earlier.find(({ until }) => atMs < Date.parse(until))?.limits ?? current;
}

export function getLimits(
  key: SampleKey,
  specification: Specification,
): { min: number | null; max: number | null } {
  const limitKeys = LIMIT_KEYS[key];
  return {
    min: limitKeys?.min ? specification[limitKeys.min] : null,
    max: limitKeys ? specification[limitKeys.max] : null,
  };
}

/** Returns where `value`, as it is displayed, lies against its limits. Both limits are inside. */
export function judgeValue(
  key: SampleKey,
  value: number,
  specification: Specification,
): Classification['position'] {
  const { min, max } = getLimits(key, specification);
  if (value >= (min ?? value) && value <= (max ?? value)) return 'within';
  const { decimals } = SAMPLE_INPUTS[key];
  // A limit that was typed in another unit is rounded like the value, so that a value equal to it is inside.
  const [greenMin, greenMax] = [min, max].map((limit) =>
    limit === null ? undefined : roundToDecimals(limit, decimals),
  );
  return classifyValue(value, decimals, { greenMin, greenMax }).position;
}

/** Returns the keys of those of `values` that are outside `specification`. */
export function listOffSpecificationKeys(values: SampleMeans, specification: Specification): SampleKey[] {
  return JUDGED_KEYS.filter((key) => {
    const value = values[key];
    return value !== undefined && judgeValue(key, value, specification) !== 'within';
  });
}

/** Returns "0.30–0.70 %" or "up to 0.050 %", or null for a value without limits. */
export function formatLimits(key: SampleKey, specification: Specification): string | null {
  const { min, max } = getLimits(key, specification);
  const { decimals, unit } = SAMPLE_INPUTS[key];
  if (max === null) return min === null ? null : `from ${formatQuantity(min, decimals, unit)}`;
  return min ? formatRange(min, max, decimals, unit) : `up to ${formatQuantity(max, decimals, unit)}`;
}

/** Returns a text such as "Temperature 1,470–1,520 °C, Si 0.30–0.70 %". */
export function describeSpecification(
  specification: Specification,
  keys: readonly SampleKey[] = JUDGED_KEYS,
): string {
  return keys
    .flatMap((key) => {
      const limits = formatLimits(key, specification);
      return limits === null ? [] : `${SAMPLE_INPUTS[key].label} ${limits}`;
    })
    .join(', ');
}

export type SpecificationValues = InputValues<keyof typeof SPECIFICATION_INPUTS>;

export function getSpecificationValues(
  _furnaceBurden: FurnaceBurden,
  settings: LogSettings,
): SpecificationValues {
  return settings.inputs;
}

export function isSpecificationTypical(furnaceBurden: FurnaceBurden, settings: LogSettings): boolean {
  const values = getSpecificationValues(furnaceBurden, settings);
  return (
    !settings.earlierSpecifications?.length &&
    getKeys(SPECIFICATION_INPUTS).every((key) => values[key] === null)
  );
}

/** Applies `changes` to the casts from now on, or with `isCorrection` to every past cast as well. */
export async function saveSpecification(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  changes: Partial<SpecificationValues>,
  isCorrection: boolean,
): Promise<void> {
  const settings = await readFurnaceRecord(connection, LOG_SETTINGS_TABLE, furnaceBurden.furnace.id);
  const { current, earlier } = resolveSpecification(furnaceBurden, settings);
  const earlierSpecifications = isCorrection
    ? null
    : [...earlier, { until: toIsoString(floorToMinute(Date.now())), limits: current }];
  await saveRecord(connection, LOG_SETTINGS_TABLE, {
    ...settings,
    inputs: { ...settings.inputs, ...changes },
    earlierSpecifications,
  });
}

/** Returns the message for limits that contradict each other, or null. */
export function findSpecificationConflict(inputs: SpecificationValues): string | null {
  const limits = resolveInputs(inputs, SPECIFICATION_DEFAULTS);
  if (limits.siMinPct >= limits.siMaxPct) return 'The lowest Si must be below the highest.';
  if (limits.temperatureMinC >= limits.temperatureMaxC)
    return 'The lowest temperature must be below the highest.';
  return limits.redTemperatureC > limits.temperatureMinC
    ? 'The red limit must not be above the lowest temperature.'
    : null;
}

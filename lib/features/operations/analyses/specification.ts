import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { classifyValue, type Classification } from '@/lib/core/status';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { formatQuantity, formatRange } from '@/lib/display/formatNumber';
import {
  findMinorBandConflict,
  getMinorBandDefaults,
  MINOR_BAND_INPUTS,
  resolveMinorBands,
} from '@/lib/features/furnace/burden/minorBandInputs';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { SqlConnection } from '@/lib/storage/database';
import { readFurnaceRecord, saveRecord, updateRecord } from '@/lib/storage/records';
import { BURDENS_TABLE, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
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

/** The limits that the burden's Hot metal card uses too. They are stored with the burden. */
const SHARED_LIMIT_KEYS = ['sGreenMax', 'pGreenMax', 'mnGreenMin', 'mnGreenMax', 'tiGreenMax'] as const;

export const SPECIFICATION_FIELDS = {
  ...SPECIFICATION_INPUTS,
  ...buildRecord(SHARED_LIMIT_KEYS, (key) => MINOR_BAND_INPUTS[key]),
};

export type SpecificationValues = InputValues<keyof typeof SPECIFICATION_FIELDS>;

/** A charcoal furnace taps at about 1,400 °C, against 1,490 °C with coke. Evidence level: practice. */
const CHARCOAL_OFFSET_C = -90;

export function getSpecificationDefaults(
  furnaceBurden: FurnaceBurden,
): Record<keyof SpecificationValues, number> {
  const offsetC = furnaceBurden.furnace.kind === 'charcoal' ? CHARCOAL_OFFSET_C : 0;
  const bandDefaults = getMinorBandDefaults(furnaceBurden);
  return {
    ...buildRecord(getKeys(SPECIFICATION_INPUTS), (key) => {
      const { defaultValue, unit } = SPECIFICATION_INPUTS[key];
      return Number(defaultValue) + (unit === '°C' ? offsetC : 0);
    }),
    ...buildRecord(SHARED_LIMIT_KEYS, (key) => bandDefaults[key]),
  };
}

/** A furnace's specification over time. */
export interface SpecificationHistory {
  current: Specification;
  earlier: NonNullable<LogSettings['earlierSpecifications']>;
  redTemperatureC: number;
}

export function resolveSpecification(
  furnaceBurden: FurnaceBurden,
  settings: LogSettings,
): SpecificationHistory {
  const { redTemperatureC, sGreenMax, pGreenMax, mnGreenMin, mnGreenMax, tiGreenMax, ...limits } =
    resolveInputs(getSpecificationValues(furnaceBurden, settings), getSpecificationDefaults(furnaceBurden));
  return {
    current: {
      ...limits,
      sMaxPct: sGreenMax,
      pMaxPct: pGreenMax,
      mnMinPct: mnGreenMin,
      mnMaxPct: mnGreenMax,
      tiMaxPct: tiGreenMax,
    },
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

export function getSpecificationValues(
  { burden }: FurnaceBurden,
  settings: LogSettings,
): SpecificationValues {
  return { ...burden.bands, ...settings.inputs };
}

export function isSpecificationTypical(furnaceBurden: FurnaceBurden, settings: LogSettings): boolean {
  const values = getSpecificationValues(furnaceBurden, settings);
  return (
    !settings.earlierSpecifications?.length &&
    getKeys(SPECIFICATION_FIELDS).every((key) => values[key] === null)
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
  // Each schema keeps its own keys of `changes`.
  await updateRecord(connection, BURDENS_TABLE, settings.furnaceId, (burden) => ({
    ...burden,
    bands: { ...burden.bands, ...changes },
  }));
}

/** Returns the message for limits that contradict each other, or null. */
export function findSpecificationConflict(
  furnaceBurden: FurnaceBurden,
  values: SpecificationValues,
): string | null {
  const limits = resolveInputs(values, getSpecificationDefaults(furnaceBurden));
  if (limits.siMinPct >= limits.siMaxPct) return 'The lowest Si must be below the highest.';
  if (limits.temperatureMinC >= limits.temperatureMaxC)
    return 'The lowest temperature must be below the highest.';
  if (limits.redTemperatureC > limits.temperatureMinC)
    return 'The red limit must not be above the lowest temperature.';
  const { furnace, burden } = furnaceBurden;
  return findMinorBandConflict(
    resolveMinorBands({ furnace, burden: { ...burden, bands: { ...burden.bands, ...values } } }),
  );
}

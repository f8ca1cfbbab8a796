import { roundToDecimals } from '@/lib/core/arithmetic';
import { classifyValue, type Band, type Classification } from '@/lib/core/status';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice, StatusLabel, TableData } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { BAG_FILTER_MAX_TEMP_C } from '@/lib/engine/planners/blow-down/simulateDescent';
import planDefaults from '@/lib/features/planners/common/planDefaults.json';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import {
  GAS_READING_KEYS,
  type BlowDownPlan,
  type GasReading,
  type GasReadingKey,
} from '@/lib/storage/tables/planners/plans';
import { GAS_READING_INPUTS } from './blowDownInputs';

export interface GasBands extends Record<GasReadingKey, Band> {
  /** The top temperature that the gas cleaning takes. Unbounded without a bag filter. */
  filterTemperatureC: Band;
}

export const GAS_LABELS: Record<GasReadingKey, string> = {
  hydrogenPct: 'H₂',
  oxygenPct: 'O₂',
  topTempC: 'Top',
};
export const SAFETY_SYSTEM_LABELS = { analyser: 'Gas analyser', purge: 'Purge', spray: 'Top spray' };

// Evidence level of every limit: practice.
export const HYDROGEN_VENT_PCT = 12;
const HYDROGEN_STOP_PCT = 15;
export const OXYGEN_STOP_PCT = 1;
const TOP_TEMP_BANDS = {
  bellless: { amberMin: 200, greenMin: 300, greenMax: 350, amberMax: 400 },
  bell: { amberMin: 200, greenMin: 350, greenMax: 450, amberMax: 500 },
};

const CONTROLLED_STOP =
  'shut the sprays, open the bleeders, isolate from the network, purge and make a controlled stop';
const RESPONSES = {
  hydrogenWarning: 'Check for leaks, check the sprays, and leave the gas network by plant procedure.',
  hydrogenVent: 'Vent the gas, and cut spray and blast together.',
  hydrogenStop: `Now ${CONTROLLED_STOP}.`,
  oxygenWarning:
    'This is an explosion warning, not a sign of completion. Confirm it, raise the purge and reduce the blast.',
  oxygenStop: `If it is confirmed, ${CONTROLLED_STOP}.`,
  topHigh: `Reduce the blast. Raise the spray only while H₂ is below ${HYDROGEN_VENT_PCT}\u00A0% and O₂ below ${OXYGEN_STOP_PCT}\u00A0%.`,
  topHighWithoutSpray: 'Reduce the blast. Do not add spray.',
  topLow: 'Reduce the spray.',
  topTooLow: 'Water is reaching the bed if the sprays are on: cut them now.',
  systemLost: `Reduce the blast. Unless it returns at once, ${CONTROLLED_STOP}.`,
};

/** Returns a band in which a displayed value of `warningPct` is amber and one of `redPct` is red. */
function createLimitBand(key: GasReadingKey, warningPct: number, redPct: number): Band {
  const halfDigit = 0.5 * 10 ** -GAS_READING_INPUTS[key].decimals;
  return { greenMax: warningPct - halfDigit, amberMax: redPct - halfDigit };
}

export const DEFAULT_GAS_WARNINGS = {
  hydrogenWarningPct: planDefaults.blowDown.hydrogenWarningPct,
  oxygenWarningPct: planDefaults.blowDown.oxygenWarningPct,
};

function resolveGasWarnings(plan: BlowDownPlan): typeof DEFAULT_GAS_WARNINGS {
  return resolveInputs(plan.inputs, DEFAULT_GAS_WARNINGS);
}

/** A full furnace is not sprayed and has a cool top, so its top temperature has no lower limit. */
export function getGasBands(plan: BlowDownPlan, topType: Furnace['topType']): GasBands {
  const { hydrogenWarningPct, oxygenWarningPct } = resolveGasWarnings(plan);
  const { greenMax, amberMax } = TOP_TEMP_BANDS[topType];
  return {
    hydrogenPct: createLimitBand('hydrogenPct', hydrogenWarningPct, HYDROGEN_VENT_PCT),
    oxygenPct: createLimitBand('oxygenPct', oxygenWarningPct, OXYGEN_STOP_PCT),
    topTempC: selectStrategy(plan).method === 'descent' ? TOP_TEMP_BANDS[topType] : { greenMax, amberMax },
    filterTemperatureC: plan.options.hasBagFilter ? { greenMax: BAG_FILTER_MAX_TEMP_C } : {},
  };
}

/** A top temperature is green only when it suits both the furnace top and the gas cleaning. */
export function classifyMeasurement(key: GasReadingKey, value: number, bands: GasBands): Classification {
  const { decimals } = GAS_READING_INPUTS[key];
  const classification = classifyValue(value, decimals, bands[key]);
  const isGreenTop = key === 'topTempC' && classification.status === 'green';
  return isGreenTop ? classifyValue(value, decimals, bands.filterTemperatureC) : classification;
}

/** Returns a label such as "H₂ 6.4 %" in the color of its status, or null when `reading` omits `key`. */
export function describeMeasurement(
  reading: GasReading,
  key: GasReadingKey,
  bands: GasBands,
): StatusLabel | null {
  const value = reading[key];
  if (value === null) return null;
  const { decimals, unit } = GAS_READING_INPUTS[key];
  return {
    tone: classifyMeasurement(key, value, bands).status,
    label: `${GAS_LABELS[key]} ${formatQuantity(value, decimals, unit)}`,
  };
}

/**
 * Returns `readings`, the latest first. Of two with the same time, the one entered later comes first.
 * A reading cannot have been taken after a later one was entered: its time says so only when the clock
 * was set back in between.
 */
export function sortReadings(readings: readonly GasReading[]): GasReading[] {
  let earliestEntryMs = Infinity;
  return [...readings]
    .reverse()
    .map((reading) => {
      if (reading.enteredAt) earliestEntryMs = Math.min(earliestEntryMs, Date.parse(reading.enteredAt));
      return { reading, timeMs: Math.min(Date.parse(reading.at), earliestEntryMs) };
    })
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ reading }) => reading);
}

/** A reading that omits `key` leaves the earlier measurement of it in force. */
export function findLatestMeasurement(
  readings: readonly GasReading[],
  key: GasReadingKey,
): { at: string; value: number } | null {
  for (const { at, [key]: value } of sortReadings(readings)) if (value !== null) return { at, value };
  return null;
}

function selectResponse(
  key: GasReadingKey,
  value: number,
  { status, position }: Classification,
  isSprayCut: boolean,
): string {
  switch (key) {
    case 'hydrogenPct':
      if (status === 'amber') return RESPONSES.hydrogenWarning;
      return roundToDecimals(value, 1) >= HYDROGEN_STOP_PCT ? RESPONSES.hydrogenStop : RESPONSES.hydrogenVent;
    case 'oxygenPct':
      return status === 'amber' ? RESPONSES.oxygenWarning : RESPONSES.oxygenStop;
    case 'topTempC':
      if (position === 'high') return isSprayCut ? RESPONSES.topHighWithoutSpray : RESPONSES.topHigh;
      return status === 'amber' ? RESPONSES.topLow : RESPONSES.topTooLow;
  }
}

/**
 * Returns the response to each lost system and to each latest measurement outside its green band. The
 * response to a lost system, H₂ or O₂ cuts the spray, and overrules that to a hot top.
 */
export function listGasAdvice({ gasReadings, lostSystems }: BlowDownPlan, bands: GasBands): Advice[] {
  const advice = lostSystems.map((system): Advice => ({
    tone: 'red',
    text: `${SAFETY_SYSTEM_LABELS[system]} lost. ${RESPONSES.systemLost}`,
  }));
  for (const key of GAS_READING_KEYS) {
    const value = findLatestMeasurement(gasReadings, key)?.value;
    if (value === undefined) continue;
    const { label, decimals, unit } = GAS_READING_INPUTS[key];
    const measurement = `${label} is ${formatQuantity(value, decimals, unit)}.`;
    const classification = classifyValue(value, decimals, bands[key]);
    // `GAS_READING_KEYS` lists the top temperature last.
    const isSprayCut = advice.some(({ tone }) => tone === 'red');
    if (classification.status !== 'green')
      advice.push({
        tone: classification.status,
        text: `${measurement} ${selectResponse(key, value, classification, isSprayCut)}`,
      });
    if (key === 'topTempC' && classifyValue(value, decimals, bands.filterTemperatureC).status !== 'green')
      advice.push({
        tone: 'amber',
        text: convertProse(
          `${measurement} The bag filter takes ${BAG_FILTER_MAX_TEMP_C} °C at most: cool the gas or keep the filter isolated.`,
        ),
      });
  }
  return advice;
}

export function buildLimitTable(plan: BlowDownPlan, { topTempC }: GasBands): TableData {
  const values = resolveGasWarnings(plan);
  const lowTopRows =
    topTempC.amberMin === undefined
      ? []
      : [[convertProse(`Top under ${topTempC.amberMin}\u00A0°C`), RESPONSES.topTooLow]];
  return {
    columns: [{ label: 'Limit' }, { label: 'Response', weight: 2.4 }],
    rows: [
      [`H₂ ${values.hydrogenWarningPct} %`, RESPONSES.hydrogenWarning],
      [`H₂ ${HYDROGEN_VENT_PCT} %`, RESPONSES.hydrogenVent],
      [`H₂ ${HYDROGEN_STOP_PCT} %`, RESPONSES.hydrogenStop],
      [`O₂ ${values.oxygenWarningPct} %`, RESPONSES.oxygenWarning],
      [`O₂ ${OXYGEN_STOP_PCT} %`, RESPONSES.oxygenStop],
      [
        convertProse(`Top over ${topTempC.greenMax}\u00A0°C`),
        convertProse(`${RESPONSES.topHigh} Never pass ${topTempC.amberMax}\u00A0°C.`),
      ],
      ...lowTopRows,
      ['Analyser, purge or spray lost', RESPONSES.systemLost],
    ],
  };
}

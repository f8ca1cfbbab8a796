import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { getDisplaySettings, type UnitChoices } from './displaySettings';
import {
  calculateScfPerNm3,
  METRIC_LABELS,
  QUANTITY_LABELS,
  UNIT_CONVERSIONS,
  UNIT_SYSTEMS,
  type ConvertibleUnit,
  type DisplayUnit,
  type FixedUnit,
  type QuantityId,
  type Unit,
  type UnitConversion,
  type UnitSystem,
} from './unitTable';

/** The text of a unit as the user sees it. A `ConvertibleUnit` becomes one only together with its value. */
export type UnitLabel = Exclude<FixedUnit, `tonne${string}`> | (string & { readonly brand: 'UnitLabel' });

/** Removes the binary rounding residue of a conversion. */
const SIGNIFICANT_DIGITS = 15;

export function findConversion(unit: Unit): UnitConversion | undefined {
  return (UNIT_CONVERSIONS as Partial<Record<Unit, UnitConversion>>)[unit];
}

export function getDisplayUnit(unit: Unit, choices: UnitChoices = getDisplaySettings()): DisplayUnit {
  const conversion = findConversion(unit);
  const chosen = conversion && (conversion[choices.systems[conversion.quantity] ?? 'si'] ?? conversion.si);
  if (!chosen) return { label: METRIC_LABELS[unit as FixedUnit] ?? unit, factor: 1 };
  if (!chosen.scfExponent) return chosen;
  return {
    label: `${chosen.label} (${choices.scfTemperatureF}\u00A0°F)`,
    factor: chosen.factor * calculateScfPerNm3(choices.scfTemperatureF) ** chosen.scfExponent,
  };
}

/** Marks `text` as a unit that is shown as it is: that of a user's file, or of a lesson's fixed figure. */
export function createUnitLabel(text: string): UnitLabel {
  return text as UnitLabel;
}

export function getUnitLabel(unit: Unit, choices?: UnitChoices): UnitLabel {
  return createUnitLabel(getDisplayUnit(unit, choices).label);
}

export function convertToDisplayUnit(storedValue: number, unit: Unit, choices?: UnitChoices): number {
  const { factor, offset = 0 } = getDisplayUnit(unit, choices);
  return storedValue * factor + offset;
}

export function convertToStoredUnit(displayedValue: number, unit: Unit, choices?: UnitChoices): number {
  const { factor, offset = 0 } = getDisplayUnit(unit, choices);
  return factor === 1
    ? displayedValue
    : Number(((displayedValue - offset) / factor).toPrecision(SIGNIFICANT_DIGITS));
}

/** Returns the decimals at which the displayed unit resolves about as much as the stored one does at `decimals`. */
export function getDisplayDecimals(decimals: number, unit: Unit, choices?: UnitChoices): number {
  return Math.max(0, decimals - Math.round(Math.log10(getDisplayUnit(unit, choices).factor) - 0.25));
}

export const MAX_ENTERED_DECIMALS = 6;

/** Returns an entered value in the displayed unit: as typed if it was typed in that unit, and otherwise rounded. */
export function convertEnteredValue(
  storedValue: number,
  decimals: number,
  unit: Unit,
  choices?: UnitChoices,
): number {
  if (getDisplayUnit(unit, choices).factor === 1) return storedValue;
  const value = convertToDisplayUnit(storedValue, unit, choices);
  const typedValue = roundToDecimals(value, MAX_ENTERED_DECIMALS);
  const isAsTyped = convertToStoredUnit(typedValue, unit, choices) === storedValue;
  return isAsTyped ? typedValue : roundToDecimals(value, getDisplayDecimals(decimals, unit, choices));
}

/** Returns the first unit of `quantity`, which names its choices. */
export function getQuantityUnit(quantity: QuantityId): ConvertibleUnit {
  return getKeys(UNIT_CONVERSIONS).filter((unit) => UNIT_CONVERSIONS[unit].quantity === quantity)[0];
}

export function listUnitSystems(quantity: QuantityId): UnitSystem[] {
  const conversion: UnitConversion = UNIT_CONVERSIONS[getQuantityUnit(quantity)];
  return UNIT_SYSTEMS.filter((system) => system === 'si' || conversion[system]);
}

/** Returns the choices of a preset: `system` wherever a quantity has it, and SI elsewhere. */
export function createPresetSystems(system: UnitSystem): Record<QuantityId, UnitSystem> {
  return buildRecord(getKeys(QUANTITY_LABELS), (quantity) =>
    listUnitSystems(quantity).includes(system) ? system : 'si',
  );
}

/** The second unit that a choice names, where a quantity has a small and a large one. */
const SECOND_UNITS: Partial<Record<QuantityId, ConvertibleUnit>> = { length: 'mm', mass: 'kg' };

/** Returns the unit that `choices` select for `quantity`, such as "ft, in". */
export function describeUnitChoice(quantity: QuantityId, choices: UnitChoices): string {
  const units = [getQuantityUnit(quantity), SECOND_UNITS[quantity] ?? []].flat();
  return units.map((unit) => getUnitLabel(unit, choices).replace(/^\//, 'per ')).join(', ');
}

/** Returns the unit of a difference between two values in `unit`. It takes no offset, and is never a gauge pressure. */
export function getDifferenceUnit(unit: Unit): Unit {
  const differenceUnits: Partial<Record<Unit, Unit>> = { '°C': '°C difference', 'kPa gauge': 'kPa' };
  return differenceUnits[unit] ?? unit;
}

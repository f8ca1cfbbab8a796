import type { QuantityId, UnitSystem } from './unitTable';

export interface UnitChoices {
  /** A quantity without an entry is displayed in SI. */
  systems: Partial<Record<QuantityId, UnitSystem>>;
  /** The reference temperature of the standard cubic foot. */
  scfTemperatureF: 60 | 70;
}

export interface RegionFormat {
  decimalMark: '.' | ',';
  dateOrder: 'dayFirst' | 'monthFirst' | 'yearFirst';
}

export type DisplaySettings = UnitChoices & RegionFormat;

export const SI_UNITS: UnitChoices = { systems: {}, scfTemperatureF: 60 };
export const DEFAULT_REGION: RegionFormat = { decimalMark: '.', dateOrder: 'dayFirst' };

// Like the locale and the time zone, these hold for the whole process. Only formatting reads them.
let currentSettings: DisplaySettings = { ...SI_UNITS, ...DEFAULT_REGION };

export function getDisplaySettings(): DisplaySettings {
  return currentSettings;
}

/** In the app, only `UnitsProvider` calls this. */
export function setDisplaySettings(settings: DisplaySettings): void {
  currentSettings = settings;
}

/** Returns the result of the synchronous `format`, which writes SI whatever the user's choice. */
export function formatInSi<Value>(format: () => Value): Value {
  const settings = currentSettings;
  currentSettings = { ...settings, ...SI_UNITS };
  try {
    return format();
  } finally {
    currentSettings = settings;
  }
}

import { CURRENCIES, type Currency, type MoneyUnit } from './currencies';

/** The choices that exist for a quantity are those that its first unit lists, and `si`. */
export const UNIT_SYSTEMS = ['si', 'india', 'us', 'bar'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const QUANTITY_LABELS = {
  length: 'Length',
  area: 'Area',
  volume: 'Volume',
  mass: 'Mass and production',
  ratePerTon: 'Rate per ton',
  price: 'Price',
  blastFlow: 'Blast flow',
  oxygenFlow: 'Oxygen flow',
  gasPerTon: 'Gas per ton',
  blastMoisture: 'Blast moisture',
  pressure: 'Pressure',
  lowPressure: 'Low pressure',
  temperature: 'Temperature',
  heatPerTon: 'Heat per ton',
  energyPerTon: 'Energy per ton',
  heatingValue: 'Gas heating value',
  heatFlux: 'Heat flux',
  heatLoad: 'Heat load',
  waterFlow: 'Water flow',
  density: 'Density',
  velocity: 'Velocity',
  productivity: 'Productivity',
  hearthProductivity: 'Hearth productivity',
};
export type QuantityId = keyof typeof QUANTITY_LABELS;

/** displayed = stored × `factor` + `offset`. */
export interface DisplayUnit {
  label: string;
  factor: number;
  offset?: number;
  /** The power of the standard cubic foot in the unit, whose size depends on its reference temperature. */
  scfExponent?: number;
}

export interface UnitConversion extends Partial<Record<UnitSystem, DisplayUnit>> {
  quantity: QuantityId;
}

// Exact definitions.
const FT_PER_M = 1 / 0.3048;
const IN_PER_M = 1 / 0.0254;
const LB_PER_KG = 1 / 0.45359237;
const NT_PER_T = LB_PER_KG / 2;
const GRAINS_PER_G = 1 / 0.06479891;
const GALLONS_PER_M3 = 1 / 0.003785411784;
const KCAL_PER_KJ = 1 / 4.1868;
const BTU_PER_KJ = 1 / 1.05505585262;
const KGF_PER_N = 1 / 9.80665;
const FT2_PER_M2 = FT_PER_M ** 2;
const FT3_PER_M3 = FT_PER_M ** 3;
const PSI_PER_KPA = (1000 * KGF_PER_N * LB_PER_KG) / IN_PER_M ** 2;
const RANKINE_AT_0_F = 459.67;

/** Returns the standard cubic feet at `temperatureF` in one normal cubic metre, which is at 0 °C. */
export function calculateScfPerNm3(temperatureF: number): number {
  return (FT3_PER_M3 * (temperatureF + RANKINE_AT_0_F)) / (32 + RANKINE_AT_0_F);
}

function defineUnit(label: string, factor: number, scfExponent?: number): DisplayUnit {
  return { label, factor, scfExponent };
}

function defineUs(quantity: QuantityId, label: string, factor: number, scfExponent?: number): UnitConversion {
  return { quantity, us: defineUnit(label, factor, scfExponent) };
}

/** Gives a unit whose key tells it from another of the same spelling its own `label`. */
function setLabel(label: string, conversion: UnitConversion): UnitConversion {
  return { ...conversion, si: defineUnit(label, 1) };
}

const PRICE_UNITS = Object.fromEntries(
  ['', ...CURRENCIES].map((currency) => [`${currency}/t`, defineUs('price', `${currency}/NT`, 1 / NT_PER_T)]),
) as Record<`${Currency | ''}/t`, UnitConversion>;

/** The stored units that the user can display in another. A standard cubic foot is left out of each factor. */
export const UNIT_CONVERSIONS = {
  m: defineUs('length', 'ft', FT_PER_M),
  mm: defineUs('length', 'in', IN_PER_M / 1000),
  'm²': defineUs('area', 'ft²', FT2_PER_M2),
  'm³': defineUs('volume', 'ft³', FT3_PER_M3),
  t: defineUs('mass', 'NT', NT_PER_T),
  kg: defineUs('mass', 'lb', LB_PER_KG),
  /** A rate per tonne whose heading says so. */
  'kg per tonne': setLabel('kg', defineUs('mass', 'lb', 2)),
  kt: defineUs('mass', 'thousand NT', NT_PER_T),
  Mt: defineUs('mass', 'million NT', NT_PER_T),
  't/min': defineUs('mass', 'NT/min', NT_PER_T),
  't/h': defineUs('mass', 'NT/h', NT_PER_T),
  't/d': defineUs('mass', 'NT/d', NT_PER_T),
  't/y': defineUs('mass', 'NT/y', NT_PER_T),
  'kt/y': defineUs('mass', 'thousand NT/y', NT_PER_T),
  'Mt/y': defineUs('mass', 'million NT/y', NT_PER_T),
  't/t': defineUs('mass', 'NT/NT', 1),
  'kg/kg': defineUs('mass', 'lb/lb', 1),
  'tCO₂/t': defineUs('mass', 'NT CO₂/NT', 1),
  'kg/t': defineUs('ratePerTon', 'lb/NTHM', 2),
  'kg/tHM': defineUs('ratePerTon', 'lb/NTHM', 2),
  'kg/t coke': defineUs('ratePerTon', 'lb/NT coke', 2),
  'kg/t product': setLabel('kg/t', defineUs('ratePerTon', 'lb/NT', 2)),
  ...PRICE_UNITS,
  'Nm³/min': { ...defineUs('blastFlow', 'scfm', 1, 1), india: defineUnit('Nm³/h', 60) },
  'Nm³': defineUs('blastFlow', 'scf', 1, 1),
  'kNm³': defineUs('blastFlow', 'thousand scf', 1, 1),
  'million Nm³': defineUs('blastFlow', 'million scf', 1, 1),
  'Nm³/h': defineUs('oxygenFlow', 'scfm', 1 / 60, 1),
  'kNm³/h': defineUs('oxygenFlow', 'thousand scfm', 1 / 60, 1),
  'Nm³/t': defineUs('gasPerTon', 'scf/NTHM', 1 / NT_PER_T, 1),
  'Nm³/t product': setLabel('Nm³/t', defineUs('gasPerTon', 'scf/NT', 1 / NT_PER_T, 1)),
  'g/Nm³': defineUs('blastMoisture', 'gr/scf', GRAINS_PER_G, -1),
  /** A pressure difference. */
  kPa: {
    ...defineUs('pressure', 'psi', PSI_PER_KPA),
    india: defineUnit('kg/cm²', KGF_PER_N / 10),
    bar: defineUnit('bar', 0.01),
  },
  'kPa gauge': setLabel('kPa', {
    ...defineUs('pressure', 'psig', PSI_PER_KPA),
    india: defineUnit('kg/cm²(g)', KGF_PER_N / 10),
    bar: defineUnit('bar(g)', 0.01),
  }),
  'kPa low': setLabel('kPa', {
    ...defineUs('lowPressure', 'inH₂O', KGF_PER_N * IN_PER_M),
    india: defineUnit('mmWC', 1000 * KGF_PER_N),
  }),
  '°C': { quantity: 'temperature', us: { label: '°F', factor: 1.8, offset: 32 } },
  '°C difference': setLabel('°C', defineUs('temperature', '°F', 1.8)),
  '°C/h': defineUs('temperature', '°F/h', 1.8),
  'MJ/t': {
    ...defineUs('heatPerTon', 'Btu/lb', BTU_PER_KJ / LB_PER_KG),
    india: defineUnit('kcal/kg', KCAL_PER_KJ),
  },
  'GJ/t': {
    ...defineUs('energyPerTon', 'MMBtu/NT', BTU_PER_KJ / NT_PER_T),
    india: defineUnit('Gcal/t', KCAL_PER_KJ),
  },
  GJ: { ...defineUs('energyPerTon', 'MMBtu', BTU_PER_KJ), india: defineUnit('Gcal', KCAL_PER_KJ) },
  'GJ/d': { ...defineUs('energyPerTon', 'MMBtu/d', BTU_PER_KJ), india: defineUnit('Gcal/d', KCAL_PER_KJ) },
  'MJ/Nm³': {
    ...defineUs('heatingValue', 'Btu/scf', 1000 * BTU_PER_KJ, -1),
    india: defineUnit('kcal/Nm³', 1000 * KCAL_PER_KJ),
  },
  'kW/m²': {
    ...defineUs('heatFlux', 'Btu/(ft²·h)', (3600 * BTU_PER_KJ) / FT2_PER_M2),
    india: defineUnit('kcal/(m²·h)', 3600 * KCAL_PER_KJ),
  },
  'MW heat': setLabel('MW', {
    ...defineUs('heatLoad', 'MMBtu/h', 3.6 * BTU_PER_KJ),
    india: defineUnit('Gcal/h', 3.6 * KCAL_PER_KJ),
  }),
  'kW heat': setLabel('kW', {
    ...defineUs('heatLoad', 'kBtu/h', 3.6 * BTU_PER_KJ),
    india: defineUnit('Mcal/h', 3.6 * KCAL_PER_KJ),
  }),
  'W/(m·K)': {
    ...defineUs('heatFlux', 'Btu/(ft·h·°F)', (3.6 * BTU_PER_KJ) / FT_PER_M / 1.8),
    india: defineUnit('kcal/(m·h·°C)', 3.6 * KCAL_PER_KJ),
  },
  'm³/h': defineUs('waterFlow', 'gpm', GALLONS_PER_M3 / 60),
  'm³ water': setLabel('m³', defineUs('waterFlow', 'gal', GALLONS_PER_M3)),
  'kg/h': defineUs('mass', 'lb/h', LB_PER_KG),
  't/m³': defineUs('density', 'lb/ft³', (1000 * LB_PER_KG) / FT3_PER_M3),
  'm/s': defineUs('velocity', 'ft/s', FT_PER_M),
  'm/min': defineUs('velocity', 'ft/min', FT_PER_M),
  'mm/min': defineUs('velocity', 'in/min', IN_PER_M / 1000),
  't/(m³·d)': defineUs('productivity', 'NT/(100 ft³·d)', (100 * NT_PER_T) / FT3_PER_M3),
  't/(m²·d)': defineUs('hearthProductivity', 'NT/(ft²·d)', NT_PER_T / FT2_PER_M2),
  't/(m²·h)': defineUs('hearthProductivity', 'NT/(ft²·h)', NT_PER_T / FT2_PER_M2),
} satisfies Record<string, UnitConversion>;

export type ConvertibleUnit = keyof typeof UNIT_CONVERSIONS;

/** The units that read the same in every system. "tonne" is the metric ton of CBAM, and MW is electric power. */
export type FixedUnit =
  | ''
  | '%'
  | '%/y'
  | 'ppm'
  | 'points'
  | '°'
  | 'degrees'
  | 'rpm'
  | 'Pa·s'
  | 'N'
  | 'per m'
  | 'litres'
  | 'min'
  | 'h'
  | 'days'
  | 'months'
  | 'd/y'
  | '/d'
  | 'a day'
  | 'ago'
  | 'kW'
  | 'MWh'
  | 'MW'
  | 'kWh/t'
  | 'kWh/tHM'
  | 't/TJ'
  | 't/MWh'
  | 'tonne'
  | 'tonne CO₂/tonne'
  | 'ha'
  | 'acres'
  | 'people'
  | 'ovens'
  | MoneyUnit
  | '× plots'
  | 'kB'
  | 'MB'
  | '€'
  | '€/t'
  | 'per USD'
  | Currency
  | `${Currency} ${MoneyUnit | 'per USD'}`;

export const METRIC_LABELS: Partial<Record<FixedUnit, string>> = { tonne: 't', 'tonne CO₂/tonne': 'tCO₂/t' };

/** The unit in which a value is stored and calculated. */
export type Unit = ConvertibleUnit | FixedUnit;

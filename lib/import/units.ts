import { getKeys } from '@/lib/core/records';
import { getDisplaySettings, SI_UNITS } from '@/lib/display/displaySettings';
import { normalizeSearchText } from '@/lib/display/searchText';
import { findConversion, getDisplayUnit, getUnitLabel } from '@/lib/display/units';
import { UNIT_CONVERSIONS, UNIT_SYSTEMS, type DisplayUnit, type Unit } from '@/lib/display/unitTable';
import { splitPriceUnit } from './priceUnits';
import { listVocabulary } from './vocabulary';

/** Each quantity maps the normalized spellings of a unit, joined by spaces, to the size of that unit. */
const QUANTITIES: Record<string, number>[] = [
  {
    '% wt% %wt mass% %mass %bymass %bywt %w/w w/w% %m/m pct percent percentage': 1,
    'ppm mg/kg g/t': 1e-4,
    fraction: 100,
  },
  {
    'kg kgs kilogram kilograms kg/charge kg/ch kg/batch': 1,
    't mt wmt ton tons tonne tonnes t/charge t/ch t/batch tonnes/charge': 1000,
    'lb lbs pound pounds lb/charge': 0.45359237,
    g: 0.001,
    kt: 1e6,
    megatonne: 1e9,
  },
  { 'kg/t kg/thm kg/tonne': 1, 't/t t/thm': 1000 },
  { 'm metre metres meter meters mtr': 1, cm: 0.01, mm: 0.001, 'ft feet': 0.3048 },
  { 'm2 sqm': 1 },
  { 'm3 cum': 1, 'ft3 cuft': 0.028316846592 },
  { 't/d t/day tpd mt/d mt/day thm/d thm/day tonnes/day': 1, 't/h t/hr t/hour tph': 24 },
  { 't/y t/a t/yr t/year tpa': 1, 'kt/y ktpa': 1000, 'megatonne/y megatonne/a mtpa': 1e6 },
  { 'nm3/min m3/min': 60, 'nm3/h nm3/hr m3/h m3/hr': 1, 'knm3/h knm3/hr': 1000 },
  { 'min mins minutes': 1, 'h hr hrs hour hours': 60, 'd day days': 1440 },
  { '°c degc degoc celsius': 1 },
  { kpa: 1, bar: 100, mpa: 1000, 'kg/cm2': 98.0665 },
  { nm3: 1, knm3: 1000 },
  { 'nm3/t nm3/thm': 1 },
  { kwh: 1, mwh: 1000, gwh: 1e6 },
  { 'kwh/t kwh/thm': 1, 'mwh/t': 1000 },
  { 't/mwh tco2/mwh kg/kwh kgco2/kwh': 1 },
  { 'mj/t': 1, 'gj/t': 1000 },
];
const COUNT_UNITS = ['no', 'nos', 'pcs'];
/** These are not in `QUANTITIES`, because a header "C" is carbon and not a unit. */
const BARE_CELSIUS_UNITS = ['c', 'oc'];

const UNITS = new Map(
  QUANTITIES.flatMap((quantity) =>
    Object.entries(quantity).flatMap(([spellings, size]) =>
      spellings.split(' ').map((spelling) => [spelling, { quantity, size }] as const),
    ),
  ),
);

const UNITS_BY_TRANSLATION = new Map(
  listVocabulary('units').flatMap(([unit, spellings]) =>
    spellings.map((spelling) => [normalizeSearchText(spelling), unit] as const),
  ),
);

function translateUnit(unit: string): string {
  return UNITS_BY_TRANSLATION.get(unit) ?? unit;
}

/** Folds case, brackets, spacing, superscripts and language, so that "(Nm³ per min)" equals "nm3/min". */
export function normalizeUnit(text: string): string {
  // "Mt" is a million tonnes, but "MT" is one metric tonne.
  const unit = normalizeSearchText(text.replace('º', '°').replace(/\bMt\b/, 'megatonne'))
    .replace(/(^|[\s_])per[\s_](?!cent)/g, '/')
    .replace(/[\s_.,:^()[\]-]/g, '');
  return translateUnit(unit).split('/').map(translateUnit).join('/');
}

/** Other spellings of the units that the app displays. */
const DISPLAY_ALIASES: Record<string, string> = {
  degf: '°f',
  fahrenheit: '°f',
  inch: 'in',
  inches: 'in',
  psig: 'psi',
  'kg/cm2g': 'kg/cm2',
  'kgf/cm2': 'kg/cm2',
  barg: 'bar',
  mmh2o: 'mmwc',
  netton: 'nt',
  nettons: 'nt',
  shortton: 'nt',
  shorttons: 'nt',
  nthm: 'nt',
  'nthm/d': 'nt/d',
  'nt/day': 'nt/d',
  'nt/hr': 'nt/h',
  ntpd: 'nt/d',
  'lb/nthm': 'lb/nt',
  'lbs/nthm': 'lb/nt',
  'lbs/nt': 'lb/nt',
  'lb/ton': 'lb/nt',
  'lbs/ton': 'lb/nt',
  'scf/nthm': 'scf/nt',
  'grains/scf': 'gr/scf',
  usgpm: 'gpm',
};

function normalizeDisplayUnit(text: string): string {
  const unit = normalizeUnit(text);
  return DISPLAY_ALIASES[unit] ?? unit;
}

/** Returns every unit in which the app can display the stored `unit`, by its normalized spelling. */
function listDisplayUnits(unit: Unit): [string, DisplayUnit][] {
  const quantity = findConversion(unit)?.quantity;
  if (!quantity) return [];
  return UNIT_SYSTEMS.flatMap((system) => {
    const getUnit = (scfTemperatureF: 60 | 70): DisplayUnit =>
      getDisplayUnit(unit, { systems: { [quantity]: system }, scfTemperatureF });
    // A standard cubic foot without its temperature is the user's.
    const ownUnit = getUnit(getDisplaySettings().scfTemperatureF);
    return [{ ...ownUnit, label: ownUnit.label.replace(/ \(\d+\s°F\)/, '') }, getUnit(60), getUnit(70)].map(
      (entry): [string, DisplayUnit] => [normalizeDisplayUnit(entry.label), entry],
    );
  });
}

/** "in" is left out, because a header such as "Fe in %" holds it as a word. */
const DISPLAY_SPELLINGS = new Set(
  getKeys(UNIT_CONVERSIONS).flatMap((unit) =>
    listDisplayUnits(unit).flatMap(([spelling]) => (spelling === 'in' ? [] : spelling)),
  ),
);

export function isKnownUnit(text: string): boolean {
  const unit = normalizeUnit(text);
  const massUnit = splitPriceUnit(unit)?.massUnit;
  if (massUnit) return isKnownUnit(massUnit);
  return (
    massUnit === '' ||
    UNITS.has(unit) ||
    DISPLAY_SPELLINGS.has(normalizeDisplayUnit(text)) ||
    COUNT_UNITS.includes(unit)
  );
}

/** Returns the factor from `sourceUnit` to `targetUnit` by their sizes, or null if there is none. */
function findUnitFactor(sourceUnit: string, targetUnit: string): number | null {
  const [sourceName, targetName] = [normalizeUnit(sourceUnit), normalizeUnit(targetUnit)];
  if (sourceName === targetName) return 1;
  if (targetName === '' && COUNT_UNITS.includes(sourceName)) return 1;
  if (targetName === '°c' && BARE_CELSIUS_UNITS.includes(sourceName)) return 1;
  const [source, target] = [UNITS.get(sourceName), UNITS.get(targetName || 'fraction')];
  return source && source.quantity === target?.quantity ? source.size / target.size : null;
}

/** stored = (value − `offset`) × `factor`. */
export interface SourceConversion {
  factor: number;
  offset: number;
}

/** A price converts only in its own currency. Without a unit of mass, it is per the user's. */
function findPriceConversion(sourceUnit: string, currency: string): SourceConversion | null {
  const unit = normalizeUnit(sourceUnit);
  // The slash of "Price/t" is taken as the end of the name.
  const price = splitPriceUnit(unit) ?? { currency: '', massUnit: unit };
  const mass = findSourceConversion(price.massUnit || null, 't');
  return mass && ['', currency].includes(price.currency) ? { factor: 1 / mass.factor, offset: 0 } : null;
}

/** Returns the conversion from `sourceUnit` to the stored `unit`, or null. A value without a unit is in the user's. */
export function findSourceConversion(sourceUnit: string | null, unit: Unit): SourceConversion | null {
  const invertUnit = ({ factor, offset = 0 }: DisplayUnit): SourceConversion => ({
    factor: 1 / factor,
    offset,
  });
  if (sourceUnit === null) return invertUnit(getDisplayUnit(unit));
  if (findConversion(unit)?.quantity === 'price')
    return findPriceConversion(sourceUnit, normalizeUnit(unit).split('/')[0]);
  // To someone who works in net tons, a "ton" is one.
  const isNetTon = /^tons?$/.test(normalizeUnit(sourceUnit)) && getUnitLabel('t') !== 't';
  const spelling = isNetTon ? 'nt' : normalizeDisplayUnit(sourceUnit);
  const findDisplayUnit = (storedUnit: Unit): DisplayUnit | undefined =>
    listDisplayUnits(storedUnit).find(([other]) => other === spelling)?.[1];
  const ownUnit = findDisplayUnit(unit);
  if (ownUnit) return invertUnit(ownUnit);
  const targetLabel = getUnitLabel(unit, SI_UNITS);
  const factor = isNetTon ? null : findUnitFactor(sourceUnit, targetLabel);
  if (factor !== null) return { factor, offset: 0 };
  // The unit of another size of the same quantity, such as NT for a weight in kg.
  for (const otherUnit of getKeys(UNIT_CONVERSIONS)) {
    const displayUnit = findDisplayUnit(otherUnit);
    const otherFactor = displayUnit && findUnitFactor(getUnitLabel(otherUnit, SI_UNITS), targetLabel);
    if (displayUnit && otherFactor) return { factor: otherFactor / displayUnit.factor, offset: 0 };
  }
  return null;
}

/** Multiplies without the binary rounding residue: 0.5582 × 100 is 55.82. */
export function scaleValue(value: number, factor: number): number {
  return factor === 1 ? value : Number((value * factor).toPrecision(15));
}

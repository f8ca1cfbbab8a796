import { normalizeSearchText } from '@/lib/display/searchText';

/** Each quantity maps the normalized spellings of a unit, joined by spaces, to the size of that unit. */
const QUANTITIES: Record<string, number>[] = [
  {
    '% wt% %wt mass% %mass %bymass %bywt %w/w w/w% %m/m pct percent percentage': 1,
    'ppm mg/kg': 1e-4,
    fraction: 100,
  },
  {
    'kg kgs kilogram kilograms kg/charge kg/ch kg/batch kg/批 千克 公斤': 1,
    't mt ton tons tonne tonnes t/charge t/ch t/batch tonnes/charge t/批 吨': 1000,
    'lb lbs pound pounds': 0.45359237,
    g: 0.001,
    kt: 1e6,
    megatonne: 1e9,
  },
  { 'kg/t kg/thm kg/tonne': 1, 't/t t/thm': 1000 },
  { 'm metre metres meter meters mtr': 1, cm: 0.01, mm: 0.001, 'ft feet': 0.3048 },
  { 'm2 sqm': 1 },
  { 'm3 cum': 1, 'ft3 cuft': 0.028316846592 },
  { 't/d t/day tpd thm/d thm/day tonnes/day': 1, 't/h t/hr t/hour tph': 24 },
  { 't/y t/a t/yr t/year tpa': 1, 'kt/y ktpa': 1000, 'megatonne/y megatonne/a mtpa': 1e6 },
  { 'nm3/min m3/min': 60, 'nm3/h nm3/hr m3/h m3/hr': 1 },
  { 'min mins minutes': 1, 'h hr hrs hour hours': 60, 'd day days': 1440 },
  { '°c degc celsius': 1 },
  { '°f degf': 1 },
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

/** Folds case, brackets, spacing and superscripts, so that "(Nm³ per min)" equals "nm3/min". */
export function normalizeUnit(text: string): string {
  // "Mt" is a million tonnes, but "MT" is one metric tonne.
  return normalizeSearchText(text.replace('º', '°').replace(/\bMt\b/, 'megatonne'))
    .replace(/[\s_]per[\s_](?!cent)/g, '/')
    .replace(/[\s_.,:^()[\]-]/g, '');
}

export function isKnownUnit(text: string): boolean {
  const unit = normalizeUnit(text);
  return UNITS.has(unit) || COUNT_UNITS.includes(unit);
}

/** Returns the factor from `sourceUnit` to `targetUnit`, or null if there is none. Null states no unit. */
export function findUnitFactor(sourceUnit: string | null, targetUnit: string): number | null {
  if (sourceUnit === null || sourceUnit === targetUnit) return 1;
  const [sourceName, targetName] = [normalizeUnit(sourceUnit), normalizeUnit(targetUnit)];
  if (sourceName === targetName) return 1;
  if (targetName === '' && COUNT_UNITS.includes(sourceName)) return 1;
  if (targetName === '°c' && BARE_CELSIUS_UNITS.includes(sourceName)) return 1;
  const [source, target] = [UNITS.get(sourceName), UNITS.get(targetName || 'fraction')];
  return source && source.quantity === target?.quantity ? source.size / target.size : null;
}

/** Multiplies without the binary rounding residue: 0.5582 × 100 is 55.82. */
export function scaleValue(value: number, factor: number): number {
  return factor === 1 ? value : Number((value * factor).toPrecision(12));
}

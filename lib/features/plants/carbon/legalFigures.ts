import type { PrecursorSee } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import {
  legalOverridesSchema,
  type CarbonCase,
  type LegalOverrides,
} from '@/lib/storage/tables/plants/carbonCases';
import defaultValuesByCountry from './cbamDefaultValues.json';
import cbamRules from './cbamRules.json';

type CbamSettings = CarbonCase['cbam'];
export type LegalFigures = Record<keyof LegalOverrides, number>;

const OTHER_COUNTRY_VALUES = defaultValuesByCountry['Other Countries and Territories'];
const VALUES_BY_COUNTRY: Record<string, Partial<typeof OTHER_COUNTRY_VALUES>> = defaultValuesByCountry;
const RULES_BY_YEAR: Record<string, Pick<LegalFigures, 'cbamFactorPct' | 'markupPct'>> = cbamRules.years;
const NO_OVERRIDES = legalOverridesSchema.parse({});

export const CBAM_COUNTRIES = Object.keys(defaultValuesByCountry);
export const CBAM_YEARS = Object.keys(RULES_BY_YEAR).map(Number);

/** Whether the announced revision of the benchmarks can still change the cost of `year`. */
export function isProvisionalYear(year: number): boolean {
  return year > cbamRules.lastFinalYear;
}

/** A good that has no row for `country` takes that of the other countries. */
function getCountryValues(country: string): typeof OTHER_COUNTRY_VALUES {
  return { ...OTHER_COUNTRY_VALUES, ...VALUES_BY_COUNTRY[country] };
}

export function getLegalOverrides(cbam: CbamSettings, year: number): LegalOverrides {
  return cbam.overridesByYear[year] ?? NO_OVERRIDES;
}

/**
 * Returns the figures of `year` before its own overrides. An overridden benchmark or default value
 * carries into later years; the CBAM factor and the mark-up are set for each year.
 */
export function getLegalDefaults(cbam: CbamSettings, year: number): LegalFigures {
  const { pigIron, sinteredOre } = getCountryValues(cbam.country);
  let carriedFigures = {
    ...cbamRules.benchmarks,
    pigIronDefaultSee: pigIron,
    sinteredOreDefaultSee: sinteredOre,
  };
  for (const earlierYear of CBAM_YEARS.filter((candidate) => candidate < year)) {
    const overrides = cbam.overridesByYear[earlierYear];
    if (overrides) carriedFigures = resolveInputs(overrides, carriedFigures);
  }
  return { ...carriedFigures, ...RULES_BY_YEAR[year] };
}

export function resolveLegalFigures(cbam: CbamSettings, year: number): LegalFigures {
  return resolveInputs(getLegalOverrides(cbam, year), getLegalDefaults(cbam, year));
}

export function addMarkup(defaultSee: number, { markupPct }: LegalFigures): number {
  return defaultSee * (1 + markupPct / 100);
}

/** Returns the CBAM default value of bought sinter and pellets with its mark-up, split into direct and indirect. */
export function getSupplierDefaults(
  cbam: CbamSettings,
  year: number,
): Record<'supplierDirectSee' | 'supplierIndirectSee', number> {
  const figures = resolveLegalFigures(cbam, year);
  const country = cbam.supplierCountry ?? cbam.country;
  const { sinteredOre, sinteredOreIndirect } = getCountryValues(country);
  const totalSee = addMarkup(country === cbam.country ? figures.sinteredOreDefaultSee : sinteredOre, figures);
  const supplierIndirectSee = (totalSee * sinteredOreIndirect) / sinteredOre;
  return { supplierDirectSee: totalSee - supplierIndirectSee, supplierIndirectSee };
}

/** Returns the embedded emissions of bought sinter and pellets: the supplier's own figures, or the default value. */
export function resolveSupplierSee(cbam: CbamSettings, year: number): PrecursorSee {
  const { supplierDirectSee: directSee, supplierIndirectSee: indirectSee } = resolveInputs(
    cbam.inputs,
    getSupplierDefaults(cbam, year),
  );
  const enteredSee = (cbam.inputs.supplierDirectSee ?? 0) + (cbam.inputs.supplierIndirectSee ?? 0);
  return { directSee, indirectSee, defaultValueSee: directSee + indirectSee - enteredSee };
}

/** Returns `cbam` for `country`. Overridden default values belong to the previous country and are cleared. */
export function changeCountry(cbam: CbamSettings, country: string): CbamSettings {
  if (country === cbam.country) return cbam;
  const entries = Object.entries(cbam.overridesByYear).map(([year, overrides]) => [
    year,
    { ...overrides, pigIronDefaultSee: null, sinteredOreDefaultSee: null },
  ]);
  return { ...cbam, country, overridesByYear: Object.fromEntries(entries) };
}

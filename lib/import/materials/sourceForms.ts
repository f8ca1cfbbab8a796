import type { MaterialSchema } from '@/lib/import/importTarget';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';

/** A form in which a sheet can give a constituent that the app stores in another. */
export interface SourceForm {
  label: string;
  aliases?: readonly string[];
  /** The mass of each stored constituent in one unit of this form, from the molar masses. */
  factors: Record<string, number>;
  /** The only material type to which `factors` apply. */
  materialType?: string;
}

/** The forms by column key. Of two forms of one constituent, the earlier applies. */
export const SOURCE_FORMS: Record<string, SourceForm> = {
  // All the iron expressed as Fe₂O₃, so FeO is already part of it.
  totalFe2o3: {
    label: 'Total Fe₂O₃',
    aliases: ['TFe2O3', 'Fe2O3 T', 'Fe2O3 tot', 'Fe2O3 total', 'Total iron as Fe2O3', 'Total Fe as Fe2O3'],
    factors: { fe: 0.6994 },
  },
  fe2o3: { label: 'Fe₂O₃', aliases: ['Ferric oxide'], factors: { fe: 0.6994 } },
  mno: { label: 'MnO', factors: { mn: 0.7745 } },
  mno2: { label: 'MnO₂', factors: { mn: 0.6319 } },
  p2o5: { label: 'P₂O₅', factors: { p: 0.4364 } },
  so3: { label: 'SO₃', factors: { s: 0.4005 } },
  zno: { label: 'ZnO', factors: { zn: 0.8034 } },
  v2o5: { label: 'V₂O₅', factors: { v: 0.5602 } },
  ti: { label: 'Ti', factors: { tio2: 1.6685 } },
  si: { label: 'Si', factors: { sio2: 2.1393 } },
  al: { label: 'Al', factors: { al2o3: 1.8894 } },
  ca: { label: 'Ca', factors: { cao: 1.3992 } },
  mg: { label: 'Mg', factors: { mgo: 1.6583 } },
  k: { label: 'K', factors: { k2o: 1.2046 } },
  na: { label: 'Na', factors: { na2o: 1.348 } },
  // The split is practice, not stoichiometry.
  totalAlkali: { label: 'Total alkali', factors: { k2o: 2 / 3, na2o: 1 / 3 } },
  loi: { label: 'Loss on ignition', factors: { boundWater: 1 }, materialType: 'ore' },
};

/** FeO is never all the iron, so it only adds to the iron of Fe₂O₃. */
export const FE_PER_FEO = 0.7773;

/** Pure magnetite, with all its iron expressed as Fe₂O₃, is 103.5 %. */
const MAX_SOURCE_PCT = 104;
/** Magnetite gains weight on ignition. */
const MIN_LOI_PCT = -12;

/** Returns the definitions of `schema`, and one for each other column from which one of them can follow. */
export function getSourceDefinitions({ definitions }: MaterialSchema): InputDefinitions<string> {
  const defineSource = (key: string, form: Pick<SourceForm, 'label' | 'aliases'>): InputDefinition => ({
    ...definitions.fe,
    label: form.label,
    aliases: form.aliases,
    min: key === 'loi' ? MIN_LOI_PCT : 0,
    max: MAX_SOURCE_PCT,
  });
  if (!definitions.fe) return definitions;
  const forms = Object.entries(SOURCE_FORMS).filter(([, { factors }]) =>
    Object.keys(factors).some((key) => key in definitions),
  );
  const sources = [...forms, ['feo', { label: 'FeO' }] as const, ['ash', { label: 'Ash' }] as const]
    .filter(([key]) => !(key in definitions))
    .map(([key, form]) => [key, defineSource(key, form)]);
  return { ...definitions, ...Object.fromEntries(sources) };
}

import { clampValue, roundToDecimals } from '@/lib/core/arithmetic';
import type { MethodNote } from '@/lib/display/methodNote';
import type { FluxTargets } from '@/lib/engine/furnace/flux/solveFluxBalance';
import { BAND_DEFAULTS, resolveSlagBands } from '@/lib/features/furnace/burden/bandInputs';
import burdenDefaults from '@/lib/features/furnace/burden/burdenDefaults.json';
import { MASS_BALANCE_NOTE } from '@/lib/features/furnace/burden/burdenMethod';
import { KIND_DEFAULTS } from '@/lib/features/furnace/burden/kindDefaults';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

const PLANT_STANDARD = 'Your plant’s slag standard.';
const AL2O3_MARGIN_PCT = BAND_DEFAULTS.al2o3GreenMax - burdenDefaults.fluxTargets.al2o3CeilingPct;

export const FLUX_TARGET_INPUTS: InputDefinitions<keyof FluxTargets> = {
  b2: {
    label: 'Target B2',
    unit: '',
    min: 0.5,
    max: 2,
    decimals: 2,
    defaultValue: '1.10, or 0.85 with charcoal, kept inside the furnace’s green band',
    help: {
      meaning: 'The slag basicity, CaO ÷ SiO₂, that the fluxes must give.',
      source: PLANT_STANDARD,
      effect: 'A higher target takes more limestone or less quartzite.',
    },
  },
  mgoPct: {
    label: 'Target MgO',
    unit: '%',
    min: 0,
    max: 40,
    decimals: 1,
    defaultValue: '8 %, or 3.5 % with charcoal, kept inside the furnace’s green band',
    help: {
      meaning: 'The slag magnesia that the fluxes must give.',
      source: PLANT_STANDARD,
      effect: 'A higher target takes more dolomite.',
    },
  },
  al2o3CeilingPct: {
    label: 'Al₂O₃ ceiling',
    unit: '%',
    min: 0,
    max: 40,
    decimals: 1,
    defaultValue: '0.2 points below the furnace’s green limit, usually 17.8 %',
    help: {
      meaning: 'The most alumina that the slag may hold. The result may be lower.',
      source: PLANT_STANDARD,
      effect: 'A lower ceiling takes more of every flux, and the extra slag costs coke.',
    },
  },
};

/** Returns default targets that lie inside the green bands of the furnace. */
export function getFluxTargetDefaults(furnaceBurden: FurnaceBurden): FluxTargets {
  const bands = resolveSlagBands(furnaceBurden);
  const { b2, mgoPct } = {
    ...burdenDefaults.fluxTargets,
    ...KIND_DEFAULTS[furnaceBurden.furnace.kind].fluxTargets,
  };
  return {
    b2: clampValue(b2, bands.b2Min, bands.b2Max),
    mgoPct: clampValue(mgoPct, bands.mgoMin, bands.mgoMax),
    al2o3CeilingPct: Math.max(0, roundToDecimals(bands.al2o3GreenMax - AL2O3_MARGIN_PCT, 1)),
  };
}

export const FLUX_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Flux balance',
    evidence: 'derived',
    text: 'A linear program finds the least total flux, with no negative weight, that meets all three conditions. Alumina is a ceiling and not a fixed target, so a slag that is already below it is not diluted. Weights are wet and rounded to 1 kg.',
    formula: 'CaO = B2 × SiO₂\nMgO = target × slag\nAl₂O₃ ≤ ceiling × slag',
  },
  {
    title: 'Correction by the measured slag',
    evidence: 'derived',
    text: 'Each slag analysis of the last 7 days is compared with the calculated B2 of the burden that made it. The correction is the mean of the daily differences, and needs three days. At one furnace it cut the error of the daily B2 from 0.037 to 0.030.',
    formula: 'calculated B2 = target − (measured − calculated)',
  },
  MASS_BALANCE_NOTE,
];

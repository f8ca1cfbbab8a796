import type { Band } from '@/lib/core/status';
import type { Advice } from '@/lib/display/figures';
import { BAND_HELP } from '@/lib/features/furnace/burden/bandInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import type { PlantCase, StoredBand } from '@/lib/storage/tables/plants/plantCases';
import type { PlantCheck, PlantResults } from './plantResults';

/** A limit can be set this far beyond the end of its range bar. */
const MAX_LIMIT_PER_SCALE = 2;

const LIMIT_WORDS = { greenMin: ['from', 'lowest'], greenMax: ['up to', 'highest'] };

export function getStoredBand({ bands }: PlantCase, bandId: string): StoredBand {
  return bands[bandId] ?? { greenMin: null, greenMax: null };
}

/** Returns `results` with the user's limits in its checks. A lower limit above its upper one adds a warning. */
export function applyPlantBands(plantCase: PlantCase, results: PlantResults): PlantResults {
  const checks = results.checks.map((check): PlantCheck => {
    if (!check.bandId) return check;
    const { greenMin, greenMax } = getStoredBand(plantCase, check.bandId);
    const band: Band = {
      greenMin: greenMin ?? check.band.greenMin,
      greenMax: greenMax ?? check.band.greenMax,
    };

    return { ...check, band, defaultBand: check.band };
  });
  const conflicts = checks
    .filter(({ band: { greenMin = 0, greenMax = Infinity } }) => greenMin > greenMax)
    .map(({ label }): Advice => ({
      tone: 'amber',
      text: `Under Green ranges, ${label} starts above its end. Correct one limit.`,
    }));
  return { ...results, checks, warnings: [...results.warnings, ...conflicts] };
}

/** Returns the input for one limit of the band of `check`. */
export function defineBandLimit(
  { label, unit, decimals, scale }: PlantCheck,
  limit: keyof StoredBand,
): InputDefinition {
  const [suffix, extreme] = LIMIT_WORDS[limit];
  return {
    label: `${label} ${suffix}`,
    unit,
    min: 0,
    max: Math.ceil(MAX_LIMIT_PER_SCALE * scale[1]),
    decimals,
    defaultValue: 'The usual operating range',
    help: {
      meaning: `The ${extreme} value that is in range.`,
      source: 'Your plant’s operating standard.',
      effect: BAND_HELP.effect,
    },
  };
}

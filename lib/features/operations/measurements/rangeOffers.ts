import { roundToDecimals } from '@/lib/core/arithmetic';
import type { Band } from '@/lib/core/status';
import { formatQuantity, formatRange } from '@/lib/display/formatNumber';
import type { ValueRange } from '@/lib/engine/operations/analyses/thermalState';
import {
  BAND_INPUTS,
  resolveB2Band,
  resolveRatioBand,
  resolveSlagBands,
  type SlagBands,
} from '@/lib/features/furnace/burden/bandInputs';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import {
  BLAST_BAND_INPUTS,
  resolveTopGasBand,
  type BlastBands,
} from '@/lib/features/furnace/heat-balance/blastBandInputs';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { FurnaceRanges } from './furnaceRanges';

/** A green range from the log, as a change of the stored bands. */
export interface RangeOffer<Key extends string> {
  label: string;
  /** The current and the offered range. */
  text: string;
  patch: Partial<Record<Key, number>>;
}

type Limits = Pick<Band, 'greenMin' | 'greenMax'>;

interface BandRule<Key extends string> {
  label: string;
  range: ValueRange | null;
  /** The current limits. Its red limits bound the offer. */
  band: Band;
  minKey?: Key;
  maxKey?: Key;
  /** Returns the further changes that keep the red limits where they are beside `offered`. */
  holdRedLimits?: (offered: ValueRange) => Partial<Record<Key, number>>;
}

function formatLimits({ greenMin, greenMax }: Limits, { decimals, unit }: InputDefinition): string {
  if (greenMin !== undefined && greenMax !== undefined)
    return formatRange(greenMin, greenMax, decimals, unit);
  if (greenMin !== undefined) return `from ${formatQuantity(greenMin, decimals, unit)}`;
  return greenMax === undefined ? 'none' : `up to ${formatQuantity(greenMax, decimals, unit)}`;
}

/** Returns no offer without a range, or for a range that lies wholly beyond a red limit or the input's limits. */
function buildOffers<Key extends string>(
  definitions: InputDefinitions<Key>,
  rules: readonly BandRule<NoInfer<Key>>[],
): RangeOffer<Key>[] {
  return rules.flatMap(({ label, range, band, minKey, maxKey, holdRedLimits }) => {
    const key = minKey ?? maxKey;
    if (!range || !key) return [];
    const definition = definitions[key];
    const [min, max] = [
      Math.max(range.min, band.amberMin ?? -Infinity, definition.min),
      Math.min(range.max, band.amberMax ?? Infinity, definition.max),
    ];
    if (min > max) return [];
    const offered = {
      min: roundToDecimals(min, definition.decimals),
      max: roundToDecimals(max, definition.decimals),
    };
    const limits = { greenMin: minKey && offered.min, greenMax: maxKey && offered.max };
    const isCut = (minKey && min > range.min) || (maxKey && max < range.max);
    return {
      label,
      text: `New: ${formatLimits(limits, definition)}${isCut ? ', cut off at its limit' : ''}\nNow: ${formatLimits(band, definition)}`,
      patch: {
        ...(minKey && { [minKey]: offered.min }),
        ...(maxKey && { [maxKey]: offered.max }),
        ...holdRedLimits?.(offered),
      } as RangeOffer<Key>['patch'],
    };
  });
}

/** Returns the slag bands that `ranges` offer. No red limit moves. */
export function listSlagOffers(
  ranges: FurnaceRanges,
  furnaceBurden: FurnaceBurden,
): RangeOffer<keyof SlagBands>[] {
  const bands = resolveSlagBands(furnaceBurden);
  const b2Band = resolveB2Band(bands);
  const outcome = evaluateBurden(furnaceBurden);
  return buildOffers(BAND_INPUTS, [
    {
      label: 'Basicity B2',
      range: ranges.slagB2,
      band: b2Band,
      minKey: 'b2Min',
      maxKey: 'b2Max',
      holdRedLimits: () => ({
        b2AmberMin: roundToDecimals(b2Band.amberMin, 2),
        b2AmberMax: roundToDecimals(b2Band.amberMax, 2),
      }),
    },
    {
      label: 'Slag Al₂O₃',
      range: ranges.slagAl2o3Pct,
      band: { greenMax: bands.al2o3GreenMax, amberMax: bands.al2o3AmberMax },
      maxKey: 'al2o3GreenMax',
    },
    {
      label: 'Slag MgO',
      range: ranges.slagMgoPct,
      band: { greenMin: bands.mgoMin, greenMax: bands.mgoMax },
      minKey: 'mgoMin',
      maxKey: 'mgoMax',
    },
    {
      label: 'MgO/Al₂O₃',
      range: ranges.slagMgoToAl2o3,
      band: resolveRatioBand(bands, outcome.isOk ? outcome.value.slag.compositionPct.al2o3 : 0),
      minKey: 'mgoToAl2o3Min',
      maxKey: 'mgoToAl2o3Max',
    },
  ]);
}

/** Returns the top gas bands that `ranges` offer. No red limit moves. */
export function listBlastOffers(
  ranges: FurnaceRanges,
  bands: BlastBands,
): RangeOffer<keyof typeof BLAST_BAND_INPUTS>[] {
  const topGasBand = resolveTopGasBand(bands);
  return buildOffers(BLAST_BAND_INPUTS, [
    {
      label: 'Top gas temperature',
      range: ranges.topGasTemperatureC,
      band: topGasBand,
      minKey: 'topGasMinC',
      maxKey: 'topGasMaxC',
      holdRedLimits: ({ min, max }) => ({
        coldTopGasMarginC: Math.max(0, min - topGasBand.amberMin),
        hotTopGasMarginC: Math.max(0, topGasBand.amberMax - max),
      }),
    },
    {
      label: 'CO utilisation',
      range: ranges.coUtilizationPct,
      band: { greenMin: bands.utilizationMinPct },
      minKey: 'utilizationMinPct',
    },
  ]);
}

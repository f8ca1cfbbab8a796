import { sumBy } from '@/lib/core/arithmetic';
import { formatRange } from '@/lib/display/formatNumber';
import type { ColorName } from '@/lib/display/tokens';
import {
  calculateRequiredTio2Load,
  type ChemistryInputs,
} from '@/lib/engine/furnace/burden/calculateMinorElements';
import type { ProximateKey } from '@/lib/engine/furnace/burden/fuelAnalysis';
import {
  calculateDryMass,
  isCokeType,
  type MaterialType,
  type MinorAnalysis,
  type MinorKey,
} from '@/lib/engine/furnace/burden/materials';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { COAL_KEYS, readStream } from '@/lib/storage/tables/furnace/burdenKeys';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { BurdenEvaluation } from './evaluateBurden';
import { INJECTANT_LABELS } from './injectantInputs';
import { MINOR_QUANTITIES, type MinorCheckKey } from './minorQuantities';
import { isMinorEntered } from './resolveMaterial';

/** What one material or injected fuel brings of a minor element. */
export interface MinorSource {
  id: string;
  name: string;
  color: ColorName;
  kgPerThm: number;
  sharePct: number;
  /** Whether its content is a default and not entered. */
  isDefault: boolean;
}

const SOURCE_COLORS: Record<MaterialType, ColorName> = {
  sinter: 'ore',
  pellet: 'slag',
  ore: 'wood',
  coke: 'shell',
  nutCoke: 'shell',
  charcoal: 'shell',
  limestone: 'flux',
  dolomite: 'flux',
  quartzite: 'flux',
  scrap: 'rangeBand',
  hbi: 'rangeBand',
  other: 'hotMetalDark',
};

/** The usual hot metal titanium for hearth protection, in per cent. Evidence level: practice. */
const PROTECTIVE_TI_PCT = { min: 0.08, max: 0.15 };

/** Returns the sources of `key` in `furnaceBurden`, whose balance is `evaluation`, the largest first. */
export function listMinorSources(
  { burden, materials }: FurnaceBurden,
  { inputs, result }: BurdenEvaluation,
  key: MinorCheckKey,
): MinorSource[] {
  const { sourceKeys } = MINOR_QUANTITIES[key];
  const calculateLoad = (kgPerThm: number, analysis: Partial<MinorAnalysis>): number =>
    sumBy(sourceKeys, (sourceKey) => (kgPerThm * (analysis[sourceKey] ?? 0)) / 100);
  const isDefault = (entered: InputValues<MinorKey | ProximateKey>, isFuel: boolean): boolean =>
    !sourceKeys.some((sourceKey) => isMinorEntered(entered, sourceKey, isFuel));
  const sources: Omit<MinorSource, 'sharePct'>[] = [
    ...inputs.materials.map((material, index) => ({
      id: material.id,
      name: material.name,
      color: SOURCE_COLORS[material.type],
      kgPerThm: calculateLoad(calculateDryMass(material) / result.hmPerChargeT, material),
      isDefault: isDefault(materials[index], isCokeType(material.type)),
    })),
    {
      id: 'coal',
      name: 'Injected coal',
      color: 'steel',
      kgPerThm: calculateLoad(inputs.coalKgPerThm, inputs.coal),
      isDefault: isDefault(readStream(burden.inputs, COAL_KEYS), true),
    },
    ...inputs.injectants.map(({ kind, kgPerThm, s }) => ({
      id: kind,
      name: INJECTANT_LABELS[kind],
      color: 'steel' as const,
      kgPerThm: calculateLoad(kgPerThm, { s }),
      isDefault: burden.inputs[kind === 'oil' ? 'oilS' : 'tarS'] === null,
    })),
  ];
  const totalKg = sumBy(sources, (source) => source.kgPerThm);
  return sources
    .filter((source) => source.kgPerThm > 0)
    .map((source) => ({ ...source, sharePct: (100 * source.kgPerThm) / totalKg }))
    .sort((first, second) => second.kgPerThm - first.kgPerThm);
}

/** Names the source whose rise is over half of a trial's rise in load, or returns undefined. */
export function describeLargestRise(
  sources: readonly MinorSource[],
  currentSources: readonly MinorSource[],
): string | undefined {
  const sumLoad = (items: readonly MinorSource[]): number => sumBy(items, (source) => source.kgPerThm);
  const riseKg = sumLoad(sources) - sumLoad(currentSources);
  const [largest] = sources
    .map(({ id, name, kgPerThm }) => ({
      name,
      riseKg: kgPerThm - sumLoad(currentSources.filter((source) => source.id === id)),
    }))
    .sort((first, second) => second.riseKg - first.riseKg);
  return riseKg > 0 && largest.riseKg > riseKg / 2 ? `${largest.name} brings most of the rise.` : undefined;
}

/** Returns the TiO2 load that protects the hearth at the silicon of `inputs`, or null without silicon. */
export function describeProtectiveLoad(inputs: ChemistryInputs): string | null {
  if (inputs.hotMetalSiPct === 0) return null;
  const { min, max } = PROTECTIVE_TI_PCT;
  const loadRange = formatRange(
    calculateRequiredTio2Load(inputs, min),
    calculateRequiredTio2Load(inputs, max),
    1,
    'kg/t',
  );
  return `At this silicon, the ${formatRange(min, max, 2, '%')} Ti that protects a hearth takes ${loadRange} of TiO₂.`;
}

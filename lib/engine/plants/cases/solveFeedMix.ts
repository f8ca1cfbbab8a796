import { equalTo, lessEq, solve } from 'yalps';
import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { calculateB2, SLAG_OXIDES, type SlagOxides } from '@/lib/engine/furnace/burden/slagOxides';
import { averageBlend, checkBlendTotal, type BlendShare, type PlantFailure } from './blend';

/** The minor constituents that stay in the product. Most sulfur burns off. */
export const FEED_MINOR_KEYS = ['p', 'mn', 'tio2'] as const;

export type FeedMinorKey = (typeof FEED_MINOR_KEYS)[number];

export const FEED_ANALYSIS_KEYS = [
  'fe',
  'feo',
  'sio2',
  'al2o3',
  'cao',
  'mgo',
  'loi',
  'c',
  ...FEED_MINOR_KEYS,
] as const;

/**
 * Dry mass per cent. `fe` is total iron. `loi` is the loss on ignition before any gain from FeO
 * oxidation; it includes `c`, and for a fuel it equals 100 − ash.
 */
export type FeedAnalysis = Record<(typeof FEED_ANALYSIS_KEYS)[number], number>;

/** Oxygen taken up when a unit mass of FeO becomes Fe2O3. */
const OXYGEN_GAIN_PER_FEO = 0.111;
/** A target that needs more flux than this multiple of the ore blend counts as unreachable. */
const MAX_FLUX_PER_BLEND = 0.6;
/** Objective weights per kg. They rank the goals: basicity, then MgO, then the least flux. */
const PENALTIES = { b2: 1000, mgo: 1, flux: 0.0001 };

export interface FeedMixInputs {
  blend: readonly (FeedAnalysis & BlendShare)[];
  limestone: FeedAnalysis;
  dolomite: FeedAnalysis;
  targetB2: number;
  targetMgoPct: number;
  productFeoPct: number;
}

/** Masses are dry kg per tonne of product. */
export interface FeedMix {
  blendKg: number;
  limestoneKg: number;
  dolomiteKg: number;
  /** The blend, the fluxes and the additives. */
  totalKg: number;
  blendAnalysis: FeedAnalysis;
  productPct: SlagOxides & Record<'fe' | 'feo' | FeedMinorKey, number>;
  b2: number;
}

interface Feed {
  analysis: FeedAnalysis;
  massKg: number;
}

/** Returns what 1 kg of a feed adds to the product mass, to the CaO above `targetB2` and to the MgO. */
function calculateContribution(
  analysis: FeedAnalysis,
  targetB2: number,
): Record<'productKg' | 'excessCaoKg' | 'mgoKg', number> {
  return {
    productKg: (100 - analysis.loi + OXYGEN_GAIN_PER_FEO * analysis.feo) / 100,
    excessCaoKg: (analysis.cao - targetB2 * analysis.sio2) / 100,
    mgoKg: analysis.mgo / 100,
  };
}

/**
 * Returns the blend, limestone and dolomite that make one tonne of sinter or pellets together with
 * the fixed `additives`. Product = Σ dry mass × (1 − LOI) + 0.111 × FeO oxidized. When no
 * non-negative fluxes meet a target, the result is the closest mix, so callers compare it with the targets.
 * Evidence level: derived. Fe was within a mean 0.79 points over 449 analyses of one sinter plant.
 */
export function solveFeedMix(
  inputs: FeedMixInputs,
  additives: readonly Feed[],
): Result<FeedMix, PlantFailure> {
  const blendFailure = checkBlendTotal(inputs.blend);
  if (blendFailure) return createFailure(blendFailure);

  const { limestone, dolomite, targetB2 } = inputs;
  const blendAnalysis = averageBlend(inputs.blend, FEED_ANALYSIS_KEYS);
  const sumAdditives = (key: 'productKg' | 'excessCaoKg' | 'mgoKg'): number =>
    sumBy(additives, ({ analysis, massKg }) => massKg * calculateContribution(analysis, targetB2)[key]);
  const fullyOxidizedProductKg = KG_PER_TONNE * (1 + (OXYGEN_GAIN_PER_FEO * inputs.productFeoPct) / 100);
  const fluxTerms = { excessFluxKg: 1, penalty: PENALTIES.flux };
  const solution = solve({
    direction: 'minimize',
    objective: 'penalty',
    constraints: {
      productKg: equalTo(fullyOxidizedProductKg - sumAdditives('productKg')),
      excessCaoKg: equalTo(-sumAdditives('excessCaoKg')),
      mgoKg: equalTo((KG_PER_TONNE * inputs.targetMgoPct) / 100 - sumAdditives('mgoKg')),
      excessFluxKg: lessEq(0),
    },
    variables: {
      blendKg: { ...calculateContribution(blendAnalysis, targetB2), excessFluxKg: -MAX_FLUX_PER_BLEND },
      limestoneKg: { ...calculateContribution(limestone, targetB2), ...fluxTerms },
      dolomiteKg: { ...calculateContribution(dolomite, targetB2), ...fluxTerms },
      caoDeficitKg: { excessCaoKg: 1, penalty: PENALTIES.b2 },
      caoSurplusKg: { excessCaoKg: -1, penalty: PENALTIES.b2 },
      mgoDeficitKg: { mgoKg: 1, penalty: PENALTIES.mgo },
      mgoSurplusKg: { mgoKg: -1, penalty: PENALTIES.mgo },
    },
  });
  if (solution.status !== 'optimal') return createFailure({ code: 'noProduct' });

  const { blendKg = 0, limestoneKg = 0, dolomiteKg = 0 } = Object.fromEntries(solution.variables);
  const feeds = [
    { analysis: blendAnalysis, massKg: blendKg },
    { analysis: limestone, massKg: limestoneKg },
    { analysis: dolomite, massKg: dolomiteKg },
    ...additives,
  ];
  const productPct = buildRecord(
    ['fe', ...SLAG_OXIDES, ...FEED_MINOR_KEYS],
    (key) => sumBy(feeds, ({ analysis, massKg }) => massKg * analysis[key]) / KG_PER_TONNE,
  );
  if (productPct.sio2 <= 0) return createFailure({ code: 'noSilica' });
  return createSuccess({
    blendKg,
    limestoneKg,
    dolomiteKg,
    totalKg: sumBy(feeds, (feed) => feed.massKg),
    blendAnalysis,
    productPct: { ...productPct, feo: inputs.productFeoPct },
    b2: calculateB2(productPct),
  });
}

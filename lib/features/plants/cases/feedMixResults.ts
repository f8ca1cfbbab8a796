import type { FlowDiagram, FlowLink, FlowNode } from '@/lib/charts/buildFlowDiagram';
import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice, Figure, TableData } from '@/lib/display/figures';
import {
  describeValue,
  formatHeading,
  formatNumber,
  formatQuantity,
  formatValue,
} from '@/lib/display/formatNumber';
import { calculateWetMass } from '@/lib/engine/plants/cases/blend';
import { FEED_MINOR_KEYS, type FeedMix, type FeedMixInputs } from '@/lib/engine/plants/cases/solveFeedMix';
import type { PlantCase } from '@/lib/storage/tables/plants/plantCases';
import { checkFeedAnalysis } from './checkFeedAnalysis';
import { FEED_INPUTS, FEED_MINOR_INPUTS } from './plantMaterialInputs';
import { resolveAdditive, resolveBlend, resolvePlantMaterial, type ResolvedMaterial } from './plantMaterials';
import { formatDailyTonnes } from './plantResults';

/** Half of the last displayed digit. */
const TARGET_TOLERANCE = 0.005;

export interface ResolvedFeeds {
  blend: ResolvedMaterial[];
  limestone: ResolvedMaterial;
  dolomite: ResolvedMaterial;
  analysisWarnings: Advice[];
}

interface MixEntry {
  material: ResolvedMaterial;
  dryKg: number;
}

/** Resolves the blend and fluxes of a sinter or pellet case. A failure names an impossible analysis. */
export function resolveFeeds(plantCase: PlantCase): Result<ResolvedFeeds, string> {
  const blend = resolveBlend(plantCase).filter((material) => material.sharePct > 0);
  const additives = plantCase.additives.map((material) => resolvePlantMaterial(plantCase.plant, material));
  const findings = [...blend, ...additives].flatMap((material) => checkFeedAnalysis(material) ?? []);
  const analysisError = findings.find((finding) => finding.tone === 'red');
  if (analysisError) return createFailure(analysisError.text);
  return createSuccess({
    blend,
    limestone: resolveAdditive(plantCase, 'limestone'),
    dolomite: resolveAdditive(plantCase, 'dolomite'),
    analysisWarnings: findings,
  });
}

/** Returns advice for a basicity that misses its target, or else for MgO below its minimum. */
export function listMissedTargets(inputs: FeedMixInputs, { b2, productPct }: FeedMix): Advice[] {
  const b2Text = formatNumber(b2, 2);
  if (b2 > inputs.targetB2 + TARGET_TOLERANCE) {
    const text = `Target unreachable: the mix reaches B2 ${b2Text} with no flux. Raise the target, or take lime-rich material out of the blend.`;
    return [{ tone: 'red', text }];
  }
  if (b2 < inputs.targetB2 - TARGET_TOLERANCE) {
    const text = `Target unreachable: these fluxes reach only B2 ${b2Text}. Check their CaO, and SiO₂ in the blend.`;
    return [{ tone: 'red', text }];
  }
  if (productPct.mgo < inputs.targetMgoPct - TARGET_TOLERANCE) {
    const text = `MgO reaches only ${formatQuantity(productPct.mgo, 2, '%')}, because more dolomite would overshoot the basicity. Raise target B2, or blend in an MgO-rich material.`;
    return [{ tone: 'amber', text }];
  }
  return [];
}

export function listChemistryFigures({ productPct }: FeedMix): Figure[] {
  const definitions = { ...FEED_INPUTS, ...FEED_MINOR_INPUTS };
  return (['fe', 'feo', 'sio2', 'al2o3', 'cao', 'mgo', ...FEED_MINOR_KEYS] as const).map((key) => ({
    label: definitions[key].label,
    value: formatNumber(productPct[key], definitions[key].decimals),
    unit: '%',
  }));
}

export function listMixSummaryFigures(mix: FeedMix): Figure[] {
  return [
    { label: 'Fe', value: formatNumber(mix.productPct.fe, 1), unit: '%' },
    { label: 'B2', value: formatNumber(mix.b2, 2) },
    { label: 'Flux', ...describeValue(mix.limestoneKg + mix.dolomiteKg, 0, 'kg/t product') },
  ];
}

export function buildMixTable(feeds: ResolvedFeeds, mix: FeedMix, additives: readonly MixEntry[]): TableData {
  const entries = [
    ...feeds.blend.map((material) => ({ material, dryKg: (mix.blendKg * material.sharePct) / 100 })),
    { material: feeds.limestone, dryKg: mix.limestoneKg },
    { material: feeds.dolomite, dryKg: mix.dolomiteKg },
    ...additives,
  ].map(({ material, dryKg }) => ({
    name: material.name,
    dryKg,
    wetKg: calculateWetMass(dryKg, material.moisture),
  }));
  const total = { name: 'Total', dryKg: mix.totalKg, wetKg: sumBy(entries, (entry) => entry.wetKg) };
  return {
    columns: [
      { label: 'Material', weight: 1.8 },
      { label: formatHeading('Dry', 'kg per tonne'), isNumeric: true },
      { label: formatHeading('Wet', 'kg per tonne'), isNumeric: true },
    ],
    rows: [...entries, total].map(({ name, dryKg, wetKg }) => [
      name,
      formatValue(dryKg, 1, 'kg per tonne'),
      formatValue(wetKg, 1, 'kg per tonne'),
    ]),
    hasTotalRow: true,
  };
}

interface MixStage {
  label: string;
  kgPerT: number;
}

interface MixFlow {
  outputTpd: number;
  /** The dry feeds. Water makes up the rest of `wetMixKg`. */
  feeds: readonly (MixStage & Pick<FlowLink, 'color'>)[];
  wetMixKg: number;
  returnFinesKg: number;
  mixerLabel: string;
  machineLabel: string;
  machineText: string;
  productLabel: string;
}

/** Returns the daily flow through a mixer and a firing machine. */
export function buildMixFlow(flow: MixFlow): FlowDiagram {
  const { wetMixKg, returnFinesKg } = flow;
  const formatRate = (kgPerT: number): string => formatDailyTonnes((kgPerT * flow.outputTpd) / KG_PER_TONNE);
  const createNode = (id: string, label: string, kgPerT: number, kind?: FlowNode['kind']): FlowNode => ({
    id,
    label,
    valueText: formatRate(kgPerT),
    kind,
  });
  const waterKg = wetMixKg - returnFinesKg - sumBy(flow.feeds, (feed) => feed.kgPerT);
  const feeds = [...flow.feeds, { label: 'Moisture', kgPerT: waterKg, color: 'primary' } as const];
  const lossKg = wetMixKg - returnFinesKg - KG_PER_TONNE;
  return {
    title: convertProse('Tonnes per day'),
    rows: [
      feeds.map(({ label, kgPerT }) => createNode(label, label, kgPerT)),
      [createNode('mixer', flow.mixerLabel, wetMixKg, 'process')],
      [{ id: 'machine', label: flow.machineLabel, valueText: flow.machineText, kind: 'process' }],
      [
        createNode('product', flow.productLabel, KG_PER_TONNE, 'product'),
        createNode('loss', 'Firing loss', lossKg),
      ],
    ],
    links: [
      ...feeds.map(({ label, kgPerT, color }) => ({
        sourceId: label,
        targetId: 'mixer',
        value: kgPerT,
        color,
      })),
      { sourceId: 'mixer', targetId: 'machine', value: wetMixKg, color: 'ore' },
      { sourceId: 'machine', targetId: 'product', value: KG_PER_TONNE, color: 'ore' },
      { sourceId: 'machine', targetId: 'loss', value: lossKg, color: 'rangeBand' },
    ],
    recycle:
      returnFinesKg > 0
        ? {
            sourceId: 'machine',
            targetId: 'mixer',
            label: 'Return fines',
            valueText: formatRate(returnFinesKg),
            color: 'ore',
          }
        : undefined,
  };
}

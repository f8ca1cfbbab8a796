import type { Point } from '@/lib/charts/drawing';
import { convertProse } from '@/lib/display/convertProse';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { CohesiveShape } from '@/lib/engine/furnace/charging/estimateCohesiveZone';
import { getStackY } from '@/lib/scenes/furnace/charging/vesselLayout';
import type { InteriorLayout } from '@/lib/scenes/furnace/interior/interiorLayout';
import { getSectionPoint } from '@/lib/scenes/furnace/interior/scenarioLayout';
import type { InteriorEvaluation } from './evaluateInterior';

export type InteriorZoneId =
  'stockline' | 'lumpy' | 'cohesive' | 'dripping' | 'deadman' | 'raceway' | 'slag' | 'iron';

interface InteriorZone {
  title: string;
  explanation: string;
  /** What the operator does about this zone. */
  practice: string;
  /** The tool that sets this zone, under `/furnace/<id>/`. */
  tool: { label: string; path: string };
  getDetail: (interior: InteriorEvaluation) => string | undefined;
  getAnchor: (layout: InteriorLayout) => Point;
}

const MATRIX_TOOL = { label: 'Open the charging matrix', path: 'charging' };
const HEARTH_TOOL = { label: 'Open the hearth level', path: 'hearth' };

export const INTERIOR_ZONES: Record<InteriorZoneId, InteriorZone> = {
  stockline: {
    title: 'Stockline',
    explanation:
      'The top of the burden. Coke and ore land here in alternate layers, and the rising gas dries them before it leaves through the uptakes. The shape of this surface decides where the gas flows all the way down.',
    practice:
      'Keep it at its set depth. A low stockline moves every ring toward the wall and heats the top gas.',
    tool: MATRIX_TOOL,
    getDetail: ({ blast }) =>
      blast ? `Gas ${formatQuantity(blast.topGasTemperatureC, 0, '°C')}` : undefined,
    getAnchor: (layout) => getSectionPoint(layout, 0.6, layout.getSurfaceY(0.6)),
  },
  lumpy: {
    title: 'Lumpy zone',
    explanation:
      'Ore and coke are still solid, and keep their layers as they sink for four to five hours. Carbon monoxide and hydrogen take oxygen from the ore here: hematite becomes magnetite, then wustite, and some becomes iron.',
    practice: 'Fines fill the gaps between lumps and raise the pressure drop, so screen the burden well.',
    tool: { label: 'Open permeability', path: 'permeability' },
    getDetail: () => convertProse('Up to 1,150 °C'),
    getAnchor: (layout) => getSectionPoint(layout, 0.62, getStackY(layout, 0.82)),
  },
  cohesive: {
    title: 'Cohesive zone',
    explanation:
      'The ore layers soften, stick together and melt. They let almost no gas through, so the gas must pass sideways through the dark coke slits between them. Most of the furnace’s pressure drop arises here.',
    practice:
      'It stands higher where there is more gas per unit of ore, so the charging matrix sets its shape. The shape drawn is indicative.',
    tool: MATRIX_TOOL,
    getDetail: () => convertProse('1,150–1,400 °C'),
    getAnchor: (layout) =>
      getSectionPoint(layout, 0.46, (layout.getSofteningY(0.46) + layout.getMeltingY(0.46)) / 2),
  },
  dripping: {
    title: 'Dripping zone',
    explanation:
      'Coke is the only solid left. Iron and slag trickle down through it against the rising gas. The last iron oxide is reduced by carbon, and the iron picks up carbon and silicon.',
    practice: 'Too much slag or gas for the coke bed holds the liquids up, and the furnace hangs.',
    tool: { label: 'Open the burden', path: 'burden' },
    getDetail: () => convertProse('Above 1,400 °C'),
    getAnchor: (layout) => getSectionPoint(layout, 0.46, (3 * layout.getMeltingY(0.46) + layout.tuyereY) / 4),
  },
  deadman: {
    title: 'Deadman',
    explanation:
      'A cone of coke between the raceways that takes days or weeks to renew. It reaches down into the hearth, where it sits or floats in the iron, and all liquids must drain through it.',
    practice:
      'Large, strong centre coke keeps it open. A clogged deadman sends iron round the hearth wall and wears the lining.',
    tool: HEARTH_TOOL,
    getDetail: () => 'Packed coke',
    getAnchor: (layout) => getSectionPoint(layout, 0.08, (layout.deadmanApexY + 2 * layout.tuyereY) / 3),
  },
  raceway: {
    title: 'Raceway',
    explanation:
      'Hot blast comes from the bustle pipe through each tuyere and blows a cavity in the coke. Coke and injected coal burn here to carbon monoxide, which supplies the furnace’s heat and its reducing gas.',
    practice:
      'Plants hold the flame at 2,050 to 2,350 °C. Oxygen and hotter blast raise it; coal and steam lower it.',
    tool: { label: 'Open blast and fuel', path: 'blast' },
    getDetail: ({ blast }) => (blast ? formatQuantity(blast.flameTemperatureC, 0, '°C') : undefined),
    getAnchor: ({ hearthRadiusM, racewayDepthM, tuyereY }) => ({
      x: 0.94 * hearthRadiusM - racewayDepthM / 2,
      y: tuyereY + 0.6 * racewayDepthM,
    }),
  },
  slag: {
    title: 'Slag',
    explanation:
      'Gangue, coke ash and flux melt together and float on the iron. Slag is little more than a third as dense as iron, so it takes about as much room. It also carries away most of the sulphur.',
    practice:
      'Slag reaches the tuyeres first. Cast before its top passes 70 % of the height from taphole to tuyere.',
    tool: HEARTH_TOOL,
    getDetail: ({ model, isLevelKnown }) =>
      isLevelKnown ? `${formatQuantity(model.slagLayerM, 2, 'm')} deep` : 'Typical level',
    getAnchor: (layout) => getSectionPoint(layout, 0.6, (layout.slagY + layout.ironY) / 2),
  },
  iron: {
    title: 'Hot metal',
    explanation:
      'Liquid iron with about 4.5 % carbon collects between the coke lumps and leaves through the taphole. The pool below the taphole, the sump, never drains and protects the hearth bottom.',
    practice:
      'Its temperature and silicon show the furnace’s heat level. A fall over several casts is the first sign of a chill.',
    tool: HEARTH_TOOL,
    getDetail: ({ hotMetalTemperatureC }) => formatQuantity(hotMetalTemperatureC, 0, '°C'),
    getAnchor: (layout) => getSectionPoint(layout, 0.45, -layout.profile.sumpDepthM / 2),
  },
};

export const COHESIVE_SHAPE_DESCRIPTIONS: Record<CohesiveShape, { title: string; subtitle: string }> = {
  invertedV: {
    title: 'Inverted-V cohesive zone',
    subtitle: 'Follows your matrix: open centre, protected wall',
  },
  w: { title: 'W-shaped cohesive zone', subtitle: 'Follows your matrix: open centre and open wall' },
  flat: { title: 'Flat cohesive zone', subtitle: 'Follows your matrix: even layers, little central gas' },
  v: { title: 'V-shaped cohesive zone', subtitle: 'Follows your matrix: closed centre, gas along the wall' },
};

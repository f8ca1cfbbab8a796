import type { Point } from '@/lib/charts/drawing';
import type { FaceSide } from '@/lib/scenes/furnace/charging/vesselLayout';
import type { InteriorLayout } from '@/lib/scenes/furnace/interior/interiorLayout';
import {
  getArchY,
  getBleederPoint,
  getChannelPoint,
  getJetPoint,
  getScaffoldPoint,
  getSectionPoint,
  type ScenarioId,
} from '@/lib/scenes/furnace/interior/scenarioLayout';

/** The parts of the furnace that the camera can frame. */
export type InteriorFocus = 'furnace' | 'top' | 'stack' | 'hearth';

interface Scenario {
  title: string;
  explanation: string;
  signs: string[];
  focus: InteriorFocus;
  listCallouts: (layout: InteriorLayout) => { title: string; point: Point; side?: FaceSide }[];
}

export const SCENARIOS: Record<ScenarioId, Scenario> = {
  hanging: {
    title: 'Hanging',
    explanation:
      'The burden bridges across the stack and stops. Coke keeps burning below it, so a void opens and gas pressure builds under the bridge.',
    signs: ['Stock rods stand still', 'Blast pressure rises and blast flow falls', 'Top gas gets hotter'],
    focus: 'stack',
    listCallouts: (layout) => [
      { title: 'Bridge', point: getSectionPoint(layout, 0.7, getArchY(layout, 0.7)) },
      { title: 'No descent', point: getSectionPoint(layout, 0.7, layout.getSurfaceY(0.7)), side: 'left' },
      { title: 'Void', point: getSectionPoint(layout, 0.62, getArchY(layout, 1)), side: 'left' },
    ],
  },
  slip: {
    title: 'Slip',
    explanation:
      'A hanging burden collapses into the void under it. The displaced gas lifts the bleeders, and cold, poorly reduced ore drops toward the hearth.',
    signs: [
      'Stock rods drop suddenly',
      'Top pressure spikes and the bleeders open',
      'Hot metal cools some hours later',
    ],
    focus: 'top',
    listCallouts: (layout) => [
      { title: 'Bleeder', point: getBleederPoint(layout) },
      { title: 'Burden falls', point: getSectionPoint(layout, 0.85, getArchY(layout, 0)), side: 'left' },
    ],
  },
  channelling: {
    title: 'Channelling',
    explanation:
      'Gas breaks through one loose path and bypasses the rest of the burden. It leaves hot and unused, and the ore around it reaches the hearth poorly reduced.',
    signs: [
      'One uptake runs much hotter than the others',
      'Gas use falls and blast pressure dips',
      'More dust, and high heat load on one side',
    ],
    focus: 'stack',
    listCallouts: (layout) => [
      { title: 'Channel', point: getChannelPoint(layout, 0.62) },
      { title: 'Little gas', point: getChannelPoint(layout, 0.75), side: 'left' },
    ],
  },
  'chilled-hearth': {
    title: 'Chilled hearth',
    explanation:
      'The hearth has lost so much heat that slag and iron stiffen and freeze. They no longer drain to the taphole, and they build up to the tuyeres.',
    signs: [
      'Hot metal temperature and silicon fall',
      'Slag is dark and barely runs',
      'Tuyeres turn dull red or fill with slag',
    ],
    focus: 'hearth',
    listCallouts: (layout) => [
      { title: 'Frozen mass', point: getSectionPoint(layout, 0, -0.5 * layout.profile.sumpDepthM) },
      { title: 'Dull tuyere', point: getSectionPoint(layout, 1, layout.tuyereY) },
      { title: 'No flow', point: getSectionPoint(layout, 1.12, 0), side: 'left' },
    ],
  },
  scaffold: {
    title: 'Scaffold',
    explanation:
      'Alkalis, zinc and fines cement burden to the wall. The growth narrows the stack, holds up the burden above it and pushes gas to the other side.',
    signs: [
      'Wall temperatures fall and stay flat in one sector',
      'Stock rods descend unevenly',
      'Repeated hanging and slips',
    ],
    focus: 'stack',
    listCallouts: (layout) => [
      { title: 'Scaffold', point: getSectionPoint(layout, 0.85, getScaffoldPoint(layout, 0.8).y) },
      { title: 'Held up', point: getSectionPoint(layout, 0.82, layout.stockY - layout.throatRadiusM) },
    ],
  },
  'tuyere-water-leak': {
    title: 'Tuyere water leak',
    explanation:
      'A burnt tuyere lets cooling water into the furnace. It quenches the raceway, chills the hearth below and makes hydrogen, which can explode.',
    signs: [
      'Hydrogen in the top gas rises',
      'Less water leaves the tuyere than enters it',
      'One tuyere is dark, or wet on the outside',
    ],
    focus: 'hearth',
    listCallouts: (layout) => [
      {
        title: 'Water in the hearth',
        point: getSectionPoint(layout, 0.75, layout.tuyereY - 0.6 * layout.hearthRadiusM),
      },
      {
        title: 'Healthy raceway',
        point: getSectionPoint(layout, 0.82, layout.tuyereY - 0.5 * layout.racewayDepthM),
        side: 'left',
      },
    ],
  },
  'hearth-breakout': {
    title: 'Hearth breakout',
    explanation:
      'Iron has worn through the hearth lining and melted the shell. Iron, slag and gas escape under pressure, and explode where they trap water.',
    signs: [
      'Hearth wall temperatures climb fast',
      'Cooling water heat load rises',
      'A hot spot, flame or steam at the shell',
    ],
    focus: 'hearth',
    listCallouts: (layout) => [
      {
        title: 'Worn lining',
        point: getSectionPoint(layout, 1.08, getJetPoint(layout, 0).y - 0.15 * layout.hearthRadiusM),
      },
    ],
  },
};

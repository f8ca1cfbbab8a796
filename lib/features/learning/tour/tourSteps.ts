import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import type { ToolLink } from '@/lib/features/learning/lessons/toolLink';

/** A null `facilityType` shows the whole site. */
export type TourScene =
  { kind: 'site'; facilityType: FacilityType | null } | { kind: 'charging' | 'interior' | 'hearth' };

export interface TourStep {
  title: string;
  scene: TourScene;
  /** Each is spoken and highlighted on its own, so it has no symbols or abbreviations. */
  sentences: readonly string[];
  tool: ToolLink;
}

export const TOUR_STEPS: readonly TourStep[] = [
  {
    title: 'The ironworks',
    scene: { kind: 'site', facilityType: null },
    sentences: [
      'This works turns ore and coal into three million tonnes of liquid iron a year.',
      'The Projects tab, part of Premium, sizes and costs a site like this from one number.',
    ],
    tool: { name: 'Projects', route: '/projects', isPremiumTab: true },
  },
  {
    title: 'Raw material yard',
    scene: { kind: 'site', facilityType: 'rawMaterialYard' },
    sentences: [
      'Ore, coal and flux are stacked in long beds, which evens out their chemistry.',
      'Burden and charge turns their analyses into slag and hot metal, and lets you try a change first.',
      'Empty fields use typical values, shown in grey.',
    ],
    tool: { name: 'Burden and charge', route: '/furnace/[furnaceId]/burden' },
  },
  {
    title: 'Coke ovens',
    scene: { kind: 'site', facilityType: 'cokeOvens' },
    sentences: [
      'Coal is baked without air for most of a day, and leaves as strong, porous coke.',
      'In the Plants tab, Coke ovens turns your coal blend into coke yield, quality and output.',
    ],
    tool: { name: 'Coke ovens', route: '/plants/coke' },
  },
  {
    title: 'Sinter plant',
    scene: { kind: 'site', facilityType: 'sinterPlant' },
    sentences: [
      'Fine ore would choke the furnace, so it is fused with flux into lumps on a moving strand.',
      'The sinter calculator solves the flux, and sends the product straight to your burden.',
    ],
    tool: { name: 'Sinter plant', route: '/plants/sinter' },
  },
  {
    title: 'Pellet plant',
    scene: { kind: 'site', facilityType: 'pelletPlant' },
    sentences: [
      'The finest ore is rolled into balls and fired until they are hard.',
      'The pellet calculator gives the mix, chemistry, fuel and output.',
    ],
    tool: { name: 'Pellet plant', route: '/plants/pellet' },
  },
  {
    title: 'Blast furnace',
    scene: { kind: 'site', facilityType: 'blastFurnace' },
    sentences: [
      'Everything meets at the blast furnace, which runs day and night for years.',
      'Starting and stopping it take the most care, and the Premium planners lay out both, hour by hour.',
    ],
    tool: { name: 'the planners', route: '/furnace/[furnaceId]/plans' },
  },
  {
    title: 'Furnace top',
    scene: { kind: 'charging' },
    sentences: [
      'A rotating chute lays coke and ore in rings, and gas flows most where there is most coke.',
      'Set the rings in Charging matrix, then check the gas flow in Permeability.',
    ],
    tool: { name: 'Charging matrix', route: '/furnace/[furnaceId]/charging' },
  },
  {
    title: 'Inside the furnace',
    scene: { kind: 'interior' },
    sentences: [
      'Hot blast burns coke at the tuyeres.',
      'The rising gas takes oxygen from the sinking ore, which melts in the cohesive zone.',
      'Blast and fuel works out how much coke that takes.',
    ],
    tool: { name: 'Blast and fuel', route: '/furnace/[furnaceId]/blast' },
  },
  {
    title: 'Walls and lining',
    scene: { kind: 'interior' },
    sentences: [
      'Water and carbon brick hold the heat in.',
      'Cooling finds hot spots, and Hearth wear tracks the carbon that is left.',
    ],
    tool: { name: 'Cooling', route: '/furnace/[furnaceId]/cooling' },
  },
  {
    title: 'Hearth',
    scene: { kind: 'hearth' },
    sentences: [
      'Iron collects at the bottom with slag floating on it, and the slag must never reach the tuyeres.',
      'Hearth level counts down to the danger level, and can alert you before it.',
    ],
    tool: { name: 'Hearth level', route: '/furnace/[furnaceId]/hearth' },
  },
  {
    title: 'Cast house',
    scene: { kind: 'site', facilityType: 'castHouse' },
    sentences: [
      'The crew drills the taphole, and iron and slag run off to ladles and granulation.',
      'The Cast log records each step with one tap.',
      'If something goes wrong, the action plans are two taps from Home, with no network.',
    ],
    tool: { name: 'Cast log', route: '/furnace/[furnaceId]/casts' },
  },
  {
    title: 'Hot metal',
    scene: { kind: 'site', facilityType: 'castHouse' },
    sentences: [
      'From each cast’s silicon and temperature, Thermal state shows a cold or hot furnace.',
      'Corrections works out the remedy, and when it will arrive.',
    ],
    tool: { name: 'Thermal state', route: '/furnace/[furnaceId]/thermal' },
  },
  {
    title: 'Control room',
    scene: { kind: 'site', facilityType: 'blastFurnace' },
    sentences: [
      'Casts, delays and the day record become the daily report and Trends.',
      'Import your old log, and send the furnace to the next shift’s phone.',
    ],
    tool: { name: 'Trends', route: '/furnace/[furnaceId]/trends' },
  },
  {
    title: 'The whole route',
    scene: { kind: 'site', facilityType: null },
    sentences: [
      'Each tonne of iron releases about two tonnes of carbon dioxide along this route.',
      'Carbon footprint, in the Plants tab, shows where, and what to cut first.',
      'Your work saves itself, and the share icon turns a result into a report.',
    ],
    tool: { name: 'Carbon footprint', route: '/plants/carbon' },
  },
];

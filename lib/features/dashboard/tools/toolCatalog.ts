import { getKeys } from '@/lib/core/records';
import type { ToolGroup } from '@/lib/storage/tables/system/preferences';

export const TOOL_GROUP_LABELS: Record<ToolGroup, string> = {
  shift: 'Shift',
  records: 'Records',
  process: 'Process',
  plans: 'Plans',
};

interface FurnaceTool {
  group: ToolGroup;
  title: string;
  /** The text of a search result, and on the tile until the tool has a figure. */
  description: string;
  /** Further words that find the tool in a search. */
  keywords: string;
  /** The route below `/furnace/<id>/`. */
  path: string;
}

/** Every tool of a furnace, in the order of its tile. Alerts of equal urgency follow this order too. */
export const FURNACE_TOOLS = {
  hearth: {
    group: 'shift',
    title: 'Hearth level',
    description: 'Time left to the danger level',
    keywords: 'liquid iron slag drainage tapping alarm alerts production rate',
    path: 'hearth',
  },
  casts: {
    group: 'shift',
    title: 'Cast log',
    description: 'One tap to open or close',
    keywords: 'tapping tap dry weight late ladles torpedo',
    path: 'casts',
  },
  thermal: {
    group: 'shift',
    title: 'Thermal state',
    description: 'Cold, normal or hot',
    keywords: 'cast analysis sample silicon Si sulphur hot metal temperature specification laboratory',
    path: 'thermal',
  },
  corrections: {
    group: 'shift',
    title: 'Corrections',
    description: 'How much coke, and when it arrives',
    keywords: 'extra coke wet moisture cold hot furnace injection loss stop burden stockhouse descending',
    path: 'corrections',
  },
  delays: {
    group: 'shift',
    title: 'Delays',
    description: 'Start or end one with a tap',
    keywords: 'stop downtime blast off reduced wind lost hours availability',
    path: 'delays',
  },
  tuyeres: {
    group: 'shift',
    title: 'Tuyere watch',
    description: 'A whole round in seconds',
    keywords: 'peephole bright dark blocked plugged leaking',
    path: 'tuyeres',
  },
  tapholes: {
    group: 'shift',
    title: 'Taphole check',
    description: 'Length, drill time and trend',
    keywords: 'clay mud gun drilling',
    path: 'tapholes',
  },
  cooling: {
    group: 'shift',
    title: 'Cooling',
    description: 'Heat loads, leaks and emergency water',
    keywords: 'stave circuit flux loop make-up tank round',
    path: 'cooling',
  },
  wear: {
    group: 'shift',
    title: 'Hearth wear',
    description: 'The carbon left at each thermocouple',
    keywords: 'lining refractory erosion campaign isotherm skull',
    path: 'hearth-wear',
  },
  handover: {
    group: 'shift',
    title: 'Shift handover',
    description: 'Send the report and the furnace',
    keywords: 'hand over share phone watch list PDF',
    path: 'handover',
  },
  day: {
    group: 'records',
    title: 'Day record',
    description: 'Output, fuel, blast and top gas',
    keywords: 'production coke coal hydrogen H2 ladle weights',
    path: 'day',
  },
  dailyReport: {
    group: 'records',
    title: 'Daily report',
    description: 'The day and the month, as PDF or text',
    keywords: 'morning meeting production monthly yesterday',
    path: 'daily-report',
  },
  trends: {
    group: 'records',
    title: 'Trends',
    description: 'Any figure over time',
    keywords: 'chart graph history scatter correlation export Excel',
    path: 'trends',
  },
  days: {
    group: 'records',
    title: 'Days and targets',
    description: 'Each day of the month, and its plan',
    keywords: 'monthly budget calendar',
    path: 'days',
  },
  comparison: {
    group: 'records',
    title: 'Compare periods',
    description: 'Why the coke rate changed',
    keywords: 'comparison coefficients fuel',
    path: 'comparison',
  },
  logImport: {
    group: 'records',
    title: 'Import a log',
    description: 'Analyses, casts or days from a file',
    keywords: 'Excel CSV spreadsheet laboratory history paste',
    path: 'log-import',
  },
  burden: {
    group: 'process',
    title: 'Burden and charge',
    description: 'Slag, hot metal and rates',
    keywords: 'basicity B2 alumina viscosity liquidus minor elements alkali zinc phosphorus materials trial',
    path: 'burden',
  },
  blast: {
    group: 'process',
    title: 'Blast and fuel',
    description: 'Coke rate, flame and top gas',
    keywords: 'heat balance RAFT oxygen injection PCI coal Rist calibration',
    path: 'blast',
  },
  flux: {
    group: 'process',
    title: 'Flux balance',
    description: 'The flux for a target slag',
    keywords: 'limestone dolomite quartzite basicity MgO',
    path: 'flux',
  },
  leastCost: {
    group: 'process',
    title: 'Least-cost burden',
    description: 'Add prices to find the saving',
    keywords: 'cheapest optimise break-even value in use',
    path: 'least-cost',
  },
  charging: {
    group: 'process',
    title: 'Charging matrix',
    description: 'Rings, turns and layers',
    keywords: 'distribution chute angle bell stockline 3D',
    path: 'charging',
  },
  permeability: {
    group: 'process',
    title: 'Permeability',
    description: 'Centre, middle and wall',
    keywords: 'gas flow size index 3D',
    path: 'permeability',
  },
  interior: {
    group: 'process',
    title: 'Furnace interior',
    description: 'Zones and abnormal states in 3D',
    keywords: 'cohesive zone deadman raceway scenario',
    path: 'interior',
  },
  stock: {
    group: 'process',
    title: 'Stock',
    description: 'Materials that are not in the charge',
    keywords: 'yard ore inventory analyses',
    path: 'stock',
  },
  blowIn: {
    group: 'plans',
    title: 'Blow-in planner',
    description: 'Filling, timeline and first cast',
    keywords: 'start-up restart light-up commissioning',
    path: 'plans?kind=blowIn',
  },
  blowDown: {
    group: 'plans',
    title: 'Blow-down planner',
    description: 'Relines, repairs, stops and banking',
    keywords: 'shutdown stoppage salamander gas readings',
    path: 'plans?kind=blowDown',
  },
  recipes: {
    group: 'plans',
    title: 'Recipes',
    description: 'Save, compare and send weights',
    keywords: 'stockhouse instruction charge sheet',
    path: 'recipes',
  },
} satisfies Record<string, FurnaceTool>;

export type ToolId = keyof typeof FURNACE_TOOLS;

export const TOOL_IDS = getKeys(FURNACE_TOOLS);

export function listGroupTools(group: ToolGroup): ToolId[] {
  return TOOL_IDS.filter((toolId) => FURNACE_TOOLS[toolId].group === group);
}

export function getDayRoute(furnaceId: string, day: string): string {
  return `${getToolRoute('day', furnaceId)}?day=${day}`;
}

export function getTrendRoute(furnaceId: string, figureKey: string): string {
  return `${getToolRoute('trends', furnaceId)}?figure=${figureKey}`;
}

export function getToolRoute(toolId: ToolId, furnaceId: string): string {
  return `/furnace/${furnaceId}/${FURNACE_TOOLS[toolId].path}`;
}

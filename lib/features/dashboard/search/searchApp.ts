import { getKeys } from '@/lib/core/records';
import { createSearchIndex, type SearchDocument, type Synonyms } from '@/lib/display/searchIndex';
import { FURNACE_TOOLS, TOOL_IDS, type ToolId } from '@/lib/features/dashboard/tools/toolCatalog';
import { buildGlossary, type GlossaryEntry } from '@/lib/features/learning/glossary/glossary';
import { ALL_LESSONS } from '@/lib/features/learning/lessons/courses';
import type { Lesson } from '@/lib/features/learning/lessons/lesson';
import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
import {
  DAY_INPUTS,
  LADLE_WEIGHT_INPUT,
  MONTHLY_TARGET_INPUTS,
} from '@/lib/features/operations/days/dayInputs';
import { DELAY_INPUTS } from '@/lib/features/operations/delays/delayInputs';
import { TAPHOLE_INPUTS } from '@/lib/features/operations/tapholes/tapholeInputs';
import { TUYERE_NUMBER_INPUT } from '@/lib/features/operations/tuyeres/tuyereInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { APP_PAGES, type AppPage, type PageId } from './appPages';

/** A tool of the selected furnace, or a page that belongs to no furnace. */
export type Destination = { toolId: ToolId } | { pageId: PageId };

export interface SearchResults {
  destinations: Destination[];
  inputs: GlossaryEntry[];
  terms: GlossaryEntry[];
  lessons: Lesson[];
}

type SearchItem = { destination: Destination } | { entry: GlossaryEntry } | { lesson: Lesson };

const SPELLINGS: Synonyms = { sulphur: ['sulfur'], centre: ['center'], taphole: ['tap hole'] };

/** The tool that contains the inputs of each glossary topic. */
const DESTINATIONS_BY_TOPIC: Partial<Record<string, Destination>> = {
  Materials: { toolId: 'burden' },
  Burden: { toolId: 'burden' },
  Slag: { toolId: 'burden' },
  'Hot metal and loads': { toolId: 'burden' },
  Flux: { toolId: 'flux' },
  'Charging matrix': { toolId: 'charging' },
  Permeability: { toolId: 'permeability' },
  'Blast and fuel': { toolId: 'blast' },
  'Least-cost burden': { toolId: 'leastCost' },
  'Period comparison': { toolId: 'comparison' },
  'Coke coefficients': { toolId: 'comparison' },
  'Hearth and casts': { toolId: 'hearth' },
  'Cast analyses': { toolId: 'thermal' },
  Corrections: { toolId: 'corrections' },
  Cooling: { toolId: 'cooling' },
  'Leaks and emergency water': { toolId: 'cooling' },
  'Hearth wear': { toolId: 'wear' },
  'Blow-in': { toolId: 'blowIn' },
  'Blow-down': { toolId: 'blowDown' },
  'Sinter plant': { pageId: 'sinter' },
  'Coke ovens': { pageId: 'coke' },
  'Pellet plant': { pageId: 'pellet' },
  'Carbon footprint': { pageId: 'carbon' },
  'Emission factors': { pageId: 'carbon' },
  'Reduction measures': { pageId: 'carbon' },
  CBAM: { pageId: 'carbon' },
  'Project capacity': { pageId: 'projects' },
  'Project facilities': { pageId: 'projects' },
  'Project totals': { pageId: 'projects' },
  'Schedules and repairs': { pageId: 'projects' },
};

/** The inputs of the topics that span several tools. */
const INPUTS_BY_TOOL: Partial<Record<ToolId, readonly InputDefinition[]>> = {
  casts: Object.values(CAST_INPUTS),
  day: [...Object.values(DAY_INPUTS), LADLE_WEIGHT_INPUT],
  days: Object.values(MONTHLY_TARGET_INPUTS),
  delays: Object.values(DELAY_INPUTS),
  tuyeres: [TUYERE_NUMBER_INPUT],
  tapholes: Object.values(TAPHOLE_INPUTS),
};

export function describeDestination(destination: Destination): Omit<AppPage, 'route'> {
  return 'toolId' in destination ? FURNACE_TOOLS[destination.toolId] : APP_PAGES[destination.pageId];
}

/** Returns the tool that holds the input of `entry`, or null when several tools share it. */
export function findInputDestination({ topic, definition }: GlossaryEntry): Destination | null {
  const toolId = TOOL_IDS.find((id) => definition && INPUTS_BY_TOOL[id]?.includes(definition));
  return toolId ? { toolId } : (DESTINATIONS_BY_TOPIC[topic] ?? null);
}

function describeItem(item: SearchItem): SearchDocument {
  if ('destination' in item) {
    const { title, keywords, description } = describeDestination(item.destination);
    return { title, keywords, text: description };
  }
  if ('entry' in item) {
    const { label, topic, meaning, definition } = item.entry;
    return definition
      ? { title: label, keywords: definition.aliases?.join(' ') ?? '', text: topic }
      : { title: label, keywords: '', text: meaning };
  }
  const { title, summary, introduction, sections } = item.lesson;
  return {
    title,
    keywords: [summary, ...sections.map(({ heading }) => heading)].join(' '),
    text: introduction,
  };
}

/** Returns a function that searches the tools, inputs, glossary terms and lessons. */
export function createAppSearch(): (query: string) => SearchResults {
  const items: SearchItem[] = [
    ...TOOL_IDS.map((toolId) => ({ destination: { toolId } })),
    ...getKeys(APP_PAGES).map((pageId) => ({ destination: { pageId } })),
    ...buildGlossary().map((entry) => ({ entry })),
    ...ALL_LESSONS.map((lesson) => ({ lesson })),
  ];
  const index = createSearchIndex(items, describeItem, SPELLINGS);
  return (query) => {
    const matches = index.search(query);
    const entries = matches.flatMap((item) => ('entry' in item ? item.entry : []));
    return {
      destinations: matches.flatMap((item) => ('destination' in item ? item.destination : [])),
      inputs: entries.filter(({ definition }) => definition),
      terms: entries.filter(({ definition }) => !definition),
      lessons: matches.flatMap((item) => ('lesson' in item ? item.lesson : [])),
    };
  };
}

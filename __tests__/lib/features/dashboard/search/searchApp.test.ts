import { listRoutePatterns } from '@/__tests__/support/listRoutePatterns';
import { APP_PAGES } from '@/lib/features/dashboard/search/appPages';
import { createAppSearch, findInputDestination } from '@/lib/features/dashboard/search/searchApp';
import { FURNACE_TOOLS, getToolRoute, TOOL_IDS } from '@/lib/features/dashboard/tools/toolCatalog';
import { buildGlossary } from '@/lib/features/learning/glossary/glossary';
import { ALL_LESSONS } from '@/lib/features/learning/lessons/courses';
import { TAPHOLE_INPUTS } from '@/lib/features/operations/tapholes/tapholeInputs';

const searchApp = createAppSearch();

it.each(TOOL_IDS)('returns the tool %s first for its title', (toolId) => {
  expect(searchApp(FURNACE_TOOLS[toolId].title).destinations[0]).toEqual({ toolId });
});

it('returns a tool for a misspelt word', () => {
  expect(searchApp('permeabilty').destinations).toContainEqual({ toolId: 'permeability' });
});

it('returns an input for a formula typed without subscripts', () => {
  expect(searchApp('al2o3').inputs[0].label).toContain('Al₂O₃');
});

it('returns a glossary term', () => {
  expect(searchApp('deadman').terms[0].label).toBe('Deadman');
});

it('returns each lesson for its title', () => {
  const missing = ALL_LESSONS.filter((lesson) => !searchApp(lesson.title).lessons.includes(lesson));

  expect(missing.map(({ title }) => title)).toEqual([]);
});

it('returns the taphole check for an input of a topic that spans two tools', () => {
  const entry = buildGlossary().find(({ definition }) => definition === TAPHOLE_INPUTS.lengthM);

  expect(findInputDestination(entry)).toEqual({ toolId: 'tapholes' });
});

it('links every tool and page to an existing route', () => {
  const routes = [
    ...TOOL_IDS.map((toolId) => getToolRoute(toolId, '[furnaceId]').split('?')[0]),
    ...Object.values(APP_PAGES).map(({ route }) => route),
  ];

  expect(listRoutePatterns()).toEqual(expect.arrayContaining(routes));
});

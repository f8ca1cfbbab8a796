import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createUnits, selectUnits } from '@/__tests__/support/displayUnits';
import { createFixtureDevice } from '@/__tests__/support/formatFixtures';
import { listRoutePatterns } from '@/__tests__/support/listRoutePatterns';
import { advanceTime, renderApp } from '@/__tests__/support/renderApp';
import { seedPremium } from '@/__tests__/support/seedPremium';
import { getKeys } from '@/lib/core/records';
import { convertProse } from '@/lib/display/convertProse';
import { INPUTS_BY_TOPIC } from '@/lib/features/learning/glossary/inputTopics';
import { ALL_LESSONS } from '@/lib/features/learning/lessons/courses';
import { buildLessonExample } from '@/lib/features/learning/lessons/lesson';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

jest.mock('@react-three/fiber', () => ({ Canvas: () => null }));

const METRIC_PATTERN =
  /°C|Nm³|\b(kg|kPa|MJ|GJ|kt|Mt|mm)\b|\bm[²³]|\bm\/(s|min)|\bt\/(h|d|y|t|min|m|\()|(\d[ \u00A0]|, )[mt](?![\w’/.…-])|(?<!annual )\b[Tt]onnes?\b|tCO₂|(?<!kWh|€)\/t\b/;
/** CBAM stays metric, and so does the fixed prose of action plans, lessons, scenarios and the tour. */
const METRIC_ROUTE_PATTERN = /cbam|action-plans|incidents|lessons|courses|scenarios|tour/;
/** These routes show what another one opens. */
const DEPENDENT_ROUTES = ['/report', '/import', '/+not-found'];

/** The query for the values of each route parameter. `?1` is the value of the parameter before it. */
const PARAMETER_SQL = {
  furnaceId: 'SELECT id FROM furnaces ORDER BY created_at LIMIT 1',
  recipeId: 'SELECT id FROM recipes LIMIT 1',
  planId: 'SELECT id FROM plans',
  projectId: 'SELECT id FROM projects LIMIT 1',
  repairPlanId: 'SELECT id FROM repair_plans LIMIT 1',
  'furnace/materialId':
    'SELECT id FROM materials WHERE furnace_id = (SELECT id FROM furnaces ORDER BY created_at LIMIT 1) LIMIT 1',
  'carbon/caseId': 'SELECT id FROM carbon_cases',
  'cases/caseId': 'SELECT id FROM plant_cases ORDER BY id',
  'cases/materialId': `SELECT data ->> '$.blend[0].id' AS id FROM plant_cases ORDER BY id LIMIT 1`,
};

async function listUrls(connection, pattern) {
  const [placeholder, name] = /\[(\w+)\]/.exec(pattern) ?? [];
  if (!name) return [pattern];
  const section = /furnace|carbon|cases/.exec(pattern)?.[0];
  const rows = await connection.getAllAsync(PARAMETER_SQL[`${section}/${name}`] ?? PARAMETER_SQL[name], []);
  return (
    await Promise.all(rows.map(({ id }) => listUrls(connection, pattern.replace(placeholder, id))))
  ).flat();
}

function listTexts(node) {
  if (typeof node === 'string') return [node];
  const isText = node.children.every((child) => typeof child === 'string');
  return [
    node.props.content ?? [],
    isText ? node.children.join('') : node.children.flatMap(listTexts),
  ].flat();
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(600);
}

async function readExpandedScreen() {
  for (const card of screen.queryAllByRole('button', { expanded: false })) await pressElement(card);
  return listTexts(screen.root);
}

/** Returns the texts of the screen in each of its tabs and steps, and those of its report. */
async function readScreen(services) {
  const texts = await readExpandedScreen();
  for (const [index] of screen.queryAllByRole('tab').entries()) {
    const tab = screen.queryAllByRole('tab')[index];
    if (!tab || tab.props['aria-label'] || tab.props.accessibilityLabel) continue;
    await pressElement(tab);
    texts.push(...(await readExpandedScreen()));
  }
  for (const name of ['Back one step', /^Next: /]) {
    while (screen.queryByRole('button', { name })) {
      await pressElement(screen.getByRole('button', { name }));
      texts.push(...(await readExpandedScreen()));
    }
  }
  const reportButton = screen.queryByRole('button', { name: 'Report' });
  if (reportButton) await pressElement(reportButton);
  const html =
    reportButton && services.print.createPdf.mock.lastCall ? services.print.createPdf.mock.lastCall[1] : '';
  return [...texts, ...html.replace(/<style.*?<\/style>/gs, '').split(/<[^>]*>/)];
}

const PATTERNS = listRoutePatterns().filter(
  (pattern) => !METRIC_ROUTE_PATTERN.test(pattern) && !DEPENDENT_ROUTES.includes(pattern),
);

it.each(PATTERNS)('displays no metric unit on %s or in its report', async (pattern) => {
  const { connection, services } = await renderApp('/more/about', {
    openDatabase: () => createFixtureDevice(1),
    async seed(connection) {
      await seedPremium(connection);
      await updatePreferences(connection, { units: createUnits('us') });
    },
  });
  const texts = [];
  for (const url of await listUrls(connection, pattern)) {
    act(() => router.push(url));
    await advanceTime(1000);
    texts.push(...(await readScreen(services)));
  }

  expect([...new Set(texts)].filter((text) => METRIC_PATTERN.test(text) && !text.includes('CBAM'))).toEqual(
    [],
  );
});

it('displays no metric unit in the glossary', () => {
  selectUnits('us');
  const definitions = getKeys(INPUTS_BY_TOPIC).flatMap((topic) =>
    topic.includes('CBAM') ? [] : INPUTS_BY_TOPIC[topic],
  );

  const texts = definitions.flatMap(({ label, help, defaultValue }) =>
    [label, ...Object.values(help), String(defaultValue)].map(convertProse),
  );

  expect(texts.filter((text) => METRIC_PATTERN.test(text))).toEqual([]);
});

it('displays no metric unit in the worked examples of the lessons', () => {
  selectUnits('us');

  const texts = ALL_LESSONS.map(buildLessonExample).flatMap(({ problem, steps, conclusion }) => [
    problem,
    conclusion,
    ...steps.flatMap(Object.values),
  ]);

  expect(texts.filter((text) => METRIC_PATTERN.test(text))).toEqual([]);
});

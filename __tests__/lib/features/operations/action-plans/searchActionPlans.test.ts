import { SEARCH_PHRASES } from '@/__tests__/fixtures/planSearchPhrases';
import { ACTION_PLANS, searchActionPlans } from '@/lib/features/operations/action-plans/actionPlans';

const searchIds = (query) => searchActionPlans(query).map(({ id }) => id);

it.each(Object.entries(SEARCH_PHRASES).flatMap(([id, phrases]) => phrases.map((phrase) => [phrase, id])))(
  'ranks for "%s" the plan %s first',
  (phrase, expectedId) => {
    expect(searchIds(phrase)[0]).toBe(expectedId);
  },
);

it.each(ACTION_PLANS)('ranks $id first for its own title', ({ id, title }) => {
  expect(searchIds(title)[0]).toBe(id);
});

it.each([
  ['h2 rising', ['stave-leak', 'tuyere-water-leak']],
  ['hotspot', ['hearth-hot-spot', 'shell-hot-spot']],
  ['water leakage', ['stave-leak', 'tuyere-water-leak']],
])('returns every plan that the ambiguous "%s" can mean in the first three', (query, expectedIds) => {
  expect(searchIds(query).slice(0, 3)).toEqual(expect.arrayContaining(expectedIds));
});

it('returns nothing for an unrelated word', () => {
  expect(searchIds('earthquake')).toEqual([]);
});

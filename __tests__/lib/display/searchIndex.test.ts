import { createSearchIndex } from '@/lib/display/searchIndex';

function searchTitles(titles, query, synonyms = {}) {
  const describeTitle = (title) => ({ title, keywords: '', text: '' });
  return createSearchIndex(titles, describeTitle, synonyms).search(query);
}

it.each([
  ['a plural', 'ladles', 'Ladle'],
  ['an inflection', 'closing', 'Closed'],
  ['a doubled consonant', 'slipping', 'Slip'],
  ['US spelling', 'utilization', 'CO utilisation'],
  ['subscripts', 'al2o3', 'Slag Al₂O₃'],
  ['an unfinished word', 'tuy', 'Tuyere'],
  ['a typing error', 'tuyre', 'Tuyere'],
  ['punctuation', '"(slag)*"', 'Slag'],
  ['another script', 'रिसाव', 'गैस रिसाव'],
])('matches %s', (_description, query, title) => {
  expect(searchTitles(['Other', title], query)).toEqual([title]);
});

it('does not treat a word of the index as a typing error', () => {
  expect(searchTitles(['Gas leak', 'Weak coke'], 'leak')).toEqual(['Gas leak']);
});

it('does not treat a word of the index as a prefix', () => {
  expect(searchTitles(['CO alarm', 'Coke'], 'co')).toEqual(['CO alarm']);
});

it('does not treat one formula as a typing error of another', () => {
  expect(searchTitles(['Fe₂O₃'], 'fe3o4')).toEqual([]);
});

it('returns only complete matches when there are any', () => {
  expect(searchTitles(['Gas leak', 'Stave leak'], 'gas leak')).toEqual(['Gas leak']);
});

it('returns partial matches when there is no complete one', () => {
  expect(searchTitles(['Gas leak', 'Slip'], 'gas flange')).toEqual(['Gas leak']);
});

it('ranks a match in the title above one in the text', () => {
  const documents = [
    { title: 'Stave', keywords: 'leak leak', text: 'leak' },
    { title: 'Leak at a flange or a seal', keywords: '', text: '' },
  ];

  expect(createSearchIndex(documents, (document) => document).search('leak')[0]).toBe(documents[1]);
});

it('replaces synonyms in documents and queries', () => {
  expect(searchTitles(['Blower trip'], 'breakdown', { failure: ['trip', 'breakdown'] })).toEqual([
    'Blower trip',
  ]);
});

it.each(['', '  ', 'the', '?!'])('returns nothing for the query "%s"', (query) => {
  expect(searchTitles(['The slip'], query)).toEqual([]);
});

it('ignores a query’s text beyond 200 characters', () => {
  expect(searchTitles(['Slip'], `${'x '.repeat(100)}slip`)).toEqual([]);
});

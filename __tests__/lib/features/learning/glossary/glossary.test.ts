import { readdirSync } from 'node:fs';
import { buildGlossary, searchGlossary } from '@/lib/features/learning/glossary/glossary';

const entries = buildGlossary();

function collectDefinitions(value) {
  if (value === null || typeof value !== 'object') return [];
  const isDefinition = 'label' in value && 'min' in value && 'max' in value;
  return isDefinition ? [value] : Object.values(value).flatMap(collectDefinitions);
}

const exportedDefinitions = readdirSync('lib/features', { recursive: true })
  .filter((filePath) => filePath.endsWith('Inputs.ts'))
  .flatMap((filePath) => collectDefinitions(jest.requireActual(`@/lib/features/${filePath}`)));

it('lists every input that a feature defines', () => {
  const listedMeanings = new Set(entries.map((entry) => `${entry.label}: ${entry.meaning}`));

  expect(
    exportedDefinitions
      .map(({ label, help }) => `${label}: ${help.meaning}`)
      .filter((meaning) => !listedMeanings.has(meaning)),
  ).toEqual([]);
});

it.each(['meaning', 'source', 'effect'])('has a sentence in help.%s of every input', (key) => {
  expect(
    exportedDefinitions.filter(({ help }) => !/\w.*[.”)]$/.test(help[key])).map(({ label }) => label),
  ).toEqual([]);
});

it('has a described default, or one inside the range, for every input', () => {
  const hasValidDefault = ({ defaultValue, min, max }) =>
    typeof defaultValue === 'string' ? defaultValue !== '' : defaultValue >= min && defaultValue <= max;

  expect(exportedDefinitions.filter((definition) => !hasValidDefault(definition))).toEqual([]);
});

it('has a unique id per entry', () => {
  const ids = entries.map((entry) => entry.id);

  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

it('ignores case and subscripts in a query', () => {
  expect(searchGlossary(entries, 'AL2o3')[0].label).toBe('Al₂O₃');
});

it('ranks a match in the label above a match in the meaning', () => {
  expect(searchGlossary(entries, 'taphole')[0].label).toBe('Taphole');
});

it('returns the typical value of a material input for each material type', () => {
  const { definition } = entries.find(({ meaning }) => meaning.startsWith('Total iron in the material'));

  expect(definition.defaultValue).toMatch(
    /^Sinter 55\.5\s%\nPellet 64\s%\nLump ore 62\.5\s%\nCoke 0\.6\s%\n[^]*Other types 0\s%$/,
  );
});

it('returns the typical value of a coal input for each coal type', () => {
  const { definition } = entries.find(({ meaning }) => meaning.startsWith('Total sulphur in the coal'));

  expect(definition.defaultValue).toMatch(/^Hard coking coal 0\.6\s%\n/);
});

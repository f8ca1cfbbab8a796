import { matchesQuery, normalizeSearchText } from '@/lib/display/searchText';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { INPUTS_BY_TOPIC } from './inputTopics';
import ironmakingTerms from './ironmakingTerms.json';

const TERMS_TOPIC = 'Terms';

export const GLOSSARY_TOPICS = [TERMS_TOPIC, ...Object.keys(INPUTS_BY_TOPIC)];

export interface GlossaryEntry {
  id: string;
  topic: string;
  label: string;
  meaning: string;
  /** The input's definition, or null for a term that is not an input. */
  definition: InputDefinition | null;
  normalizedLabel: string;
  normalizedText: string;
}

function createEntry(
  topic: string,
  label: string,
  meaning: string,
  definition: InputDefinition | null,
): GlossaryEntry {
  const normalizedText = normalizeSearchText(
    [label, topic, meaning, ...(definition?.aliases ?? [])].join(' '),
  );
  return {
    id: `${topic}/${label}`,
    topic,
    label,
    meaning,
    definition,
    normalizedLabel: normalizeSearchText(label),
    normalizedText,
  };
}

/** Returns the terms of the field, followed by every input. */
export function buildGlossary(): GlossaryEntry[] {
  return [
    ...Object.entries(ironmakingTerms).map(([term, meaning]) =>
      createEntry(TERMS_TOPIC, term, meaning, null),
    ),
    ...Object.entries(INPUTS_BY_TOPIC).flatMap(([topic, definitions]) =>
      definitions.map((definition) =>
        createEntry(topic, definition.label, definition.help.meaning, definition),
      ),
    ),
  ];
}

/** Returns the `entries` that contain every word of `query`, with matches in the label first. */
export function searchGlossary(entries: readonly GlossaryEntry[], query: string): GlossaryEntry[] {
  const matches = entries.filter((entry) => matchesQuery(entry.normalizedText, query));
  const labelMatches = new Set(matches.filter((entry) => matchesQuery(entry.normalizedLabel, query)));
  return [...labelMatches, ...matches.filter((entry) => !labelMatches.has(entry))];
}

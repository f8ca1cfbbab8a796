import { formatHeading } from '@/lib/display/formatNumber';
import { splitHeadingUnit } from '@/lib/import/splitHeadingUnit';
import type { SpreadsheetSheet } from '@/lib/import/writeSpreadsheet';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import { normalizeDigits } from '@/lib/inputs/normalizeDigits';
import { isRoundUnit } from './roundUnits';

export interface ImportItem {
  key: string;
  name: string;
  /** The plant's tags by channel key. `NAME_TAG` is another name for the whole item. */
  tags: Record<string, string>;
  /** The channels that it can have. The first is that of a value which names none, if `hasOneSensor`. */
  channels: readonly string[];
  hasOneSensor?: boolean;
}

/** What a table of rounds can fill. */
export interface RoundImportSchema {
  /** What the user calls an item, such as "circuit". */
  itemLabel: string;
  /** The input definitions by channel key, in the stored order. */
  definitions: InputDefinitions<string>;
  items: readonly ImportItem[];
  /** The channel of which one column may serve every item. */
  commonChannel?: string;
}

/** A null `channel` is the item as a whole. */
export interface RoundTarget {
  itemKey: string;
  channel: string | null;
}

export interface HeadingMatch {
  targets: RoundTarget[];
  /** The channel of a heading that names only a channel. */
  channel: string | null;
  /** The heading names a value without saying of what. */
  isValue: boolean;
  unit: string | null;
  /** The heading without its unit. */
  name: string;
}

const NAME_TAG = 'name';
const VALUE_NAMES = ['value', 'reading', 'temperature', 'temp', 'pv'];

/** Folds case, spacing and punctuation. It keeps a minus sign and the breaks between numbers: "L1 10" is not "L11 0". */
function normalizeName(text: string): string {
  return (
    normalizeDigits(text)
      .normalize('NFKC')
      .toLowerCase()
      .match(/(?<![\p{L}\p{N}])[-−](?=\d)|\p{L}+|\d+/gu) ?? []
  )
    .join(' ')
    .replaceAll('−', '-');
}

/** Returns the function that tells what a heading or a row's name stands for. */
export function createHeadingMatcher({
  definitions,
  items,
}: RoundImportSchema): (text: string) => HeadingMatch {
  const channelsByName = new Map(
    Object.entries(definitions).flatMap(([channel, { label, aliases = [] }]) =>
      [label, ...aliases].map((name) => [normalizeName(name), channel] as const),
    ),
  );
  const targetsByName = new Map<string, RoundTarget[]>();
  function addTarget(name: string, target: RoundTarget): void {
    const normalizedName = normalizeName(name);
    const others = (targetsByName.get(normalizedName) ?? []).filter(
      ({ itemKey }) => itemKey !== target.itemKey,
    );
    if (normalizedName !== '') targetsByName.set(normalizedName, [...others, target]);
  }
  for (const { key, name, tags } of items)
    for (const [channel, tag] of [[NAME_TAG, name], ...Object.entries(tags)])
      addTarget(tag, { itemKey: key, channel: channel === NAME_TAG ? null : channel });

  /** One tag may feed several items, but a name that two items share names neither. */
  function findTargets(name: string): RoundTarget[] {
    const targets = targetsByName.get(name) ?? [];
    return targets.length > 1 && targets.some(({ channel }) => channel === null) ? [] : targets;
  }

  /** Reads "Belly east flow" and "Flow Belly east". */
  function findNamedChannel(name: string): RoundTarget[] {
    const words = name.split(' ');
    return words.flatMap((_, index) => {
      const parts = [words.slice(0, index).join(' '), words.slice(index).join(' ')];
      return [parts, [...parts].reverse()].flatMap(([itemName, channelName]) => {
        const channel = channelsByName.get(channelName);
        return channel
          ? findTargets(itemName)
              .filter((target) => target.channel === null)
              .map(({ itemKey }) => ({ itemKey, channel }))
          : [];
      });
    });
  }

  function matchHeading(text: string): HeadingMatch {
    const matches = [{ name: text, unit: null }, ...splitHeadingUnit(text, isRoundUnit)].map(
      ({ name, unit }) => {
        const normalizedName = normalizeName(name);
        const ownTargets = findTargets(normalizedName);
        const targets = ownTargets.length > 0 ? ownTargets : findNamedChannel(normalizedName).slice(0, 1);
        return {
          targets,
          channel: channelsByName.get(normalizedName) ?? null,
          isValue: VALUE_NAMES.includes(normalizedName),
          unit,
          name: name.trim(),
        };
      },
    );
    return matches.find(isRecognized) ?? matches[1] ?? matches[0];
  }

  const matchesByText = new Map<string, HeadingMatch>();
  return (text) => {
    const match = matchesByText.get(text) ?? matchHeading(text);
    matchesByText.set(text, match);
    return match;
  };
}

export function isRecognized({ targets, channel, isValue }: HeadingMatch): boolean {
  return targets.length > 0 || channel !== null || isValue;
}

/** Returns `items` with each of `assignments`, which are by heading, as a tag. */
export function applyAssignments<Item extends Pick<ImportItem, 'key' | 'tags'>>(
  items: readonly Item[],
  assignments: Readonly<Record<string, RoundTarget>>,
): Item[] {
  return items.map((item) => {
    const tags = Object.entries(assignments).flatMap(([heading, { itemKey, channel }]) =>
      itemKey === item.key ? [[channel ?? NAME_TAG, heading]] : [],
    );
    return tags.length > 0 ? { ...item, tags: { ...item.tags, ...Object.fromEntries(tags) } } : item;
  });
}

/** Returns a table to fill in: a row per item, and a column for each of `channels`. */
export function buildRoundTemplate(
  { itemLabel, definitions, items }: RoundImportSchema,
  channels: readonly string[],
): SpreadsheetSheet {
  const headings = channels.map((channel) =>
    formatHeading(definitions[channel].label, definitions[channel].unit),
  );
  return {
    name: 'Round',
    rows: [
      [itemLabel[0].toUpperCase() + itemLabel.slice(1), ...headings],
      ...items.map(({ name }) => [name]),
    ],
  };
}

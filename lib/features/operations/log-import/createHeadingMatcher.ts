import { createLabelMatcher, type LabelMatch } from '@/lib/import/createLabelMatcher';
import { isKnownUnit } from '@/lib/import/units';
import { listMaterialKeywords } from '@/lib/import/vocabulary';
import { buildWordSource, isWholly, matchesWords, normalizeWords } from '@/lib/import/wordPatterns';
import { LOG_FIELDS, LOG_INPUTS, type LogKind } from './logFields';

export interface HeadingMatch extends LabelMatch {
  /** The segments of the heading that say something other than the field's name and unit. */
  otherSegmentCount: number;
}

/** Receives the texts above a column, from the top down. */
export type HeadingMatcher = (parts: readonly string[]) => HeadingMatch;

/** "(IST)", "UTC" or "[GMT+3]" after the heading of a time. It captures the name of the zone. */
export const ZONE_PATTERN =
  /[ _([]+((?:UTC|GMT)(?:[+-][\d:]+)?|[A-Z]{1,2}[SDE]T|MSK|BRT|local(?: time)?)[)\]]?$/;
/** A unit that follows its name with no separator, as in "Blast VolumeNm3/Hr". */
const GLUED_UNIT_PATTERN = /([a-z])(Nm3|Kg\/|Deg)/;
/** "Temp (F)" and "Temperature, C". It captures the name and the scale. */
const BARE_DEGREE_PATTERN = /(temp\.?|temperature)[ ,(]+o?([CF])\)?$/i;
const TIME_FORMAT_PATTERN = /\((?:hh|dd|mm|yy)[^)]*\)/i;
/** A heading of this many segments is "section, name, unit", even where the unit is not a known one. */
const FULL_SEGMENT_COUNT = 3;

/** Splits a heading at its rows and underscores. A subheading such as "Today" beside "To date" is dropped. */
function splitSegments(parts: readonly string[]): string[] {
  return parts
    .flatMap((part) =>
      part
        .replace(ZONE_PATTERN, '')
        .replace(TIME_FORMAT_PATTERN, '')
        .replace(GLUED_UNIT_PATTERN, '$1 $2')
        .replace(BARE_DEGREE_PATTERN, '$1 °$2')
        .split('_'),
    )
    .map((segment) => segment.trim())
    .filter(Boolean)
    .filter((segment, index) => index === 0 || !matchesWords(segment, 'dayValue'));
}

/** Returns "t" for "t/d" and "TPD", because the tonnes per day of one day are its tonnes. */
function removePerDay(unit: string | null): string | null {
  return unit && unit.replace(/^(t|nt|mt|tonnes|т)(?:hm)? ?(?:\/ ?(?:d|day|dia|día|сут|日|天)|pd)$/i, '$1');
}

/** Lists each run of consecutive indexes below `count`: the longest first, and of those the last. */
function listRuns(count: number): { start: number; end: number }[] {
  const runs = [];
  for (let length = count; length >= 1; length -= 1) {
    for (let start = count - length; start >= 0; start -= 1) runs.push({ start, end: start + length });
  }
  return runs;
}

/**
 * Returns a function that finds the field of a heading such as "HM QUALITY_%Si_%" or "Slag" above "CaO".
 * Segments before the name are a section, which must not name a material or a target. After the name
 * only a unit may follow, so "OUTPUT_Hot metal to steel shop" is not the output.
 */
export function createHeadingMatcher(kind: LogKind): HeadingMatcher {
  const matchLabel = createLabelMatcher(LOG_FIELDS[kind]);
  const materialPattern = new RegExp(
    buildWordSource(
      listMaterialKeywords(
        'sinter',
        'pellet',
        'lumpOre',
        'coke',
        'injectedCoal',
        'limestone',
        'dolomite',
        'quartzite',
        'flueDust',
      ),
    ),
  );

  const namesMaterial = (text: string): boolean => materialPattern.test(normalizeWords(text));

  function fitsSection(key: string, segment: string): boolean {
    if (matchesWords(segment, 'slag') && !matchesWords(segment, 'hotMetal')) return key.startsWith('slag');
    // "SINTER_Production" is about the sinter, and "PCI_Coal rate" is about the furnace.
    const isAboutMaterial = namesMaterial(segment) && !namesMaterial(LOG_INPUTS[kind][key].label);
    return !isAboutMaterial && !matchesWords(segment, 'notMeasured');
  }

  return (parts) => {
    const segments = splitSegments(parts);
    const isUnit = (segment: string): boolean => isKnownUnit(segment) || /^o?c$/i.test(segment);
    for (const { start, end } of listRuns(segments.length)) {
      const match = matchLabel(segments.slice(start, end).join(' '));
      const before = segments.slice(0, start);
      const after = segments.slice(end);
      const unit = match.unit ?? after.find(isUnit) ?? before.find(isKnownUnit) ?? null;
      const suffixes = after.filter((segment) => !isUnit(segment) && !isWholly(segment, 'filler'));
      const isSuffixUnit =
        segments.length >= FULL_SEGMENT_COUNT && after.length === 1 && !matchesWords(after[0], 'notMeasured');
      // "LAB_HM_Cr" is not a weight of hot metal in an unknown unit.
      const fitsSuffixes = (key: string): boolean =>
        suffixes.length === 0 || (isSuffixUnit && LOG_INPUTS[kind][key].unit !== 't');
      const keys = match.keys.filter((key) =>
        key in LOG_INPUTS[kind]
          ? fitsSuffixes(key) && before.every((segment) => fitsSection(key, segment))
          : key === 'castNo' || suffixes.length === 0,
      );
      const otherSegmentCount = before.filter((segment) => !isKnownUnit(segment)).length + suffixes.length;
      if (keys.length === 0) continue;
      // A basicity has no unit, whatever its heading says.
      if (keys.includes('slagB2')) return { keys, unit: null, otherSegmentCount };
      return { keys, unit: kind === 'days' ? removePerDay(unit) : unit, otherSegmentCount };
    }
    return {
      keys: [],
      unit: segments.slice(1).find(isKnownUnit) ?? matchLabel(segments.join(' ')).unit,
      otherSegmentCount: 0,
    };
  };
}

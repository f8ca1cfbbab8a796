import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import {
  trimChannelValues,
  type Round,
  type RoundReadings,
} from '@/lib/storage/tables/operations/roundRecords';

/** One value that a round asks for. */
export interface RoundField {
  /** The channel's index in the item's `ChannelValues`. */
  index: number;
  definition: InputDefinition;
  /** The value at the last round, against which a slipped digit is queried. */
  lastValue: number | null;
}

export interface RoundFormItem {
  key: string;
  name: string;
  subtitle?: string;
  /** The heading under which it is listed. Items of one group are adjacent. */
  group: string;
  fields: RoundField[];
}

/** Returns `readings` with one value of the item `key` replaced. */
export function setChannelValue(
  readings: RoundReadings,
  key: string,
  index: number,
  value: number | null,
): RoundReadings {
  const values = [...(readings[key] ?? [])];
  values[index] = value;
  return { ...readings, [key]: trimChannelValues(values) };
}

export function countReadItems({ readings }: Pick<Round, 'readings'>): number {
  return Object.values(readings).filter(Boolean).length;
}

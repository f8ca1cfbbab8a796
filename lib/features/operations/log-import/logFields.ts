import { buildRecord, getKeys } from '@/lib/core/records';
import { SAMPLE_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
import { DAY_INPUTS } from '@/lib/features/operations/days/dayInputs';
import type { FieldDefinitions, TextField } from '@/lib/import/columnMapping';
import { listWords } from '@/lib/import/vocabulary';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

/** What a row of a log is about: a cast or one of its ladles or samples, or a production day. */
export const LOG_KINDS = ['casts', 'days'] as const;
export type LogKind = (typeof LOG_KINDS)[number];

export const LOG_KIND_LABELS: Record<LogKind, string> = { casts: 'A cast, ladle or sample', days: 'A day' };

function defineText(label: string, description: string): TextField {
  return { label, unit: '', description };
}

const DATE = defineText('Date', 'With or without the time');
const FURNACE = defineText('Furnace', 'In a file that has several');

const CAST_TEXT_FIELDS = {
  date: DATE,
  time: defineText('Time', 'Of the sample or the weighing'),
  castNo: defineText('Cast number', 'It joins the samples and ladles of a cast'),
  tapholeNo: defineText('Taphole', 'Its number'),
  openedAt: defineText('Opened', 'When the taphole was opened'),
  slagStartedAt: defineText('Slag started', 'When slag began to run'),
  closedAt: defineText('Closed', 'When the taphole was closed'),
  isDry: defineText('Dry', 'Yes if the cast ended with a gas blow'),
  furnace: FURNACE,
};

/** The numeric fields of each kind of log. */
export const LOG_INPUTS: Record<LogKind, InputDefinitions<string>> = {
  casts: {
    ...CAST_INPUTS,
    estimatedIronT: { ...CAST_INPUTS.ironT, label: 'Estimated iron' },
    grossT: { ...CAST_INPUTS.ironT, label: 'Gross weight' },
    tareT: { ...CAST_INPUTS.ironT, label: 'Tare' },
    ...SAMPLE_INPUTS,
  },
  days: DAY_INPUTS,
};

function addLogHeadings(fields: FieldDefinitions): FieldDefinitions {
  return buildRecord(getKeys(fields), (key) => ({
    ...fields[key],
    aliases: [...(fields[key].aliases ?? []), ...listWords('logHeadings', key)],
  }));
}

/** Every field that a column of each kind of log can fill. */
export const LOG_FIELDS: Record<LogKind, FieldDefinitions> = {
  casts: addLogHeadings({ ...CAST_TEXT_FIELDS, ...LOG_INPUTS.casts }),
  days: addLogHeadings({ date: DATE, furnace: FURNACE, ...LOG_INPUTS.days }),
};

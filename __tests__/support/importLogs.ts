import { convertToWallTime } from '@/lib/display/timeZone';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { parseLogFile } from '@/lib/features/operations/log-import/parseLogFile';
import { readLog } from '@/lib/features/operations/log-import/readLog';
import { encodeContent } from './importFiles';

const TIME_ZONE = 'Asia/Kolkata';

/** A furnace in India with three tapholes, whose production day starts at 06:00 unless `shiftTimes` differ. */
export function createLogContext({ timeZone = TIME_ZONE, ...shiftTimes } = {}) {
  return {
    furnace: { ...createFurnace({ name: 'BF 2', innerVolumeM3: 2200, tapholeCount: 3 }), timeZone },
    calendar: {
      timeZone,
      initialTimes: { shiftStartMinute: 360, shiftLengthH: 8, ...shiftTimes },
      changes: [],
    },
    nowMs: Date.parse('2027-01-10T06:30Z'),
  };
}

/** Reads the best log in `content`. `answerLabels` are the labels of the choices that answer its questions in turn. */
export async function readLogFile(
  content,
  { context = createLogContext(), answerLabels = [], mapping = {}, fileName = 'log.csv' } = {},
) {
  const result = await parseLogFile(encodeContent(content), fileName);
  if (!result.isOk) throw new Error(result.error);
  const [table] = result.value;
  const answers = {};
  let reading = await readLog(table, table.kind, context, { mapping, answers });
  for (const label of answerLabels) {
    const question = reading.questions.find(({ id }) => !(id in answers));
    answers[question.id] = question.choices.find((choice) => choice.label === label).value;
    reading = await readLog(table, table.kind, context, { mapping, answers });
  }
  return reading;
}

/** Returns the furnace's clock at `atMs`, such as "2026-03-04 22:30". */
export function formatLocalTime(atMs, timeZone = TIME_ZONE) {
  return atMs && new Date(convertToWallTime(atMs, timeZone)).toISOString().slice(0, 16).replace('T', ' ');
}

import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  calculateSchedule,
  type Schedule,
  type ScheduleFailure,
  type TaskTiming,
} from '@/lib/engine/projects/schedule/calculateSchedule';
import { resolveTasks, type ScheduleSource, type Task } from './resolveTasks';

export type TimedTask = Task & TaskTiming;

export interface DatedSchedule extends Schedule<Task> {
  startDate: string;
}

function describeFailure(failure: ScheduleFailure<Task>): string {
  if (failure.code === 'endBeforeStart') {
    return `“${failure.task.name}” would end before it starts. Choose an end on or after its start.`;
  }
  const [firstName, ...otherNames] = failure.tasks.map((task) => `“${task.name}”`);
  const chain = [...otherNames, firstName].join(', which waits for ');
  return `Dependency cycle: ${firstName} would wait for ${chain}. Remove one of these links.`;
}

/** A failure holds the message for the user. */
export function evaluateSchedule(source: ScheduleSource): Result<DatedSchedule, string> {
  const schedule = calculateSchedule(resolveTasks(source));
  return schedule.isOk
    ? createSuccess({ ...schedule.value, startDate: source.startDate })
    : createFailure(describeFailure(schedule.error));
}

import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { describeRange, getInputRule } from '@/lib/inputs/validateInput';
import { taskEditSchema, type TaskEdit, type TaskPhase } from '@/lib/storage/tables/projects/planningSchemas';
import { evaluateSchedule, type DatedSchedule, type TimedTask } from './evaluateSchedule';
import { resolveTasks, type ScheduleSource, type Task } from './resolveTasks';
import { formatIsoDate, formatScheduleDay, getScheduleDay } from './scheduleDates';
import { TASK_INPUTS } from './taskInputs';

export type TaskPatch = Partial<Omit<TaskEdit, 'id'>>;

/** The patch for a change, or the message that says why the change is refused. */
export type TaskChange = Result<TaskPatch, string>;

export function patchTaskEdit(edits: readonly TaskEdit[], id: string, patch: TaskPatch): TaskEdit[] {
  const completeEdits = edits.some((edit) => edit.id === id)
    ? edits
    : [...edits, taskEditSchema.parse({ id })];
  return completeEdits.map((edit) => (edit.id === id ? { ...edit, ...patch } : edit));
}

function validatePatch(source: ScheduleSource, id: string, patch: TaskPatch): TaskChange {
  const schedule = evaluateSchedule({ ...source, edits: patchTaskEdit(source.edits, id, patch) });
  return schedule.isOk ? createSuccess(patch) : schedule;
}

/** Adds `predecessorId` to `task` unless that closes a cycle, or removes it if `task` has it. */
export function togglePredecessor(source: ScheduleSource, task: Task, predecessorId: string): TaskChange {
  return task.predecessorIds.includes(predecessorId)
    ? createSuccess({ predecessorIds: task.predecessorIds.filter((id) => id !== predecessorId) })
    : validatePatch(source, task.id, { predecessorIds: [...task.predecessorIds, predecessorId] });
}

export function resetPredecessors(source: ScheduleSource, task: Task): TaskChange {
  return validatePatch(source, task.id, { predecessorIds: null });
}

/**
 * Moves `task` to `phase`. A task without predecessors would stay on day 0 and stretch that phase back
 * to it, so it is linked to the first task of the phase, or to the last task of all if the phase is empty.
 */
export function moveTaskToPhase(source: ScheduleSource, task: Task, phase: TaskPhase): TaskPatch {
  const otherTasks = resolveTasks(source).filter(({ id }) => id !== task.id);
  const predecessor = otherTasks.find((other) => other.phase === phase) ?? otherTasks.at(-1);
  if (!predecessor || phase === task.phase || task.predecessorIds.length > 0) return { phase };
  const linkedChange = validatePatch(source, task.id, { phase, predecessorIds: [predecessor.id] });
  return linkedChange.isOk ? linkedChange.value : { phase };
}

/** Sets the duration of `task` so that `endDate` is its last day. */
export function moveTaskEnd(source: ScheduleSource, task: TimedTask, endDate: Date): TaskChange {
  const durationDays = getScheduleDay(source.startDate, endDate) - task.startDay + 1;
  if (durationDays > TASK_INPUTS.durationDays.max) {
    return createFailure(
      `A task can last ${describeRange(getInputRule(TASK_INPUTS.durationDays))}. Choose an earlier end.`,
    );
  }
  return validatePatch(source, task.id, { durationDays });
}

/** Makes `date` the earliest start of `task`, unless the schedule or a predecessor prevents a start then. */
export function moveTaskStart({ startDate, tasks }: DatedSchedule, task: Task, date: Date): TaskChange {
  const day = getScheduleDay(startDate, date);
  const blockingTask = tasks.find(({ id, finishDay }) => task.predecessorIds.includes(id) && finishDay > day);
  if (blockingTask) {
    const endText = formatScheduleDay(startDate, blockingTask.finishDay - 1);
    return createFailure(
      `“${task.name}” waits for “${blockingTask.name}”, which ends on ${endText}. Choose a later start or remove that link.`,
    );
  }
  if (day < 0)
    return createFailure(`The schedule starts on ${formatScheduleDay(startDate, 0)}. Move that date first.`);
  return createSuccess({ start: formatIsoDate(date) });
}

export function isEmptyTaskEdit({ id, isCustom, isDeleted, ...values }: TaskEdit): boolean {
  return !isDeleted && Object.values(values).every((value) => value === null);
}

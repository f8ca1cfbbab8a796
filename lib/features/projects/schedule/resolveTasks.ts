import { parseISO } from 'date-fns/parseISO';
import type { ScheduleTask } from '@/lib/engine/projects/schedule/calculateSchedule';
import type { TaskEdit, TaskPhase } from '@/lib/storage/tables/projects/planningSchemas';
import { getScheduleDay } from './scheduleDates';

export interface TemplateTask extends Omit<ScheduleTask, 'minStartDay'> {
  name: string;
  phase: TaskPhase;
  cost: number;
}

/** Everything that a schedule is derived from. */
export interface ScheduleSource {
  startDate: string;
  template: readonly TemplateTask[];
  edits: readonly TaskEdit[];
  /** The earliest start of every task in the outage phase. */
  outageStart?: string | null;
}

export interface Task extends TemplateTask, ScheduleTask {
  progressPct: number;
  defaults: TemplateTask;
  edit: TaskEdit | null;
}

const CUSTOM_TASK_DEFAULTS = {
  name: 'New task',
  phase: 'preparation',
  durationDays: 7,
  cost: 0,
  predecessorIds: [],
} as const;

function applyEdit(defaults: TemplateTask, edit: TaskEdit | null, startDate: string): Task {
  return {
    id: defaults.id,
    name: edit?.task ?? defaults.name,
    phase: edit?.phase ?? defaults.phase,
    durationDays: edit?.durationDays ?? defaults.durationDays,
    predecessorIds: edit?.predecessorIds ?? defaults.predecessorIds,
    minStartDay: edit?.start ? getScheduleDay(startDate, parseISO(edit.start)) : 0,
    cost: edit?.cost ?? defaults.cost,
    progressPct: edit?.progressPct ?? 0,
    defaults,
    edit,
  };
}

/** Replaces each deleted predecessor of `task` with its own predecessors, and drops ids that have no task. */
function resolvePredecessorIds(task: Task, tasksById: ReadonlyMap<string, Task>): string[] {
  const reachedIds = new Set(task.predecessorIds);
  const predecessorIds: string[] = [];
  // Iteration also visits the ids that are added to the set on the way.
  for (const id of reachedIds) {
    const predecessor = tasksById.get(id);
    if (predecessor?.edit?.isDeleted) predecessor.predecessorIds.forEach((nextId) => reachedIds.add(nextId));
    else if (predecessor && id !== task.id) predecessorIds.push(id);
  }
  return predecessorIds;
}

/** Returns the tasks of `template` with `edits` applied, followed by the user's own tasks. */
export function resolveTasks({ startDate, template, edits, outageStart }: ScheduleSource): Task[] {
  const editsById = new Map(edits.map((edit) => [edit.id, edit]));
  const customTasks = edits
    .filter((edit) => edit.isCustom)
    .map(({ id }) => ({ ...CUSTOM_TASK_DEFAULTS, id }));
  const tasks = [...template, ...customTasks].map((task) =>
    applyEdit(task, editsById.get(task.id) ?? null, startDate),
  );
  const outageDay = outageStart ? getScheduleDay(startDate, parseISO(outageStart)) : 0;
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  return tasks
    .filter((task) => !task.edit?.isDeleted)
    .map((task) => ({
      ...task,
      minStartDay: task.phase === 'outage' ? Math.max(task.minStartDay, outageDay) : task.minStartDay,
      predecessorIds: resolvePredecessorIds(task, tasksById),
    }));
}

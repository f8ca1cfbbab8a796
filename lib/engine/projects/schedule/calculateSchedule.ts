import { createFailure, createSuccess, type Result } from '@/lib/core/result';

/** Days are whole calendar days, counted from day 0, the start of the schedule. */
export interface ScheduleTask {
  id: string;
  durationDays: number;
  /** Finish-to-start dependencies. Each id must belong to a task of the same schedule. */
  predecessorIds: readonly string[];
  /** The task starts on this day at the earliest. */
  minStartDay: number;
}

export interface TaskTiming {
  startDay: number;
  /** The first day after the task. */
  finishDay: number;
  /** The delay that the task can take without delaying the schedule. */
  floatDays: number;
  isCritical: boolean;
}

export interface Schedule<Task> {
  /** The timed tasks, in the order of the input. */
  tasks: (Task & TaskTiming)[];
  durationDays: number;
}

export type ScheduleFailure<Task> =
  /** Each of `tasks` depends on the next one, and the last depends on the first. */
  { code: 'dependencyCycle'; tasks: Task[] } | { code: 'endBeforeStart'; task: Task };

interface TaskNode<Task> {
  task: Task;
  predecessors: TaskNode<Task>[];
  successors: TaskNode<Task>[];
  unsortedPredecessorCount: number;
  earlyFinishDay: number;
  lateStartDay: number;
}

function buildGraph<Task extends ScheduleTask>(tasks: readonly Task[]): TaskNode<Task>[] {
  const nodes = tasks.map((task): TaskNode<Task> => ({
    task,
    predecessors: [],
    successors: [],
    unsortedPredecessorCount: task.predecessorIds.length,
    earlyFinishDay: 0,
    lateStartDay: 0,
  }));
  const nodesById = new Map(nodes.map((node) => [node.task.id, node]));
  for (const node of nodes) {
    for (const predecessorId of node.task.predecessorIds) {
      const predecessor = nodesById.get(predecessorId);
      if (!predecessor)
        throw new Error(`Task ${node.task.id} has an unknown predecessor id ${predecessorId}.`);
      node.predecessors.push(predecessor);
      predecessor.successors.push(node);
    }
  }
  return nodes;
}

/** Kahn's algorithm. The result omits every node that is in a cycle or depends on one. */
function sortTopologically<Task>(nodes: readonly TaskNode<Task>[]): TaskNode<Task>[] {
  const sortedNodes = nodes.filter((node) => node.unsortedPredecessorCount === 0);
  for (let index = 0; index < sortedNodes.length; index += 1) {
    for (const successor of sortedNodes[index].successors) {
      successor.unsortedPredecessorCount -= 1;
      if (successor.unsortedPredecessorCount === 0) sortedNodes.push(successor);
    }
  }
  return sortedNodes;
}

/** Every unsorted node has an unsorted predecessor, so a walk along them must enter a cycle. */
function findCycle<Task>(nodes: readonly TaskNode<Task>[]): Task[] {
  const isUnsorted = (node: TaskNode<Task>): boolean => node.unsortedPredecessorCount > 0;
  const path: TaskNode<Task>[] = [];
  let [node] = nodes.filter(isUnsorted);
  while (!path.includes(node)) {
    path.push(node);
    [node] = node.predecessors.filter(isUnsorted);
  }
  return path.slice(path.indexOf(node)).map(({ task }) => task);
}

/** Starts each of `tasks` as early as possible, and finds its float by the critical path method. */
export function calculateSchedule<Task extends ScheduleTask>(
  tasks: readonly Task[],
): Result<Schedule<Task>, ScheduleFailure<Task>> {
  const invalidTask = tasks.find((task) => task.durationDays < 1);
  if (invalidTask) return createFailure({ code: 'endBeforeStart', task: invalidTask });

  const nodes = buildGraph(tasks);
  const sortedNodes = sortTopologically(nodes);
  if (sortedNodes.length < nodes.length)
    return createFailure({ code: 'dependencyCycle', tasks: findCycle(nodes) });

  for (const node of sortedNodes) {
    const finishDays = node.predecessors.map((predecessor) => predecessor.earlyFinishDay);
    node.earlyFinishDay = Math.max(0, node.task.minStartDay, ...finishDays) + node.task.durationDays;
  }
  const durationDays = Math.max(0, ...nodes.map((node) => node.earlyFinishDay));
  for (const node of sortedNodes.reverse()) {
    const startDays = node.successors.map((successor) => successor.lateStartDay);
    node.lateStartDay = Math.min(durationDays, ...startDays) - node.task.durationDays;
  }

  const timedTasks = nodes.map(({ task, earlyFinishDay, lateStartDay }) => {
    const startDay = earlyFinishDay - task.durationDays;
    const floatDays = lateStartDay - startDay;
    return { ...task, startDay, finishDay: earlyFinishDay, floatDays, isCritical: floatDays === 0 };
  });
  return createSuccess({ tasks: timedTasks, durationDays });
}

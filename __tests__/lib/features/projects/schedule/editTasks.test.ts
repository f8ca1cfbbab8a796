import { buildGanttSections } from '@/lib/features/projects/schedule/buildGanttSections';
import {
  moveTaskEnd,
  moveTaskStart,
  moveTaskToPhase,
  patchTaskEdit,
  togglePredecessor,
} from '@/lib/features/projects/schedule/editTasks';
import { evaluateSchedule } from '@/lib/features/projects/schedule/evaluateSchedule';

const SOURCE = {
  startDate: '2027-03-01',
  edits: [],
  template: [
    { id: 'order', name: 'Order', phase: 'preparation', durationDays: 10, cost: 0, predecessorIds: [] },
    { id: 'wreck', name: 'Wreck', phase: 'outage', durationDays: 5, cost: 0, predecessorIds: ['order'] },
    { id: 'build', name: 'Build', phase: 'outage', durationDays: 15, cost: 0, predecessorIds: ['wreck'] },
  ],
};
const SCHEDULE = evaluateSchedule(SOURCE).value;
const [ORDER, WRECK] = SCHEDULE.tasks;

function evaluatePatch(id, patch) {
  return evaluateSchedule({ ...SOURCE, edits: patchTaskEdit([], id, patch) }).value;
}

it('names every task of the cycle that a link would close', () => {
  expect(togglePredecessor(SOURCE, ORDER, 'build').error).toBe(
    'Dependency cycle: “Order” would wait for “Build”, which waits for “Wreck”, which waits for “Order”. Remove one of these links.',
  );
});

it('names the task whose end is before its start', () => {
  expect(moveTaskEnd(SOURCE, WRECK, new Date(2027, 2, 10)).error).toMatch(
    '“Wreck” would end before it starts',
  );
});

it('counts an end on the start date as one day', () => {
  expect(moveTaskEnd(SOURCE, WRECK, new Date(2027, 2, 11)).value).toEqual({ durationDays: 1 });
});

it('names the predecessor that prevents an earlier start', () => {
  expect(moveTaskStart(SCHEDULE, WRECK, new Date(2027, 2, 10)).error).toMatch(
    'waits for “Order”, which ends on 10 Mar 2027',
  );
});

it('moves the successors of a task that starts later', () => {
  const patch = moveTaskStart(SCHEDULE, WRECK, new Date(2027, 3, 1)).value;

  expect(evaluatePatch('wreck', patch).durationDays).toBe(31 + 5 + 15);
});

it('passes the predecessors of a deleted task to its successors', () => {
  expect(evaluatePatch('wreck', { isDeleted: true }).tasks[1]).toMatchObject({
    id: 'build',
    predecessorIds: ['order'],
    startDay: 10,
  });
});

it('schedules a custom task', () => {
  expect(
    evaluatePatch('own', { isCustom: true, durationDays: 4, predecessorIds: ['build'] }).durationDays,
  ).toBe(34);
});

it('links a new task to the start of the outage when it joins that phase', () => {
  const source = { ...SOURCE, edits: patchTaskEdit([], 'own', { isCustom: true }) };
  const task = evaluateSchedule(source).value.tasks.at(-1);

  expect(moveTaskToPhase(source, task, 'outage')).toEqual({ phase: 'outage', predecessorIds: ['wreck'] });
});

it('changes the phase without a link that would close a cycle', () => {
  expect(moveTaskToPhase(SOURCE, ORDER, 'outage')).toEqual({ phase: 'outage' });
});

it('ignores the edit of a task that left the template', () => {
  expect(evaluatePatch('cokeOvens', { durationDays: 900 })).toEqual(SCHEDULE);
});

it.each([
  [true, 0.25],
  [false, 0.5],
])('with hasAxisPerPhase %s, starts the last bar at %d of the axis', (hasAxisPerPhase, expectedStart) => {
  const [section] = buildGanttSections(SCHEDULE, { phases: ['outage'], hasAxisPerPhase });

  expect(section.bars[1]).toMatchObject({ start: expectedStart, end: 1 });
});

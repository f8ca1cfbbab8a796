import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { calculateSchedule } from '@/lib/engine/projects/schedule/calculateSchedule';

function createTask(id, durationDays, predecessorIds = [], minStartDay = 0) {
  return { id, durationDays, predecessorIds, minStartDay };
}

const DIAMOND = [
  createTask('d', 2, ['b', 'c']),
  createTask('a', 3),
  createTask('b', 10, ['a']),
  createTask('c', 4, ['a']),
];

const acyclicTasks = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 30 }), fc.uniqueArray(fc.nat(14), { maxLength: 4 })), {
    minLength: 1,
    maxLength: 15,
  })
  .map((rows) =>
    rows.map(([days, indexes], index) =>
      createTask(String(index), days, indexes.filter((other) => other < index).map(String)),
    ),
  );

it('lasts as long as the longest path', () => {
  expect(calculateSchedule(DIAMOND).value.durationDays).toBe(3 + 10 + 2);
});

it('assigns the shorter branch the difference as float', () => {
  expect(calculateSchedule(DIAMOND).value.tasks.map((task) => task.floatDays)).toEqual([0, 0, 0, 6]);
});

it('delays a task to its earliest start', () => {
  const { tasks } = calculateSchedule([createTask('a', 3), createTask('b', 2, ['a'], 10)]).value;

  expect(tasks[1]).toMatchObject({ startDay: 10, finishDay: 12 });
});

it('has no duration without tasks', () => {
  expect(calculateSchedule([]).value).toEqual({ tasks: [], durationDays: 0 });
});

it('reports the tasks of a cycle without those that only depend on it', () => {
  const tasks = [
    createTask('tail', 1, ['a']),
    createTask('a', 1, ['b']),
    createTask('b', 1, ['c']),
    createTask('c', 1, ['a']),
  ];

  expect(calculateSchedule(tasks).error).toEqual({ code: 'dependencyCycle', tasks: tasks.slice(1) });
});

it('reports a task that ends before it starts', () => {
  expect(calculateSchedule([createTask('a', 0)]).error).toMatchObject({
    code: 'endBeforeStart',
    task: { id: 'a' },
  });
});

it('finishes one day later when any task overruns its float by one day', () => {
  fc.assert(
    fc.property(acyclicTasks, (tasks) => {
      const schedule = calculateSchedule(tasks).value;
      for (const { id, floatDays } of schedule.tasks) {
        const delayedTasks = tasks.map((task) =>
          task.id === id ? { ...task, durationDays: task.durationDays + floatDays + 1 } : task,
        );
        expect(calculateSchedule(delayedTasks).value.durationDays).toBe(schedule.durationDays + 1);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

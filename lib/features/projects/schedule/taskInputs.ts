import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

export const MAX_TASK_COUNT = 100;

export const TASK_INPUTS: InputDefinitions<'durationDays' | 'cost' | 'progressPct'> = {
  durationDays: {
    label: 'Duration',
    unit: 'days',
    min: 1,
    max: 7300,
    decimals: 0,
    isInteger: true,
    defaultValue: 'From the starting task list',
    help: {
      meaning: 'The calendar days from the start of a task to its end, counting both.',
      source: 'The contractor’s schedule, or the record of your last such job.',
      effect: 'It moves the tasks that wait for this one. On the critical path it moves the finish.',
    },
  },
  cost: {
    label: 'Task cost',
    unit: '',
    min: 0,
    max: 10_000_000,
    decimals: 2,
    defaultValue: 'The task’s share of the starting estimate',
    help: {
      meaning:
        'What the task costs, in the plan’s currency, in the unit shown beside it, such as million or crore.',
      source: 'A quotation or a purchase order.',
      effect: 'The plan’s cost is the sum of its tasks.',
    },
  },
  progressPct: {
    label: 'Task progress',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: 0,
    help: {
      meaning: 'How much of the task is done.',
      source: 'The daily progress meeting.',
      effect: 'The plan’s progress is the mean of its tasks, weighted by duration. Dates do not move.',
    },
  },
};

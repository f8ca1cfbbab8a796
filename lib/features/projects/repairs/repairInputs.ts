import { CAPACITY_RANGE_MTPA } from '@/lib/engine/projects/studies/calculateProjectPlan';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { RepairPlan } from '@/lib/storage/tables/projects/repairPlans';

export const REPAIR_CAPACITY_INPUT: InputDefinition = {
  ...CAPACITY_RANGE_MTPA,
  label: 'Unit capacity',
  unit: 'Mt/y',
  decimals: 2,
  defaultValue: '0.8 for a coke battery, and otherwise 2',
  help: {
    meaning:
      'The yearly output of the sinter machine, pellet machine or battery under repair. For any other unit, the hot metal that it serves.',
    source: 'The unit’s rating or last year’s production.',
    effect: 'It sets the starting cost estimate and the lost production.',
  },
};

export const REPAIR_ESTIMATE_INPUT: InputDefinition = {
  label: 'Starting estimate',
  unit: '',
  min: 0,
  max: 10_000_000,
  decimals: 2,
  defaultValue: 'From the unit, the scope and the capacity',
  help: {
    meaning:
      'The cost of the starting task list, in the plan’s currency, in the unit shown beside it, such as million or crore.',
    source: 'A budget offer, or your last such job.',
    effect: 'It is shared among the starting tasks. A task cost that you enter replaces that task’s share.',
  },
};

export const REPAIR_INPUTS: InputDefinitions<keyof RepairPlan['inputs']> = {
  productionLossPct: {
    label: 'Output lost',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: '100 for a full stop, and less where the plant runs on',
    help: {
      meaning: 'The share of the normal output that is lost during the outage.',
      source: 'What stand-by equipment and stocks can cover.',
      effect: 'It scales the lost production.',
    },
  },
  operatingDays: {
    label: 'Operating days',
    unit: 'd/y',
    min: 200,
    max: 365,
    decimals: 0,
    defaultValue: '350 for hot metal, 330 for sinter and pellets, 365 for coke',
    help: {
      meaning: 'The days on which the unit produces in a normal year.',
      source: 'The production record.',
      effect: 'Capacity divided by it is the output of one day.',
    },
  },
};

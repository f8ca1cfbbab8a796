import type { MethodNote } from '@/lib/display/methodNote';
import { CRITICAL_PATH_NOTE } from '@/lib/features/projects/schedule/scheduleMethod';

export const REPAIR_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Outage and lost production',
    evidence: 'practice',
    text: 'The outage runs from its first task to its last. The starting tasks are typical and do not change with size; published furnace relines took 60 to 124 days. The range is −15/+70 %, because two repairs with published plans overran by 45 and 70 %. The ramp-up afterwards is not counted.',
    formula: 'Lost production = outage × capacity ÷ operating days × output lost',
  },
  {
    title: 'Cost',
    evidence: 'practice',
    text: 'A furnace starts from the middle of USD 3 to 10 per annual tonne for a repair, 15 to 60 for a reline and 50 to 110 for a rebuild. Another unit starts from 3, 20 or 60 % of the cost of a new one. These are taken as 2020 prices. The total is the sum of the tasks and excludes the value of lost production.',
  },
  CRITICAL_PATH_NOTE,
];

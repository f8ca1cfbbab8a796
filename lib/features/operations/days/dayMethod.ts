import type { MethodNote } from '@/lib/display/methodNote';
import { DELAY_METHOD_NOTE } from '@/lib/features/operations/delays/delayMethod';

export const DAY_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'The production day',
    evidence: 'practice',
    text: 'It starts with the first shift, on the furnace’s clock. A cast belongs to the day on which it closes, and a delay is split at the boundary. Casts give the output only when all are weighed and they cover the whole day. A missing day is left out, and never counts as zero.',
  },
  {
    title: 'Rates and means',
    evidence: 'practice',
    text: 'Productivity is hot metal per calendar day and unit of volume. A fuel rate is dry fuel over hot metal, and the total adds coke, nut coke and injectants uncorrected. A longer period divides its sums. Analyses are weighted by the tonnes of their casts, and blast and top gas by hours on blast. A cast is in specification when it meets every limit; it is counted when it has those of temperature, Si and S that were measured that day.',
  },
  DELAY_METHOD_NOTE,
];

export const BLAST_CHECK_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Output from blast',
    evidence: 'derived',
    text: 'It is a cross-check, and is never recorded as the output. It needs the wind rate and oxygen of this day and of three of the last seven. On one furnace its daily error was 1.2 %.',
    formula: 'Output = oxygen blown × recent output ÷ recent oxygen blown',
  },
  {
    title: 'Top gas H₂',
    evidence: 'derived',
    text: 'A rise of more than 0.8 points over the median of the three days before prompts a leak check, after allowing for added injection. Only a large leak shows this way, from 2.5 t/h on a small furnace to 10 t/h on a large one, so a steady reading does not rule one out.',
  },
];

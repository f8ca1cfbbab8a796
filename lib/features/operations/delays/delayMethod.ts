import type { MethodNote } from '@/lib/display/methodNote';

export const DELAY_METHOD_NOTE: MethodNote = {
  title: 'Delays',
  evidence: 'practice',
  text: 'Lost hours are the hours off blast plus the equivalent hours of reduced blast: its hours × (1 − flow ÷ normal flow). Availability is calendar hours less planned and internal stops, over calendar hours. Utilisation is hours on blast over available hours. Ladles, raw materials, utilities, weather and curtailment are external causes. Lost output is the lost hours at the output per hour on blast of the 7 days before. Plants define these differently.',
};

import type { Figure } from '@/lib/reports/report';

/** The pinned summary of a screen whose calculation failed. */
export const NO_RESULT_FIGURE: Figure = {
  label: 'No result',
  value: 'See the reason above',
  status: { tone: 'red', label: 'No result' },
};

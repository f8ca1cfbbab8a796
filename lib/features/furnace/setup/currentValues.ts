import type { Figure } from '@/lib/display/figures';
import type { Report } from '@/lib/reports/report';
import type { FurnaceState } from '@/lib/storage/tables/furnace/furnaceState';

/** Returns "Was 1.08" for a trial's `figure` that differs from `current` as displayed, or undefined. */
export function describeCurrentValue(
  figure: Pick<Figure, 'value'>,
  current: Pick<Figure, 'value'> | undefined,
): string | undefined {
  return current && current.value !== figure.value ? `Was ${current.value}` : undefined;
}

/** Returns the `figures` of a trial, each noting the value of the one of `currentFigures` with its label. */
export function addCurrentValues(
  figures: readonly Figure[],
  currentFigures: readonly Figure[] | null | undefined,
): Figure[] {
  return figures.map((figure) => ({
    ...figure,
    note:
      describeCurrentValue(
        figure,
        currentFigures?.find(({ label }) => label === figure.label),
      ) ?? figure.note,
  }));
}

/** Marks `report` as that of a trial when there is a `current` furnace beside it, so that nobody acts on it by mistake. */
export function markTrialReport(report: Report, current: FurnaceState | null): Report {
  return current ? { ...report, subject: `${report.subject} · trial, not in use` } : report;
}

import type { ReactElement } from 'react';
import { Divider } from '@/components/ui/Card';
import { FigureRow, FigureView } from '@/components/ui/Figures';
import type { Study } from '@/lib/features/projects/studies/evaluateProject';
import { buildStudyFigures } from '@/lib/features/projects/studies/studyFigures';

/** The headline figures of a study, as the content of a card. */
export function StudySummary({ study }: { study: Study }): ReactElement {
  const { budget, land, people, duration } = buildStudyFigures(study);
  return (
    <>
      <FigureView {...budget} note={`${budget.note} · ${study.pricing.priceYear} prices`} size="headline" />
      <Divider />
      <FigureRow figures={[{ ...land, note: undefined }, people, duration]} />
    </>
  );
}

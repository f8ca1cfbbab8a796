import type { ReactElement } from 'react';
import { FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import type { Figure } from '@/lib/display/figures';

/** Each figure takes its own width, because a five-digit output exceeds a third of a 320 dp screen's card. */
export function PlantHeadline({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <Row gap="sm" justify="space-between" align="flex-start" shouldWrap>
      {figures.map((figure) => (
        <FigureView key={figure.label} {...figure} />
      ))}
    </Row>
  );
}

import type { ReactElement } from 'react';
import type { Figure } from '@/lib/display/figures';
import { FigureView } from './Figures';
import { Row } from './Layout';
import { useContainerWidth } from './useContainerWidth';

/** The container width below which three figures and their units do not fit one line at full size. */
const MIN_FULL_SIZE_WIDTH = 375;

/** Up to three figures that are too wide for the equal columns of a `FigureRow`. Each takes the width that it needs. */
export function HeadlineFigures({ figures }: { figures: readonly Figure[] }): ReactElement {
  const width = useContainerWidth();
  return (
    <Row gap="xs" justify="space-between" align="flex-start" shouldWrap>
      {figures.map((figure) => (
        <FigureView key={figure.label} {...figure} size={width < MIN_FULL_SIZE_WIDTH ? 'title' : 'result'} />
      ))}
    </Row>
  );
}

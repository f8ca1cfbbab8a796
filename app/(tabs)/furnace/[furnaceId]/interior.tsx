import type { ReactElement } from 'react';
import { MatrixRoute } from '@/components/furnace/charging/MatrixRoute';
import { InteriorScreen } from '@/components/furnace/interior/InteriorScreen';

export default function InteriorRoute(): ReactElement {
  return <MatrixRoute title="Furnace interior" screen={InteriorScreen} />;
}

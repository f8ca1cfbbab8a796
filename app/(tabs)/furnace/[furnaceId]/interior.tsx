import type { ReactElement } from 'react';
import { MatrixRoute } from '@/components/charging/MatrixRoute';
import { InteriorScreen } from '@/components/interior/InteriorScreen';

export default function InteriorRoute(): ReactElement {
  return <MatrixRoute title="Furnace interior" screen={InteriorScreen} />;
}

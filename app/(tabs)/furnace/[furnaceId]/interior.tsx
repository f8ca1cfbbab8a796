import type { ReactElement } from 'react';
import { MatrixRoute } from '@/components/furnace/charging/MatrixRoute';
import { LiveInteriorScreen } from '@/components/operations/hearth/LiveInteriorScreen';

export default function InteriorRoute(): ReactElement {
  return <MatrixRoute title="Furnace interior" screen={LiveInteriorScreen} />;
}

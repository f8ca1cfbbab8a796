import type { ReactElement } from 'react';
import { PlantCaseRoute } from '@/components/plants/PlantCaseRoute';
import { ProductTransferScreen } from '@/components/plants/ProductTransferScreen';

export default function ProductTransferRoute(): ReactElement {
  return <PlantCaseRoute title="Use in burden" screen={ProductTransferScreen} />;
}

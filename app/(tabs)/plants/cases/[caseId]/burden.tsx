import type { ReactElement } from 'react';
import { PlantCaseRoute } from '@/components/plants/cases/PlantCaseRoute';
import { ProductTransferScreen } from '@/components/plants/cases/ProductTransferScreen';

export default function ProductTransferRoute(): ReactElement {
  return <PlantCaseRoute title="Use in burden" screen={ProductTransferScreen} />;
}

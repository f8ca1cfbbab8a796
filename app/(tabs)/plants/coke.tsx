import type { ReactElement } from 'react';
import { PlantSectionScreen } from '@/components/plants/cases/PlantSectionScreen';

export default function CokeRoute(): ReactElement {
  return <PlantSectionScreen plant="coke" />;
}

import type { ReactElement } from 'react';
import { PlantSectionScreen } from '@/components/plants/cases/PlantSectionScreen';

export default function SinterRoute(): ReactElement {
  return <PlantSectionScreen plant="sinter" />;
}

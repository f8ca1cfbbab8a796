import type { ReactElement } from 'react';
import { PlantSectionScreen } from '@/components/plants/PlantSectionScreen';

export default function SinterRoute(): ReactElement {
  return <PlantSectionScreen plant="sinter" />;
}

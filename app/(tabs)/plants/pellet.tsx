import type { ReactElement } from 'react';
import { PlantSectionScreen } from '@/components/plants/cases/PlantSectionScreen';

export default function PelletRoute(): ReactElement {
  return <PlantSectionScreen plant="pellet" />;
}

import type { ReactElement } from 'react';
import { CourseRow } from '@/components/learning/lessons/CourseRow';
import { PlantSectionScreen } from '@/components/plants/cases/PlantSectionScreen';

export default function CokeRoute(): ReactElement {
  return <PlantSectionScreen plant="coke" courseRow={<CourseRow courseId="coke" />} />;
}

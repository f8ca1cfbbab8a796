import type { ReactElement } from 'react';
import { CourseRow } from '@/components/learning/lessons/CourseRow';
import { PlantSectionScreen } from '@/components/plants/cases/PlantSectionScreen';

export default function PelletRoute(): ReactElement {
  return <PlantSectionScreen plant="pellet" courseRow={<CourseRow courseId="pellet" />} />;
}

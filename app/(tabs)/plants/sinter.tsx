import type { ReactElement } from 'react';
import { CourseRow } from '@/components/learning/lessons/CourseRow';
import { PlantSectionScreen } from '@/components/plants/cases/PlantSectionScreen';

export default function SinterRoute(): ReactElement {
  return <PlantSectionScreen plant="sinter" courseRow={<CourseRow courseId="sinter" />} />;
}

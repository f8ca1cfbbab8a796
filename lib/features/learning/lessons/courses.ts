import type { Drawing } from '@/lib/charts/drawing';
import { FURNACE_EMBLEM } from '@/lib/charts/furnaceEmblem';
import { COKE_BLENDING_LESSON } from '@/lib/features/learning/lessons/coke/blending';
import { COKE_BY_PRODUCTS_LESSON } from '@/lib/features/learning/lessons/coke/byProducts';
import { COKE_CARBONIZATION_LESSON } from '@/lib/features/learning/lessons/coke/carbonization';
import { COKE_OVERVIEW_LESSON } from '@/lib/features/learning/lessons/coke/overview';
import { COKE_QUALITY_LESSON } from '@/lib/features/learning/lessons/coke/quality';
import { FURNACE_BLOW_DOWN_LESSON } from '@/lib/features/learning/lessons/furnace/blowDown';
import { FURNACE_BLOW_IN_LESSON } from '@/lib/features/learning/lessons/furnace/blowIn';
import { FURNACE_BURDEN_LESSON } from '@/lib/features/learning/lessons/furnace/burden';
import { FURNACE_CHARGING_LESSON } from '@/lib/features/learning/lessons/furnace/charging';
import { FURNACE_COOLING_LESSON } from '@/lib/features/learning/lessons/furnace/cooling';
import { FURNACE_GAS_FLOW_LESSON } from '@/lib/features/learning/lessons/furnace/gasFlow';
import { FURNACE_HEARTH_LESSON } from '@/lib/features/learning/lessons/furnace/hearth';
import { FURNACE_HEARTH_WEAR_LESSON } from '@/lib/features/learning/lessons/furnace/hearthWear';
import { FURNACE_HEAT_LESSON } from '@/lib/features/learning/lessons/furnace/heat';
import { FURNACE_IRREGULARITIES_LESSON } from '@/lib/features/learning/lessons/furnace/irregularities';
import { FURNACE_MINOR_ELEMENTS_LESSON } from '@/lib/features/learning/lessons/furnace/minorElements';
import { FURNACE_OVERVIEW_LESSON } from '@/lib/features/learning/lessons/furnace/overview';
import { FURNACE_PROFILE_LESSON } from '@/lib/features/learning/lessons/furnace/profile';
import { FURNACE_RACEWAY_LESSON } from '@/lib/features/learning/lessons/furnace/raceway';
import { FURNACE_REDUCTION_LESSON } from '@/lib/features/learning/lessons/furnace/reduction';
import { FURNACE_SAFETY_LESSON } from '@/lib/features/learning/lessons/furnace/safety';
import { FURNACE_SLAG_LESSON } from '@/lib/features/learning/lessons/furnace/slag';
import { FURNACE_THERMAL_STATE_LESSON } from '@/lib/features/learning/lessons/furnace/thermalState';
import { PELLET_BALLING_LESSON } from '@/lib/features/learning/lessons/pellet/balling';
import { PELLET_INDURATION_LESSON } from '@/lib/features/learning/lessons/pellet/induration';
import { PELLET_ORES_LESSON } from '@/lib/features/learning/lessons/pellet/ores';
import { PELLET_OVERVIEW_LESSON } from '@/lib/features/learning/lessons/pellet/overview';
import { PELLET_QUALITY_LESSON } from '@/lib/features/learning/lessons/pellet/quality';
import { SINTER_CHEMISTRY_LESSON } from '@/lib/features/learning/lessons/sinter/chemistry';
import { SINTER_FLAME_FRONT_LESSON } from '@/lib/features/learning/lessons/sinter/flameFront';
import { SINTER_GRANULATION_LESSON } from '@/lib/features/learning/lessons/sinter/granulation';
import { SINTER_OVERVIEW_LESSON } from '@/lib/features/learning/lessons/sinter/overview';
import { SINTER_QUALITY_LESSON } from '@/lib/features/learning/lessons/sinter/quality';
import { PLANT_EMBLEMS } from '@/lib/features/plants/cases/plantEmblems';
import type { Plant } from '@/lib/storage/tables/plants/plantCases';
import type { Lesson } from './lesson';

export type CourseId = 'furnace' | Plant;

export interface Course {
  id: CourseId;
  title: string;
  summary: string;
  emblem: Drawing;
  /** The lessons in reading order. */
  lessons: readonly Lesson[];
}

export const COURSES: readonly Course[] = [
  {
    id: 'furnace',
    title: 'Blast furnace',
    summary: 'From ore and coke to the cast house',
    emblem: FURNACE_EMBLEM,
    lessons: [
      FURNACE_OVERVIEW_LESSON,
      FURNACE_PROFILE_LESSON,
      FURNACE_BURDEN_LESSON,
      FURNACE_SLAG_LESSON,
      FURNACE_MINOR_ELEMENTS_LESSON,
      FURNACE_REDUCTION_LESSON,
      FURNACE_RACEWAY_LESSON,
      FURNACE_HEAT_LESSON,
      FURNACE_CHARGING_LESSON,
      FURNACE_GAS_FLOW_LESSON,
      FURNACE_HEARTH_LESSON,
      FURNACE_THERMAL_STATE_LESSON,
      FURNACE_COOLING_LESSON,
      FURNACE_HEARTH_WEAR_LESSON,
      FURNACE_IRREGULARITIES_LESSON,
      FURNACE_SAFETY_LESSON,
      FURNACE_BLOW_IN_LESSON,
      FURNACE_BLOW_DOWN_LESSON,
    ],
  },
  {
    id: 'sinter',
    title: 'Sintering',
    summary: 'Turning ore fines into furnace feed',
    emblem: PLANT_EMBLEMS.sinter,
    lessons: [
      SINTER_OVERVIEW_LESSON,
      SINTER_GRANULATION_LESSON,
      SINTER_FLAME_FRONT_LESSON,
      SINTER_CHEMISTRY_LESSON,
      SINTER_QUALITY_LESSON,
    ],
  },
  {
    id: 'coke',
    title: 'Cokemaking',
    summary: 'From a coal blend to strong coke',
    emblem: PLANT_EMBLEMS.coke,
    lessons: [
      COKE_OVERVIEW_LESSON,
      COKE_BLENDING_LESSON,
      COKE_CARBONIZATION_LESSON,
      COKE_QUALITY_LESSON,
      COKE_BY_PRODUCTS_LESSON,
    ],
  },
  {
    id: 'pellet',
    title: 'Pelletising',
    summary: 'Rolling and firing fine concentrate',
    emblem: PLANT_EMBLEMS.pellet,
    lessons: [
      PELLET_OVERVIEW_LESSON,
      PELLET_BALLING_LESSON,
      PELLET_INDURATION_LESSON,
      PELLET_ORES_LESSON,
      PELLET_QUALITY_LESSON,
    ],
  },
];

export const ALL_LESSONS: readonly Lesson[] = COURSES.flatMap((course) => course.lessons);

export function findCourse(courseId: string | undefined): Course | null {
  return COURSES.find((course) => course.id === courseId) ?? null;
}

export function findLesson(lessonId: string): { course: Course; lesson: Lesson } | null {
  for (const course of COURSES) {
    const lesson = course.lessons.find(({ id }) => id === lessonId);
    if (lesson) return { course, lesson };
  }
  return null;
}

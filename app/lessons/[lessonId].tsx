export { LessonScreen as default } from '@/components/learning/lessons/LessonScreen';

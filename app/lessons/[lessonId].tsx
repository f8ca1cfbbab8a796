export { LessonScreen as default } from '@/components/lessons/LessonScreen';

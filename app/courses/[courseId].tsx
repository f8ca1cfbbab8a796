export { CourseScreen as default } from '@/components/learning/lessons/CourseScreen';

export { CourseScreen as default } from '@/components/lessons/CourseScreen';

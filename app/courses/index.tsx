export { CourseListScreen as default } from '@/components/learning/lessons/CourseListScreen';

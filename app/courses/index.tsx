export { CourseListScreen as default } from '@/components/lessons/CourseListScreen';

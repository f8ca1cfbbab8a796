export { TourScreen as default } from '@/components/learning/tour/TourScreen';

export { TourScreen as default } from '@/components/tour/TourScreen';

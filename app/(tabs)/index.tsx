export { HomeScreen as default } from '@/components/dashboard/home/HomeScreen';

export { AboutScreen as default } from '@/components/dashboard/more/AboutScreen';

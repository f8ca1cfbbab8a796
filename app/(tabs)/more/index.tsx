export { MoreScreen as default } from '@/components/dashboard/more/MoreScreen';

export { FurnaceTabScreen as default } from '@/components/dashboard/tools/FurnaceTabScreen';

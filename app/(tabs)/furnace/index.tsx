export { FurnaceTabScreen as default } from '@/components/furnace/FurnaceTabScreen';

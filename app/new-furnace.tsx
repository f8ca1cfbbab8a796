export { NewFurnaceScreen as default } from '@/components/furnace/setup/NewFurnaceScreen';

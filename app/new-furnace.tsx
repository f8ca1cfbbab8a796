export { NewFurnaceScreen as default } from '@/components/furnace/NewFurnaceScreen';

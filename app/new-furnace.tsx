export { NewFurnaceScreen as default } from '@/components/furnace/burden/NewFurnaceScreen';

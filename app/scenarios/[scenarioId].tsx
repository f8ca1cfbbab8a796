export { ScenarioScreen as default } from '@/components/furnace/interior/ScenarioScreen';

export { ScenarioScreen as default } from '@/components/interior/ScenarioScreen';

export { UnitsScreen as default } from '@/components/system/settings/UnitsScreen';

export { RestoreScreen as default } from '@/components/system/backup/RestoreScreen';

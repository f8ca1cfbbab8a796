export { BackupScreen as default } from '@/components/system/backup/BackupScreen';

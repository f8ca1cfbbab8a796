export { ArchiveScreen as default } from '@/components/system/backup/ArchiveScreen';

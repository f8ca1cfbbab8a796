export { DesktopRequestScreen as default } from '@/components/system/feedback/DesktopRequestScreen';

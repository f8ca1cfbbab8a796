export { DesktopRequestScreen as default } from '@/components/feedback/DesktopRequestScreen';

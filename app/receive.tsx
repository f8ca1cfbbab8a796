export { ReceiveScreen as default } from '@/components/dashboard/sharing/ReceiveScreen';

export { SendScreen as default } from '@/components/dashboard/sharing/SendScreen';

export { PendingRequestsScreen as default } from '@/components/system/requests/PendingRequestsScreen';

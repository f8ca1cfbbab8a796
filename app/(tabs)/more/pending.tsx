export { PendingRequestsScreen as default } from '@/components/requests/PendingRequestsScreen';

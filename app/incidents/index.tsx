export { IncidentHistoryScreen as default } from '@/components/action-plans/IncidentHistoryScreen';

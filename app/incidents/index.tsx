export { IncidentHistoryScreen as default } from '@/components/operations/action-plans/IncidentHistoryScreen';

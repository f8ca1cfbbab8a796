export { IncidentScreen as default } from '@/components/operations/action-plans/IncidentScreen';

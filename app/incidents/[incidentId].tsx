export { IncidentScreen as default } from '@/components/action-plans/IncidentScreen';

export { CorrectionsRoute as default } from '@/components/operations/corrections/CorrectionsRoute';

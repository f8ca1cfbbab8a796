export { PrivacyScreen as default } from '@/components/dashboard/more/PrivacyScreen';

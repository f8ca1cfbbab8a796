export { PrivacyScreen as default } from '@/components/more/PrivacyScreen';

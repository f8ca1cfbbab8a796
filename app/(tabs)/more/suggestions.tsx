export { SuggestionsScreen as default } from '@/components/feedback/SuggestionsScreen';

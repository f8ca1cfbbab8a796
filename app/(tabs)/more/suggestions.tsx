export { SuggestionsScreen as default } from '@/components/system/feedback/SuggestionsScreen';

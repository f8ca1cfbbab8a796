export { SearchScreen as default } from '@/components/dashboard/search/SearchScreen';

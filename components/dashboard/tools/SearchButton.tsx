import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';

export function SearchButton(): ReactElement {
  return <IconButton label="Search" icon={Search} onPress={() => router.navigate('/search')} />;
}

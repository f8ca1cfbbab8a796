import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={SearchX}
        title="This link leads nowhere"
        message="It may belong to another version of Ironstave."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function UnknownLessonScreen(): ReactElement {
  return (
    <Screen title="Lessons">
      <EmptyState
        icon={SearchX}
        title="No lesson at this link"
        message="It may belong to another version of Ironstave."
      >
        <Button label="See all lessons" onPress={() => router.replace('/courses')} />
      </EmptyState>
    </Screen>
  );
}

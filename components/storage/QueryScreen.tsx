import DatabaseZap from 'lucide-react-native/icons/database-zap';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import type { LoadState } from './useDatabaseQuery';

interface QueryScreenProps<Value> {
  title: string;
  isTabRoot?: boolean;
  query: LoadState<Value>;
  children: (value: Value) => ReactElement;
}

/** Renders the loading, unreadable or not-found screen for `query`, and otherwise the screen in `children`. */
export function QueryScreen<Value>({
  title,
  isTabRoot,
  query,
  children,
}: QueryScreenProps<Value>): ReactElement {
  if (query.isError) {
    return (
      <Screen title={title} isTabRoot={isTabRoot}>
        <EmptyState
          icon={DatabaseZap}
          tone="red"
          title="This saved data could not be read"
          message="It has been left exactly as it is. Try again, update the app, or restore a backup."
        >
          <Button label="Try again" variant="secondary" onPress={() => void query.refetch()} />
        </EmptyState>
      </Screen>
    );
  }
  if (query.data === undefined) {
    return (
      <Screen title={title} isTabRoot={isTabRoot}>
        <LoadingState />
      </Screen>
    );
  }
  if (query.data === null) {
    return (
      <Screen title={title} isTabRoot={isTabRoot}>
        <EmptyState
          icon={SearchX}
          title="No longer on this phone"
          message="It may have been deleted. Go back to see what is saved."
        />
      </Screen>
    );
  }
  return children(query.data);
}

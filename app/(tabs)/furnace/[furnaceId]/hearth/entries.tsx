import type { ReactElement } from 'react';
import { HearthEntriesScreen } from '@/components/operations/hearth/HearthEntriesScreen';
import { HearthRoute } from '@/components/operations/hearth/HearthRoute';

export default function HearthEntriesRoute(): ReactElement {
  return <HearthRoute title="Typed entries" screen={HearthEntriesScreen} />;
}

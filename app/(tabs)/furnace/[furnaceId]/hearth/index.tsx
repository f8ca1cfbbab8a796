import type { ReactElement } from 'react';
import { HearthRoute } from '@/components/operations/hearth/HearthRoute';
import { HearthScreen } from '@/components/operations/hearth/HearthScreen';

export default function HearthLevelRoute(): ReactElement {
  return <HearthRoute title="Hearth level" screen={HearthScreen} />;
}

import type { ReactElement } from 'react';
import { HearthRoute } from '@/components/hearth/HearthRoute';
import { HearthScreen } from '@/components/hearth/HearthScreen';

export default function HearthLevelRoute(): ReactElement {
  return <HearthRoute title="Hearth level" screen={HearthScreen} />;
}

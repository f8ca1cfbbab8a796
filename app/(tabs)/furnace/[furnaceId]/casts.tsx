import type { ReactElement } from 'react';
import { HearthRoute } from '@/components/hearth/HearthRoute';
import { CastLogScreen } from '@/components/casts/CastLogScreen';

export default function CastLogRoute(): ReactElement {
  return <HearthRoute title="Cast log" screen={CastLogScreen} />;
}

import type { ReactElement } from 'react';
import { HearthRoute } from '@/components/operations/hearth/HearthRoute';
import { CastLogScreen } from '@/components/operations/casts/CastLogScreen';

export default function CastLogRoute(): ReactElement {
  return <HearthRoute title="Cast log" screen={CastLogScreen} />;
}

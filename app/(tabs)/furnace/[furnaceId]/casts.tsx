import type { ReactElement } from 'react';
import { CastLogScreen } from '@/components/operations/casts/CastLogScreen';
import { HearthRoute } from '@/components/operations/hearth/HearthRoute';

export default function CastLogRoute(): ReactElement {
  return <HearthRoute title="Cast log" screen={CastLogScreen} />;
}

import type { ReactElement } from 'react';
import { CastControls } from '@/components/operations/casts/CastControls';
import { HearthRoute, type HearthProps } from '@/components/operations/hearth/HearthRoute';
import { HearthScreen } from '@/components/operations/hearth/HearthScreen';

function HearthLevelContent(props: HearthProps): ReactElement {
  return <HearthScreen {...props} CastControls={CastControls} />;
}

export default function HearthLevelRoute(): ReactElement {
  return <HearthRoute title="Hearth level" screen={HearthLevelContent} />;
}

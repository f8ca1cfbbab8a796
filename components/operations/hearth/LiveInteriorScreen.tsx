import type { ReactElement } from 'react';
import { InteriorScreen, type InteriorScreenProps } from '@/components/furnace/interior/InteriorScreen';
import { useHearthStatus } from './useHearthStatus';

/** The furnace interior with the current hearth levels. */
export function LiveInteriorScreen(props: InteriorScreenProps): ReactElement {
  const levels = useHearthStatus(props.furnaceBurden)?.level;
  return <InteriorScreen {...props} levels={levels} />;
}

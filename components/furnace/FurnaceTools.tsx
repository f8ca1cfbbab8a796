import type { ReactElement } from 'react';
import { FuelTools } from '@/components/blast/FuelTools';
import { BurdenTools } from '@/components/burden/BurdenTools';
import { PlannerTools } from '@/components/plans/PlannerTools';
import { SceneTools } from '@/components/scenes/SceneTools';
import { ShiftTools } from '@/components/shift/ShiftTools';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { LoadingState } from '@/components/ui/LoadingState';
import { useFurnaceBurden } from './FurnaceRoute';

/** The tool sections of the Furnace tab. */
export function FurnaceTools({ furnaceId }: { furnaceId: string }): ReactElement {
  const { data: furnaceBurden, isError } = useFurnaceBurden(furnaceId);
  if (isError) return <UnreadableNotice count={1} />;
  if (!furnaceBurden) return <LoadingState />;
  return (
    <>
      <ShiftTools furnaceBurden={furnaceBurden} />
      <BurdenTools furnaceBurden={furnaceBurden} />
      <SceneTools furnaceBurden={furnaceBurden} />
      <FuelTools furnaceBurden={furnaceBurden} />
      <PlannerTools furnaceBurden={furnaceBurden} />
    </>
  );
}

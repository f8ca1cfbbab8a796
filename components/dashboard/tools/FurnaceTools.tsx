import type { ReactElement } from 'react';
import { useFurnaceBurden } from '@/components/furnace/setup/FurnaceRoute';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { LoadingState } from '@/components/ui/LoadingState';
import { BurdenTools } from './BurdenTools';
import { CoolingTools } from './CoolingTools';
import { FuelTools } from './FuelTools';
import { PlannerTools } from './PlannerTools';
import { RecordTools } from './RecordTools';
import { SceneTools } from './SceneTools';
import { ShiftTools } from './ShiftTools';

/** The tool sections of the Furnace tab. */
export function FurnaceTools({ furnaceId }: { furnaceId: string }): ReactElement {
  const { data: furnaceBurden, isError } = useFurnaceBurden(furnaceId);
  if (isError) return <UnreadableNotice count={1} />;
  if (!furnaceBurden) return <LoadingState />;
  return (
    <>
      <ShiftTools furnaceBurden={furnaceBurden} />
      <RecordTools furnaceBurden={furnaceBurden} />
      <CoolingTools furnaceBurden={furnaceBurden} />
      <BurdenTools furnaceBurden={furnaceBurden} />
      <SceneTools furnaceBurden={furnaceBurden} />
      <FuelTools furnaceBurden={furnaceBurden} />
      <PlannerTools furnaceBurden={furnaceBurden} />
    </>
  );
}

import type { ReactElement } from 'react';
import { RecipeScreen } from '@/components/furnace/recipes/RecipeScreen';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useNow } from '@/components/ui/useNow';
import { listRunningCorrections } from '@/lib/features/operations/corrections/describeCorrection';
import { useCorrectionLog } from './useCorrections';

/** A recipe whose stockhouse instruction includes the temporary corrections that are running. */
export function CorrectedRecipeScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const nowMs = useNow();
  const query = useCorrectionLog(furnaceBurden.furnace.id);
  return (
    <QueryScreen title="Recipe" query={query}>
      {(log) => (
        <RecipeScreen furnaceBurden={furnaceBurden} runningCorrections={listRunningCorrections(log, nowMs)} />
      )}
    </QueryScreen>
  );
}

import type { ReactElement } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { formatCalendarDate } from '@/lib/features/furnace/burden/analysisDate';
import { createBurdenTarget } from '@/lib/features/furnace/burden/createBurdenTarget';
import type { BlendTarget } from '@/lib/import/importTarget';
import { createCostSettings, selectCostSettings } from '@/lib/storage/tables/furnace/costSettings';
import type { BurdenEditor } from './useBurdenEditor';

export function BurdenImportButton({
  editor: { furnaceBurden, updateBurden },
}: {
  editor: BurdenEditor;
}): ReactElement {
  const costSource = selectCostSettings(furnaceBurden.furnace.id);
  const { data: costSettings } = useRecord(costSource);
  const updateCosts = useRecordUpdate(costSource);

  function createTarget(): BlendTarget {
    const costs = {
      value: costSettings ?? createCostSettings(furnaceBurden.furnace.id),
      update: updateCosts,
    };
    return createBurdenTarget(
      { value: furnaceBurden, update: updateBurden },
      costs,
      formatCalendarDate(Date.now()),
    );
  }

  return <ImportButton title="materials" createTarget={createTarget} />;
}

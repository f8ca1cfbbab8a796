import type { ReactElement } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { createBurdenTarget } from '@/lib/features/furnace/burden/createBurdenTarget';
import type { BurdenEditor } from './useBurdenEditor';

export function BurdenImportButton({ editor }: { editor: BurdenEditor }): ReactElement {
  return (
    <ImportButton
      title="materials"
      createTarget={() => createBurdenTarget(editor.furnaceBurden, editor.updateBurden)}
    />
  );
}

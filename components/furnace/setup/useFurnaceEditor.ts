import { useRef, useState } from 'react';
import { useAutosave } from '@/components/forms/useAutosave';
import { findProfileConflict } from '@/lib/features/furnace/setup/findProfileConflict';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { saveRecord } from '@/lib/storage/records';
import { FURNACES_TABLE, type Furnace } from '@/lib/storage/tables/furnace/furnaces';

interface FurnaceEditor {
  furnace: Furnace;
  /** The message for dimensions that contradict each other. Edits stay unsaved while it is set. */
  conflict: string | null;
  patchFurnace: (patch: Partial<Furnace>) => void;
}

/** Autosaves edits to `storedFurnace` whenever its profile is consistent. */
export function useFurnaceEditor(storedFurnace: Furnace): FurnaceEditor {
  const [savedFurnace, updateFurnace] = useAutosave(storedFurnace, (connection, furnace) =>
    saveRecord(connection, FURNACES_TABLE, furnace),
  );
  const [unsavedFurnace, setUnsavedFurnace] = useState<Furnace | null>(null);
  // Several patches can arrive before the next render, as with "Confirm all".
  const latestUnsavedFurnace = useRef(unsavedFurnace);

  function patchFurnace(patch: Partial<Furnace>): void {
    updateFurnace((current) => {
      const nextFurnace = {
        ...(latestUnsavedFurnace.current ?? current),
        ...patch,
        updatedAt: new Date().toISOString(),
      };
      const hasConflict = findProfileConflict(resolveFurnaceProfile(nextFurnace)) !== null;
      latestUnsavedFurnace.current = hasConflict ? nextFurnace : null;
      return hasConflict ? current : nextFurnace;
    });
    setUnsavedFurnace(latestUnsavedFurnace.current);
  }

  const furnace = unsavedFurnace ?? savedFurnace;
  return { furnace, conflict: findProfileConflict(resolveFurnaceProfile(furnace)), patchFurnace };
}

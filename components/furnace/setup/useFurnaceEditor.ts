import { useState } from 'react';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { findProfileConflict } from '@/lib/features/furnace/setup/findProfileConflict';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { selectFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

export interface FurnaceEditor {
  furnace: Furnace;
  /** The message for dimensions that contradict each other. Edits stay unsaved while it is set. */
  conflict: string | null;
  patchFurnace: (patch: Partial<Furnace>, revertPatch?: Partial<Furnace>) => void;
}

function findConflict(furnace: Furnace): string | null {
  return findProfileConflict(resolveFurnaceProfile(furnace));
}

/**
 * Stores edits to `storedFurnace` while its profile is consistent. An edit that ends in a conflict stores
 * the value from before the edit again, so that the "180" of a typed "1800" is not left behind.
 */
export function useFurnaceEditor(storedFurnace: Furnace): FurnaceEditor {
  const updateFurnace = useRecordUpdate(selectFurnaceBurden(storedFurnace.id));
  const [unsavedPatch, setUnsavedPatch] = useState<Partial<Furnace>>({});
  const [consistentRevertPatch, setConsistentRevertPatch] = useState<Partial<Furnace>>({});
  const furnace = { ...storedFurnace, ...unsavedPatch };

  // A conflict that an earlier release stored must not block the other fields.
  function findNewConflict(patch: Partial<Furnace>): string | null {
    const conflict = findConflict({ ...storedFurnace, ...patch });
    return conflict === findConflict(storedFurnace) ? null : conflict;
  }

  function patchFurnace(patch: Partial<Furnace>, revertPatch: Partial<Furnace> = {}): void {
    const nextPatch = { ...unsavedPatch, ...patch };
    const hasConflict = findNewConflict(nextPatch) !== null;
    // An edit that started in a conflict reverts to the value from before that conflict.
    const fallbackPatch = findNewConflict(revertPatch) ? consistentRevertPatch : revertPatch;
    const storedPatch = { ...(hasConflict ? fallbackPatch : nextPatch), updatedAt: new Date().toISOString() };
    setUnsavedPatch(hasConflict ? nextPatch : {});
    setConsistentRevertPatch(fallbackPatch);
    updateFurnace((current) => ({ ...current, furnace: { ...current.furnace, ...storedPatch } }));
  }

  return { furnace, conflict: findNewConflict(unsavedPatch), patchFurnace };
}

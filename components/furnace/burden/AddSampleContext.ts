import { createContext } from 'react';
import { useRequiredContext } from '@/components/ui/useRequiredContext';
import type { DatabaseOperation } from '@/lib/storage/database';

/** Stores and selects a new sample furnace, and returns its id. The root layout provides it from a higher area. */
export const AddSampleContext = createContext<DatabaseOperation<string> | null>(null);

export function useAddSample(): DatabaseOperation<string> {
  return useRequiredContext(AddSampleContext, 'AddSampleContext');
}

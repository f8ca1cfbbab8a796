import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { PREFERENCES_SOURCE, type Preferences } from '@/lib/storage/tables/system/preferences';

interface PreferencesState {
  /** The preferences, or null while the preferences load. */
  preferences: Preferences | null;
  patchPreferences: (patch: Partial<Preferences>) => void;
}

export function usePreferences(): PreferencesState {
  const { data } = useRecord(PREFERENCES_SOURCE);
  const updateRecord = useRecordUpdate(PREFERENCES_SOURCE);
  return {
    preferences: data ?? null,
    patchPreferences: (patch) => updateRecord((current) => ({ ...current, ...patch })),
  };
}

import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { useServices } from '@/components/ui/ServicesContext';
import { UnitsContext } from '@/components/ui/UnitsContext';
import { setDisplaySettings, SI_UNITS, type UnitChoices } from '@/lib/display/displaySettings';
import { PREFERENCES_SOURCE } from '@/lib/storage/tables/system/preferences';

/**
 * Applies the stored units and the phone's region. Fields read them from the context. Results are
 * formatted again because every query then returns new data: see `shareUnchangedData`.
 */
export function UnitsProvider({ children }: PropsWithChildren): ReactElement | null {
  const { region } = useServices();
  const { data: preferences, isError } = useRecord(PREFERENCES_SOURCE);
  const updatePreferences = useRecordUpdate(PREFERENCES_SOURCE);
  const invalidateQueries = useInvalidateDatabaseQueries();
  const storedChoices = preferences?.units ?? (isError ? SI_UNITS : null);
  const [choices, setChoices] = useState<UnitChoices | null>(null);
  const isApplied = JSON.stringify(storedChoices) === JSON.stringify(choices);

  useLayoutEffect(() => {
    if (isApplied || !storedChoices) return;
    setDisplaySettings({ ...storedChoices, ...region });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The children must render after the formatter has changed.
    setChoices(storedChoices);
    void invalidateQueries();
  }, [isApplied, storedChoices, region, invalidateQueries]);

  const updateChoices = (update: (current: UnitChoices) => UnitChoices): void =>
    updatePreferences((current) => ({ ...current, units: update(current.units) }));
  return choices && <UnitsContext value={{ choices, updateChoices }}>{children}</UnitsContext>;
}

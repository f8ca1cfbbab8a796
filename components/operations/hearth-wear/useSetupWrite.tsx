import { useState, type ReactNode } from 'react';
import { NoteField } from '@/components/forms/NoteField';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import type { WearSetup } from '@/lib/features/operations/hearth-wear/resolveWearPoints';
import {
  describeCarbonRises,
  listCarbonRises,
  recordCarbonRises,
} from '@/lib/features/operations/hearth-wear/setupCorrections';
import type { DatabaseOperation } from '@/lib/storage/database';
import type { CarbonRise } from '@/lib/storage/tables/operations/wearRounds';
import { useWearWrite } from './wearQueries';

interface SetupWrite {
  writeError: string | null;
  writeEntry: (operation: DatabaseOperation<unknown>) => void;
  /** Ends the sheet. It asks for the reason once a save would raise the remaining carbon. */
  reasonField: ReactNode;
}

/** Writes an edit of the lining, a point or the radius. One that raises the remaining carbon needs a recorded reason. */
export function useSetupWrite({ furnace, points }: WearSetup, onSuccess: () => void): SetupWrite {
  const database = useDatabase();
  const { writeError, writeEntry } = useWearWrite(furnace, onSuccess);
  const [shownRises, setShownRises] = useState<CarbonRise[]>([]);
  const [reason, setReason] = useState('');
  const hasRises = shownRises.length > 0;
  const isReasonMissing = reason.trim() === '';

  async function writeSetup(operation: DatabaseOperation<unknown>): Promise<void> {
    // A failure recurs in the write, which reports it.
    const rises = await database
      .dryRun((connection) => listCarbonRises(connection, furnace, operation))
      .catch(() => []);
    setShownRises(rises);
    if (rises.length > 0 && isReasonMissing) return;
    writeEntry(async (connection) => {
      await operation(connection);
      if (rises.length > 0) await recordCarbonRises(connection, furnace.id, rises, reason.trim());
    });
  }

  return {
    writeError:
      hasRises && isReasonMissing
        ? `This raises the carbon: ${describeCarbonRises(shownRises, points)}. Enter the reason, at the end.`
        : writeError,
    writeEntry: (operation) => void writeSetup(operation),
    reasonField: hasRises && (
      <NoteField
        label="Reason for the correction"
        placeholder="Such as a misread drawing"
        value={reason}
        onChange={setReason}
      />
    ),
  };
}

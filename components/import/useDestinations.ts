import { useState } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { getDestinationsId, IMPORT_MAPPINGS_TABLE, type ImportMapping } from '@/lib/import/importMappings';
import type { Destinations } from '@/lib/import/materials/matchMaterials';
import { saveRecord } from '@/lib/storage/records';

interface DestinationStore {
  /** The destinations when the preview opened, so that saving them does not change its rows. */
  destinations: Destinations;
  /** Remembers `chosen` beside the earlier destinations. An empty record restores those. */
  saveDestinations: (chosen: Record<string, string>) => void;
}

/** Holds which material the user chose for each name in earlier files for `targetId`. */
export function useDestinations(targetId: string, savedMappings: readonly ImportMapping[]): DestinationStore {
  const writeDatabase = useDatabaseWrite();
  const id = getDestinationsId(targetId);
  const [destinations] = useState(() => savedMappings.find((record) => record.id === id)?.mapping ?? {});

  function saveDestinations(chosen: Record<string, string>): void {
    const mapping = { ...destinations, ...chosen };
    void writeDatabase(
      (connection) => saveRecord(connection, IMPORT_MAPPINGS_TABLE, { id, mapping }),
      JSON.stringify(chosen),
    );
  }

  return { destinations, saveDestinations };
}

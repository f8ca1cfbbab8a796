import { useState } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import {
  assignColumn,
  getHeaderSignature,
  getMappingWithAnswers,
  type FieldDefinitions,
  type ReadingChoices,
  type SourceColumn,
} from '@/lib/import/columnMapping';
import {
  findColumnMapping,
  getColumnMappingId,
  IMPORT_MAPPINGS_TABLE,
  type ImportMapping,
} from '@/lib/import/importMappings';
import { saveRecord } from '@/lib/storage/records';

export interface ChoiceEditor {
  choices: ReadingChoices;
  /** Whether the mapping started from that of an earlier file with the same headers. */
  isRemembered: boolean;
  answerQuestion: (questionId: string, value: string) => void;
  mapColumn: (columnId: string, key: string | null) => void;
  saveMapping: () => void;
}

/** Holds the user's mapping and answers for one table. Answers about numbers and units are never saved. */
export function useReadingChoices(
  definitions: FieldDefinitions,
  columns: readonly SourceColumn[],
  savedMappings: readonly ImportMapping[],
): ChoiceEditor {
  const writeDatabase = useDatabaseWrite();
  const [fieldKeys, signature] = [Object.keys(definitions), getHeaderSignature(columns)];
  const id = getColumnMappingId(fieldKeys, signature);
  const [savedMapping] = useState(() => findColumnMapping(savedMappings, fieldKeys, signature)?.mapping);
  const [choices, setChoices] = useState<ReadingChoices>({ mapping: savedMapping ?? {}, answers: {} });

  function saveMapping(): void {
    const mapping = getMappingWithAnswers(choices);
    if (Object.keys(mapping).length > 0)
      void writeDatabase(
        (connection) => saveRecord(connection, IMPORT_MAPPINGS_TABLE, { id, mapping }),
        JSON.stringify(mapping),
      );
  }

  return {
    choices,
    isRemembered: savedMapping !== undefined,
    answerQuestion: (questionId, value) =>
      setChoices({ ...choices, answers: { ...choices.answers, [questionId]: value } }),
    mapColumn: (columnId, key) =>
      setChoices({ ...choices, mapping: assignColumn(choices.mapping, columnId, key) }),
    saveMapping,
  };
}

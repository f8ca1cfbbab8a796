import { z } from 'zod';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, FURNACE_FOREIGN_KEY, saveRecord, type Table } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';

const shiftNoteSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  shiftStart: timestampSchema,
  text: z.string(),
});

export type ShiftNote = z.infer<typeof shiftNoteSchema>;

export const SHIFT_NOTES_TABLE: Table<ShiftNote> = {
  name: 'shift_notes',
  schema: shiftNoteSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'shift_start',
};

/** Returns the source of this installation's note for a shift. Another phone's note is its own record. */
export function selectShiftNote(emptyNote: ShiftNote): RecordSource<ShiftNote> {
  return {
    key: [SHIFT_NOTES_TABLE.name, emptyNote.id],
    findValue: async (connection) =>
      (await findRecord(connection, SHIFT_NOTES_TABLE, emptyNote.id)) ?? emptyNote,
    saveValue: (connection, note) => saveRecord(connection, SHIFT_NOTES_TABLE, note),
  };
}

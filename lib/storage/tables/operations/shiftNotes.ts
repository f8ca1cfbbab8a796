import { z } from 'zod';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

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
};

import { format } from 'date-fns/format';
import type { Drawing } from '@/lib/charts/drawing';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice, Figure, TableData } from '@/lib/display/figures';
import { EVIDENCE_LABELS, type MethodNote } from '@/lib/display/methodNote';

export const GUIDANCE_NOTE = 'For planning and guidance only. Plant SOPs and safety rules take priority.';

export type ReportSection = { title: string } & (
  | { kind: 'figures'; figures: readonly Figure[] }
  | ({ kind: 'table' } & TableData)
  | { kind: 'chart'; buildDrawing: (width: number) => Drawing }
  | { kind: 'checklist'; items: readonly { text: string; done: boolean }[] }
  | { kind: 'advice'; items: readonly Advice[] }
  | { kind: 'text'; paragraphs: readonly string[] }
);

/** All text is plain; the renderer escapes it. A section without content is omitted. */
export interface Report {
  title: string;
  /** What the report is about, such as the furnace name. */
  subject: string;
  sections: readonly ReportSection[];
}

/** Keeps the name under the 255-byte limit of file systems when each character takes four bytes. */
const MAX_STEM_LENGTH = 56;

/** Returns a file name such as "Burden-BF-2-2026-10-12-1320.pdf", from the letters and digits of `title`. */
export function createFileName(title: string, createdAt: Date, extension: string): string {
  const words = title.normalize('NFKC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Ironstave'];
  const stem = [...words.join('-')].slice(0, MAX_STEM_LENGTH).join('');
  return `${stem}-${format(createdAt, 'yyyy-MM-dd-HHmm')}.${extension}`;
}

export function buildMethodSection(notes: readonly MethodNote[]): ReportSection {
  const paragraphs = notes.map(
    (note) => `${note.title} (${EVIDENCE_LABELS[note.evidence].toLowerCase()}). ${convertProse(note.text)}`,
  );
  return { kind: 'text', title: 'Method', paragraphs };
}

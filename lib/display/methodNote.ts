export const EVIDENCE_LABELS = {
  published: 'Published',
  secondHand: 'Published, second-hand',
  derived: 'Derived',
  practice: 'Practice',
};

export type EvidenceLevel = keyof typeof EVIDENCE_LABELS;

export const EVIDENCE_DESCRIPTIONS: Record<EvidenceLevel, string> = {
  published: 'Taken from the named source.',
  secondHand: 'Taken from a document that quotes the named source.',
  derived: 'Our own calculation or fit. It checks the arithmetic, not the furnace.',
  practice: 'General ironmaking knowledge, not checked against a source.',
};

/** One part of the answer to "How is this calculated?". */
export interface MethodNote {
  title: string;
  evidence: EvidenceLevel;
  /** The method, its source and how far it has been checked. */
  text: string;
  formula?: string;
}

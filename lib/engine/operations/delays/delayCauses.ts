export const DELAY_CAUSES = [
  'planned',
  'tuyere',
  'cooling',
  'taphole',
  'slag',
  'charging',
  'stoves',
  'gasCleaning',
  'injection',
  'condition',
  'electrical',
  'other',
  'ladles',
  'rawMaterials',
  'utilities',
  'curtailment',
] as const;
export type DelayCause = (typeof DELAY_CAUSES)[number];

export type DelayClass = 'planned' | 'internal' | 'external';

const EXTERNAL_CAUSES: readonly DelayCause[] = ['ladles', 'rawMaterials', 'utilities', 'curtailment'];

export function getDelayClass(cause: DelayCause): DelayClass {
  if (cause === 'planned') return 'planned';
  return EXTERNAL_CAUSES.includes(cause) ? 'external' : 'internal';
}

export const GENERAL_SAFETY_NOTE =
  'Enter gas areas only in pairs, with CO and oxygen monitors. Never bypass an interlock. Before any repair, isolate, lock out, test for gas and get a permit.';

// The measures that many plans order, each spelled out once.
export const BLAST_LIMITS = 'Stay above the plant’s minimum blast, and watch the tuyeres for slag.';
/** Completes "reduce the blast" while oxygen and coal are still on. */
export const IN_STEPS = `in steps, cutting oxygen and coal with it. ${BLAST_LIMITS}`;
export const REDUCE_BLAST = `Reduce the blast ${IN_STEPS}`;
export const STOP_FURNACE = 'stop the furnace: follow Planned short stop, without its lead times';
export const BLAST_OFF = 'take the blast off: follow Emergency blast off';
export const CONTROL_TOP_TEMPERATURE =
  'Control the top temperature: follow High top temperature or low stockline.';

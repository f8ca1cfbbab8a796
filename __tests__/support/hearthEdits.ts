import { createHearthLog, evaluateLog, getTimeMs } from '@/__tests__/support/shiftRecords';
import {
  setLastCastEnd,
  setProductionRate,
  setTappedMass,
} from '@/lib/features/operations/hearth/hearthEntries';

export const enterRate = (productionTph, time) => (log) =>
  setProductionRate(log, productionTph, getTimeMs(time));
export const enterCastEnd = (castEnd, time) => (log) =>
  setLastCastEnd(log, getTimeMs(castEnd), evaluateLog(log, getTimeMs(time)).level !== null, getTimeMs(time));
export const enterTapped = (massT, time) => (log) => setTappedMass(log, 'ironTapped', massT, getTimeMs(time));

export function applyEdits(edits, initialLog = createHearthLog()) {
  return edits.reduce((log, edit) => ({ ...log, ...edit(log) }), initialLog);
}

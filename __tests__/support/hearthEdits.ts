import {
  setLastCastEnd,
  setProductionRate,
  setTappedMass,
} from '@/lib/features/operations/hearth/hearthEntries';
import { createHearthLog, evaluateLog, getTimeMs } from './shiftRecords';

export const enterRate = (productionTph, time) => (log) =>
  setProductionRate(log, productionTph, getTimeMs(time));
export const enterCastEnd = (castEnd, time) => (log) =>
  setLastCastEnd(log, getTimeMs(castEnd), evaluateLog(log, getTimeMs(time)).level !== null, getTimeMs(time));
export const enterTapped = (massT, time) => (log) => setTappedMass(log, 'ironTapped', massT, getTimeMs(time));

export function applyEdits(edits, initialLog = createHearthLog()) {
  return edits.reduce((log, edit) => ({ ...log, ...edit(log) }), initialLog);
}

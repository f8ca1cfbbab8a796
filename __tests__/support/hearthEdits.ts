import {
  createEditStamp,
  setLastCastEnd,
  setProductionRate,
  setTappedMass,
} from '@/lib/features/operations/hearth/hearthEntries';
import { createHearthLog, evaluateLog, getTimeMs } from './shiftRecords';

const createStamp = (time) => createEditStamp(getTimeMs(time));

export const enterRate = (productionTph, time) => (log) =>
  setProductionRate(log, productionTph, createStamp(time));

export const enterCastEnd = (castEnd, time) => (log) =>
  setLastCastEnd(
    log,
    getTimeMs(castEnd),
    evaluateLog(log, getTimeMs(time)).level !== null,
    createStamp(time),
  );

export const enterTapped = (massT, time) => (log) => setTappedMass(log, 'iron', massT, createStamp(time));

export function applyEdits(edits, initialLog = createHearthLog()) {
  return edits.reduce((log, edit) => edit(log), initialLog);
}

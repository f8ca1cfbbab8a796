import {
  readCorrectionRecords,
  resolveCorrectionContext,
} from '@/lib/features/operations/corrections/correctionContext';
import { answerCorrection } from '@/lib/features/operations/corrections/correctionKinds';
import { recordCorrection } from '@/lib/features/operations/corrections/saveCorrection';
import { createLogDevice, getLogTime } from './logRecords';

/** Returns a stored furnace with the example charge at 5,000 t/d, and functions that correct it on 13 January. */
export async function createCorrectionDevice(fields = {}) {
  const device = await createLogDevice({ ratedOutputTpd: 5000, workingVolumeM3: 1870, ...fields });
  const { connection, furnaceId } = device;
  const readContext = async (time = '10:00') =>
    resolveCorrectionContext(
      await readCorrectionRecords(connection, furnaceId, getLogTime(13, time)),
      getLogTime(13, time),
    ).value;

  return {
    ...device,
    readContext,
    readOutcome: async (request, time = '10:00') =>
      answerCorrection(await readContext(time), request).outcome,
    applyRequest: async (request, time = '10:00') =>
      (await recordCorrection(connection, furnaceId, request, getLogTime(13, time))).value,
  };
}

export const WET_COKE = { kind: 'wetMaterial', inputs: { newMoisturePct: 9 } };
/** Silicon 0.2 % below the middle of the typical specification. */
export const COLD_FURNACE = { kind: 'coldFurnace', inputs: { siPct: 0.3 } };

export function findWeight({ weights }, type) {
  return weights.find((weight) => weight.type === type);
}

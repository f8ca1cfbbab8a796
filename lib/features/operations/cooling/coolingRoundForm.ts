import { getKeys } from '@/lib/core/records';
import { createId } from '@/lib/storage/createId';
import { COOLING_CHANNELS, type CoolingRound } from '@/lib/storage/tables/operations/coolingRounds';
import type { RoundReadings } from '@/lib/storage/tables/operations/roundRecords';
import { COOLING_READING_INPUTS } from './coolingInputs';
import { COOLING_ZONE_LABELS } from './coolingLabels';
import type { CircuitEvaluation } from './evaluateCooling';
import { setChannelValue, type RoundFormItem } from './roundForm';

const INLET_INDEX = COOLING_CHANNELS.indexOf('inletC');
const OUTLET_INDEX = COOLING_CHANNELS.indexOf('outletC');

export function createCoolingRound(furnaceId: string): CoolingRound {
  const now = new Date().toISOString();
  return { id: createId(), furnaceId, at: now, enteredAt: now, readings: {}, note: '', outputTpd: null };
}

/** Returns the form of a round. A stored round also shows whatever else it holds, such as an imported load. */
export function listCoolingFormItems(
  circuits: readonly CircuitEvaluation[],
  stored: CoolingRound | null,
  hasCommonInlet: boolean,
): RoundFormItem[] {
  return circuits
    .filter(({ circuit }) => !circuit.isIsolated || stored?.readings[circuit.key])
    .map(({ circuit: { key, name, zone, hasBodySensor }, condition }) => {
      const isAsked = {
        flowM3h: true,
        inletC: !hasCommonInlet,
        outletC: true,
        bodyC: hasBodySensor,
        riseC: false,
        loadKw: false,
      };
      const fields = COOLING_CHANNELS.flatMap((channel, index) =>
        isAsked[channel] || typeof stored?.readings[key]?.[index] === 'number'
          ? {
              index,
              definition: COOLING_READING_INPUTS[channel],
              lastValue: stored ? null : (condition.latest?.reading[channel] ?? null),
            }
          : [],
      );
      return { key, name, group: COOLING_ZONE_LABELS[zone], fields };
    });
}

export function hasOutletReading(readings: RoundReadings): boolean {
  return Object.values(readings).some((values) => typeof values?.[OUTLET_INDEX] === 'number');
}

/** Returns `readings` with `inletC` as the inlet of every circuit that has an outlet, and of no other. */
export function applyCommonInlet(readings: RoundReadings, inletC: number | null): RoundReadings {
  return getKeys(readings).reduce(
    (result, key) =>
      setChannelValue(
        result,
        key,
        INLET_INDEX,
        typeof readings[key]?.[OUTLET_INDEX] === 'number' ? inletC : null,
      ),
    readings,
  );
}

import { convertProse } from '@/lib/display/convertProse';
import { validateThermocoupleReadings } from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import { hasUsableHotSensor } from '@/lib/engine/operations/hearth-wear/wearHistory';
import { DEFAULT_WATER_C } from '@/lib/engine/operations/hearth-wear/wearLimits';
import type { RoundFormItem } from '@/lib/features/operations/cooling/roundForm';
import { createId } from '@/lib/storage/createId';
import { WEAR_CHANNELS, type WearRound } from '@/lib/storage/tables/operations/wearRounds';
import { createReadingConverter } from './countedReadings';
import type { WearPointEvaluation } from './evaluateWear';
import type { WearSetup } from './resolveWearPoints';
import { formatSectorName } from './wearFigures';
import { WEAR_READING_INPUTS } from './wearInputs';
import { describePosition, SENSOR_FAULT_TEXTS } from './wearLabels';

export function createWearRound({ furnace, settings }: WearSetup, isPastHigh: boolean): WearRound {
  const now = new Date().toISOString();
  return {
    id: createId(),
    furnaceId: furnace.id,
    at: now,
    enteredAt: now,
    readings: {},
    note: '',
    waterC: settings.inputs.waterC ?? DEFAULT_WATER_C,
    isNearStop: false,
    coversUntil: isPastHigh ? now : null,
  };
}

/** Returns the form of a round. Only a new, current round is compared with the last one. */
export function listWearFormItems(
  points: readonly WearPointEvaluation[],
  { hasExtras, isCompared }: { hasExtras: boolean; isCompared: boolean },
): RoundFormItem[] {
  return points.map(({ point, model, condition }) => {
    const isAsked = {
      coldC: model.coldDepthM !== null,
      hotC: true,
      staveFluxKwPerM2: hasExtras,
      shellC: hasExtras,
    };
    const fields = WEAR_CHANNELS.flatMap((channel, index) =>
      isAsked[channel]
        ? {
            index,
            definition: WEAR_READING_INPUTS[channel],
            lastValue: isCompared ? (condition.latest?.reading[channel] ?? null) : null,
          }
        : [],
    );
    return {
      key: point.key,
      name: point.name,
      subtitle: describePosition(point),
      group: `Sector ${formatSectorName({ angleDeg: point.inputs.angleDeg, tapholeNo: null })}`,
      fields,
    };
  });
}

export function hasExtraValues({ readings }: WearRound): boolean {
  return Object.values(readings).some((values) =>
    values
      ?.slice(WEAR_CHANNELS.indexOf('staveFluxKwPerM2'), WEAR_CHANNELS.length)
      .some((value) => value !== null),
  );
}

/** Returns the message for a past high that would not count as a point's history, or null. */
export function findPastHighError(round: WearRound, points: readonly WearPointEvaluation[]): string | null {
  const convertValues = createReadingConverter(round);
  for (const { point, model } of points) {
    const values = round.readings[point.key];
    const fault = values && validateThermocoupleReadings(model, convertValues(values));
    // A pair that lacks its cold sensor still lowers the carbon, so it is saved, but it does not complete the history.
    if (fault && !hasUsableHotSensor(fault))
      return `${point.name}: ${convertProse(SENSOR_FAULT_TEXTS[fault])}.`;
  }
  return null;
}

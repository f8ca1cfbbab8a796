import { roundToStep } from '@/lib/core/arithmetic';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { addFurnace, createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { toDelayInterval } from '@/lib/features/operations/delays/delays';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecord, saveRecords } from '@/lib/storage/records';
import { suspendSyncTriggers } from '@/lib/storage/syncState';
import { BLAST_SETTINGS_TABLE } from '@/lib/storage/tables/furnace/blastSettings';
import { saveCostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';
import { BURDEN_CHANGES_TABLE } from '@/lib/storage/tables/operations/burdenChanges';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { COOLING_ROUNDS_TABLE } from '@/lib/storage/tables/operations/coolingRounds';
import { COOLING_CIRCUITS_TABLE, updateCoolingSettings } from '@/lib/storage/tables/operations/coolingSetup';
import { DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';
import { LOG_SETTINGS_TABLE } from '@/lib/storage/tables/operations/logSettings';
import { MONTHLY_TARGETS_TABLE } from '@/lib/storage/tables/operations/monthlyTargets';
import { TAPHOLE_LOGS_TABLE } from '@/lib/storage/tables/operations/tapholeLogs';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';
import { WATCH_ITEMS_TABLE } from '@/lib/storage/tables/operations/watchItems';
import { WEAR_ROUNDS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { updateWearSettings, WEAR_POINTS_TABLE } from '@/lib/storage/tables/operations/wearSetup';
import { saveColdSpellCorrection } from './coldSpell';
import { generateAnalyses } from './sampleAnalyses';
import {
  generateBlastSettings,
  generateBurdenChange,
  generateBurdens,
  generateCostSettings,
  generateRecipes,
  type SampleBurdens,
} from './sampleBurdens';
import { generateCasts, generateProductionRates } from './sampleCasts';
import { generateCooling } from './sampleCooling';
import { generateDayRecords, generateTargets } from './sampleDays';
import { generateDelays } from './sampleDelays';
import { generateTapholeLogs, generateTuyereRounds } from './sampleInspections';
import {
  createSampleTimeline,
  resolveSampleTime,
  type SampleTime,
  type SampleTimeline,
} from './sampleTimeline';
import { applySampleLining, generateWear } from './sampleWear';

const DEFAULT_SEED = 2200;

/** The heat balance was calibrated a week ago. */
const CALIBRATION_TIME: SampleTime = { ageDays: 7, hour: 3 };

async function saveBurdenHistory(
  connection: SqlConnection,
  timeline: SampleTimeline,
  burdens: SampleBurdens,
): Promise<void> {
  const blastSettings = generateBlastSettings(burdens.current, resolveSampleTime(timeline, CALIBRATION_TIME));
  await saveRecords(connection, RECIPES_TABLE, generateRecipes(burdens));
  await saveRecord(connection, BURDEN_CHANGES_TABLE, generateBurdenChange(burdens));
  await saveRecord(connection, BLAST_SETTINGS_TABLE, blastSettings);
  await saveCostSettings(connection, generateCostSettings(timeline.furnaceBurden));
}

async function saveFurnaceLog(
  connection: SqlConnection,
  timeline: SampleTimeline,
  burdens: SampleBurdens,
): Promise<void> {
  const furnaceId = timeline.furnaceBurden.furnace.id;
  const normalBlastNm3min = roundToStep(burdens.current.blast.result.airNm3min, 10);
  const settings = LOG_SETTINGS_TABLE.schema.parse({
    id: furnaceId,
    furnaceId,
    inputs: { normalBlastNm3min },
  });
  const storedDelays = generateDelays(timeline, normalBlastNm3min);
  const delays = storedDelays.map((delay) => toDelayInterval(delay, timeline.nowMs));
  const ratesTph = generateProductionRates(timeline);
  const casts = generateCasts(timeline, burdens, delays, ratesTph);
  await saveRecord(connection, LOG_SETTINGS_TABLE, settings);
  await saveRecords(connection, DELAYS_TABLE, storedDelays);
  await saveRecords(connection, CASTS_TABLE, casts);
  await saveRecords(connection, CAST_SAMPLES_TABLE, generateAnalyses(timeline, burdens, casts));

  const extraCokeT = await saveColdSpellCorrection(connection, timeline);
  const days = generateDayRecords(timeline, { burdens, delays, ratesTph, casts, extraCokeT });
  await saveRecords(connection, DAY_RECORDS_TABLE, days);
  await saveRecords(connection, MONTHLY_TARGETS_TABLE, generateTargets(timeline, burdens));
  await saveRecords(connection, TAPHOLE_LOGS_TABLE, generateTapholeLogs(timeline, casts));
  await saveRecords(connection, TUYERE_ROUNDS_TABLE, generateTuyereRounds(timeline));
}

async function saveCoolingAndWear(connection: SqlConnection, timeline: SampleTimeline): Promise<void> {
  const furnaceId = timeline.furnaceBurden.furnace.id;
  const cooling = generateCooling(timeline);
  const wear = generateWear(timeline);
  await updateCoolingSettings(connection, furnaceId, (settings) => ({ ...settings, isConfirmed: true }));
  await saveRecords(connection, COOLING_CIRCUITS_TABLE, cooling.circuits);
  await saveRecords(connection, COOLING_ROUNDS_TABLE, cooling.rounds);
  await saveRecord(connection, WATCH_ITEMS_TABLE, cooling.watchItem);
  await updateWearSettings(connection, furnaceId, applySampleLining);
  await saveRecords(connection, WEAR_POINTS_TABLE, wear.points);
  await saveRecords(connection, WEAR_ROUNDS_TABLE, wear.rounds);
}

/**
 * Stores and selects a new sample furnace with a history up to now, and returns its id. Call it in a transaction.
 * The history gets no rows in `sync_records`, which is how `listUserEntries` tells it from what the user enters.
 */
export async function addSampleFurnace(connection: SqlConnection, seed = DEFAULT_SEED): Promise<string> {
  const nowMs = floorToMinute(Date.now());
  const sample = createSampleFurnace();
  const furnaceBurden = { ...sample, furnace: { ...sample.furnace, sampleEndsAt: toIsoString(nowMs) } };
  const timeline = createSampleTimeline(furnaceBurden, nowMs, seed);
  const burdens = generateBurdens(timeline);
  await addFurnace(connection, furnaceBurden);
  await suspendSyncTriggers(connection, async () => {
    await saveBurdenHistory(connection, timeline, burdens);
    await saveFurnaceLog(connection, timeline, burdens);
    await saveCoolingAndWear(connection, timeline);
  });
  return furnaceBurden.furnace.id;
}

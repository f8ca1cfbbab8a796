import { roundToStep } from '@/lib/core/arithmetic';
import { MS_PER_MINUTE } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import { createId } from '@/lib/storage/createId';
import type { Delay } from '@/lib/storage/tables/operations/delays';
import { getColdSpellTime, RESPONSE_HOUR } from './coldSpell';
import { resolveSampleTime, type SampleTime, type SampleTimeline } from './sampleTimeline';

interface ScriptedDelay extends Pick<Delay, 'cause' | 'note'> {
  durationMin: number;
  /** The blast as a fraction of the normal one. Without it, the blast is off. */
  flowFraction?: number;
}

/** Each stop is at least three hours from the ends of its day, which leaves room for a cast on both sides. */
const SCRIPTED_DELAYS: readonly (ScriptedDelay & SampleTime)[] = [
  { ageDays: 57, hour: 9, durationMin: 70, cause: 'tuyere', note: 'Tuyere 17 changed' },
  { ageDays: 53, hour: 14.5, durationMin: 150, cause: 'ladles', flowFraction: 0.75, note: 'Caster stopped' },
  { ageDays: 48, hour: 6.2, durationMin: 45, cause: 'charging', note: 'Main belt tripped' },
  { ageDays: 42, hour: 3, durationMin: 720, cause: 'planned', note: 'Chute and runners inspected' },
  { ageDays: 42, hour: 15, durationMin: 180, cause: 'planned', flowFraction: 0.7, note: 'Restart' },
  {
    ageDays: 36,
    hour: 17,
    durationMin: 120,
    cause: 'stoves',
    flowFraction: 0.85,
    note: 'Stove 2 valve stuck',
  },
  { ageDays: 29, hour: 11.3, durationMin: 95, cause: 'utilities', note: 'Blower tripped' },
  { ageDays: 24, hour: 4, durationMin: 200, cause: 'ladles', flowFraction: 0.7, note: 'No empty ladles' },
  { ageDays: 19, hour: 8.5, durationMin: 80, cause: 'tuyere', note: 'Blowpipe 6 changed' },
  { ageDays: 15, hour: 19, durationMin: 90, cause: 'taphole', flowFraction: 0.8, note: 'Clay gun repaired' },
  { ageDays: 11, hour: 5.4, durationMin: 130, cause: 'gasCleaning', note: 'Scrubber valve changed' },
  { ageDays: 6, hour: 13, durationMin: 55, cause: 'charging', note: 'Upper seal valve jammed' },
  {
    ageDays: 3,
    hour: 7.5,
    durationMin: 75,
    cause: 'ladles',
    flowFraction: 0.75,
    note: 'Ladles returned late',
  },
];

const COLD_SPELL_DELAY: ScriptedDelay = {
  durationMin: 240,
  cause: 'condition',
  flowFraction: 0.9,
  note: 'Furnace cold',
};

export function generateDelays(timeline: SampleTimeline, normalFlowNm3min: number): Delay[] {
  const timedDelays = [
    ...SCRIPTED_DELAYS.map((delay) => ({ ...delay, startMs: resolveSampleTime(timeline, delay) })),
    { ...COLD_SPELL_DELAY, startMs: getColdSpellTime(timeline, RESPONSE_HOUR) },
  ];
  return timedDelays.map(({ cause, note, durationMin, flowFraction, startMs }) => {
    const endedAt = toIsoString(startMs + durationMin * MS_PER_MINUTE);
    return {
      id: createId(),
      furnaceId: timeline.furnaceBurden.furnace.id,
      cause,
      note,
      kind: flowFraction ? 'reduced' : 'off',
      startedAt: toIsoString(startMs),
      endedAt,
      confirmedAt: endedAt,
      flowNm3min: flowFraction ? roundToStep(flowFraction * normalFlowNm3min, 50) : null,
      normalFlowNm3min,
    };
  });
}

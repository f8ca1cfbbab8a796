import {
  BOTTOM_LIMITS,
  WALL_LIMITS,
  WEAR_LEVELS,
  type WearLevel,
  type WearLimits,
} from '@/lib/engine/operations/hearth-wear/wearLimits';
import type { InputDefinition, InputDefinitions, InputRange } from '@/lib/inputs/inputDefinition';
import { HEARTH_PARTS, type HearthPart, type WearLimitKey } from '@/lib/storage/tables/operations/wearSetup';

interface LimitGroup {
  title: string;
  parts: readonly HearthPart[];
  kind: keyof WearLimits;
  keys: Partial<Record<WearLevel, WearLimitKey>>;
  range: InputRange;
  /** Completes "The … at which a point reaches amber". */
  subject: string;
}

const CARBON: InputRange = { unit: 'mm', min: 50, max: 4000, decimals: 0 };
const FLUX: InputRange = { unit: 'kW/m²', min: 1, max: 150, decimals: 1 };
const TEMPERATURE: InputRange = { unit: '°C', min: 30, max: 1100, decimals: 0 };

export const LIMIT_GROUPS: readonly LimitGroup[] = [
  {
    title: 'Wall carbon',
    parts: ['wall'],
    kind: 'carbonMm',
    keys: { amber: 'wallCarbonAmberMm', red: 'wallCarbonRedMm', stop: 'wallCarbonStopMm' },
    range: CARBON,
    subject: 'remaining carbon below which a wall point',
  },
  {
    title: 'Wall flux',
    parts: ['wall'],
    kind: 'fluxKwPerM2',
    keys: { amber: 'wallFluxAmberKwPerM2', red: 'wallFluxRedKwPerM2', stop: 'wallFluxStopKwPerM2' },
    range: FLUX,
    subject: 'heat flux above which a wall point',
  },
  {
    title: 'Cold face',
    parts: ['wall'],
    kind: 'coldFaceC',
    keys: { amber: 'coldFaceAmberC', red: 'coldFaceRedC', stop: 'coldFaceStopC' },
    range: TEMPERATURE,
    subject: 'temperature of the carbon’s cold face above which a wall point',
  },
  {
    title: 'Bottom carbon',
    parts: ['bottom'],
    kind: 'carbonMm',
    keys: { amber: 'bottomCarbonAmberMm', red: 'bottomCarbonRedMm', stop: 'bottomCarbonStopMm' },
    range: CARBON,
    subject: 'remaining carbon below which a bottom point',
  },
  {
    title: 'Bottom flux',
    parts: ['bottom'],
    kind: 'fluxKwPerM2',
    keys: { amber: 'bottomFluxAmberKwPerM2', red: 'bottomFluxRedKwPerM2' },
    range: FLUX,
    subject: 'heat flux above which a bottom point',
  },
  {
    title: 'Rise in a day',
    parts: HEARTH_PARTS,
    kind: 'dailyRiseC',
    keys: { amber: 'dailyRiseAmberC', red: 'dailyRiseRedC' },
    range: { unit: '°C difference', min: 1, max: 200, decimals: 0 },
    subject: 'daily rise of the hot sensor above which a point',
  },
  {
    title: 'Shell',
    parts: HEARTH_PARTS,
    kind: 'shellC',
    keys: { amber: 'shellAmberC', red: 'shellRedC' },
    range: TEMPERATURE,
    subject: 'shell temperature above which a point',
  },
];

export function listGroupLimits({ keys }: LimitGroup): { level: WearLevel; key: WearLimitKey }[] {
  return WEAR_LEVELS.flatMap((level) => {
    const key = keys[level];
    return key ? { level, key } : [];
  });
}

function defineLimit({ title, parts, kind, range, subject }: LimitGroup, level: WearLevel): InputDefinition {
  const isByGrade = parts[0] === 'wall' && (kind === 'fluxKwPerM2' || kind === 'coldFaceC');
  const limits: WearLimits = parts[0] === 'wall' ? WALL_LIMITS : BOTTOM_LIMITS;
  return {
    ...range,
    label: `${title}, ${level}`,
    defaultValue: isByGrade
      ? 'What your wall’s carbon shows when it is worn to that level'
      : (limits[kind][level] ?? range.max),
    help: {
      meaning: `The ${subject} reaches the ${level} level.`,
      source: 'Your plant’s hearth procedure, or the refractory maker.',
      effect: `A ${kind === 'carbonMm' ? 'higher' : 'lower'} limit warns earlier.`,
    },
  };
}

export const WEAR_LIMIT_INPUTS = Object.fromEntries(
  LIMIT_GROUPS.flatMap((group) =>
    listGroupLimits(group).map(({ level, key }) => [key, defineLimit(group, level)]),
  ),
) as InputDefinitions<WearLimitKey>;

import { convertProse } from '@/lib/display/convertProse';
import type { TableData } from '@/lib/display/figures';
import type { MethodNote } from '@/lib/display/methodNote';
import type { BlowDownPurpose } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowDownStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { FILLING_METHOD_NOTE } from '@/lib/features/planners/common/describeFilling';

export const PURPOSES: Record<BlowDownPurpose, { title: string; description: string }> = {
  reline: { title: 'Reline', description: 'Down to the tuyeres, salamander tapped, quenched' },
  hearth: { title: 'Hearth repair', description: 'Down to the tuyeres, salamander tapped' },
  stack: { title: 'Stack repair', description: 'Down to just below the damage, bed sealed' },
  tuyere: { title: 'Tuyere repair or short stop', description: 'Stays full for 1 hour to 10 days' },
  longStop: { title: 'Long stoppage', description: 'Banked or blown down for weeks to months' },
};

const TARGET_LEVEL_TEXTS: Record<BlowDownStrategy['targetLevel'], string> = {
  tuyeres: 'Lowered to the tuyeres',
  belowDamage: 'Lowered to 1 to 2 m below the damage',
  full: 'Stays full',
};

export const COOLING_TEXTS: Record<BlowDownStrategy['cooling'], string> = {
  waterQuench: 'Water quench, only after the iron is out',
  nitrogen: 'Nitrogen, with no water on the carbon blocks',
  sealedBed: 'Seal the bed; no water in the hearth',
  sealedFurnace: 'Reduce the cooling water and seal the furnace',
  none: 'No quench; the cooling water stays on',
};

export const DESCENT_SAFETY_NOTE =
  'Purge with steam or nitrogen throughout. Shut and isolate the sprays before any blast off. Nobody goes on the top.';

export const SALAMANDER_SAFETY_NOTE =
  'Everything the iron touches must be dry. Water under hot metal explodes.';

export function buildStrategyTable({
  targetLevel,
  shouldTapSalamander,
  cooling,
}: BlowDownStrategy): TableData {
  return {
    columns: [{ label: 'Strategy' }, { label: 'For this purpose', weight: 2 }],
    rows: [
      ['Stock', convertProse(TARGET_LEVEL_TEXTS[targetLevel])],
      ['Salamander', shouldTapSalamander ? 'Tapped' : 'Stays in the hearth'],
      ['Cooling', COOLING_TEXTS[cooling]],
    ],
  };
}

const STOP_BURDEN_NOTE: MethodNote = {
  title: 'Light burden',
  evidence: 'practice',
  text: 'Your normal burden is lightened first, and coke then replaces its injected fuel. For each kilogram that is 1.02 kg for natural gas, 0.83 for coke oven gas, 2.38 for hydrogen and 1.1 for oil or tar, from the heat balance. Ore replaces scrap and HBI, with 0.35 kg of coke for each kilogram. Its flux is solved for the target slag. The burden descends at the volume that rated output consumes, in proportion to the blast.',
  formula: 'Coke rate = (coke ÷ (1 − reduction) + 0.9 × coal + coke for other fuels) × (1 + allowance)',
};

const CAST_NOTE: MethodNote = {
  title: 'Casts',
  evidence: 'derived',
  text: 'Casts are evenly spaced within the cast interval, and the last closes at blast off. Each runs dry if the iron flow allows; what it leaves joins the next. Every second one is left out once little iron is made. The level is the residual slag plus the iron and slag made while the taphole is closed.',
};

export const BLOW_DOWN_METHOD_NOTES: Record<BlowDownStrategy['method'], readonly MethodNote[]> = {
  descent: [
    STOP_BURDEN_NOTE,
    {
      title: 'Descent and spray',
      evidence: 'derived',
      text: 'The level falls as the blast burns the carbon of your burden in the stack and of coke below it. Each hour takes the blast of the zone that the level reaches in it. This has not been checked against a real blow-down: allow ±30 %, and end on the measured level. H₂ and O₂ are never predicted.',
      formula: 'Spray, kg/h = blast, Nm³/h × 1.3 × 1.42 × (bed exit − top target) ÷ 3,070',
    },
    CAST_NOTE,
    {
      title: 'Salamander',
      evidence: 'practice',
      text: 'The worn sump is taken as a cylinder, of which the deadman fills a part.',
      formula: 'Iron = π/4 × D² × (sump + wear) × liquid fraction × 7.0',
    },
  ],
  stop: [
    STOP_BURDEN_NOTE,
    CAST_NOTE,
    {
      title: 'Restart',
      evidence: 'practice',
      text: 'A longer stop restarts on less blast and takes longer to reach rated blast. After more than 48 h, measured restarts took half to 2.5 times the planned time. The first cast is due when the liquid made since blast on reaches the amber hearth level.',
    },
  ],
  bank: [FILLING_METHOD_NOTE, CAST_NOTE],
};

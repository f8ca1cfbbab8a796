import type { BlowDownStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';

const TITANIUM_CHECK = 'Titanium stopped 1 to 2 weeks ahead';

const COMMON_CHECKS = [
  'Gas network, steel plant and fire service informed',
  'Coolers and tuyeres leak-tested; leaking ones isolated',
  'Steam or nitrogen purge proved, with a standby supply',
  'Bleeders proved',
  'H₂ and O₂ analysers calibrated',
  'CO detectors and breathing apparatus in place',
  'Runners, ladles and pits dry',
];

const LAST_CAST_CHECK = 'Last cast blown dry';
const BLAST_OFF_CHECK = 'Sprays shut and isolated before blast off';
const ISOLATION_CHECK = 'Bleeders opened before isolating from the gas network';

const METHOD_CHECKS: Record<BlowDownStrategy['method'], string[]> = {
  descent: [
    'Hot metal above 1,490 °C, with Si and basicity on target',
    'Top sprays flow-tested to their planned capacity',
    'Long stock rods or radar proved to the target level',
    'Coal replaced by coke, and the coke cover charged',
    'Top cleared and barred: nobody goes up',
    ISOLATION_CHECK,
    LAST_CAST_CHECK,
    BLAST_OFF_CHECK,
  ],
  stop: [
    'Spares, tools and permits ready',
    'Stop burden charged in full',
    'Oxygen and coal stopped, and lances purged',
    LAST_CAST_CHECK,
    BLAST_OFF_CHECK,
    ISOLATION_CHECK,
    'Tuyeres checked for slag and water, then plugged',
    'Before restart: permits returned, gas system purged and cast house ready',
  ],
  bank: [
    'Banking burden charged as on the charge sheet',
    'Oxygen and coal stopped, and lances purged',
    LAST_CAST_CHECK,
    BLAST_OFF_CHECK,
    ISOLATION_CHECK,
  ],
};

const SALAMANDER_PREPARATION_CHECKS = [
  'Salamander taphole position confirmed from hearth temperatures',
  'Salamander runner, ladles and pits dry, and sized for the upper estimate',
];
const SALAMANDER_TAPPING_CHECKS = [
  'Coolers at the salamander taphole drained and blown dry',
  'Salamander tapped',
];

const COOLING_CHECKS: Record<BlowDownStrategy['cooling'], string[]> = {
  waterQuench: ['Water quench started only after the iron is out, with H₂ watched'],
  nitrogen: ['Nitrogen cooling on, and no water on the carbon blocks', 'Oxygen tested before anyone enters'],
  sealedBed: ['Bed sealed, with no water in the hearth', 'Gas test passed before anyone enters'],
  sealedFurnace: [
    'Tuyeres and tapholes sealed against air',
    'Cooling water reduced; daily leak and gas checks arranged',
  ],
  none: [],
};

/** Returns the standard items in the order of the work. */
export function listBlowDownChecks({ method, shouldTapSalamander, cooling }: BlowDownStrategy): string[] {
  return [
    ...(method === 'stop' ? [] : [TITANIUM_CHECK]),
    ...COMMON_CHECKS,
    ...(shouldTapSalamander ? SALAMANDER_PREPARATION_CHECKS : []),
    ...METHOD_CHECKS[method],
    ...(shouldTapSalamander ? SALAMANDER_TAPPING_CHECKS : []),
    ...COOLING_CHECKS[cooling],
  ];
}

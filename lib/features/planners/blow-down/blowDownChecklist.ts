import type { BlowDownStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import type { CheckId } from '@/lib/features/planners/common/standardChecks';

const COMMON_CHECKS: CheckId[] = [
  'gasNetworkSteel',
  'coolersTuyeresLeakTested',
  'steamNitrogenPurge',
  'bleedersProved',
  'hydrogenOxygenAnalysers',
  'coDetectorsBreathingApparatus',
  'runnersLadlesPits',
];

const METHOD_CHECKS: Record<BlowDownStrategy['method'], CheckId[]> = {
  descent: [
    'hotMetalC',
    'topSpraysFlow',
    'longStockRods',
    'coalReplacedBy',
    'topClearedBarred',
    'bleedersOpenedIsolating',
    'lastCastBlown',
    'spraysShutIsolated',
  ],
  stop: [
    'sparesToolsPermits',
    'stopBurdenCharged',
    'oxygenCoalStopped',
    'lastCastBlown',
    'spraysShutIsolated',
    'bleedersOpenedIsolating',
    'tuyeresCheckedSlag',
    'restartPermitsReturned',
  ],
  bank: [
    'bankingBurdenCharged',
    'oxygenCoalStopped',
    'lastCastBlown',
    'spraysShutIsolated',
    'bleedersOpenedIsolating',
  ],
};

const SALAMANDER_PREPARATION_CHECKS: CheckId[] = ['salamanderTapholePosition', 'salamanderRunnerLadles'];
const SALAMANDER_TAPPING_CHECKS: CheckId[] = ['coolersSalamanderTaphole', 'salamanderTapped'];

const COOLING_CHECKS: Record<BlowDownStrategy['cooling'], CheckId[]> = {
  waterQuench: ['waterQuenchStarted'],
  nitrogen: ['nitrogenCoolingWater', 'oxygenTestedAnyone'],
  sealedBed: ['bedSealedWater', 'gasTestPassed'],
  sealedFurnace: ['tuyeresTapholesSealed', 'coolingWaterReduced'],
  none: [],
};

/** Returns the standard items in the order of the work. */
export function listBlowDownChecks({ method, shouldTapSalamander, cooling }: BlowDownStrategy): CheckId[] {
  return [
    ...(method === 'stop' ? [] : (['titaniumStoppedWeeks'] as const)),
    ...COMMON_CHECKS,
    ...(shouldTapSalamander ? SALAMANDER_PREPARATION_CHECKS : []),
    ...METHOD_CHECKS[method],
    ...(shouldTapSalamander ? SALAMANDER_TAPPING_CHECKS : []),
    ...COOLING_CHECKS[cooling],
  ];
}

import type { BlowDownScope } from './blowDownInputs';

export interface BlowDownStrategy {
  /** `descent` lowers the stock. `stop` and `bank` leave the furnace full. */
  method: 'descent' | 'stop' | 'bank';
  targetLevel: 'tuyeres' | 'belowDamage' | 'full';
  shouldTapSalamander: boolean;
  cooling: 'waterQuench' | 'nitrogen' | 'sealedBed' | 'sealedFurnace' | 'none';
}

/** Returns the strategy that the purpose and length of a stop call for. Evidence level: practice. */
export function selectStrategy({ purpose, options }: BlowDownScope): BlowDownStrategy {
  const fullDescent = { method: 'descent', targetLevel: 'tuyeres', shouldTapSalamander: true } as const;
  const fullFurnace = { targetLevel: 'full', shouldTapSalamander: false } as const;
  switch (purpose) {
    case 'reline':
      return { ...fullDescent, cooling: 'waterQuench' };
    case 'hearth':
      return { ...fullDescent, cooling: options.shouldKeepCarbonBlocks ? 'nitrogen' : 'waterQuench' };
    case 'stack':
      return {
        method: 'descent',
        targetLevel: 'belowDamage',
        shouldTapSalamander: options.shouldTapSalamander,
        cooling: 'sealedBed',
      };
    case 'tuyere':
      return { ...fullFurnace, method: 'stop', cooling: 'none' };
    case 'longStop':
      return options.isBanked
        ? { ...fullFurnace, method: 'bank', cooling: 'sealedFurnace' }
        : { ...fullDescent, cooling: 'sealedFurnace' };
  }
}

export const INJECTANTS = ['coal', 'naturalGas', 'cokeOvenGas', 'hydrogen', 'oil', 'tar'] as const;
export const FUELS = ['coke', 'nutCoke', ...INJECTANTS] as const;
export type Fuel = (typeof FUELS)[number];

export const OVERRIDE_QUANTITIES = [
  'layerCokeT',
  'layerOreRatio',
  'fluxKgPerT',
  'bankingCokeRatio',
  'oreReductionPct',
  'cokeKgPerThm',
  'blastNm3min',
  'restartBlastNm3min',
  'blastTempC',
  'openTuyereCount',
  'castTimeH',
  'castOpenH',
  'castIronT',
  'castSlagT',
  'firstSiPct',
  'firstTempC',
  'dailyOutputT',
  'dailyOreRatio',
  'targetDepthM',
  'sprayTph',
  'sprayCapacityTph',
  'salamanderT',
] as const;
export type OverrideQuantity = (typeof OVERRIDE_QUANTITIES)[number];

export interface OverrideKey {
  quantity: OverrideQuantity;
  /** The layer id, hour, cast number or day. Null for a quantity that a plan has once. */
  target: string | number | null;
  /** The id of the flux, for `fluxKgPerT`. */
  materialId?: string;
}

export interface Override extends OverrideKey {
  value: number;
}

/** A calculated value that the user can replace. Every later calculation reads `value`. */
export interface Overridable {
  value: number;
  calculatedValue: number;
  isOverridden: boolean;
}

export function isSameOverrideKey(first: OverrideKey, second: OverrideKey): boolean {
  return (
    first.quantity === second.quantity &&
    first.target === second.target &&
    first.materialId === second.materialId
  );
}

export function findOverrideValue(overrides: readonly Override[], key: OverrideKey): number | null {
  return overrides.find((override) => isSameOverrideKey(override, key))?.value ?? null;
}

export function applyOverride(
  overrides: readonly Override[],
  key: OverrideKey,
  calculatedValue: number,
): Overridable {
  const value = findOverrideValue(overrides, key);
  return { value: value ?? calculatedValue, calculatedValue, isOverridden: value !== null };
}

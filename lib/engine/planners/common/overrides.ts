import { applyOverride, type Overridable } from '@/lib/core/overridable';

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
  'leadTimeH',
  'restartCastH',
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

/** Returns `calculatedValue`, replaced by the entry of `overrides` for `key` if there is one. */
export function resolveOverride(
  overrides: readonly Override[],
  key: OverrideKey,
  calculatedValue: number,
): Overridable {
  return applyOverride(calculatedValue, findOverrideValue(overrides, key));
}

import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import type { Currency } from '@/lib/display/currencies';
import type { BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { INJECTANT_LABELS } from '@/lib/features/furnace/burden/injectantInputs';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { getPrice, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';

export const COAL_NAME = 'Injected coal';

/** Materials and injected fuels, per tonne of hot metal. */
export interface BurdenCost {
  currency: Currency;
  totalPerThm: number;
  items: { name: string; costPerThm: number }[];
}

interface Consumption {
  name: string;
  pricePerT: number | null;
  kgPerThm: number;
}

export function listInjectedFuels(
  { coalKgPerThm, injectants }: BurdenInputs,
  settings: CostSettings,
): Consumption[] {
  return [
    ...(coalKgPerThm > 0
      ? [{ name: COAL_NAME, pricePerT: settings.coalPricePerT, kgPerThm: coalKgPerThm }]
      : []),
    ...injectants.map(({ kind, kgPerThm }) => ({
      name: INJECTANT_LABELS[kind],
      pricePerT: settings.pricesByInjectant[kind],
      kgPerThm,
    })),
  ];
}

/** Returns the names of the charged materials and injected fuels that have no price. */
export function listUnpricedNames(furnaceBurden: FurnaceBurden, settings: CostSettings): string[] {
  return [
    ...furnaceBurden.materials.filter(
      (material) => material.isCharged && getPrice(settings, material) === null,
    ),
    ...listInjectedFuels(resolveBurdenInputs(furnaceBurden), settings).filter(
      ({ pricePerT }) => pricePerT === null,
    ),
  ].map(({ name }) => name);
}

/** Returns the cost of `furnaceBurden`, whose mass balance is `evaluation`, or null while a price is missing. */
export function calculateBurdenCost(
  furnaceBurden: FurnaceBurden,
  settings: CostSettings,
  { inputs, result }: BurdenEvaluation,
): BurdenCost | null {
  const consumption: Consumption[] = [
    ...furnaceBurden.materials.map((material, index) => ({
      name: material.name,
      pricePerT: getPrice(settings, material),
      kgPerThm: inputs.materials[index].chargeKg / result.hmPerChargeT,
    })),
    ...listInjectedFuels(inputs, settings),
  ];
  if (consumption.some(({ pricePerT, kgPerThm }) => pricePerT === null && kgPerThm > 0)) return null;
  const items = consumption.flatMap(({ name, pricePerT, kgPerThm }) =>
    pricePerT !== null && kgPerThm > 0 ? [{ name, costPerThm: (pricePerT * kgPerThm) / KG_PER_TONNE }] : [],
  );
  return { currency: settings.currency, totalPerThm: sumBy(items, (item) => item.costPerThm), items };
}

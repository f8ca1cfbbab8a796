import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import type { Currency } from '@/lib/display/currencies';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveBurdenValues } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { getPrice, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';

export const COAL_NAME = 'Injected coal';

/** Materials and injected coal, per tonne of hot metal. */
export interface BurdenCost {
  currency: Currency;
  totalPerThm: number;
  items: { name: string; costPerThm: number }[];
}

/** Returns the names of the charged materials and injected coal that have no price. */
export function listUnpricedNames({ burden, materials }: FurnaceBurden, settings: CostSettings): string[] {
  const names = materials
    .filter((material) => material.isCharged && getPrice(settings, material) === null)
    .map(({ name }) => name);
  const isCoalUnpriced =
    settings.coalPricePerT === null && resolveBurdenValues(burden.inputs).coalKgPerThm > 0;
  return isCoalUnpriced ? [...names, COAL_NAME] : names;
}

/** Returns the cost of `furnaceBurden`, whose mass balance is `evaluation`, or null while a price is missing. */
export function calculateBurdenCost(
  furnaceBurden: FurnaceBurden,
  settings: CostSettings,
  { inputs, result }: BurdenEvaluation,
): BurdenCost | null {
  if (listUnpricedNames(furnaceBurden, settings).length > 0) return null;
  const consumption = [
    ...furnaceBurden.materials.map((material, index) => ({
      name: material.name,
      pricePerT: getPrice(settings, material),
      kgPerThm: inputs.materials[index].chargeKg / result.hmPerChargeT,
    })),
    { name: COAL_NAME, pricePerT: settings.coalPricePerT, kgPerThm: inputs.coalKgPerThm },
  ];
  const items = consumption.flatMap(({ name, pricePerT, kgPerThm }) =>
    pricePerT !== null && kgPerThm > 0 ? [{ name, costPerThm: (pricePerT * kgPerThm) / KG_PER_TONNE }] : [],
  );
  return { currency: settings.currency, totalPerThm: sumBy(items, (item) => item.costPerThm), items };
}

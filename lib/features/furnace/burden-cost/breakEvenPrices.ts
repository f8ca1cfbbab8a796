import type { Currency } from '@/lib/display/currencies';
import { formatQuantity, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { isFluxType } from '@/lib/engine/furnace/burden/materials';
import { calculateBreakEvenPrice } from '@/lib/engine/furnace/burden-cost/optimizeBurdenCost';
import { checkAnalysis } from '@/lib/features/furnace/burden/checkAnalysis';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { getPrice } from '@/lib/storage/tables/furnace/costSettings';
import type { CostProposal } from './proposeLeastCost';

export interface BreakEvenPrice {
  materialId: string;
  name: string;
  /** The entered price per wet tonne. */
  pricePerT: number | null;
  /** The price per wet tonne. Null when no charge with the share to price meets the limits. */
  breakEvenPerT: number | null;
}

/** Returns the break-even price of each material in stock that the cheapest charge does not use. */
export function listBreakEvenPrices({
  problem,
  optimumCostPerThm,
  proposedBurden,
  proposedSettings,
}: CostProposal): BreakEvenPrice[] {
  const { furnace, materials } = proposedBurden;
  return materials
    .filter(({ isCharged, isInStock, type }) => !isCharged && (isInStock || !isFluxType(type)))
    .flatMap((material) => {
      const offer = resolveMaterial(material, furnace);
      if (checkAnalysis(offer.name, offer)?.tone === 'red') return [];
      return {
        materialId: material.id,
        name: material.name,
        pricePerT: getPrice(proposedSettings, material),
        breakEvenPerT: calculateBreakEvenPrice(problem, optimumCostPerThm, offer, problem.offerSharePct),
      };
    });
}

/** Decimals matter only in a currency in which a tonne costs hundreds. */
function formatPrice(pricePerT: number, currency: Currency): string {
  return formatQuantity(pricePerT, pricePerT < 1000 ? 1 : 0, `${currency}/t`);
}

/** Returns the break-even price as text, and what it means beside the entered price. */
export function describeBreakEven(
  { pricePerT, breakEvenPerT }: BreakEvenPrice,
  currency: Currency,
): { priceText: string; verdict: string } {
  if (breakEvenPerT === null)
    return { priceText: MISSING_VALUE_TEXT, verdict: 'Cannot be used within these limits' };
  if (breakEvenPerT <= 0) return { priceText: MISSING_VALUE_TEXT, verdict: 'Not worth taking free' };
  const priceText = formatPrice(breakEvenPerT, currency);
  if (pricePerT === null) return { priceText, verdict: 'Worth buying below this price' };
  const ownPrice = formatPrice(pricePerT, currency);
  return {
    priceText,
    verdict:
      pricePerT < breakEvenPerT
        ? `Worth using at your ${ownPrice}: raise its maximum share`
        : `Too dear at your ${ownPrice}`,
  };
}

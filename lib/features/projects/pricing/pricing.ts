import { getYear } from 'date-fns/getYear';
import { MILLION } from '@/lib/core/constants';
import { formatMoneyUnit, getMoneyUnit, MONEY_UNIT_AMOUNTS, type Currency } from '@/lib/display/currencies';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatEnteredNumber, formatNumber } from '@/lib/display/formatNumber';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { bindInputs, resolveInputs, type InputBinding } from '@/lib/inputs/inputEntries';
import type { ReportSection } from '@/lib/reports/report';
import type { PlanningRecord, PriceKey } from '@/lib/storage/tables/projects/planningSchemas';
import { PRICE_INPUTS, REFERENCE_PRICE_YEAR } from './pricingInputs';

export type CurrencyChoice = Pick<PlanningRecord, 'currency' | 'exchangeRate'>;

export interface Pricing extends CurrencyChoice, Record<PriceKey, number> {
  defaults: Record<PriceKey, number>;
  /** Converts million USD at reference prices to the money unit of `currency` at the price year. */
  priceFactor: number;
}

function countUnitsPerMillionUsd({ currency, exchangeRate }: CurrencyChoice): number {
  return (MILLION * exchangeRate) / MONEY_UNIT_AMOUNTS[getMoneyUnit(currency)];
}

export function resolvePricing(
  record: PlanningRecord,
  { costLowPct, costHighPct }: Record<'costLowPct' | 'costHighPct', number>,
): Pricing {
  const defaults = {
    priceYear: getYear(record.createdAt),
    escalationPct: PRICE_INPUTS.escalationPct.defaultValue,
    locationFactor: PRICE_INPUTS.locationFactor.defaultValue,
    costLowPct,
    costHighPct,
  };
  const prices = resolveInputs(record.prices, defaults);
  const escalation = (1 + prices.escalationPct / 100) ** (prices.priceYear - REFERENCE_PRICE_YEAR);
  const priceFactor = escalation * prices.locationFactor * countUnitsPerMillionUsd(record);
  return { ...prices, currency: record.currency, exchangeRate: record.exchangeRate, defaults, priceFactor };
}

/** Converts an entered `cost` to another currency, to four digits. A new rate for the same currency leaves it as entered. */
export function convertEnteredCost(
  cost: number | null,
  from: CurrencyChoice,
  to: CurrencyChoice,
): number | null {
  if (cost === null || from.currency === to.currency) return cost;
  const convertedCost = (cost * countUnitsPerMillionUsd(to)) / countUnitsPerMillionUsd(from);
  return convertedCost >= 1000 ? Math.round(convertedCost) : Number(convertedCost.toPrecision(4));
}

/** Returns the decimals that show `totalCost` to three or four digits. Its parts use the same. */
export function getMoneyDecimals(totalCost: number): number {
  return [1000, 100, 1].filter((threshold) => totalCost < threshold).length;
}

/** Returns `definition` in the money unit of `currency`, with the precision that suits `totalCost`. */
export function applyMoneyUnit(
  definition: InputDefinition,
  currency: Currency,
  totalCost: number,
): InputDefinition {
  return { ...definition, unit: getMoneyUnit(currency), decimals: getMoneyDecimals(totalCost) };
}

function formatCostRange(cost: number, { costLowPct, costHighPct }: Pricing): string {
  const formatCost = (changePct: number): string =>
    formatNumber(cost * (1 + changePct / 100), getHeadlineDecimals(cost));
  return `${formatCost(-costLowPct)}–${formatCost(costHighPct)}`;
}

function getHeadlineDecimals(cost: number): number {
  return Math.max(0, getMoneyDecimals(cost) - 1);
}

export function buildCostFigure(label: string, cost: number, pricing: Pricing): Figure {
  return {
    label,
    ...describeValue(cost, getHeadlineDecimals(cost), formatMoneyUnit(pricing.currency)),

    note: `Range ${formatCostRange(cost, pricing)}`,
  };
}

export function describeExchangeRate({ currency, exchangeRate }: CurrencyChoice): string {
  return `1 USD = ${formatEnteredNumber(exchangeRate)} ${currency}`;
}

/** Returns text such as "2027 prices · accuracy −30/+50 % · 1 USD = 85 INR". */
export function describePriceBasis(pricing: Pricing): string {
  const [low, high] = [pricing.costLowPct, pricing.costHighPct].map((pct) => formatNumber(pct, 0));
  const accuracy = `accuracy ${low === high ? `±${high}` : `−${low}/+${high}`}\u00A0%`;
  const exchangeRate = pricing.currency === 'USD' ? [] : [describeExchangeRate(pricing)];
  return [`${pricing.priceYear} prices`, accuracy, ...exchangeRate].join(' · ');
}

export function buildPriceSection({ priceYear, escalationPct, locationFactor }: Pricing): ReportSection {
  const text = `Reference costs of ${REFERENCE_PRICE_YEAR} are escalated by ${formatEnteredNumber(escalationPct)} % a year to ${priceYear}, with a location factor of ${formatEnteredNumber(locationFactor)}. Entered costs are used as entered.`;
  return { kind: 'text', title: 'Prices', paragraphs: [text] };
}

export function bindPrices<Item extends PlanningRecord>(
  record: Item,
  pricing: Pricing,
  updateRecord: (getNextRecord: (current: Item) => Item) => void,
): Record<PriceKey, InputBinding> {
  return bindInputs<PriceKey>(PRICE_INPUTS, record.prices, pricing.defaults, (patch) =>
    updateRecord((current) => ({ ...current, prices: { ...current.prices, ...patch } })),
  );
}

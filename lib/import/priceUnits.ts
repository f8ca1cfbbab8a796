import { CURRENCIES } from '@/lib/display/currencies';

const CURRENCY_CODES = new Set<string>(CURRENCIES.map((currency) => currency.toLowerCase()));

/** Splits a normalized unit such as "inr/t", "/nt" or "usd". A part that it lacks is ''. Any other unit is null. */
export function splitPriceUnit(unit: string): { currency: string; massUnit: string } | null {
  const [currency, massUnit = '', ...others] = unit.split('/');
  const isPrice =
    others.length === 0 && (CURRENCY_CODES.has(currency) || (currency === '' && massUnit !== ''));
  return isPrice ? { currency, massUnit } : null;
}

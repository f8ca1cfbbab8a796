/** ISO 4217 codes, in the order in which they are offered. */
export const CURRENCIES = [
  'USD',
  'INR',
  'EUR',
  'CNY',
  'JPY',
  'KRW',
  'BRL',
  'RUB',
  'TRY',
  'UAH',
  'VND',
  'IDR',
  'TWD',
  'MYR',
  'IRR',
  'KZT',
  'GBP',
  'PLN',
  'SEK',
  'ZAR',
  'AUD',
  'CAD',
  'MXN',
  'ARS',
] as const;

export type Currency = (typeof CURRENCIES)[number];

export const MONEY_UNIT_AMOUNTS = { lakh: 1e5, million: 1e6, crore: 1e7, billion: 1e9, trillion: 1e12 };

export type MoneyUnit = keyof typeof MONEY_UNIT_AMOUNTS;

/** The unit of a plan's costs, where that is not the million. */
const MONEY_UNITS: Partial<Record<Currency, MoneyUnit>> = {
  INR: 'crore',
  JPY: 'billion',
  KRW: 'billion',
  VND: 'billion',
  IDR: 'billion',
  KZT: 'billion',
  ARS: 'billion',
  IRR: 'trillion',
};

export function getMoneyUnit(currency: Currency): MoneyUnit {
  return MONEY_UNITS[currency] ?? 'million';
}

/** Returns a unit such as "INR crore". */
export function formatMoneyUnit(
  currency: Currency,
  moneyUnit: MoneyUnit = getMoneyUnit(currency),
): `${Currency} ${MoneyUnit}` {
  return `${currency} ${moneyUnit}`;
}

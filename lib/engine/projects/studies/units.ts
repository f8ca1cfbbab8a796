export const THOUSAND = 1000;
export const MILLION = 1_000_000;
export const DAYS_PER_MONTH = 30.4375;

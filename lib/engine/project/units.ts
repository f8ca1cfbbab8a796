import { HOURS_PER_DAY } from '@/lib/engine/constants';

export const THOUSAND = 1000;
export const MILLION = 1_000_000;
export const DAYS_PER_YEAR = 365;
export const DAYS_PER_MONTH = 30.4375;
export const HOURS_PER_YEAR = DAYS_PER_YEAR * HOURS_PER_DAY;

import { normalizeDigits } from '@/lib/inputs/normalizeDigits';

export const MAX_CAST_NUMBER_LENGTH = 20;

/** Returns the typed `text` as a stored cast number, which is null when it is empty. */
export function parseCastNumber(text: string): string | null {
  return normalizeDigits(text).trim().toUpperCase() || null;
}

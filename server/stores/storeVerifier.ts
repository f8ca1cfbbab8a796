import type { Receipt, VerificationStatus } from '@/lib/api/schemas';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'com.ironstave.app';

/** Checks a receipt for the Premium product. It throws when the store gives no verdict. */
export type StoreVerifier = (receipt: string) => Promise<Exclude<VerificationStatus, 'retry'>>;

/** A store that is not configured has null. */
export type StoreVerifiers = Record<Receipt['store'], StoreVerifier | null>;

import {
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { PREMIUM_PRODUCT_ID } from '@/lib/api/schemas';
import type { StoreVerifier } from './storeVerifier';

/** Apple's clients for one environment: Production or Sandbox. */
export interface AppleClients {
  verifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

/** Returns null when `receipt` is not signed by Apple for this app in the environment of `verifier`. */
async function decodeReceipt(
  verifier: SignedDataVerifier,
  receipt: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(receipt);
  } catch (error) {
    const isInvalid =
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isInvalid) return null;
    throw error;
  }
}

/** `SignedDataVerifier` itself accepts refunded transactions and other products. */
function isActivePremium({ productId, revocationDate }: JWSTransactionDecodedPayload): boolean {
  return productId === PREMIUM_PRODUCT_ID && revocationDate === undefined;
}

export function createAppleVerifier(environments: readonly AppleClients[]): StoreVerifier {
  return async (receipt) => {
    for (const { verifier, apiClient } of environments) {
      const transaction = await decodeReceipt(verifier, receipt);
      if (!transaction?.transactionId || !isActivePremium(transaction)) continue;
      // A receipt that was signed before a refund stays valid, so the current state comes from Apple.
      const { signedTransactionInfo = '' } = await apiClient.getTransactionInfo(transaction.transactionId);
      return isActivePremium(await verifier.verifyAndDecodeTransaction(signedTransactionInfo))
        ? 'granted'
        : 'refused';
    }
    return 'refused';
  };
}

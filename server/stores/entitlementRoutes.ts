import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { receiptSchema, type VerificationStatus } from '@/lib/api/schemas';
import type { StoreVerifiers } from './storeVerifier';

/** Shorter than the app's timeout. Apple's library has none of its own. */
const STORE_TIMEOUT_MS = 8000;

export const entitlementRoutes: FastifyPluginAsyncZod<{ verifiers: StoreVerifiers }> = async (
  server,
  { verifiers },
) => {
  server.post(
    '/entitlements/verify',
    { schema: { body: receiptSchema } },
    async ({ body: { store, receipt }, log }): Promise<{ status: VerificationStatus }> => {
      const verifyReceipt = verifiers[store];
      if (!verifyReceipt) {
        log.warn({ store }, 'store is not configured');
        return { status: 'retry' };
      }
      try {
        return {
          status: await Promise.race([
            verifyReceipt(receipt),
            sleep(STORE_TIMEOUT_MS, 'retry' as const, { ref: false }),
          ]),
        };
      } catch (error) {
        log.warn({ store, err: error }, 'store gave no verdict');
        return { status: 'retry' };
      }
    },
  );
};

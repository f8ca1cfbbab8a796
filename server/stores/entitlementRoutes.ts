import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { receiptSchema, type VerificationStatus } from '@/lib/api/schemas';
import type { StoreVerifiers } from './storeVerifier';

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
        return { status: await verifyReceipt(receipt) };
      } catch (error) {
        log.warn({ store, err: error }, 'store gave no verdict');
        return { status: 'retry' };
      }
    },
  );
};

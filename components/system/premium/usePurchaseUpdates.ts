import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { useServices } from '@/components/ui/ServicesContext';
import { acceptPurchase } from '@/lib/features/system/premium/purchases';
import { enqueueDueVerifications } from '@/lib/features/system/premium/verifyPurchase';
import type { StorePurchase } from '@/lib/services/billing';

/**
 * Accepts the purchases that complete outside the purchase screen, and queues the refund check.
 * A failure is not shown, because both run again on the next launch.
 */
export function usePurchaseUpdates(): void {
  const { billing } = useServices();
  const database = useDatabase();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { mutate: handlePurchase } = useMutation({
    mutationFn: (purchase: StorePurchase) => acceptPurchase(database, billing, purchase),
    onSettled: invalidateQueries,
  });
  const { mutate: checkRefunds } = useMutation({
    mutationFn: () => enqueueDueVerifications(database),
    onSuccess: (queuedCount) => queuedCount > 0 && invalidateQueries(),
  });

  useEffect(() => billing.onUpdate((purchase) => handlePurchase(purchase)), [billing, handlePurchase]);
  useEffect(() => checkRefunds(), [checkRefunds]);
}

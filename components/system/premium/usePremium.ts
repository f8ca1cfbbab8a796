import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { findCurrentEntitlement, type Entitlement } from '@/lib/storage/tables/system/entitlements';

interface PremiumState {
  /** Whether Premium is unlocked. It is false while `isLoading`. */
  isPremium: boolean;
  isLoading: boolean;
  entitlement: Entitlement | null;
}

export function usePremium(): PremiumState {
  const { data: entitlement = null, isPending } = useDatabaseQuery(['entitlement'], findCurrentEntitlement, {
    isReadWhileCovered: true,
  });
  return { isPremium: entitlement?.premium ?? false, isLoading: isPending, entitlement };
}

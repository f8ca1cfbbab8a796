import type { PropsWithChildren, ReactNode } from 'react';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { PurchaseScreen, type PurchaseScreenProps } from './PurchaseScreen';
import { usePremium } from './usePremium';

/** Renders the screen in `children` for a Premium user, and the lock and purchase screen for a free one. */
export function PremiumGuard({
  children,
  ...screenProps
}: PropsWithChildren<PurchaseScreenProps>): ReactNode {
  const { isPremium, isLoading } = usePremium();
  if (isLoading) {
    return (
      <Screen {...screenProps}>
        <LoadingState />
      </Screen>
    );
  }
  return isPremium ? children : <PurchaseScreen {...screenProps} />;
}

import { useMutation, useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/components/ui/ServicesContext';
import { PREMIUM_PRODUCT_ID } from '@/lib/api/schemas';
import { buyPremium, restorePremium } from '@/lib/features/system/premium/purchases';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumHero } from './PremiumHero';
import { usePremium } from './usePremium';

const NOTICES = {
  cancel: { tone: 'neutral', title: 'Purchase cancelled', text: 'You have not been charged.' },
  pending: {
    tone: 'info',
    title: 'Payment pending',
    text: 'Premium opens by itself as soon as the store confirms your payment.',
  },
  error: {
    tone: 'red',
    title: 'That did not go through',
    text: 'Check your connection and try again. If you were charged, tap Restore purchases.',
  },
  nothingToRestore: {
    tone: 'amber',
    title: 'No purchase found',
    text: 'Sign in to the store with the account that bought Premium, then try again.',
  },
  refused: {
    tone: 'red',
    title: 'This purchase is not valid',
    text: 'The store reports it as refunded or unknown. If you paid, tap Restore purchases. Your plans and projects are still saved.',
  },
  unavailable: {
    tone: 'amber',
    title: 'The store cannot be reached',
    text: 'Connect to the internet to see the price and buy.',
  },
} as const;

export interface PurchaseScreenProps {
  title: string;
  isTabRoot?: boolean;
  /** A safety warning of the locked content, which the lock must not hide. */
  warning?: ReactNode;
}

export function PurchaseScreen({ warning, ...screenProps }: PurchaseScreenProps): ReactElement {
  const { billing } = useServices();
  const database = useDatabase();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { entitlement } = usePremium();
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const storeAction = useMutation({
    mutationFn: (runAction: typeof buyPremium) => runAction(database, billing),
    onSettled: invalidateQueries,
  });
  const product = products.data?.find(({ id }) => id === PREMIUM_PRODUCT_ID);

  function getNoticeKey(): keyof typeof NOTICES | undefined {
    if (storeAction.isError) return 'error';
    if (storeAction.data && storeAction.data !== 'success') return storeAction.data;
    if (entitlement?.status === 'refused' || entitlement?.status === 'pending') return entitlement.status;
    return product || products.isPending ? undefined : 'unavailable';
  }
  const noticeKey = getNoticeKey();

  return (
    <Screen
      {...screenProps}
      contentKey={noticeKey}
      footer={
        <Column shouldFill>
          {product ? (
            <Button
              label={`Unlock Premium · ${product.displayPrice}`}
              isBusy={storeAction.isPending}
              onPress={() => storeAction.mutate(buyPremium)}
            />
          ) : (
            <Button
              label="Get the price"
              isBusy={products.isFetching}
              onPress={() => void products.refetch()}
            />
          )}
          <TextButton
            label="Restore purchases"
            isDisabled={storeAction.isPending}
            onPress={() => storeAction.mutate(restorePremium)}
          />
        </Column>
      }
    >
      {warning}
      {noticeKey && <Notice {...NOTICES[noticeKey]} />}
      <PremiumHero icon={Lock} title="Ironstave Premium" message="Pay once. No subscription." />
      <PremiumBenefits />
      <AppText variant="caption" color="textSecondary" align="center">
        Burden, shift tools, action plans and 3D views stay free.
      </AppText>
    </Screen>
  );
}

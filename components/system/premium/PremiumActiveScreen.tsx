import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/lib/display/formatDate';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumHero } from './PremiumHero';
import { usePremium } from './usePremium';

export function PremiumActiveScreen(): ReactElement {
  const { entitlement } = usePremium();
  return (
    <Screen title="Premium">
      <PremiumHero
        icon={BadgeCheck}
        title="Premium is active"
        message="On a new phone, sign in to the same store account and tap Restore purchases."
      />
      <PremiumBenefits />
      <AppText variant="caption" color="textSecondary" align="center">
        {entitlement?.verifiedAt
          ? `Purchase checked on ${formatDate(entitlement.verifiedAt)}.`
          : 'The store confirmed your purchase. We will check the receipt when you are online.'}
      </AppText>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useServices } from '@/components/ui/ServicesContext';
import { usePremium } from './usePremium';

/** Shows the `AdSlot` service to free users. */
export function AdBanner(): ReactElement | null {
  const { AdSlot } = useServices();
  const { isPremium, isLoading } = usePremium();
  return isPremium || isLoading ? null : <AdSlot />;
}

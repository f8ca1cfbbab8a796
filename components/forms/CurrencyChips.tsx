import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui/Choices';
import { CURRENCIES, type Currency } from '@/lib/display/currencies';

const CURRENCY_CHOICES = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

interface CurrencyChipsProps {
  value: Currency;
  onChange: (currency: Currency) => void;
  isScrollable?: boolean;
}

export function CurrencyChips(props: CurrencyChipsProps): ReactElement {
  return <ChoiceChips label="Currency" choices={CURRENCY_CHOICES} {...props} />;
}

import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactElement } from 'react';
import { CurrencyChips } from '@/components/forms/CurrencyChips';
import { FormScope, SubmitButton } from '@/components/forms/FormScope';
import { NumberField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatMoneyUnit, type Currency } from '@/lib/display/currencies';
import { describeExchangeRate, type CurrencyChoice } from '@/lib/features/projects/pricing/pricing';
import { EXCHANGE_RATE_INPUT } from '@/lib/features/projects/pricing/pricingInputs';

interface CurrencyProps {
  value: CurrencyChoice;
  onChange: (choice: CurrencyChoice) => void;
}

/** The currency and its rate change together, so that no amount is ever shown at another currency's rate. */
function CurrencySheet({ value, onChange, onClose }: CurrencyProps & { onClose: () => void }): ReactElement {
  const [currency, setCurrency] = useState(value.currency);
  const [typedRate, setTypedRate] = useState<number | null>(value.exchangeRate);
  const exchangeRate = currency === 'USD' ? 1 : typedRate;

  function selectCurrency(nextCurrency: Currency): void {
    setCurrency(nextCurrency);
    setTypedRate(nextCurrency === value.currency ? value.exchangeRate : null);
  }

  function applyChoice(): void {
    if (exchangeRate !== null) onChange({ currency, exchangeRate });
    onClose();
  }

  return (
    <FormScope>
      <Sheet
        title="Currency"
        onClose={onClose}
        footer={
          <SubmitButton
            label={`Show in ${formatMoneyUnit(currency)}`}
            isDisabled={exchangeRate === null}
            onPress={applyChoice}
          />
        }
      >
        <CurrencyChips value={currency} onChange={selectCurrency} isScrollable />
        {currency !== 'USD' && (
          <NumberField
            key={currency}
            definition={{ ...EXCHANGE_RATE_INPUT, unit: `${currency} per USD` }}
            value={typedRate}
            defaultValue={null}
            onChange={setTypedRate}
          />
        )}
        <AppText variant="caption" color="textSecondary">
          Costs that you entered are converted when you change the currency. They stay as entered when you
          change only the rate.
        </AppText>
      </Sheet>
    </FormScope>
  );
}

export function CurrencyRow({ value, onChange }: CurrencyProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={Banknote}
          title={`Currency: ${formatMoneyUnit(value.currency)}`}
          subtitle={
            value.currency === 'USD' ? 'Choose another and type its rate' : describeExchangeRate(value)
          }
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && <CurrencySheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

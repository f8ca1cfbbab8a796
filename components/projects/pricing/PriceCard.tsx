import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import type { InputBinding } from '@/lib/inputs/inputEntries';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import type { PriceKey } from '@/lib/storage/tables/projects/planningSchemas';

export function PriceCard({ fields }: { fields: Record<PriceKey, InputBinding> }): ReactElement {
  const priceYear = fields.priceYear.value ?? fields.priceYear.defaultValue;
  return (
    <CollapsibleCard
      title="Prices and accuracy"
      summary={`${priceYear} prices · location factor ${formatInputEntry(fields.locationFactor)}`}
    >
      <FieldGrid>
        <NumberField {...fields.priceYear} />
        <NumberField {...fields.escalationPct} />
        <NumberField {...fields.costLowPct} />
        <NumberField {...fields.costHighPct} />
        <NumberField {...fields.locationFactor} />
      </FieldGrid>
    </CollapsibleCard>
  );
}

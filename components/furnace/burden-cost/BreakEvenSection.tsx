import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { describeBreakEven, listBreakEvenPrices } from '@/lib/features/furnace/burden-cost/breakEvenPrices';
import type { CostProposal } from '@/lib/features/furnace/burden-cost/proposeLeastCost';
import type { InputBinding } from '@/lib/inputs/inputEntries';

function BreakEvenList({ proposal }: { proposal: CostProposal }): ReactElement {
  const { furnace } = proposal.proposedBurden;
  const prices = listBreakEvenPrices(proposal);
  return (
    <ListCard>
      {prices.map((price) => {
        const { priceText, verdict } = describeBreakEven(price, proposal.proposedSettings.currency);
        return (
          <ListRow
            key={price.materialId}
            title={price.name}
            subtitle={verdict}
            trailing={<AppText variant="button">{priceText}</AppText>}
          />
        );
      })}
      <ListRow
        icon={Plus}
        title="Price an offer"
        subtitle={
          prices.length > 0
            ? 'Add it to the stock with its analysis'
            : 'The cheapest charge uses all your stock. Add another material to see what it is worth.'
        }
        onPress={() => router.push(`/furnace/${furnace.id}/stock`)}
      />
    </ListCard>
  );
}

/** The most that each unused material is worth paying for. `proposal` is null while there is no result. */
export function BreakEvenSection({
  proposal,
  shareField,
}: {
  proposal: CostProposal | null;
  shareField: InputBinding;
}): ReactElement {
  return (
    <Section title="Break-even prices">
      <AppText variant="caption" color="textSecondary">
        {proposal
          ? 'The wet price at which an unused material leaves the cost of hot metal as it is, at the share below.'
          : 'They appear once a charge meets the limits.'}
      </AppText>
      {proposal && (
        <ResultGate isSecondary>
          <BreakEvenList proposal={proposal} />
        </ResultGate>
      )}
      <NumberField {...shareField} />
    </Section>
  );
}

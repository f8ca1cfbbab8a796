import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { NumberField } from '@/components/forms/NumberField';
import { NumberPair } from '@/components/forms/NumberPair';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { isCokeType } from '@/lib/engine/furnace/burden/materials';
import { SHARE_INPUTS } from '@/lib/features/furnace/burden-cost/costInputs';
import type { CostBindings } from './bindCostInputs';

interface ShareHeadingProps {
  name: string;
  isCoke: boolean;
  sharePct: number;
}

function ShareHeading({ name, isCoke, sharePct }: ShareHeadingProps): ReactElement {
  return (
    <Row justify="space-between" align="baseline" shouldWrap>
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="caption" color="textSecondary">
        {`Now ${formatQuantity(sharePct, 1, '%')} of ${isCoke ? 'coke' : 'ore'}`}
      </AppText>
    </Row>
  );
}

function ShareFields({ shares }: Pick<CostBindings, 'shares'>): ReactElement {
  return (
    <>
      <Row gap="md">
        {Object.values(SHARE_INPUTS).map((definition) => (
          <Column key={definition.label} shouldFill>
            <FieldLabel definition={definition} label={definition.label} />
          </Column>
        ))}
      </Row>
      {shares.map(({ material, sharePct, fields }) => (
        <Column key={material.id} gap="xs">
          <ShareHeading name={material.name} isCoke={isCokeType(material.type)} sharePct={sharePct} />
          <NumberPair
            left={{ ...fields.minSharePct, accessibilityLabel: `${material.name} minimum share` }}
            right={{ ...fields.maxSharePct, accessibilityLabel: `${material.name} maximum share` }}
          />
        </Column>
      ))}
    </>
  );
}

export function CostLimitFields({
  furnaceId,
  bindings,
  failureText,
}: {
  furnaceId: string;
  bindings: CostBindings;
  /** Repeated below the limits, because the result card is out of view while they are edited. */
  failureText: string | null;
}): ReactElement {
  const { fields, coefficientFields, minorLimitFields, shares } = bindings;
  const limitCount = minorLimitFields.filter((field) => field.value !== null).length;
  return (
    <Section title="Prices and limits">
      <FieldGrid>
        <NumberField {...fields.slagMaxKgPerThm} />
        <NumberField {...fields.annualOutputT} />
      </FieldGrid>
      <CollapsibleCard title="Share limits" summary="The least and most of each material">
        <ShareFields shares={shares} />
      </CollapsibleCard>
      <CollapsibleCard
        title="Hot metal and load limits"
        summary={
          limitCount > 0
            ? `${formatCount(limitCount, 'limit')} in force`
            : 'None yet: P, Mn, sulphur, alkali, zinc, TiO₂'
        }
      >
        <AppText variant="caption" color="textSecondary">
          An empty limit is off. These are the furnace’s own bands, so they change on the burden too. To hold
          hot metal sulphur, limit its load.
        </AppText>
        <FieldGrid>
          {minorLimitFields.map((field) => (
            <NumberField key={field.definition.label} {...field} />
          ))}
        </FieldGrid>
      </CollapsibleCard>
      {failureText && <Notice tone="red" text={failureText} />}
      <CollapsibleCard title="Coke corrections" summary="For slag, raw flux and metallic iron">
        <FieldGrid>
          <NumberField {...coefficientFields.slagKgPerThm} />
          <NumberField {...coefficientFields.rawFluxKgPerThm} />
          <NumberField {...coefficientFields.metallicIronKgPerThm} />
        </FieldGrid>
      </CollapsibleCard>
      <ListCard>
        <ListRow
          icon={Coins}
          title="Prices"
          subtitle="Materials, injected fuels and currency"
          onPress={() => router.push(`/furnace/${furnaceId}/prices`)}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="Slag bands"
          subtitle="The limits on B2, Al₂O₃ and MgO"
          onPress={() => router.push(`/furnace/${furnaceId}/bands`)}
        />
      </ListCard>
    </Section>
  );
}

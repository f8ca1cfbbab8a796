import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { CurrencyChips } from '@/components/forms/CurrencyChips';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { SubmitButton } from '@/components/forms/FormScope';
import { NumberRow } from '@/components/forms/NumberRow';
import { ResultGate } from '@/components/forms/ResultGate';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { convertProse } from '@/lib/display/convertProse';
import type { Currency } from '@/lib/display/currencies';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { convertToStoredUnit } from '@/lib/display/units';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { INJECTANT_LABELS } from '@/lib/features/furnace/burden/injectantInputs';
import { PRICE_INPUT } from '@/lib/features/furnace/burden/priceInput';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import {
  calculateBurdenCost,
  COAL_NAME,
  listUnpricedNames,
} from '@/lib/features/furnace/burden-cost/burdenCost';
import { buildCostChart, buildCostFigure } from '@/lib/features/furnace/burden-cost/costFigures';
import type { UpdateValue } from '@/lib/storage/recordSource';
import { getPrice, selectCostSettings, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { useCostSettings } from './useCostSettings';

const TITLE = 'Prices';
const COST_LABEL = 'Cost per tonne of hot metal';

function CurrencyPicker({
  currency,
  onChange,
}: {
  currency: Currency;
  onChange: (currency: Currency) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(nextCurrency: Currency): void {
    onChange(nextCurrency);
    setIsOpen(false);
  }

  return (
    <>
      <ListCard>
        <ListRow title="Currency" subtitle={currency} onPress={() => setIsOpen(true)} />
      </ListCard>
      {isOpen && (
        <Sheet title="Currency" onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">It labels your prices. The numbers are not converted.</AppText>
          <CurrencyChips value={currency} onChange={selectCurrency} />
        </Sheet>
      )}
    </>
  );
}

const PriceRow = memo(function PriceRow({
  material,
  pricePerT,
  updateSettings,
}: {
  material: Material;
  pricePerT: number | null;
  updateSettings: UpdateValue<CostSettings>;
}): ReactElement {
  return (
    <NumberRow
      title={material.name}
      subtitle={material.isCharged ? undefined : 'Not charged, so optional'}
      accessibilityLabel={`${material.name} price`}
      definition={PRICE_INPUT}
      value={pricePerT}
      defaultValue={null}
      onChange={(value) =>
        updateSettings((current) => ({
          ...current,
          pricesByMaterial: { ...current.pricesByMaterial, [material.id]: value },
        }))
      }
    />
  );
});

/** A gas is bought by volume, so its row says how much of it the priced weight is. */
function describePriceBasis(densityKgPerNm3: number | null): string {
  const basis = convertProse('Per tonne');
  if (densityKgPerNm3 === null) return basis;
  const pricedT = 1 / convertToStoredUnit(1, '/t');
  return `${basis}, which is ${formatQuantity((KG_PER_TONNE * pricedT) / densityKgPerNm3, 0, 'Nm³')}`;
}

function PricesForm({ furnaceBurden, settings }: FurnaceProps & { settings: CostSettings }): ReactElement {
  const updateSettings = useRecordUpdate(selectCostSettings(settings.furnaceId));
  const evaluation = evaluateBurden(furnaceBurden);
  const cost = evaluation.isOk ? calculateBurdenCost(furnaceBurden, settings, evaluation.value) : null;
  const missingCount = listUnpricedNames(furnaceBurden, settings).length;
  const figure: Figure = cost
    ? { ...buildCostFigure(convertProse(COST_LABEL), cost), note: 'Charged materials and injected fuels' }
    : {
        label: convertProse(COST_LABEL),
        ...describeValue(null, 0, `${settings.currency}/t`),
        note: `${formatCount(missingCount, 'price')} still to enter`,
      };

  return (
    <Screen
      title={TITLE}
      subtitle={furnaceBurden.furnace.name}
      summary={[figure]}
      footer={
        <SubmitButton
          label="See the cheapest charge"
          shouldFill
          isDisabled={!cost}
          onPress={() => router.dismissTo(`/furnace/${settings.furnaceId}/least-cost`)}
        />
      }
    >
      <ResultPane>
        <ResultGate>
          {evaluation.isOk ? (
            <Card>
              <FigureView {...figure} size="headline" />
            </Card>
          ) : (
            <Notice tone="red" title="The burden needs correcting" text={evaluation.error} />
          )}
        </ResultGate>
      </ResultPane>
      <CurrencyPicker
        currency={settings.currency}
        onChange={(currency) => updateSettings((current) => ({ ...current, currency }))}
      />
      <FieldLabel
        definition={PRICE_INPUT}
        label={convertProse(`${settings.currency} per wet tonne, as charged`)}
      />
      <ListCard>
        {furnaceBurden.materials.map((material) => (
          <PriceRow
            key={material.id}
            material={material}
            pricePerT={getPrice(settings, material)}
            updateSettings={updateSettings}
          />
        ))}
        <NumberRow
          title={COAL_NAME}
          subtitle={convertProse('Per dry tonne')}
          accessibilityLabel={`${COAL_NAME} price`}
          definition={PRICE_INPUT}
          value={settings.coalPricePerT}
          defaultValue={null}
          onChange={(coalPricePerT) => updateSettings((current) => ({ ...current, coalPricePerT }))}
        />
        {resolveBurdenInputs(furnaceBurden).injectants.map(({ kind, densityKgPerNm3 }) => (
          <NumberRow
            key={kind}
            title={INJECTANT_LABELS[kind]}
            subtitle={describePriceBasis(densityKgPerNm3)}
            accessibilityLabel={`${INJECTANT_LABELS[kind]} price`}
            definition={PRICE_INPUT}
            value={settings.pricesByInjectant[kind]}
            defaultValue={null}
            onChange={(pricePerT) =>
              updateSettings((current) => ({
                ...current,
                pricesByInjectant: { ...current.pricesByInjectant, [kind]: pricePerT },
              }))
            }
          />
        ))}
      </ListCard>
      {cost && (
        <Section title={`Where it goes, ${cost.currency}/t`}>
          <ResultGate isSecondary>
            <Card>
              <Chart buildDrawing={(width) => buildCostChart(cost, width)} />
            </Card>
          </ResultGate>
        </Section>
      )}
    </Screen>
  );
}

export function PricesScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const query = useCostSettings(furnaceBurden.furnace.id);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(settings) => <PricesForm furnaceBurden={furnaceBurden} settings={settings} />}
    </QueryScreen>
  );
}

import type { ReactElement } from 'react';
import { ResultGate } from '@/components/forms/ResultGate';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { FigureRow } from '@/components/ui/Figures';
import { convertProse } from '@/lib/display/convertProse';
import { describeValue, formatNumber } from '@/lib/display/formatNumber';
import type { RouteFootprint } from '@/lib/engine/plants/carbon/calculateCarbonFootprint';
import { calculateSupplies } from '@/lib/engine/plants/carbon/calculateSupplies';
import type { SupplyPlant } from '@/lib/engine/plants/carbon/carbonSite';
import { INTENSITY_UNIT, SCOPE_DESCRIPTIONS } from '@/lib/features/plants/carbon/carbonPlants';
import { FactorGrid } from './FactorGrid';
import { HeadlineFigure } from './HeadlineFigure';
import { QuantityFields } from './QuantityFields';
import type { CarbonEditorProps } from './useCarbonEditor';

type SupplyProps = CarbonEditorProps & { plant: SupplyPlant };

const ORIGIN_CHOICES = [
  { value: false, label: 'Made on site' },
  { value: true, label: 'All bought' },
];

export function SupplyOriginControl({
  editor: { carbonCase, updateCase },
  plant,
}: SupplyProps): ReactElement {
  function changeOrigin(isBought: boolean): void {
    const otherPlants = carbonCase.boughtPlants.filter((boughtPlant) => boughtPlant !== plant);
    updateCase((current) => ({ ...current, boughtPlants: isBought ? [...otherPlants, plant] : otherPlants }));
  }
  return (
    <SegmentedControl
      label="Origin"
      choices={ORIGIN_CHOICES}
      value={carbonCase.boughtPlants.includes(plant)}
      onChange={changeOrigin}
    />
  );
}

/** The inputs of a plant that feeds the furnace, and how much of its product is bought. */
export function SupplyFields({
  editor,
  plant,
  route,
}: SupplyProps & { route: RouteFootprint | null }): ReactElement {
  const { demandT, ownT, boughtT } = calculateSupplies(editor.site.plants)[plant];
  const isBought = editor.carbonCase.boughtPlants.includes(plant);
  const { productName } = SCOPE_DESCRIPTIONS[plant];
  const boughtTco2PerT = route?.contributions.find(({ key }) => key === `${plant}Bought`)?.tco2PerT ?? 0;
  const decimals = demandT > 0 && demandT < 100 ? 2 : 0;
  return (
    <>
      {!isBought && <QuantityFields editor={editor} plant={plant} />}
      <ResultGate>
        <Card>
          {isBought && route && (
            <>
              <HeadlineFigure
                label={convertProse(`Bought ${productName}, per tonne of hot metal`)}
                {...describeValue(boughtTco2PerT, 2, INTENSITY_UNIT)}

                note={`of the route’s ${formatNumber(route.totalTco2PerT, 2)}`}
              />
              <Divider />
            </>
          )}
          <AppText variant="button">{`The route’s ${productName}`}</AppText>
          <FigureRow
            size="title"
            figures={[
              { label: 'From this site', ...describeValue(ownT, decimals, 't') },
              { label: 'Bought', ...describeValue(boughtT, decimals, 't') },
            ]}
          />
          <AppText variant="caption" color="textSecondary">
            {isBought
              ? 'The supplier’s CO₂ joins the route at the factor below. Any gas that the supplier sells is outside the boundary, so a lower total from buying is not a real saving.'
              : 'If output is short of what the furnace uses, the rest counts as bought. A surplus stays out of the route.'}
          </AppText>
        </Card>
      </ResultGate>
      {(isBought || boughtT > 0) && <FactorGrid editor={editor} factorKeys={[`${plant}BoughtTco2PerT`]} />}
    </>
  );
}

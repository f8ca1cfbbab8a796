import type { ReactElement } from 'react';
import { useCurrentBurden } from '@/components/furnace/burden/useCurrentBurden';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Figures';
import { Column, Row } from '@/components/ui/Layout';
import { formatCount } from '@/lib/display/formatNumber';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { calculateBurdenCost, listUnpricedNames } from '@/lib/features/furnace/burden-cost/burdenCost';
import { buildCostFigure } from '@/lib/features/furnace/burden-cost/costFigures';
import { describeCurrentValue } from '@/lib/features/furnace/setup/currentValues';
import { getPrice } from '@/lib/storage/tables/furnace/costSettings';
import { useCostSettings } from './useCostSettings';

const LABEL = 'Material cost';

/** The cost per tonne of hot metal, as a row of a result card. It renders nothing until a material has a price. */
export function BurdenCostRow({
  furnaceBurden,
  evaluation,
}: FurnaceProps & { evaluation: BurdenEvaluation }): ReactElement | null {
  const { data: settings } = useCostSettings(furnaceBurden.furnace.id);
  const current = useCurrentBurden();
  if (!settings || furnaceBurden.materials.every((material) => getPrice(settings, material) === null))
    return null;
  const cost = calculateBurdenCost(furnaceBurden, settings, evaluation);
  const currentCost = current && calculateBurdenCost(current.furnaceBurden, settings, current.evaluation);
  const currentText =
    cost &&
    currentCost &&
    describeCurrentValue(buildCostFigure(LABEL, cost), buildCostFigure(LABEL, currentCost));
  return (
    <>
      <Divider />
      <Row accessible gap="sm" justify="space-between" align="baseline" shouldWrap>
        <Column>
          <AppText variant="bodyStrong">{LABEL}</AppText>
          {currentText && (
            <AppText variant="caption" color="primary">
              {currentText}
            </AppText>
          )}
        </Column>
        {cost ? (
          <Quantity {...buildCostFigure(LABEL, cost)} />
        ) : (
          <AppText color="textSecondary">{`${formatCount(listUnpricedNames(furnaceBurden, settings).length, 'price')} missing`}</AppText>
        )}
      </Row>
    </>
  );
}

import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { formatValue } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import type { Filling } from '@/lib/engine/planners/common/calculateFilling';
import {
  formatChargeNumbers,
  LAYER_LABELS,
  listChargedLayers,
  listChargeMaterials,
} from '@/lib/features/planners/common/describeFilling';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { PlanScheduleSection } from './PlanScheduleSection';
import { ScheduleRow, ScheduleText } from './ScheduleRow';

function WeightRow({ name, weightText }: { name: string; weightText: string }): ReactElement {
  return (
    <Row accessible gap="sm" justify="space-between">
      <ScheduleText detail={name} />
      <AppText>{weightText}</AppText>
    </Row>
  );
}

/** The numbered charges of `filling`, in charging order. */
export function ChargeSheet({ filling, basis }: { filling: Filling; basis: PlanBasis }): ReactElement {
  return (
    <PlanScheduleSection title="Charge sheet" caption={`Wet ${getUnitLabel('kg')} in each charge`}>
      {listChargedLayers(filling).map((layer) => (
        <ScheduleRow key={layer.id} label={formatChargeNumbers(layer)}>
          <ScheduleText title={LAYER_LABELS[layer.id]} />
          {listChargeMaterials(layer, basis).map(({ id, name, chargeKg }) => (
            <WeightRow key={id} name={name} weightText={formatValue(chargeKg, 0, 'kg')} />
          ))}
        </ScheduleRow>
      ))}
    </PlanScheduleSection>
  );
}

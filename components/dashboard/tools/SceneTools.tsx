import { router } from 'expo-router';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Radar from 'lucide-react-native/icons/radar';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useChargingRecords } from '@/components/furnace/charging/useChargingRecords';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { listChargingWarnings } from '@/lib/features/furnace/charging/chargingWarnings';
import {
  CHARGING_FAILURE_MESSAGES,
  evaluateFurnaceCharging,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { evaluatePermeability } from '@/lib/features/furnace/permeability/evaluatePermeability';

const STATUS_LABELS = { green: 'On target', amber: 'Off target', red: 'Far off' };

function describeMatrix({ top, distribution }: ChargingEvaluation): string {
  if (!distribution.isOk) return CHARGING_FAILURE_MESSAGES[distribution.error].title;
  const equipment = top.topType === 'bell' ? 'Bell top' : formatCount(top.rings.length, 'ring');
  return `${equipment} · stockline ${formatQuantity(top.stocklineDepthM, 1, 'm')}`;
}

export function SceneTools({ furnaceBurden }: FurnaceProps): ReactElement {
  const furnaceId = furnaceBurden.furnace.id;
  const { data: records } = useChargingRecords(furnaceId);
  const charging = records ? evaluateFurnaceCharging(furnaceBurden, records.matrix) : undefined;
  const outcome = records && charging && evaluatePermeability(charging, records.target);
  const evaluation = outcome?.isOk ? outcome.value : null;
  const hasWarnings = charging && listChargingWarnings(charging).length > 0;
  return (
    <Section title="The furnace in 3D">
      <ListCard>
        <ListRow
          icon={Radar}
          title="Charging matrix"
          subtitle={charging ? describeMatrix(charging) : 'Rings, turns and layers'}
          trailing={hasWarnings && <StatusChip tone="amber" label="Check" />}
          onPress={() => router.push(`/furnace/${furnaceId}/charging`)}
        />
        <ListRow
          icon={Wind}
          title="Permeability"
          subtitle={
            evaluation
              ? `${formatQuantity(evaluation.permeability.centre.gasSharePct, 0, '%')} centre gas`
              : 'Centre, middle and wall'
          }
          trailing={
            evaluation && <StatusChip tone={evaluation.status} label={STATUS_LABELS[evaluation.status]} />
          }
          onPress={() => router.push(`/furnace/${furnaceId}/permeability`)}
        />
        <ListRow
          icon={Cylinder}
          title="Furnace interior"
          subtitle="Zones and abnormal states"
          onPress={() => router.push(`/furnace/${furnaceId}/interior`)}
        />
      </ListCard>
    </Section>
  );
}

import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Flame from 'lucide-react-native/icons/flame';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { useCostSettings } from '@/components/furnace/burden-cost/useCostSettings';
import { useBlastSettings } from '@/components/furnace/heat-balance/useBlastSettings';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { appendUnit, formatQuantity } from '@/lib/display/formatNumber';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { calculateBurdenCost } from '@/lib/features/furnace/burden-cost/burdenCost';
import { buildCostFigure } from '@/lib/features/furnace/burden-cost/costFigures';
import { evaluateBlast } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { CostSettings } from '@/lib/storage/tables/furnace/costSettings';

function describeBlast(furnaceBurden: FurnaceBurden, settings: BlastSettings | null | undefined): string {
  if (!settings) return 'Coke rate, flame and top gas';
  const outcome = evaluateBlast(furnaceBurden, settings);
  if (!outcome.isOk) return 'An input needs correcting';
  const { fuelKgPerThm, flameTemperatureC } = outcome.value.result;
  if (!settings.baseline) return 'Not calibrated yet';
  return `Fuel ${formatQuantity(fuelKgPerThm, 0, 'kg/t')} · ${outcome.value.checks.flame.label.toLowerCase()} ${formatQuantity(flameTemperatureC, 0, '°C')}`;
}

function describeCost(furnaceBurden: FurnaceBurden, settings: CostSettings | null | undefined): string {
  const evaluation = evaluateBurden(furnaceBurden);
  const cost =
    settings && evaluation.isOk ? calculateBurdenCost(furnaceBurden, settings, evaluation.value) : null;
  if (!cost) return 'Add prices to find the saving';
  const { label, value, unit } = buildCostFigure('Current charge', cost);
  return `${label} ${appendUnit(value, unit)}`;
}

export function FuelTools({ furnaceBurden }: FurnaceProps): ReactElement {
  const furnaceId = furnaceBurden.furnace.id;
  const { data: blastSettings } = useBlastSettings(furnaceId);
  const { data: costSettings } = useCostSettings(furnaceId);
  return (
    <Section title="Fuel and cost">
      <ListCard>
        <ListRow
          icon={Flame}
          title="Blast and fuel"
          subtitle={describeBlast(furnaceBurden, blastSettings)}
          onPress={() => router.push(`/furnace/${furnaceId}/blast`)}
        />
        <ListRow
          icon={Coins}
          title="Least-cost burden"
          subtitle={describeCost(furnaceBurden, costSettings)}
          onPress={() => router.push(`/furnace/${furnaceId}/least-cost`)}
        />
        <ListRow
          icon={GitCompareArrows}
          title="Compare periods"
          subtitle="Why the coke rate changed"
          onPress={() => router.push(`/furnace/${furnaceId}/comparison`)}
        />
      </ListCard>
    </Section>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FurnaceIdentity } from '@/components/furnace/FurnaceIdentity';
import { useFurnaceBurden } from '@/components/furnace/FurnaceRoute';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Card, Divider } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Touchable } from '@/components/ui/Touchable';
import { evaluateBurden } from '@/lib/features/burden/evaluateBurden';
import { formatNumber } from '@/lib/inputs/formatNumber';
import type { Furnace } from '@/lib/storage/tables/furnaces';
import { updatePreferences } from '@/lib/storage/tables/preferences';

export function FurnaceCard({ furnace }: { furnace: Furnace }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { data: furnaceBurden } = useFurnaceBurden(furnace.id);
  const outcome = furnaceBurden && evaluateBurden(furnaceBurden);
  const burden = outcome?.isOk ? outcome.value : null;

  async function openFurnace(): Promise<void> {
    await writeDatabase((connection) => updatePreferences(connection, { selectedFurnaceId: furnace.id }));
    router.navigate('/furnace');
  }

  return (
    <Touchable onPress={() => void openFurnace()}>
      <Card>
        <FurnaceIdentity furnace={furnace} />
        <Divider />
        <FigureRow
          figures={[
            {
              label: 'Slag rate',
              value: formatNumber(burden && burden.result.slagKgPerThm, 0),
              unit: 'kg/t',
            },
            { label: 'Slag B2', value: formatNumber(burden && burden.slag.b2, 2) },
            {
              label: 'Coke rate',
              value: formatNumber(burden && burden.result.cokeKgPerThm, 0),
              unit: 'kg/t',
            },
          ]}
        />
      </Card>
    </Touchable>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FurnaceIdentity } from '@/components/furnace/setup/FurnaceIdentity';
import { useFurnaceBurden, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useThermalState } from '@/components/operations/analyses/useThermalState';
import { useHearthStatus } from '@/components/operations/hearth/useHearthStatus';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { describeValue, formatNumber } from '@/lib/display/formatNumber';
import { isDefaultBurden } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { summarizeThermalState } from '@/lib/features/operations/analyses/thermalAdvice';
import { describeLevelCaveat } from '@/lib/features/operations/hearth/hearthFigures';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';
import { LogActions } from './LogActions';

function FurnaceOverview({ furnaceBurden }: FurnaceProps): ReactElement {
  const hearth = useHearthStatus(furnaceBurden);
  const { data: thermal } = useThermalState(furnaceBurden);
  const outcome = evaluateBurden(furnaceBurden);
  const burden = outcome.isOk ? outcome.value : null;
  const castCaveat = hearth?.evaluation && describeLevelCaveat(hearth.evaluation);
  return (
    <>
      <FurnaceIdentity furnace={furnaceBurden.furnace}>
        {hearth && <StatusChip {...hearth.statusLabel} subject="Hearth" />}
      </FurnaceIdentity>
      <Divider />
      <FigureRow
        figures={[
          hearth?.level
            ? { label: 'Hearth level', value: formatNumber(hearth.level.levelPct, 0), unit: '%' }
            : {
                label: 'Slag rate',
                ...describeValue(burden && burden.result.slagKgPerThm, 0, 'kg/t'),
              },
          { label: 'Slag B2', value: formatNumber(burden && burden.slag.b2, 2) },
          { label: 'Coke rate', ...describeValue(burden && burden.result.cokeKgPerThm, 0, 'kg/t') },
        ]}
      />
      {thermal?.thermal && (
        <Row gap="sm" justify="space-between" shouldWrap>
          <AppText variant="caption" color="textSecondary">
            {summarizeThermalState(thermal)}
          </AppText>
          <StatusChip {...thermal.statusLabel} subject="Thermal state" />
        </Row>
      )}
      {castCaveat && (
        <AppText variant="caption" color="warning">
          {castCaveat}
        </AppText>
      )}
      {isDefaultBurden(furnaceBurden) && (
        <AppText variant="caption" color="textSecondary">
          From a typical burden, until you enter your own.
        </AppText>
      )}
    </>
  );
}

export function FurnaceCard({ furnace }: { furnace: Furnace }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { data: furnaceBurden } = useFurnaceBurden(furnace.id);

  async function openFurnace(): Promise<void> {
    await writeDatabase((connection) => updatePreferences(connection, { selectedFurnaceId: furnace.id }));
    router.navigate('/furnace');
  }

  return (
    <>
      <Touchable onPress={() => void openFurnace()}>
        <Card>
          {furnaceBurden ? (
            <FurnaceOverview furnaceBurden={furnaceBurden} />
          ) : (
            <FurnaceIdentity furnace={furnace} />
          )}
        </Card>
      </Touchable>
      {furnaceBurden && <LogActions furnaceBurden={furnaceBurden} />}
    </>
  );
}

import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ActionPlanLinks } from '@/components/operations/action-plans/ActionPlanRow';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { getKeys } from '@/lib/core/records';
import { TANK_METHOD_NOTE } from '@/lib/features/operations/cooling/coolingMethod';
import { evaluateTank, listTankFigures } from '@/lib/features/operations/cooling/evaluateTank';
import { TANK_INPUTS } from '@/lib/features/operations/cooling/waterSupplyInputs';
import type { CoolingSettings } from '@/lib/storage/tables/operations/coolingSetup';
import { useCoolingSettings } from './coolingQueries';

const TITLE = 'Emergency tank';

export function TankScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const [query, updateSettings] = useCoolingSettings(furnace.id);

  function renderTank(settings: CoolingSettings): ReactElement {
    const tank = evaluateTank(settings);
    const figures = listTankFigures(tank);
    return (
      <Screen title={TITLE} subtitle={furnace.name} summary={figures}>
        <ResultPane>
          <ResultGate>
            <Card>
              <FigureRow figures={figures} />
              <AppText color="textSecondary">
                {tank.holdUp?.text ??
                  'Enter the volume and the flow to see how long the tank lasts with every pump stopped.'}
              </AppText>
              <ResultFooter inputGroups={[]} methodNotes={[TANK_METHOD_NOTE]} />
            </Card>
          </ResultGate>
        </ResultPane>
        <Card>
          <FieldGrid>
            {getKeys(TANK_INPUTS).map((key) => (
              <NumberField
                key={key}
                definition={TANK_INPUTS[key]}
                value={settings.inputs[key]}
                defaultValue={null}
                onChange={(value) =>
                  updateSettings((current) => ({ ...current, inputs: { ...current.inputs, [key]: value } }))
                }
              />
            ))}
          </FieldGrid>
        </Card>
        <ActionPlanLinks
          actionPlanIds={['cooling-water-failure', 'power-failure']}
          furnaceId={furnace.id}
          subtitle="Open the action plan"
        />
      </Screen>
    );
  }

  return (
    <QueryScreen title={TITLE} query={query}>
      {renderTank}
    </QueryScreen>
  );
}

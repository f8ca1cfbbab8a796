import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { NumberField } from '@/components/forms/NumberField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { combineLoadStates, useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { formatCount, formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { createCircuit } from '@/lib/features/operations/cooling/circuitLayout';
import { HEARTH_WALL_INPUT } from '@/lib/features/operations/cooling/coolingInputs';
import { COOLER_LABELS, COOLING_ZONE_LABELS } from '@/lib/features/operations/cooling/coolingLabels';
import {
  resolveCircuits,
  type CoolingSetup,
  type ResolvedCircuit,
} from '@/lib/features/operations/cooling/resolveCircuits';
import type { UpdateValue } from '@/lib/storage/recordSource';
import {
  listCoolingCircuits,
  type CoolingCircuit,
  type CoolingSettings,
} from '@/lib/storage/tables/operations/coolingSetup';
import { CircuitSheet } from './CircuitSheet';
import { useCoolingSettings } from './coolingQueries';

const TITLE = 'Circuits and limits';

function describeCircuit({ circuit, values, model: { areaM2, limits } }: ResolvedCircuit): string {
  const size =
    circuit.zone === 'tuyeres'
      ? formatCount(values.tuyereCount ?? 0, 'tuyere')
      : `${COOLER_LABELS[circuit.cooler]}, ${areaM2 === null ? 'area missing' : formatQuantity(areaM2, 1, 'm²')}`;
  const [amber, red, unit] =
    circuit.zone === 'tuyeres'
      ? ([limits.riseAmberC, limits.riseRedC, '°C difference'] as const)
      : ([limits.fluxAmberKwPerM2, limits.fluxRedKwPerM2, 'kW/m²'] as const);
  return `${size}\n${circuit.isIsolated ? 'Isolated' : `Amber above ${formatValue(amber, 0, unit)}, red above ${formatQuantity(red, 0, unit)}`}`;
}

function CircuitSetup({
  setup,
  updateSettings,
}: {
  setup: CoolingSetup;
  updateSettings: UpdateValue<CoolingSettings>;
}): ReactElement {
  const { furnace, settings } = setup;
  const [editedCircuit, setEditedCircuit] = useState<CoolingCircuit | null>(null);
  const circuits = resolveCircuits(setup);
  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      footer={
        <Button
          label="Add a circuit"
          icon={Plus}
          variant="secondary"
          size="large"
          shouldFill
          onPress={() => setEditedCircuit(createCircuit(furnace.id))}
        />
      }
    >
      <AppText color="textSecondary">
        A circuit is one flow meter with its thermometers. Delete those that you cannot read, and add single
        staves where you can: a mean hides a hot one.
      </AppText>
      <ListCard>
        <CheckboxRow
          title="These areas and limits are our plant’s"
          subtitle="They start as typical values. Nothing is green until you have checked them."
          isChecked={settings.isConfirmed}
          onChange={(isConfirmed) => updateSettings((current) => ({ ...current, isConfirmed }))}
        />
      </ListCard>
      {[...new Set(circuits.map(({ circuit }) => circuit.zone))].map((zone) => (
        <Section key={zone} title={COOLING_ZONE_LABELS[zone]}>
          <ListCard>
            {circuits
              .filter(({ circuit }) => circuit.zone === zone)
              .map((resolved) => (
                <ListRow
                  key={resolved.circuit.id}
                  title={resolved.circuit.name}
                  subtitle={describeCircuit(resolved)}
                  onPress={() => setEditedCircuit(resolved.circuit)}
                />
              ))}
          </ListCard>
        </Section>
      ))}
      <Card>
        <NumberField
          definition={HEARTH_WALL_INPUT}
          value={settings.inputs.hearthWallM}
          defaultValue={HEARTH_WALL_INPUT.defaultValue}
          onChange={(hearthWallM) =>
            updateSettings((current) => ({ ...current, inputs: { ...current.inputs, hearthWallM } }))
          }
        />
      </Card>
      {editedCircuit && (
        <CircuitSheet setup={setup} initialCircuit={editedCircuit} onClose={() => setEditedCircuit(null)} />
      )}
    </Screen>
  );
}

export function CircuitSetupScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const [settings, updateSettings] = useCoolingSettings(furnace.id);
  const circuits = useDatabaseQuery(['coolingCircuits', furnace.id], (connection) =>
    listCoolingCircuits(connection, furnace.id),
  );
  return (
    <QueryScreen title={TITLE} query={combineLoadStates({ settings, circuits })}>
      {(loaded) => <CircuitSetup setup={{ furnace, ...loaded }} updateSettings={updateSettings} />}
    </QueryScreen>
  );
}

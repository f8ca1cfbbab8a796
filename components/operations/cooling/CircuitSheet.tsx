import { useState, type ReactElement } from 'react';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { CheckboxRow, SwitchRow } from '@/components/ui/SelectionRows';
import { buildRecord } from '@/lib/core/records';
import { formatCount } from '@/lib/display/formatNumber';
import { COOLING_ZONES, QUADRANTS, type CoolingZone } from '@/lib/engine/operations/cooling/coolingZones';
import {
  copyCircuitDesign,
  findCircuitConflict,
  listZoneCoolers,
} from '@/lib/features/operations/cooling/circuitLayout';
import { describeDefaultArea } from '@/lib/features/operations/cooling/coolingFigures';
import { CIRCUIT_INPUTS, COOLING_READING_INPUTS } from '@/lib/features/operations/cooling/coolingInputs';
import { COOLER_LABELS, COOLING_ZONE_LABELS } from '@/lib/features/operations/cooling/coolingLabels';
import { resolveCircuits, type CoolingSetup } from '@/lib/features/operations/cooling/resolveCircuits';
import { findNameError } from '@/lib/features/operations/cooling/roundStatus';
import { deleteRecord, saveRecords } from '@/lib/storage/records';
import { COOLING_CIRCUITS_TABLE, type CoolingCircuit } from '@/lib/storage/tables/operations/coolingSetup';
import { ChoiceField } from './ChoiceField';
import { TagFields } from './TagFields';

const QUADRANT_CHOICES = [
  { value: null, label: 'Whole ring' },
  ...QUADRANTS.map((value) => ({ value, label: value[0].toUpperCase() + value.slice(1) })),
];
const TAG_LABELS = buildRecord(
  ['flowM3h', 'inletC', 'outletC', 'bodyC'] as const,
  (channel) => COOLING_READING_INPUTS[channel].label,
);

interface CircuitSheetProps {
  setup: CoolingSetup;
  initialCircuit: CoolingCircuit;
  onClose: () => void;
}

export function CircuitSheet({ setup, initialCircuit, onClose }: CircuitSheetProps): ReactElement {
  const [circuit, setCircuit] = useState(initialCircuit);
  const [isNew] = useState(!setup.circuits.some(({ id }) => id === initialCircuit.id));
  // A new circuit is often one stave, whose flux the area of a whole quadrant would hide.
  const [isWholePlace, setIsWholePlace] = useState(!isNew && initialCircuit.inputs.areaM2 === null);
  const [isAppliedToZone, setIsAppliedToZone] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const patchCircuit = (patch: Partial<CoolingCircuit>): void =>
    setCircuit((current) => ({ ...current, ...patch }));
  const others = setup.circuits.filter(({ id }) => id !== circuit.id);
  const zoneCircuits = others.filter(({ zone }) => zone === circuit.zone);
  const [resolved] = resolveCircuits({ ...setup, circuits: [...others, circuit] }).filter(
    (entry) => entry.circuit === circuit,
  );
  const isTuyere = circuit.zone === 'tuyeres';
  const coolers = listZoneCoolers(circuit.zone);
  const nameError = findNameError(circuit, others);
  const isAreaMissing = !isTuyere && (isWholePlace ? resolved.model.areaM2 : circuit.inputs.areaM2) === null;
  const error = nameError ?? (isAreaMissing ? 'Enter the cooled area.' : findCircuitConflict(resolved));

  function setInput(key: keyof CoolingCircuit['inputs'], value: number | null): void {
    setCircuit((current) => ({ ...current, inputs: { ...current.inputs, [key]: value } }));
  }

  function renderField(key: keyof CoolingCircuit['inputs']): ReactElement {
    return (
      <NumberField
        key={key}
        definition={CIRCUIT_INPUTS[key]}
        value={circuit.inputs[key]}
        defaultValue={key === 'areaM2' ? null : resolved.defaults[key]}
        onChange={(value) => setInput(key, value)}
      />
    );
  }

  function changeZone(zone: CoolingZone): void {
    const zoneCoolers = listZoneCoolers(zone);
    patchCircuit({ zone, cooler: zoneCoolers.includes(circuit.cooler) ? circuit.cooler : zoneCoolers[0] });
  }

  function changeExtent(isWhole: boolean): void {
    setIsWholePlace(isWhole);
    setInput('areaM2', null);
  }

  function saveCircuit(): void {
    setIsSubmitted(true);
    if (error) return;
    const copies = isAppliedToZone ? zoneCircuits.map((target) => copyCircuitDesign(circuit, target)) : [];
    writeEntry((connection) =>
      saveRecords(connection, COOLING_CIRCUITS_TABLE, [{ ...circuit, name: circuit.name.trim() }, ...copies]),
    );
  }

  return (
    <EntrySheet
      title={isNew ? 'New circuit' : 'Edit circuit'}
      hasUnsavedInput={circuit !== initialCircuit}
      writeError={isSubmitted && error ? error : writeError}
      onClose={onClose}
      onSave={saveCircuit}
      onDelete={
        isNew
          ? undefined
          : () => writeEntry((connection) => deleteRecord(connection, COOLING_CIRCUITS_TABLE, circuit.id))
      }
    >
      <TextField
        label="Name"
        value={circuit.name}
        onChangeText={(name) => patchCircuit({ name })}
        errorMessage={isSubmitted ? nameError : null}
      />
      <ChoiceField
        label="Zone"
        choices={COOLING_ZONES.map((value) => ({ value, label: COOLING_ZONE_LABELS[value] }))}
        value={circuit.zone}
        onChange={changeZone}
      />
      <ChoiceField
        label="Quadrant"
        choices={QUADRANT_CHOICES}
        value={circuit.quadrant}
        onChange={(quadrant) => patchCircuit({ quadrant })}
      />
      {coolers.length > 1 && (
        <ChoiceField
          label="Cooler"
          choices={coolers.map((value) => ({ value, label: COOLER_LABELS[value] }))}
          value={circuit.cooler}
          onChange={(cooler) => patchCircuit({ cooler })}
        />
      )}
      <ListCard>
        {!isTuyere && (
          <SwitchRow
            title="Area from the profile"
            subtitle={describeDefaultArea(resolved)}
            isChecked={isWholePlace}
            onChange={changeExtent}
          />
        )}
        <SwitchRow
          title="Open circuit"
          subtitle="Untreated water"
          isChecked={circuit.isOpenCircuit}
          onChange={(isOpenCircuit) => patchCircuit({ isOpenCircuit })}
        />
        {resolved.defaults.bodyAmberC !== null && (
          <SwitchRow
            title="Body temperature"
            subtitle="Rounds ask for it"
            isChecked={circuit.hasBodySensor}
            onChange={(hasBodySensor) => patchCircuit({ hasBodySensor })}
          />
        )}
        <SwitchRow
          title="Isolated"
          subtitle="Shut off on purpose: not read, and not checked"
          isChecked={circuit.isIsolated}
          onChange={(isIsolated) => patchCircuit({ isIsolated })}
        />
      </ListCard>
      <FieldGrid>
        {isTuyere ? renderField('tuyereCount') : !isWholePlace && renderField('areaM2')}
        {renderField('thermometerErrorC')}
        {renderField('pipeCount')}
        {renderField('boreMm')}
      </FieldGrid>
      <Section title="Your plant’s limits">
        <FieldGrid>
          {!isTuyere && [renderField('fluxAmberKwPerM2'), renderField('fluxRedKwPerM2')]}
          {circuit.hasBodySensor && [renderField('bodyAmberC'), renderField('bodyRedC')]}
          {renderField('riseAmberC')}
          {renderField('riseRedC')}
          {renderField('outletAmberC')}
          {renderField('minVelocityMPerS')}
        </FieldGrid>
      </Section>
      <TagFields labels={TAG_LABELS} tags={circuit.tags} onChange={(tags) => patchCircuit({ tags })} />
      {zoneCircuits.length > 0 && (
        <ListCard>
          <CheckboxRow
            title="Apply to the whole zone"
            subtitle={`Cooler, pipes and limits, for ${formatCount(zoneCircuits.length, 'more circuit')}`}
            isChecked={isAppliedToZone}
            onChange={setIsAppliedToZone}
          />
        </ListCard>
      )}
    </EntrySheet>
  );
}

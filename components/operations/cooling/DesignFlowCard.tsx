import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Section } from '@/components/ui/Section';
import { describeDesignFlow, listDesignFigures } from '@/lib/features/operations/cooling/coolingFigures';
import { CIRCUIT_INPUTS } from '@/lib/features/operations/cooling/coolingInputs';
import type { CircuitEvaluation } from '@/lib/features/operations/cooling/evaluateCooling';
import {
  calculateDesignFlow,
  resolveCircuits,
  type CoolingSetup,
} from '@/lib/features/operations/cooling/resolveCircuits';
import { findRecord, saveRecord } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import { COOLING_CIRCUITS_TABLE, type CoolingCircuit } from '@/lib/storage/tables/operations/coolingSetup';

function selectCircuit(id: string): RecordSource<CoolingCircuit> {
  return {
    key: [COOLING_CIRCUITS_TABLE.name, id],
    findValue: (connection) => findRecord(connection, COOLING_CIRCUITS_TABLE, id),
    saveValue: (connection, circuit) => saveRecord(connection, COOLING_CIRCUITS_TABLE, circuit),
  };
}

/** The flow that the circuit's design load needs, beside the flow that it had at its last reading. */
export function DesignFlowCard({
  evaluation,
  setup,
}: {
  evaluation: CircuitEvaluation;
  setup: CoolingSetup;
}): ReactElement {
  const source = selectCircuit(evaluation.circuit.id);
  const circuit = useRecord(source).data ?? evaluation.circuit;
  const updateCircuit = useRecordUpdate(source);
  const circuits = setup.circuits.map((other) => (other.id === circuit.id ? circuit : other));
  const [resolved] = resolveCircuits({ ...setup, circuits }).filter((entry) => entry.circuit === circuit);
  const design = calculateDesignFlow(resolved);
  const flowM3h = evaluation.condition.latest?.reading.flowM3h ?? null;
  return (
    <Section title="Flow for the design load">
      <Card>
        <ResultGate>
          <FigureRow figures={listDesignFigures(design, flowM3h)} />
          <AppText variant="caption" color="textSecondary">
            {describeDesignFlow(design)}
          </AppText>
        </ResultGate>
        <FieldGrid>
          {(
            [circuit.zone === 'tuyeres' ? 'designTuyereKw' : 'designFluxKwPerM2', 'allowedRiseC'] as const
          ).map((key) => (
            <NumberField
              key={key}
              definition={CIRCUIT_INPUTS[key]}
              value={circuit.inputs[key]}
              defaultValue={resolved.defaults[key]}
              onChange={(value) =>
                updateCircuit((current) => ({ ...current, inputs: { ...current.inputs, [key]: value } }))
              }
            />
          ))}
        </FieldGrid>
      </Card>
    </Section>
  );
}

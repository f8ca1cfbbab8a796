import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TrendRow } from '@/components/charts/TrendRow';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import type { CoolingZone } from '@/lib/engine/operations/cooling/coolingZones';
import { describeIntensity, describeUncertainty } from '@/lib/features/operations/cooling/coolingFigures';
import { COOLING_ZONE_LABELS, getCoolingRoutes } from '@/lib/features/operations/cooling/coolingLabels';
import { buildCircuitTrend } from '@/lib/features/operations/cooling/coolingTrends';
import type { CircuitEvaluation } from '@/lib/features/operations/cooling/evaluateCooling';
import { compareUrgency, isAlarm } from '@/lib/features/operations/cooling/roundStatus';

function CircuitRow({ evaluation }: { evaluation: CircuitEvaluation }): ReactElement {
  const {
    circuit,
    statusLabel: { tone, label },
    readings,
    loadKw,
  } = evaluation;
  return (
    <TrendRow
      title={circuit.name}
      subtitle={[label, loadKw !== null && describeUncertainty(evaluation)].filter(Boolean).join(' · ')}
      trend={buildCircuitTrend('intensity', evaluation, readings)}
      figure={describeIntensity(evaluation)}
      status={tone === 'amber' || tone === 'red' ? tone : undefined}
      onPress={() => router.push(`${getCoolingRoutes(circuit.furnaceId).circuit}?key=${circuit.key}`)}
    />
  );
}

/** The circuits of one zone at a time, at first that of the worst circuit. */
export function CircuitList({ circuits }: { circuits: readonly CircuitEvaluation[] }): ReactElement {
  const [chosenZone, setChosenZone] = useState<CoolingZone | null>(null);
  const zones = [...new Set(circuits.map(({ circuit }) => circuit.zone))];
  const [worst] = circuits
    .filter(({ statusLabel }) => isAlarm(statusLabel))
    .sort((first, second) => compareUrgency(first.statusLabel, second.statusLabel));
  const zone =
    [chosenZone, worst?.circuit.zone, 'bosh' as const].find(
      (candidate) => candidate && zones.includes(candidate),
    ) ?? zones[0];
  return (
    <Section title="Circuits">
      <ChoiceChips
        label="Zone"
        choices={zones.map((value) => ({ value, label: COOLING_ZONE_LABELS[value] }))}
        value={zone}
        onChange={setChosenZone}
      />
      <ListCard>
        {circuits
          .filter(({ circuit }) => circuit.zone === zone)
          .map((evaluation) => (
            <CircuitRow key={evaluation.circuit.id} evaluation={evaluation} />
          ))}
      </ListCard>
    </Section>
  );
}

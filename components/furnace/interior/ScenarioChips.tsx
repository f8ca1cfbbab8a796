import type { ReactElement } from 'react';
import { ChoiceChips, type Choice } from '@/components/ui/Choices';
import { SCENARIOS } from '@/lib/features/furnace/interior/scenarios';
import { SCENARIO_IDS, type ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';

const CHOICES: Choice<ScenarioId | null>[] = [
  { value: null, label: 'Normal' },
  ...SCENARIO_IDS.map((value) => ({ value, label: SCENARIOS[value].title })),
];

interface ScenarioChipsProps {
  scenarioId: ScenarioId | null;

  onChange: (scenarioId: ScenarioId | null) => void;
}

export function ScenarioChips({ scenarioId, onChange }: ScenarioChipsProps): ReactElement {
  return (
    <ChoiceChips
      label="State of the furnace"

      choices={CHOICES}
      value={scenarioId}
      onChange={onChange}
    />
  );
}

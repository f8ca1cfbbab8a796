import { useDeferredValue, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { OverrideField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { ComparedResult } from '@/components/furnace/setup/ComparedResult';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Section } from '@/components/ui/Section';
import { SLAG_OXIDES } from '@/lib/engine/furnace/burden/slagOxides';
import { listDetailFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { SLAG_OVERRIDE_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { addCurrentValues } from '@/lib/features/furnace/setup/currentValues';
import type { Burden } from '@/lib/storage/tables/furnace/burdens';
import type { BurdenEditor } from './useBurdenEditor';
import { useCurrentBurden } from './useCurrentBurden';

interface SlagFieldsProps extends Pick<BurdenEditor, 'patchSection'> {
  overrides: Burden['overrides'];
  calculatedPct: BurdenEvaluation['result']['slagPct'] | undefined;
}

function SlagFields({ overrides, calculatedPct, patchSection }: SlagFieldsProps): ReactElement {
  return (
    <FieldGrid>
      {SLAG_OXIDES.map((oxide) => (
        <OverrideField
          key={oxide}
          definition={SLAG_OVERRIDE_INPUTS[oxide]}
          value={overrides[oxide]}
          defaultValue={calculatedPct?.[oxide] ?? null}
          onChange={(value) => patchSection('overrides', { [oxide]: value })}
        />
      ))}
    </FieldGrid>
  );
}

/** The slag analysis, which the user can override outside a trial, and the remaining results. */
export function SlagSection({
  editor,
  evaluation,
}: {
  editor: BurdenEditor;
  evaluation: BurdenEvaluation | null;
}): ReactElement {
  // The calculated analysis is a detail, so it renders after the headline results.
  const calculatedSlagPct = useDeferredValue(evaluation?.result.slagPct);
  const isTrial = useTrial().current !== null;
  const current = useCurrentBurden()?.evaluation;
  return (
    <Section title="Slag and rates">
      {!isTrial && (
        <SlagFields
          overrides={editor.furnaceBurden.burden.overrides}
          calculatedPct={calculatedSlagPct}
          patchSection={editor.patchSection}
        />
      )}
      {evaluation && (
        <ResultGate isSecondary>
          <Card>
            {(['mgoToAl2o3', 'liquidus', 'viscosity'] as const).map((key) => {
              const check = evaluation.checks[key];
              return check && <ComparedResult key={key} check={check} current={current?.checks[key]} />;
            })}
            <FigureRow
              figures={addCurrentValues(listDetailFigures(evaluation), current && listDetailFigures(current))}
              size="title"
            />
          </Card>
        </ResultGate>
      )}
    </Section>
  );
}

import { useDeferredValue, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { OverrideField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { RangeResult } from '@/components/ui/RangeResult';
import { Section } from '@/components/ui/Section';
import { SLAG_OXIDES } from '@/lib/engine/furnace/burden/slagOxides';
import { listDetailFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { SLAG_OVERRIDE_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import type { Burden } from '@/lib/storage/tables/furnace/burdens';
import type { BurdenEditor } from './useBurdenEditor';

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

/** The slag analysis, which the user can override, and the remaining results. */
export function SlagSection({
  editor,
  evaluation,
}: {
  editor: BurdenEditor;
  evaluation: BurdenEvaluation | null;
}): ReactElement {
  // The calculated analysis is a detail, so it renders after the headline results.
  const calculatedSlagPct = useDeferredValue(evaluation?.result.slagPct);
  return (
    <Section title="Slag and rates">
      <SlagFields
        overrides={editor.furnaceBurden.burden.overrides}
        calculatedPct={calculatedSlagPct}
        patchSection={editor.patchSection}
      />
      {evaluation && (
        <ResultGate isSecondary>
          <Card>
            {evaluation.checks.mgoToAl2o3 && <RangeResult check={evaluation.checks.mgoToAl2o3} />}
            {evaluation.checks.liquidus && <RangeResult check={evaluation.checks.liquidus} />}
            {evaluation.checks.viscosity && <RangeResult check={evaluation.checks.viscosity} />}
            <FigureRow figures={listDetailFigures(evaluation)} size="title" />
          </Card>
        </ResultGate>
      )}
    </Section>
  );
}

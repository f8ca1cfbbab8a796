import { useDeferredValue, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { OverrideField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { RangeResult } from '@/components/ui/RangeResult';
import { Section } from '@/components/ui/Section';
import { SLAG_OXIDES } from '@/lib/engine/slag/slagOxides';
import { listDetailFigures } from '@/lib/features/burden/burdenFigures';
import { SLAG_OVERRIDE_INPUTS } from '@/lib/features/burden/burdenInputs';
import type { BurdenEvaluation } from '@/lib/features/burden/evaluateBurden';
import type { BurdenEditor } from './useBurdenEditor';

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
      <FieldGrid>
        {SLAG_OXIDES.map((oxide) => (
          <OverrideField
            key={oxide}
            definition={SLAG_OVERRIDE_INPUTS[oxide]}
            value={editor.furnaceBurden.burden.overrides[oxide]}
            defaultValue={calculatedSlagPct?.[oxide] ?? null}
            onChange={(value) => editor.patchSection('overrides', { [oxide]: value })}
          />
        ))}
      </FieldGrid>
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

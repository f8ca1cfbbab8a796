import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { FillingView } from '@/components/planners/common/FillingView';
import { PlanOverrideField } from '@/components/planners/common/PlanOverrideField';
import { Notice } from '@/components/ui/Notice';
import type { BlowInStepProps } from './useBlowInWizard';

export function FillingStep({ wizard }: BlowInStepProps): ReactElement {
  const { fields, result } = wizard;
  const { purpose } = wizard.plan;
  return (
    <FillingView wizard={wizard} filling={result?.filling} purpose={purpose}>
      {purpose !== 'new' && (
        <Notice
          tone="neutral"
          text="This burden went in before the stop. Change any layer to match what was really charged."
        />
      )}
      <FieldGrid>
        {purpose !== 'longStop' && <NumberField {...fields.blankVolumePct} />}
        {purpose !== 'longStop' && <NumberField {...fields.fluxedBlankVolumePct} />}
        {purpose === 'new' && <NumberField {...fields.woodVolumePct} />}
        {purpose === 'banked' && (
          <PlanOverrideField
            wizard={wizard}
            quantity="bankingCokeRatio"
            result={result?.filling.bankingCokeRatio}
          />
        )}
        {purpose === 'longStop' && <NumberField {...fields.coalReplacementRatio} />}
        <NumberField {...fields.cokePerChargeT} />
      </FieldGrid>
    </FillingView>
  );
}

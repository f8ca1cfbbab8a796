import type { PropsWithChildren, ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { Notice } from '@/components/ui/Notice';
import { buildGasFlowDrawing } from '@/lib/features/furnace/permeability/buildGasFlowDrawing';
import type { PermeabilityEvaluation } from '@/lib/features/furnace/permeability/evaluatePermeability';
import { listPermeabilityAdvice } from '@/lib/features/furnace/permeability/permeabilityAdvice';
import { buildZoneTable } from '@/lib/features/furnace/permeability/permeabilityTables';

/** The advice, then `children`, then the layers with their resistance and gas share. */
export function PermeabilityDetails({
  evaluation,
  children,
}: PropsWithChildren<{ evaluation: PermeabilityEvaluation }>): ReactElement {
  return (
    <>
      {listPermeabilityAdvice(evaluation).map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
      {children}
      <Card>
        <AppText variant="button" role="heading">
          Layers and gas flow
        </AppText>
        <Chart buildDrawing={(width) => buildGasFlowDrawing(evaluation, width)} />
      </Card>
      <DataTable {...buildZoneTable(evaluation.permeability)} />
    </>
  );
}

import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultGate } from '@/components/forms/ResultGate';
import { Card, Divider } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { RangeResult } from '@/components/ui/RangeResult';
import { ResultPane } from '@/components/ui/ResultPane';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Filling, FillingCase } from '@/lib/engine/planners/common/calculateFilling';
import type { FillingLayer, LayerId } from '@/lib/engine/planners/common/fillingLayers';
import { buildFillingDrawing } from '@/lib/features/planners/common/buildFillingDrawing';
import {
  describeLayerContent,
  LAYER_LABELS,
  listFillingFigures,
  listVolumeFigures,
} from '@/lib/features/planners/common/describeFilling';
import {
  checkFilling,
  checkLayerSlag,
  describeSlag,
  describeSlagStatus,
} from '@/lib/features/planners/common/planChecks';
import { ChargeSheet } from './ChargeSheet';
import { LayerSheet } from './LayerSheet';
import { PlanScheduleSection } from './PlanScheduleSection';
import { StepLayout } from './StepLayout';
import { StepResults } from './StepResults';
import type { WizardProps } from './wizard';

interface LayerRowProps extends WizardProps {
  layer: FillingLayer;
  onSelect: (layerId: LayerId) => void;
}

function LayerRow({ wizard, layer, onSelect }: LayerRowProps): ReactElement {
  const checks = checkLayerSlag(layer, wizard.evaluation.values);
  const isOverridden = wizard.plan.overrides.some(({ target }) => target === layer.id);
  const content = describeLayerContent(layer);
  return (
    <ListRow
      title={isOverridden ? `${LAYER_LABELS[layer.id]} (entered)` : LAYER_LABELS[layer.id]}
      subtitle={checks ? `${content}\n${describeSlag(checks)}` : content}
      trailing={checks && <StatusChip {...describeSlagStatus(layer.recipe, checks)} />}
      onPress={layer.id === 'wood' ? undefined : () => onSelect(layer.id)}
    />
  );
}

interface FillingViewProps extends WizardProps {
  /** The filling, or undefined while the plan has no result. */
  filling: Filling | undefined;
  purpose: FillingCase['purpose'];
  /** Content after the charge sheet. */
  lastSection?: ReactElement;
}

/** A filling on its scale section, followed by the fields in `children`, its layers and its charge sheet. */
export function FillingView({
  wizard,
  filling,
  purpose,
  lastSection,
  children,
}: PropsWithChildren<FillingViewProps>): ReactElement {
  const { basis } = wizard;
  const [selectedLayerId, setSelectedLayerId] = useState<LayerId | null>(null);
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard}>
          <Divider />
          {filling && <Chart buildDrawing={(width) => buildFillingDrawing(filling, basis.profile, width)} />}
        </StepResults>
      </ResultPane>
      {children}
      {filling && (
        <ResultPane>
          <Section title="Whole filling">
            <ResultGate isSecondary>
              <Card>
                <FigureRow figures={listFillingFigures(filling)} columnCount={4} size="title" />
                <FigureRow figures={listVolumeFigures(filling, basis.profile)} size="title" />
                {Object.values(checkFilling(filling, purpose) ?? {}).map((check) => (
                  <RangeResult key={check.label} check={check} />
                ))}
              </Card>
            </ResultGate>
          </Section>
        </ResultPane>
      )}
      {filling && (
        <>
          <PlanScheduleSection title="Layers" caption="Top first · tap to change">
            {[...filling.layers].reverse().map((layer) => (
              <LayerRow key={layer.id} wizard={wizard} layer={layer} onSelect={setSelectedLayerId} />
            ))}
          </PlanScheduleSection>
          <Deferred>
            <ChargeSheet filling={filling} basis={basis} />
          </Deferred>
        </>
      )}
      {lastSection}
      {selectedLayerId && (
        <LayerSheet
          wizard={wizard}
          layerId={selectedLayerId}
          filling={filling}
          onClose={() => setSelectedLayerId(null)}
        />
      )}
    </StepLayout>
  );
}

import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { ResultGate } from '@/components/forms/ResultGate';
import type { Filling } from '@/lib/engine/planners/common/calculateFilling';
import { STACK_LAYER_IDS, type LayerId } from '@/lib/engine/planners/common/fillingLayers';
import { LAYER_LABELS } from '@/lib/features/planners/common/describeFilling';
import { checkLayerSlag } from '@/lib/features/planners/common/planChecks';
import { OverrideSheet } from './OverrideSheet';
import { PlanOverrideField } from './PlanOverrideField';
import { SlagCheckBars } from './SlagCheckBars';
import type { WizardProps } from './wizard';

interface LayerSheetProps extends WizardProps {
  layerId: LayerId;
  filling: Filling | undefined;
  onClose: () => void;
}

/** The coke, ore and flux of one layer, with its slag checks. */
export function LayerSheet({ wizard, layerId, filling, onClose }: LayerSheetProps): ReactElement {
  const layer = filling?.layers.find(({ id }) => id === layerId);
  const stackLayerId = STACK_LAYER_IDS.find((id) => id === layerId);
  const fluxes = stackLayerId || layerId === 'fluxedBlank' ? wizard.basis.availableFluxes : [];
  const checks = layer && checkLayerSlag(layer, wizard.evaluation.values);
  return (
    <OverrideSheet wizard={wizard} title={LAYER_LABELS[layerId]} onClose={onClose}>
      <FieldGrid>
        <PlanOverrideField wizard={wizard} quantity="layerCokeT" target={layerId} result={layer?.coke} />
        {stackLayerId && (
          <PlanOverrideField
            wizard={wizard}
            quantity="layerOreRatio"
            target={layerId}
            result={filling?.oreRatios[stackLayerId]}
          />
        )}
        {fluxes.map(({ id, name }) => (
          <PlanOverrideField
            key={id}
            wizard={wizard}
            quantity="fluxKgPerT"
            target={layerId}
            materialId={id}
            label={name}
            result={layer?.recipe.fluxKgPerT[id]}
          />
        ))}
      </FieldGrid>
      {checks && (
        <ResultGate>
          <SlagCheckBars checks={checks} />
        </ResultGate>
      )}
    </OverrideSheet>
  );
}

import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/ToastProvider';
import type { ChargingRing } from '@/lib/engine/furnace/charging/ringLandings';
import type { UpdateMatrix } from '@/lib/features/furnace/charging/editMatrix';
import { replaceRings } from '@/lib/features/furnace/charging/editSequence';
import type { PermeabilityEvaluation } from '@/lib/features/furnace/permeability/evaluatePermeability';
import { getMatrixProblem } from '@/lib/features/furnace/permeability/permeabilityAdvice';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';
import { SuggestionSheet, type SuggestionRequest } from './SuggestionSheet';

interface SuggestMatrixButtonProps {
  evaluation: PermeabilityEvaluation;
  settings: MatrixSettings;
  onChange: UpdateMatrix;
}

/** Renders nothing for a bell top, which has no matrix. */
export function SuggestMatrixButton({
  evaluation,
  settings,
  onChange,
}: SuggestMatrixButtonProps): ReactElement | null {
  const showToast = useToast();
  const [request, setRequest] = useState<SuggestionRequest | null>(null);
  const problem = getMatrixProblem(evaluation);
  if (!problem) return null;
  const isOnTarget = evaluation.status === 'green';

  const applyRings = (rings: readonly ChargingRing[]): void => {
    const restoreRings = (): void => onChange((current) => ({ ...current, batches: settings.batches }));
    setRequest(null);
    onChange((current) => replaceRings(current, rings));
    showToast({ text: 'Charging matrix updated', action: { label: 'Undo', onPress: restoreRings } });
  };

  return (
    <>
      <Button
        label="Suggest a matrix"
        icon={WandSparkles}
        variant={isOnTarget ? 'secondary' : 'primary'}
        onPress={() =>
          isOnTarget
            ? showToast({ text: 'Your matrix already meets all three targets' })
            : setRequest({ problem, evaluation })
        }
      />
      {request && <SuggestionSheet {...request} onApply={applyRings} onClose={() => setRequest(null)} />}
    </>
  );
}

import { lazy, type ReactElement } from 'react';
import { SceneViewport, type SceneViewportProps } from '@/components/viewport/SceneViewport';
import type { InteriorEvaluation } from '@/lib/features/furnace/interior/evaluateInterior';
import {
  getInteriorPose,
  listScenarioLabels,
  listZoneLabels,
} from '@/lib/features/furnace/interior/interiorCamera';
import { SCENARIOS } from '@/lib/features/furnace/interior/scenarios';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';

const InteriorScene = lazy(() => import('./InteriorScene'));

export const LABEL_COLUMN_SHIFT = 0.15;

interface InteriorViewProps extends Partial<SceneViewportProps> {
  interior: InteriorEvaluation;
  /** The abnormal scenario, or null for normal operation. */
  scenarioId: ScenarioId | null;
  height: number;
}

function getViewProps(
  interior: InteriorEvaluation,
  scenarioId: ScenarioId | null,
): Omit<SceneViewportProps, 'height'> {
  if (scenarioId) {
    const { title, focus } = SCENARIOS[scenarioId];
    return {
      description: `Cutaway of the furnace: ${title}`,
      pose: getInteriorPose(interior.model, focus),
      labels: listScenarioLabels(interior.model, scenarioId),
    };
  }
  return {
    description: 'Cutaway of the furnace in normal operation, from the stockline to the hearth',
    pose: { ...getInteriorPose(interior.model, 'furnace'), leftShift: LABEL_COLUMN_SHIFT },
    labels: listZoneLabels(interior),
    labelLayout: 'column',
  };
}

/** The furnace in cutaway, with the labels and camera of normal operation or of one scenario. */
export function InteriorView({ interior, scenarioId, ...viewportProps }: InteriorViewProps): ReactElement {
  return (
    <SceneViewport
      isAnimated
      poseKey={scenarioId ?? 'normal'}
      {...getViewProps(interior, scenarioId)}
      {...viewportProps}
    >
      <InteriorScene model={interior.model} scenarioId={scenarioId} />
    </SceneViewport>
  );
}

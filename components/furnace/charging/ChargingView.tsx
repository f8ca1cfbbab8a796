import { lazy, useState, type ReactElement } from 'react';
import { useDebouncedValue } from '@/components/ui/useDebouncedValue';
import { SceneViewport, type SceneViewportProps } from '@/components/viewport/SceneViewport';
import { getChargingPose, listRingLabels } from '@/lib/features/furnace/charging/chargingCamera';
import { describeLanding } from '@/lib/features/furnace/charging/describeCharging';
import {
  CHARGING_FAILURE_MESSAGES,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { getChargeProgress, listActiveLandings } from '@/lib/scenes/furnace/charging/chargingSequence';

const ChargingScene = lazy(() => import('./ChargingScene'));

/** The geometry takes several frames to build, so it waits for a pause in typing. */
const REBUILD_DELAY_MS = 400;

interface ChargingViewProps extends Partial<SceneViewportProps> {
  charging: ChargingEvaluation;
  /** The batch with which the animation starts. A change restarts it. */
  startBatchIndex?: number;
}

/** The furnace top in cutaway, with the ring being charged as its caption. */
export function ChargingView({
  charging: latestCharging,
  startBatchIndex = 1,
  ...viewportProps
}: ChargingViewProps): ReactElement {
  const charging = useDebouncedValue(latestCharging, REBUILD_DELAY_MS);
  const [playedRingIndex, setPlayedRingIndex] = useState<number | null>(null);
  const { distribution } = charging;
  const landings = listActiveLandings(charging.landings);
  const ringIndex = playedRingIndex ?? getChargeProgress(landings, startBatchIndex, 0).ringIndex;
  const landing = landings.at(ringIndex);
  return (
    <SceneViewport
      description="Cutaway of the furnace top, with the falling stream and the coke and ore layers"
      height={290}
      pose={getChargingPose(charging)}
      isAnimated={distribution.isOk}
      caption={
        distribution.isOk
          ? landing && describeLanding(charging.top, landing)
          : CHARGING_FAILURE_MESSAGES[distribution.error].title
      }
      labels={landing && listRingLabels(charging, ringIndex)}
      selectedLabelId={landing && String(landing.ringNumber)}
      {...viewportProps}
    >
      <ChargingScene
        charging={charging}
        startBatchIndex={startBatchIndex}
        onRingChange={setPlayedRingIndex}
      />
    </SceneViewport>
  );
}

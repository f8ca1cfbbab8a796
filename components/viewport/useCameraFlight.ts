import { useEffect, useEffectEvent, useState } from 'react';
import {
  applyAdjustment,
  combineAdjustments,
  interpolatePose,
  NO_ADJUSTMENT,
  type CameraAdjustment,
  type CameraChange,
  type CameraPose,
} from '@/lib/scenes/cameraPose';

const STEP_INTERVAL_MS = 16;

export interface SceneCamera {
  /** The pose on screen, including the user's adjustment and any flight in progress. */
  pose: CameraPose;
  isFlying: boolean;
  adjustment: CameraAdjustment;
  adjustCamera: (change: CameraChange) => void;
  resetCamera: () => void;
}

interface Flight {
  poseKey: string | undefined;
  startPose: CameraPose;
  progress: number;
}

/**
 * Returns the camera for `targetPose`. When `poseKey` changes, it discards the user's adjustment and
 * moves to the new pose in `durationMs`. Any other change of `targetPose` applies at once.
 * With `initialPose`, the camera also flies from there when it mounts.
 */
export function useCameraFlight(
  targetPose: CameraPose,
  poseKey: string | undefined,
  durationMs: number,
  initialPose?: CameraPose,
): SceneCamera {
  const [adjustment, setAdjustment] = useState(NO_ADJUSTMENT);
  const [endPose, setEndPose] = useState(targetPose);
  const [flight, setFlight] = useState<Flight>({
    poseKey,
    startPose: initialPose ?? targetPose,
    progress: initialPose && durationMs > 0 ? 0 : 1,
  });

  const easedProgress = (1 - Math.cos(Math.PI * flight.progress)) / 2;
  const pose = applyAdjustment(interpolatePose(flight.startPose, endPose, easedProgress), adjustment);
  if (targetPose !== endPose) setEndPose(targetPose);
  if (poseKey !== flight.poseKey) {
    setFlight({ poseKey, startPose: pose, progress: durationMs > 0 ? 0 : 1 });
    setAdjustment(NO_ADJUSTMENT);
  }

  const advanceFlight = useEffectEvent((elapsedMs: number) =>
    setFlight({ ...flight, progress: elapsedMs < durationMs ? elapsedMs / durationMs : 1 }),
  );
  const isFlying = flight.progress < 1;
  useEffect(() => {
    if (!isFlying) return;
    const startTime = performance.now();
    const intervalId = setInterval(() => advanceFlight(performance.now() - startTime), STEP_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isFlying, poseKey]);

  return {
    pose,
    isFlying,
    adjustment,
    adjustCamera: (change) => setAdjustment((current) => combineAdjustments(targetPose, current, change)),
    resetCamera: () => setAdjustment(NO_ADJUSTMENT),
  };
}

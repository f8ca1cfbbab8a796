import { useFrame, useThree } from '@react-three/fiber';
import { createContext, useContext, useEffect, useRef } from 'react';

/** Limits the time step after a pause or a slow frame. */
const MAX_STEP_S = 0.25;

export const IsPlayingContext = createContext(false);

/** Calls `updateScene` before each frame with the seconds played since mount. The time stops while paused. */
export function useSceneFrame(updateScene: (timeS: number) => void): void {
  const isPlaying = useContext(IsPlayingContext);
  const invalidate = useThree((state) => state.invalidate);
  const timeS = useRef(0);
  useEffect(() => invalidate(), [updateScene, invalidate]);
  useFrame((_state, deltaS) => {
    if (isPlaying) timeS.current += Math.min(deltaS, MAX_STEP_S);
    updateScene(timeS.current);
  });
}

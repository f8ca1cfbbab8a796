import { Canvas, useFrame, useThree } from '@react-three/fiber';
import { Suspense, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { PerspectiveCamera } from 'three';
import type { CameraPose } from '@/lib/scenes/cameraPose';
import { placeCamera } from '@/lib/scenes/placeCamera';
import { IsPlayingContext } from './useSceneFrame';

/** Scenes render on the JavaScript thread, so they animate at 30 frames a second to leave it time for input. */
const FRAME_INTERVAL_MS = 33;

interface SceneCanvasProps {
  pose: CameraPose;
  isPlaying: boolean;
}

/** Places the camera, and requests a frame for each camera change and animation step. */
function FrameScheduler({ pose, isPlaying }: SceneCanvasProps): null {
  const invalidate = useThree((state) => state.invalidate);
  useFrame(({ camera, size }) => placeCamera(camera as PerspectiveCamera, pose, size));
  useEffect(() => invalidate(), [pose, invalidate]);
  useEffect(() => {
    if (!isPlaying) return;
    const intervalId = setInterval(() => invalidate(), FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isPlaying, invalidate]);
  return null;
}

/** The GL surface with a sky light, a warm key light, a cool rim light and a fill light for the far side. */
export default function SceneCanvas({
  pose,
  isPlaying,
  children,
}: PropsWithChildren<SceneCanvasProps>): ReactElement {
  return (
    <Canvas flat frameloop="demand">
      <FrameScheduler pose={pose} isPlaying={isPlaying} />
      <hemisphereLight args={['#E4ECFA', '#3A332E', 1.5]} />
      <directionalLight args={['#FFF1DE', 2.3]} position={[-5, 7, 6]} />
      <directionalLight args={['#B2CDFA', 1.6]} position={[8, 3, -3]} />
      <directionalLight args={['#FFE2C2', 1.3]} position={[-4, 1.5, -8]} />
      <IsPlayingContext value={isPlaying}>
        <Suspense>{children}</Suspense>
      </IsPlayingContext>
    </Canvas>
  );
}

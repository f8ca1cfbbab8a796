import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Matrix4, type BufferGeometry, type InstancedMesh } from 'three';
import { getNoise } from '@/lib/scenes/getNoise';
import type { ParticleMotion, ParticleSeeds } from '@/lib/scenes/particleMotion';
import { useSceneFrame } from './useSceneFrame';

interface ParticlesProps {
  motion: ParticleMotion;
  /** One particle, of radius 1. */
  geometry: BufferGeometry;
  renderOrder?: number;
  /** Streams with different values have different particles. */
  firstSeedIndex?: number;
}

/** Draws a stream of particles in one draw call. `children` is their material. */
export function Particles({
  motion,
  geometry,
  renderOrder = 0,
  firstSeedIndex = 0,
  children,
}: PropsWithChildren<ParticlesProps>): ReactElement {
  const meshRef = useRef<InstancedMesh>(null);
  const { count, lifetimeS, getParticle } = motion;
  const allSeeds = Array.from({ length: count }, (_, index): ParticleSeeds => [
    getNoise(firstSeedIndex + index, 0),
    getNoise(firstSeedIndex + index, 1),
    getNoise(firstSeedIndex + index, 2),
  ]);

  useSceneFrame((timeS) => {
    const mesh = meshRef.current;
    if (!mesh) return;
    const matrix = new Matrix4();
    allSeeds.forEach((seeds, index) => {
      const {
        x,
        y,
        z = 0,
        size,
        stretch = 1,
      } = getParticle((timeS / lifetimeS + index / count) % 1, seeds, timeS);
      mesh.setMatrixAt(index, matrix.makeScale(size, size * stretch, size).setPosition(x, y, z));
    });
    mesh.instanceMatrix.needsUpdate = true;
  });

  return (
    <instancedMesh
      key={count}
      ref={meshRef}
      args={[geometry, undefined, count]}
      frustumCulled={false}
      renderOrder={renderOrder}
    >
      {children}
    </instancedMesh>
  );
}

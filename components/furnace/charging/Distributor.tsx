import { useMemo, useRef, type ReactElement } from 'react';
import { IcosahedronGeometry, type Group } from 'three';
import { Particles } from '@/components/viewport/Particles';
import { SolidMesh } from '@/components/viewport/SolidMesh';
import { useDisposal } from '@/components/viewport/useDisposal';
import { useSceneFrame } from '@/components/viewport/useSceneFrame';
import { convertToRadians } from '@/lib/core/geometry';
import type { BatchMaterial } from '@/lib/engine/furnace/charging/chargeMixes';
import type { RingLanding } from '@/lib/engine/furnace/charging/ringLandings';
import {
  buildBell,
  buildChute,
  createBellStream,
  createChuteStream,
} from '@/lib/scenes/furnace/charging/buildDistributor';
import type { RadialCurve, VesselLayout } from '@/lib/scenes/furnace/charging/vesselLayout';
import type { ParticleMotion } from '@/lib/scenes/particleMotion';

/** The animation time of one chute turn and of one dump of the bell. */
export const TURN_DURATIONS_S = { bellless: 2, bell: 4 };

const STREAM_COLORS: Record<BatchMaterial, string> = { coke: '#8792A1', ore: '#E08A5C' };
/** The chute's rotation at time 0: to the right, over the stock that the cutaway leaves. */
const START_ROTATION_RAD = 0.1;

interface DistributorProps {
  layout: VesselLayout;
  /** The ring being charged and the surface that it falls on. Without it, the distributor is empty. */
  stream?: { landing: RingLanding; getSurfaceY: RadialCurve };
}

function FallingLumps({
  motion,
  material,
}: {
  motion: ParticleMotion;
  material: BatchMaterial;
}): ReactElement {
  const geometry = useMemo(() => new IcosahedronGeometry(), []);
  useDisposal(geometry);
  return (
    <Particles motion={motion} geometry={geometry}>
      <meshLambertMaterial color={STREAM_COLORS[material]} />
    </Particles>
  );
}

function Chute({ layout, stream, lengthM }: DistributorProps & { lengthM: number }): ReactElement {
  const groupRef = useRef<Group>(null);
  useSceneFrame((timeS) =>
    groupRef.current?.rotation.set(
      0,
      START_ROTATION_RAD + (2 * Math.PI * timeS) / TURN_DURATIONS_S.bellless,
      0,
    ),
  );
  return (
    <group ref={groupRef}>
      <SolidMesh
        geometry={buildChute(lengthM)}
        finish="metal"
        position-y={layout.zeroLevelY + lengthM}
        rotation-z={convertToRadians(stream?.landing.angleDeg ?? 0)}
      />
      {stream && (
        <FallingLumps
          motion={createChuteStream(layout, lengthM, stream.landing, stream.getSurfaceY)}
          material={stream.landing.material}
        />
      )}
    </group>
  );
}

/** The rotating chute or the open bell, with the stream that falls from it. */
export function Distributor({ layout, stream }: DistributorProps): ReactElement {
  const { top } = layout;
  if (top.topType === 'bellless') return <Chute layout={layout} stream={stream} lengthM={top.chuteLengthM} />;
  return (
    <>
      <SolidMesh geometry={buildBell(top.bellDiameterM)} finish="metal" position-y={layout.zeroLevelY} />
      {stream && (
        <FallingLumps
          motion={createBellStream(layout, stream.landing, stream.getSurfaceY)}
          material={stream.landing.material}
        />
      )}
    </>
  );
}

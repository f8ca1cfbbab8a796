import { useMemo, useRef, type ReactElement } from 'react';
import { DoubleSide, type BufferGeometry, type Mesh, type MeshBasicMaterial, type Texture } from 'three';
import { Particles } from '@/components/viewport/Particles';
import { useDisposal } from '@/components/viewport/useDisposal';
import { useSceneFrame } from '@/components/viewport/useSceneFrame';
import { convertToRadians } from '@/lib/core/geometry';
import { getKeys } from '@/lib/core/records';
import type {
  SectionLayer,
  SectionParticles,
  SectionShape,
} from '@/lib/scenes/furnace/charging/sectionLayers';
import { createLumpTexture, createOreMask } from '@/lib/scenes/furnace/charging/textures';
import { FACE_AZIMUTHS_DEG, type FaceSide } from '@/lib/scenes/furnace/charging/vesselLayout';
import { createColorRamp, createEllipse } from '@/lib/scenes/grids';

const LAYER_MATERIAL = {
  vertexColors: true,
  transparent: true,
  depthWrite: false,
  side: DoubleSide,
  forceSinglePass: true,
};
/** The faces are unlit, so a tint shades the one that is turned away from the key light. */
const FACE_TINTS: Record<FaceSide, string> = { left: '#E2E2E6', right: '#FFFFFF' };
const ORIGIN = { x: 0, y: 0 };
const SOFT_DOT_RAMP = createColorRamp([0, '#FFFFFF'], [0.5, '#FFFFFF', 0.75], [1, '#FFFFFF', 0]);

interface LayerProps<Layer> {
  layer: Layer;
  renderOrder: number;
}

/** Calls `renderFace` for each face of `layer`, in a group whose xy plane is that face. */
function renderOnFaces(layer: SectionLayer, renderFace: (side: FaceSide) => ReactElement): ReactElement[] {
  return (layer.side ? [layer.side] : getKeys(FACE_AZIMUTHS_DEG)).map((side) => (
    <group key={side} rotation-y={convertToRadians(FACE_AZIMUTHS_DEG[side] - 90)}>
      {renderFace(side)}
    </group>
  ));
}

interface ShapeMeshProps extends LayerProps<SectionShape> {
  side: FaceSide;
  lumpTexture: Texture | undefined;
  oreMask: Texture | undefined;
}

function ShapeMesh({ layer, renderOrder, side, lumpTexture, oreMask }: ShapeMeshProps): ReactElement {
  const meshRef = useRef<Mesh<BufferGeometry, MeshBasicMaterial>>(null);
  useSceneFrame((timeS) => {
    const mesh = meshRef.current;
    if (!mesh) return;
    const {
      opacity = 1,
      scaleX = 1,
      scaleY = 1,
      dropM = 0,
      layerDescent = 0,
      lumpDescentM = 0,
    } = layer.getState?.(timeS) ?? {};
    const pivot = layer.pivot ?? ORIGIN;
    const { material } = mesh;
    mesh.scale.set(scaleX, scaleY, 1);
    mesh.position.set(pivot.x * (1 - scaleX), pivot.y * (1 - scaleY) - dropM, 0);
    material.opacity = opacity;
    material.alphaMap?.offset.setY(-layerDescent % 1);
    material.map?.offset.setY((lumpDescentM * material.map.repeat.y) % 1);
  });
  return (
    <mesh ref={meshRef} geometry={layer.geometry} renderOrder={renderOrder} frustumCulled={false}>
      <meshBasicMaterial {...LAYER_MATERIAL} color={FACE_TINTS[side]} map={lumpTexture} alphaMap={oreMask} />
    </mesh>
  );
}

function ShapeLayer({ layer, renderOrder }: LayerProps<SectionShape>): ReactElement[] {
  const { lumpSizeM, oreLayers } = layer;
  const lumpTexture = useMemo(() => (lumpSizeM ? createLumpTexture(lumpSizeM) : undefined), [lumpSizeM]);
  const oreMask = useMemo(() => oreLayers && createOreMask(oreLayers), [oreLayers]);
  useDisposal(lumpTexture);
  useDisposal(oreMask);
  useDisposal(layer.geometry);
  return renderOnFaces(layer, (side) => (
    <ShapeMesh
      layer={layer}
      renderOrder={renderOrder}
      side={side}
      lumpTexture={lumpTexture}
      oreMask={oreMask}
    />
  ));
}

function ParticleLayer({ layer, renderOrder }: LayerProps<SectionParticles>): ReactElement[] {
  const dotGeometry = useMemo(
    () => createEllipse(ORIGIN, 1, 1, SOFT_DOT_RAMP, { segmentCount: 10, ringCount: 2 }),
    [],
  );
  useDisposal(dotGeometry);
  return renderOnFaces(layer, (side) => (
    <Particles
      firstSeedIndex={side === 'left' ? layer.count : 0}
      motion={layer}
      geometry={dotGeometry}
      renderOrder={renderOrder}
    >
      <meshBasicMaterial {...LAYER_MATERIAL} color={layer.color} opacity={layer.opacity ?? 1} />
    </Particles>
  ));
}

/** Paints `layers` on the two faces of the cutaway. */
export function SectionFaces({ layers }: { layers: readonly SectionLayer[] }): ReactElement[] {
  return layers.map((layer, index) =>
    'geometry' in layer ? (
      <ShapeLayer key={layer.id} layer={layer} renderOrder={index} />
    ) : (
      <ParticleLayer key={layer.id} layer={layer} renderOrder={index} />
    ),
  );
}

import type { BufferGeometry } from 'three';
import type { Point } from '@/lib/charts/drawing';
import type { BurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import type { ParticleMotion } from '@/lib/scenes/particleMotion';
import type { FaceSide } from './vesselLayout';

export interface ShapeState {
  opacity?: number;
  /** Scale factors about the shape's `pivot`. */
  scaleX?: number;
  scaleY?: number;
  dropM?: number;
  /** How far the ore mask has moved down through the shape, in charges. */
  layerDescent?: number;
  /** How far the lump texture has moved down through the shape. */
  lumpDescentM?: number;
}

interface LayerIdentity {
  id: string;
  /** Default: both faces. */
  side?: FaceSide;
}

/** A flat shape on a section face, where x is the radius and y the elevation. */
export interface SectionShape extends LayerIdentity {
  geometry: BufferGeometry;
  /** Adds the lump texture. */
  lumpSizeM?: number;
  /** Limits the shape to the ore layers of this distribution. */
  oreLayers?: BurdenDistribution;
  pivot?: Point;
  getState?: (timeS: number) => ShapeState;
}

export interface SectionParticles extends LayerIdentity, ParticleMotion {
  color: string;
  opacity?: number;
}

/** Layers are painted in list order. None writes depth, so coplanar layers cannot z-fight. */
export type SectionLayer = SectionShape | SectionParticles;

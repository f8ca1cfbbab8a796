import type { Position } from '@/lib/scenes/cameraPose';
import type { Size, Solid } from '@/lib/scenes/solids';

interface PartLabel {
  title: string;
  position: Position;
}

/** The block model of one unit, standing on y = 0 and centered on the origin. */
export interface FacilityModel {
  parts: Solid[];
  labels: PartLabel[];
  bounds: Size;
  /** The model's scale: 1 at true size, otherwise its size relative to its reference unit. */
  metersPerUnit: number;
}

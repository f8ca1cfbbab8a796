import type { BufferGeometry } from 'three';
import type { SectionLayer } from '@/lib/scenes/furnace/charging/sectionLayers';
import type { RadialCurve } from '@/lib/scenes/furnace/charging/vesselLayout';

/** What a scenario changes in the normal interior. Time 0 is its most telling moment, for reduced motion. */
export interface ScenarioEffect {
  /** Painted over the normal interior and under the lining. */
  innerLayers?: SectionLayer[];
  /** Painted over the lining. */
  outerLayers?: SectionLayer[];
  /** Layers of the normal interior that the scenario removes. */
  hiddenLayerIds?: string[];
  /** Returns the height at which burden and gas stop, when that is below the stock surface. */
  getBlockageY?: RadialCurve;
  getStockDropM?: (timeS: number) => number;
  /** Glowing material outside the section faces. */
  spill?: BufferGeometry;
}

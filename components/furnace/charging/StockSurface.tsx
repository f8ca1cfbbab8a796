import { useMemo, type ReactElement } from 'react';
import { DoubleSide, type BufferGeometry } from 'three';
import { useDisposal } from '@/components/viewport/useDisposal';
import { getPolarPosition } from '@/lib/scenes/cameraPose';
import { LUMP_FRACTIONS } from '@/lib/scenes/furnace/charging/buildBurdenSection';
import { SOLID_ARC } from '@/lib/scenes/furnace/charging/buildVessel';
import type { StockState } from '@/lib/scenes/furnace/charging/chargingSequence';
import { createLumpTexture } from '@/lib/scenes/furnace/charging/textures';
import {
  createCellCurve,
  getInnerRadius,
  type VesselLayout,
} from '@/lib/scenes/furnace/charging/vesselLayout';
import { createColorRamp, createGrid, sampleEvenly } from '@/lib/scenes/grids';

/** Lighter than the section faces, so that the edge of the cut stays visible. */
const COVERAGE_RAMP = createColorRamp([0, '#6E7989'], [1, '#EE9566']);
const RING_COUNT = 30;
const SEGMENT_COUNT = 20;

function buildStockSurface(layout: VesselLayout, stock: StockState): BufferGeometry {
  const getSurfaceY = createCellCurve(stock.surfaceM, layout.stockY);
  const getOreCoverage = createCellCurve(stock.oreCoverage);
  const rings = sampleEvenly(RING_COUNT, (fraction) => {
    const y = getSurfaceY(fraction);
    // The outermost ring reaches into the lining, whose facets differ from those of the surface.
    const radiusM = getInnerRadius(layout, y) * (fraction === 1 ? 1.01 : fraction);
    return { y, radiusM, color: COVERAGE_RAMP(getOreCoverage(fraction)) };
  });
  const spokes = sampleEvenly(SEGMENT_COUNT, (turn) =>
    getPolarPosition(1, 0, SOLID_ARC.startDeg + turn * SOLID_ARC.lengthDeg),
  );
  const geometry = createGrid(spokes, rings, (spoke, { y, radiusM, color }) => {
    const x = radiusM * spoke[0];
    const z = radiusM * spoke[2];
    return { x, y, z, color, lumpUv: [x, -z] };
  });
  geometry.computeVertexNormals();
  return geometry;
}

/** The top of the burden, colored by the material that lies on it. */
export function StockSurface({ layout, stock }: { layout: VesselLayout; stock: StockState }): ReactElement {
  const lumpSizeM = LUMP_FRACTIONS.coke * layout.throatRadiusM;
  const lumpTexture = useMemo(() => createLumpTexture(lumpSizeM), [lumpSizeM]);
  const geometry = useMemo(() => buildStockSurface(layout, stock), [layout, stock]);
  useDisposal(lumpTexture);
  useDisposal(geometry);
  return (
    <mesh geometry={geometry} frustumCulled={false}>
      <meshLambertMaterial vertexColors side={DoubleSide} map={lumpTexture} />
    </mesh>
  );
}

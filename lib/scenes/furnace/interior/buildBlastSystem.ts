import { CatmullRomCurve3, Euler, Matrix4, TorusGeometry, Vector3, type BufferGeometry } from 'three';
import type { Point } from '@/lib/charts/drawing';
import { convertToRadians } from '@/lib/core/geometry';
import { interpolateLinear } from '@/lib/core/interpolation';
import type { Position } from '@/lib/scenes/cameraPose';
import { SOLID_ARC } from '@/lib/scenes/furnace/charging/buildVessel';
import type { SectionShape } from '@/lib/scenes/furnace/charging/sectionLayers';
import { getOuterRadius, type VesselLayout } from '@/lib/scenes/furnace/charging/vesselLayout';
import { createColorRamp, createEllipse, createRibbon } from '@/lib/scenes/grids';
import { mergeIndexedGeometries } from '@/lib/scenes/mergeGeometries';
import { mergeSolids, paintGeometry, type InstancedSolid } from '@/lib/scenes/mergeSolids';
import { SCENE_COLORS } from '@/lib/scenes/sceneColors';
import { createPipe, createRod } from '@/lib/scenes/solids';

/** Hot blast inside a steel wall. */
const PIPE_RAMP = createColorRamp([0, '#FFC46B'], [0.5, '#F0761F'], [0.7, '#77879B'], [1, '#8FA0B5']);
const TUYERE_RAMP = createColorRamp(
  [0, '#FFF3D0'],
  [0.25, '#FFC46B'],
  [0.5, SCENE_COLORS.copper],
  [1, '#8A4F28'],
);

interface BlastLayout {
  bustle: Point;
  bustleRadiusM: number;
  stockRadiusM: number;
  /** The center line of a tuyere stock, from the bustle pipe to the shell, in the xy plane. */
  stockPath: Position[];
}

function getBlastLayout(layout: VesselLayout): BlastLayout {
  const { bellyRadiusM, profile } = layout;
  const tuyereY = profile.tapholeToTuyereM;
  const shellRadiusM = getOuterRadius(layout, tuyereY);
  const bustle = { x: 1.44 * bellyRadiusM, y: tuyereY + 0.68 * bellyRadiusM };
  return {
    bustle,
    bustleRadiusM: 0.17 * bellyRadiusM,
    stockRadiusM: 0.045 * bellyRadiusM,
    stockPath: [
      [bustle.x, bustle.y, 0],
      [interpolateLinear(shellRadiusM, bustle.x, 0.88), tuyereY + 0.2 * bellyRadiusM, 0],
      [interpolateLinear(shellRadiusM, bustle.x, 0.58), tuyereY + 0.025 * bellyRadiusM, 0],
      [shellRadiusM, tuyereY, 0],
    ],
  };
}

/** Returns the azimuths of the equally spaced tuyeres that the cutaway leaves. */
export function listTuyereAzimuths(tuyereCount: number): number[] {
  return Array.from({ length: tuyereCount }, (_, index) => ((index + 0.5) * 360) / tuyereCount).filter(
    (azimuthDeg) => azimuthDeg > SOLID_ARC.startDeg && azimuthDeg < SOLID_ARC.startDeg + SOLID_ARC.lengthDeg,
  );
}

export function buildBustlePipe(layout: VesselLayout): BufferGeometry {
  const { bustle, bustleRadiusM } = getBlastLayout(layout);
  const orientation = new Euler(-Math.PI / 2, convertToRadians(SOLID_ARC.startDeg - 90), 0, 'YXZ');
  const pipe = new TorusGeometry(
    bustle.x,
    bustleRadiusM,
    12,
    36,
    convertToRadians(SOLID_ARC.lengthDeg),
  ).applyMatrix4(new Matrix4().makeRotationFromEuler(orientation).setPosition(0, bustle.y, 0));
  return paintGeometry(pipe, 'inputBorder');
}

export function buildTuyereStocks(layout: VesselLayout): InstancedSolid {
  const { stockRadiusM, stockPath } = getBlastLayout(layout);
  const [shellRadiusM, tuyereY] = stockPath[stockPath.length - 1];
  return {
    finish: 'metal',
    geometry: mergeSolids([
      createPipe('tuyereStock', stockPath, stockRadiusM),
      createRod(
        'copper',
        [shellRadiusM, tuyereY, 0],
        [shellRadiusM + stockRadiusM, tuyereY, 0],
        1.5 * stockRadiusM,
      ),
    ]),
    matrices: listTuyereAzimuths(layout.profile.tuyereCount).map((azimuthDeg) =>
      new Matrix4().makeRotationY(convertToRadians(azimuthDeg - 90)),
    ),
  };
}

/** Returns the cut through the bustle pipe, one tuyere stock and its tuyere. */
export function buildBlastSection(layout: VesselLayout): SectionShape {
  const { bustle, bustleRadiusM, stockRadiusM, stockPath } = getBlastLayout(layout);
  const [shellRadiusM, tuyereY] = stockPath[stockPath.length - 1];
  const stockCurve = new CatmullRomCurve3(stockPath.map((point) => new Vector3(...point)));
  const stock = createRibbon((along) => {
    const { x, y } = stockCurve.getPoint(along);
    return { x, y, halfWidth: 1.15 * stockRadiusM };
  }, PIPE_RAMP);
  const tuyere = createRibbon(
    (along) => ({
      x: interpolateLinear(shellRadiusM, 0.92 * layout.hearthRadiusM, along),
      y: tuyereY,
      halfWidth: stockRadiusM * interpolateLinear(1.9, 0.8, along),
    }),
    TUYERE_RAMP,
    1,
  );
  return {
    id: 'blast',
    geometry: mergeIndexedGeometries([
      stock,
      tuyere,
      createEllipse(bustle, bustleRadiusM, bustleRadiusM, PIPE_RAMP),
    ]),
  };
}

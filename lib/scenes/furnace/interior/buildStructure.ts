import { Matrix4, type BufferGeometry } from 'three';
import { convertToRadians } from '@/lib/core/geometry';
import { getPolarPosition, type Position } from '@/lib/scenes/cameraPose';
import {
  buildShell,
  buildShellRing,
  buildTopPart,
  SOLID_ARC,
} from '@/lib/scenes/furnace/charging/buildVessel';
import {
  FACE_AZIMUTHS_DEG,
  getOuterRadius,
  getStackY,
  type VesselLayout,
} from '@/lib/scenes/furnace/charging/vesselLayout';
import { mergeSolids } from '@/lib/scenes/mergeSolids';
import {
  createBox,
  createDuct,
  createLathe,
  createRod,
  createSphere,
  type OutlinePoint,
  type Solid,
} from '@/lib/scenes/solids';
import { getBleederPoint } from './scenarioLayout';

// prettier-ignore
const HOPPER_OUTLINE: OutlinePoint[] = [[0.1, 0.42], [0.36, 0.8], [0.36, 1.14], [0.29, 1.26], [0.14, 1.33], [0.14, 1.4], [0, 1.4]];
// prettier-ignore
const BELL_HOPPER_OUTLINE: OutlinePoint[] = [[0.16, 0.3], [0.32, 0.42], [0.32, 0.85], [0.62, 1.3], [0.62, 1.38], [0.56, 1.38], [0.2, 0.9]];
/** The platform elevations, as fractions of the stack height. */
const PLATFORM_LEVELS = [0.3, 0.65, 1];
const UPTAKE_RADIUS_FRACTION = 0.15;
const REAR_UPTAKE_AZIMUTH_DEG = 138;
/** The height of the gas header above the neck, in throat radii. */
const HEADER_HEIGHT = 0.95;
const RUNNER_WIDTH_FRACTION = 0.2;

function buildHoppers(layout: VesselLayout): Solid[] {
  const { throatRadiusM, neckY } = layout;
  if (layout.top.topType === 'bell') return [buildTopPart(layout, BELL_HOPPER_OUTLINE, 'brightSteel')];
  return [-0.45 * throatRadiusM, 0.45 * throatRadiusM].flatMap((x) => [
    {
      ...buildTopPart(layout, HOPPER_OUTLINE, 'brightSteel'),
      matrix: new Matrix4().makeTranslation(x, 0, 0),
    },
    createRod(
      'darkSteel',
      [0, neckY + 0.22 * throatRadiusM, 0],
      [x, neckY + 0.48 * throatRadiusM, 0],
      0.095 * throatRadiusM,
    ),
  ]);
}

/** Returns the position of a pipe joint. `radius` and `height` are in throat radii, from the axis and the neck. */
function getTopPosition(
  { throatRadiusM, neckY }: VesselLayout,
  radius: number,
  height: number,
  azimuthDeg: number,
): Position {
  return getPolarPosition(radius * throatRadiusM, neckY + height * throatRadiusM, azimuthDeg);
}

/** Returns a pair of gas uptakes that join under a bleeder valve. `direction` is 1 at the right and −1 at the left. */
function buildUptakes(layout: VesselLayout, direction: number): Solid[] {
  const { throatRadiusM, neckY, zeroLevelY } = layout;
  const pipeRadiusM = UPTAKE_RADIUS_FRACTION * throatRadiusM;
  const bleeder = getBleederPoint(layout);
  const riserDeg = direction * FACE_AZIMUTHS_DEG.right;
  const rearDeg = direction * REAR_UPTAKE_AZIMUTH_DEG;
  const getJoint = (height: number, azimuthDeg: number): Position =>
    getTopPosition(layout, bleeder.x / throatRadiusM, height, azimuthDeg);
  const getValvePoint = (depth: number): Position =>
    getPolarPosition(bleeder.x, bleeder.y - depth * throatRadiusM, riserDeg);
  const offtakeY = (zeroLevelY + neckY) / 2;
  const getOfftake = (azimuthDeg: number): Position =>
    getPolarPosition(getOuterRadius(layout, offtakeY) - 0.5 * pipeRadiusM, offtakeY, azimuthDeg);
  const color = 'shellSteel';
  return [
    ...createDuct(color, pipeRadiusM, getOfftake(direction * 88), getJoint(0, riserDeg), getValvePoint(0.2)),
    ...createDuct(
      color,
      pipeRadiusM,
      getOfftake(rearDeg),
      getJoint(0, rearDeg),
      getJoint(HEADER_HEIGHT, rearDeg),
      getJoint(HEADER_HEIGHT, riserDeg),
    ),
    ...[0.2, 0.55].map((height) =>
      createRod(
        'darkSteel',
        getJoint(height, riserDeg),
        getJoint(height + 0.05, riserDeg),
        1.25 * pipeRadiusM,
      ),
    ),
    createRod('darkSteel', getValvePoint(0.26), getValvePoint(0.16), 1.3 * pipeRadiusM),
    createRod('inputBorder', getValvePoint(0.16), getValvePoint(0), pipeRadiusM, 0.6 * pipeRadiusM),
  ];
}

/** Returns the header that joins the rear uptakes, and the start of the downcomer to the dust catcher. */
function buildDowncomer(layout: VesselLayout): Solid[] {
  const { throatRadiusM } = layout;
  const pipeRadiusM = UPTAKE_RADIUS_FRACTION * throatRadiusM;
  const radius = getBleederPoint(layout).x / throatRadiusM;
  const [left, right] = [-1, 1].map((direction) =>
    getTopPosition(layout, radius, HEADER_HEIGHT, direction * REAR_UPTAKE_AZIMUTH_DEG),
  );
  const middle: Position = [0, left[1], left[2]];
  const getPoint = (drop: number): Position => [
    0,
    middle[1] - drop * throatRadiusM,
    middle[2] - 0.55 * drop * throatRadiusM,
  ];
  return [
    createRod('shellSteel', left, right, pipeRadiusM),
    createSphere('shellSteel', middle, 1.45 * pipeRadiusM),
    createRod('shellSteel', middle, getPoint(2), 1.45 * pipeRadiusM),
    ...[0.6, 1.3, 2].map((drop) =>
      createRod('darkSteel', getPoint(drop), getPoint(drop + 0.05), 1.75 * pipeRadiusM),
    ),
  ];
}

/** The tapholes are spread over the part of the shell that remains. The first lies in the left face. */
function buildTapholes(layout: VesselLayout): Solid[] {
  const { tapholeCount } = layout.profile;
  const sizeM = RUNNER_WIDTH_FRACTION * layout.hearthRadiusM;
  const shellRadiusM = getOuterRadius(layout, 0);
  const runnerZ = shellRadiusM + 1.1 * sizeM;
  const runner = [
    createBox(
      'darkSteel',
      [0, -0.7 * sizeM, shellRadiusM + 0.1 * sizeM],
      [1.3 * sizeM, 1.6 * sizeM, 0.3 * sizeM],
    ),
    createBox('lining', [0, -0.7 * sizeM, runnerZ], [sizeM, 0.55 * sizeM, 2.2 * sizeM]),
    createBox('coke', [0, -0.2 * sizeM, runnerZ], [0.5 * sizeM, 0.12 * sizeM, 2.1 * sizeM]),
    createBox(
      'darkSteel',
      [0, layout.baseY, runnerZ + 0.5 * sizeM],
      [0.6 * sizeM, -layout.baseY - 0.7 * sizeM, 0.5 * sizeM],
    ),
  ];
  const spacingDeg = SOLID_ARC.lengthDeg / (tapholeCount - 0.75);
  const rotations = Array.from({ length: tapholeCount }, (_, index) =>
    new Matrix4().makeRotationY(convertToRadians(FACE_AZIMUTHS_DEG.left - index * spacingDeg)),
  );
  return rotations.flatMap((matrix) => runner.map((solid) => ({ ...solid, matrix })));
}

/** Returns the iron that runs from the first taphole. */
export function buildRunnerIron(layout: VesselLayout): BufferGeometry {
  const sizeM = RUNNER_WIDTH_FRACTION * layout.hearthRadiusM;
  const base: Position = [0, -0.14 * sizeM, getOuterRadius(layout, 0) + 1.15 * sizeM];
  return mergeSolids([createBox('hotMetalBright', base, [0.58 * sizeM, 0.14 * sizeM, 2.2 * sizeM])]).rotateY(
    convertToRadians(FACE_AZIMUTHS_DEG.left),
  );
}

/** Returns the shell with its platforms, top equipment, tapholes and floor. */
export function buildStructure(layout: VesselLayout): BufferGeometry {
  const { bellyRadiusM, baseY } = layout;
  const floorRadiusM = 1.85 * bellyRadiusM;
  const floorOutline: OutlinePoint[] = [
    [floorRadiusM, baseY - 0.09 * bellyRadiusM],
    [floorRadiusM, baseY],
    [0, baseY],
  ];
  return mergeSolids([
    ...buildShell(layout, baseY),
    createLathe('floor', floorOutline, { arc: { startDeg: 0, lengthDeg: 360, segmentCount: 64 } }),
    ...PLATFORM_LEVELS.map((level) =>
      buildShellRing(
        layout,
        getStackY(layout, level),
        0.09 * bellyRadiusM,
        0.03 * bellyRadiusM,
        'inputBorder',
      ),
    ),
    ...buildHoppers(layout),
    ...buildUptakes(layout, 1),
    ...buildUptakes(layout, -1),
    ...buildDowncomer(layout),
    ...buildTapholes(layout),
  ]);
}

import {
  BoxGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  LatheGeometry,
  Matrix4,
  SphereGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
  type BufferGeometry,
} from 'three';
import { convertToRadians } from '@/lib/core/geometry';
import type { Position } from './cameraPose';
import { mergeIndexedGeometries } from './mergeGeometries';
import type { OutlinePoint, Size, Solid } from './solids';

/** An outline that turns by more than this angle has a sharp edge there. */
const CREASE_ANGLE_RAD = 0.5;

const PIPE_LENGTH_SAMPLE_COUNT = 40;

/** Returns the transformation of a centered unit length along y onto `from` to `to`, with x kept horizontal. */
function getAxisMatrix(from: Position, to: Position): Matrix4 {
  const axis = new Vector3(to[0] - from[0], to[1] - from[1], to[2] - from[2]);
  const isVertical = axis.x === 0 && axis.z === 0;
  const xAxis = isVertical ? new Vector3(1, 0, 0) : new Vector3(axis.z, 0, -axis.x).normalize();
  return new Matrix4()
    .makeBasis(xAxis, axis, xAxis.clone().cross(axis).normalize())
    .setPosition(new Vector3(...from).addScaledVector(axis, 0.5));
}

/** Splits `outline` at its sharp edges into strips that are shaded smoothly. */
function listSmoothStrips(outline: readonly OutlinePoint[]): Vector2[][] {
  const points = outline.map(([radius, y]) => new Vector2(radius, y));
  const edges = points.slice(1).map((point, index) => point.clone().sub(points[index]));
  const strips: Vector2[][] = [];
  edges.forEach((edge, index) => {
    if (index === 0 || edge.angleTo(edges[index - 1]) > CREASE_ANGLE_RAD) strips.push([points[index]]);
    strips[strips.length - 1].push(points[index + 1]);
  });
  return strips;
}

function createRidgeGeometry([width, height, depth]: Size, hipLength: number): BufferGeometry {
  const geometry = new BoxGeometry(width, height, depth);
  const positions = geometry.getAttribute('position');
  for (let index = 0; index < positions.count; index += 1) {
    const x = Math.sign(positions.getX(index)) * (width / 2 - hipLength);
    if (positions.getY(index) > 0) positions.setXYZ(index, x, height / 2, 0);
  }
  geometry.computeVertexNormals();
  return geometry;
}

/** Returns the geometry of `solid` without its `matrix`. A full circle has up to `segmentCount` facets. */
export function createSolidGeometry(solid: Solid, segmentCount: number): BufferGeometry {
  switch (solid.kind) {
    case 'box':
    case 'ridge': {
      const { base, size } = solid;
      const geometry =
        solid.kind === 'box' ? new BoxGeometry(...size) : createRidgeGeometry(size, solid.hipLength);
      return geometry.translate(base[0], base[1] + size[1] / 2, base[2]);
    }
    case 'beam':
      return new BoxGeometry(solid.width, 1, solid.height).applyMatrix4(getAxisMatrix(solid.from, solid.to));
    case 'rod': {
      const facetCount = Math.min(segmentCount, Math.ceil(segmentCount / 2 + 2 * solid.radius));
      const geometry = new CylinderGeometry(solid.endRadius, solid.radius, 1, facetCount);
      return geometry.applyMatrix4(getAxisMatrix(solid.from, solid.to));
    }
    case 'sphere': {
      const facetCount = Math.min(segmentCount, 12);
      return new SphereGeometry(solid.radius, facetCount, facetCount / 2).translate(...solid.center);
    }
    case 'lathe': {
      const arc = solid.arc ?? { startDeg: 0, lengthDeg: 360, segmentCount };
      const [startRad, lengthRad] = [arc.startDeg, arc.lengthDeg].map(convertToRadians);
      const strips = listSmoothStrips(solid.outline).map(
        (points) => new LatheGeometry(points, arc.segmentCount, startRad, lengthRad),
      );
      return mergeIndexedGeometries(strips).translate(...solid.base);
    }
    case 'pipe': {
      const curve = new CatmullRomCurve3(solid.points.map((point) => new Vector3(...point)));
      curve.arcLengthDivisions = PIPE_LENGTH_SAMPLE_COUNT;
      return new TubeGeometry(curve, 4 * solid.points.length, solid.radius, 10);
    }
  }
}

import {
  BoxGeometry,
  CylinderGeometry,
  LatheGeometry,
  Matrix4,
  Vector2,
  Vector3,
  type BufferGeometry,
} from 'three';
import { mergeParts, paintGeometry } from '@/components/scenes/geometry/solids';
import { PART_COLORS, type Part, type PartColor, type Profile } from './parts';

const UNLIT_COLORS: readonly PartColor[] = ['hotMetal', 'hotMetalBright'];
/** A profile that turns by more than this has a sharp edge there. */
const CREASE_ANGLE_RAD = 0.9;
const UP = new Vector3(0, 1, 0);

/** A group of parts takes one draw call for each finish. A finish without parts is absent. */
export interface FinishGeometry {
  finish: 'matte' | 'unlit';
  geometry: BufferGeometry;
}

/** Repeats each sharp corner, so that `LatheGeometry` does not average the normals across it. */
function creaseProfile(profile: Profile): Vector2[] {
  const points = profile.map((point) => new Vector2(...point));
  return points.flatMap((point, index) => {
    if (index === 0 || index === points.length - 1) return [point];
    const turnRad = point
      .clone()
      .sub(points[index - 1])
      .angleTo(points[index + 1].clone().sub(point));
    return turnRad > CREASE_ANGLE_RAD ? [point, point] : [point];
  });
}

/** Collapses the top face of a box to a line. */
function createRidgeGeometry({ size, hipLength }: Extract<Part, { kind: 'ridge' }>): BufferGeometry {
  const geometry = new BoxGeometry(...size);
  const positions = geometry.getAttribute('position');
  for (let index = 0; index < positions.count; index += 1) {
    if (positions.getY(index) < 0) continue;
    positions.setX(index, Math.sign(positions.getX(index)) * (size[0] / 2 - hipLength));
    positions.setZ(index, 0);
  }
  geometry.computeVertexNormals();
  return geometry;
}

function createGeometry(part: Part, segmentCount: number): BufferGeometry {
  if (part.kind === 'lathe')
    return new LatheGeometry(creaseProfile(part.profile), segmentCount).translate(...part.base);
  if (part.kind === 'box' || part.kind === 'ridge') {
    const [x, y, z] = part.base;
    const geometry = part.kind === 'box' ? new BoxGeometry(...part.size) : createRidgeGeometry(part);
    return geometry.translate(x, y + part.size[1] / 2, z);
  }
  const [from, to] = [new Vector3(...part.from), new Vector3(...part.to)];
  const length = from.distanceTo(to);
  const placement = new Matrix4().lookAt(from, to, UP).setPosition(from.lerp(to, 0.5));
  if (part.kind === 'beam') return new BoxGeometry(part.width, part.height, length).applyMatrix4(placement);
  return new CylinderGeometry(part.radius, part.radius, length, segmentCount).applyMatrix4(
    placement.multiply(new Matrix4().makeRotationX(Math.PI / 2)),
  );
}

/** Merges `parts` by finish. Round parts get `segmentCount` facets. */
export function buildPartGeometry(parts: readonly Part[], segmentCount: number): FinishGeometry[] {
  return (['matte', 'unlit'] as const).flatMap((finish) => {
    const geometries = parts
      .filter((part) => UNLIT_COLORS.includes(part.color) === (finish === 'unlit'))
      .map((part) => paintGeometry(createGeometry(part, segmentCount), PART_COLORS[part.color]));
    return geometries.length > 0 ? [{ finish, geometry: mergeParts(geometries) }] : [];
  });
}

import { Matrix4 } from 'three';
import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import type { InstancedSolid } from '@/lib/scenes/mergeSolids';
import { buildFacilityModel } from '@/lib/scenes/projects/studies/models/buildFacilityModel';
import { createBox } from '@/lib/scenes/solids';
import { buildPartGeometry } from './buildPartGeometry';
import { buildTruck } from './structures';

const SEGMENT_COUNT = 24;
const ROAD_WIDTH_M = 6;

/** Returns one unit of `facility` in metres, on a plate with a road and a truck of true size. */
export function buildFacilityGeometry(facility: FacilitySize): InstancedSolid[] {
  const { parts, bounds, metersPerUnit } = buildFacilityModel(facility);
  const model = buildPartGeometry(parts, SEGMENT_COUNT, [
    new Matrix4().makeScale(metersPerUnit, metersPerUnit, metersPerUnit),
  ]);

  const [widthM, , depthM] = bounds.map((length) => length * metersPerUnit);
  const thicknessM = widthM / 60;
  const roadZ = (depthM + ROAD_WIDTH_M) / 2;
  const surroundings = [
    createBox('plot', [0, -thicknessM, 0], [widthM, thicknessM, depthM]),
    createBox('ground', [0, -thicknessM, roadZ], [widthM, thicknessM, ROAD_WIDTH_M]),
    ...buildTruck([0.1 * widthM, 0, roadZ]),
  ];
  return [...model, ...buildPartGeometry(surroundings, SEGMENT_COUNT)];
}

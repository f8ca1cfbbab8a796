import { Vector3, type PerspectiveCamera } from 'three';
import { convertToRadians } from '@/lib/core/geometry';
import {
  FIELD_OF_VIEW_DEG,
  getCameraDistance,
  getTargetPoint,
  type CameraPose,
  type ViewportSize,
} from './cameraPose';

/** Clipping planes as multiples of the camera distance. Android's 16-bit depth buffer needs them tight. */
const NEAR_PLANE_RATIO = 0.25;
const FAR_PLANE_RATIO = 6;

export function placeCamera(camera: PerspectiveCamera, pose: CameraPose, size: ViewportSize): void {
  const distanceM = getCameraDistance(pose, size);
  const target = new Vector3(...pose.target);
  camera.position
    .setFromSphericalCoords(
      distanceM,
      convertToRadians(90 - pose.elevationDeg),
      convertToRadians(pose.azimuthDeg),
    )
    .add(target);
  camera.lookAt(target);
  camera.fov = FIELD_OF_VIEW_DEG;
  camera.near = NEAR_PLANE_RATIO * distanceM;
  camera.far = FAR_PLANE_RATIO * distanceM;
  camera.zoom = pose.zoom ?? 1;
  const { width, height } = size;
  const { x, y } = getTargetPoint(pose);
  camera.setViewOffset(width, height, (0.5 - x) * width, (0.5 - y) * height, width, height);
}

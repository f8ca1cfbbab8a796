import { PerspectiveCamera, Vector3 } from 'three';
import {
  applyAdjustment,
  combineAdjustments,
  interpolatePose,
  NO_ADJUSTMENT,
  projectPosition,
} from '@/lib/scenes/cameraPose';
import { placeCamera } from '@/lib/scenes/placeCamera';

const SIZE = { width: 360, height: 500 };
const POSE = {
  target: [0, 10, 0],
  azimuthDeg: 25,
  elevationDeg: 15,
  widthM: 20,
  heightM: 40,
  leftShift: 0.15,
};

it.each([POSE, { ...POSE, zoom: 2, pan: { x: -0.1, y: 0.3 } }])(
  'projects an anchor to the pixel at which three draws it in pose %#',
  (pose) => {
    const camera = new PerspectiveCamera();
    placeCamera(camera, pose, SIZE);
    camera.updateMatrixWorld();

    const { x, y } = new Vector3(4, 22, 3).project(camera);

    expect(projectPosition([4, 22, 3], pose, SIZE)).toEqual({
      x: expect.closeTo(((1 + x) * SIZE.width) / 2),
      y: expect.closeTo(((1 - y) * SIZE.height) / 2),
    });
  },
);

it('uses the shorter rotation between two poses', () => {
  const pose = interpolatePose({ ...POSE, azimuthDeg: 350 }, { ...POSE, azimuthDeg: 10 }, 0.5);

  expect(pose.azimuthDeg).toBe(360);
});

it('clamps the camera above the ground', () => {
  const { elevationDeg } = combineAdjustments(POSE, NO_ADJUSTMENT, { elevationDeg: -90 });

  expect(POSE.elevationDeg + elevationDeg).toBeGreaterThan(0);
});

it('keeps the point under the fingers in place while zooming', () => {
  const hearth = [0, -4, 0];
  const { x, y } = projectPosition(hearth, POSE, SIZE);

  const adjustment = combineAdjustments(POSE, NO_ADJUSTMENT, {
    zoom: 3,
    focus: { x: x / SIZE.width, y: y / SIZE.height },
  });

  expect(projectPosition(hearth, applyAdjustment(POSE, adjustment), SIZE)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

it('stops a pan at the edge of the picture', () => {
  const { pan } = combineAdjustments(POSE, { ...NO_ADJUSTMENT, zoom: 2 }, { pan: { x: 0, y: 9 } });

  expect(pan.y).toBe(0.5);
});

it('centers the picture again when it is zoomed out', () => {
  const zoomedIn = combineAdjustments(POSE, NO_ADJUSTMENT, { zoom: 3, focus: { x: 0.9, y: 0.9 } });

  const { pan } = combineAdjustments(POSE, zoomedIn, { zoom: 1 / 3 });

  expect(pan).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0) });
});

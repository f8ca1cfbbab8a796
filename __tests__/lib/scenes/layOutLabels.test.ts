import { PerspectiveCamera, Vector3 } from 'three';
import { placeCamera } from '@/components/scenes/placeCamera';
import { combineAdjustments, interpolatePose, NO_ADJUSTMENT, projectPosition } from '@/lib/scenes/cameraPose';
import { layOutLabels } from '@/lib/scenes/layOutLabels';

const SIZE = { width: 360, height: 500 };
const POSE = {
  target: [0, 10, 0],
  azimuthDeg: 25,
  elevationDeg: 15,
  widthM: 20,
  heightM: 40,
  leftShift: 0.15,
};

function createLabels(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    title: 'Zone',
    anchor: [0, 10, 0],
    ...fields,
  }));
}

it('projects an anchor to the pixel at which three draws it', () => {
  const camera = new PerspectiveCamera();
  placeCamera(camera, POSE, SIZE);
  camera.updateMatrixWorld();

  const { x, y } = new Vector3(4, 22, 3).project(camera);

  expect(projectPosition([4, 22, 3], POSE, SIZE)).toEqual({
    x: expect.closeTo(((1 + x) * SIZE.width) / 2),
    y: expect.closeTo(((1 - y) * SIZE.height) / 2),
  });
});

it('takes the shorter rotation between two poses', () => {
  const pose = interpolatePose({ ...POSE, azimuthDeg: 350 }, { ...POSE, azimuthDeg: 10 }, 0.5);

  expect(pose.azimuthDeg).toBe(360);
});

it('keeps the camera above the ground', () => {
  const { elevationDeg } = combineAdjustments(POSE, NO_ADJUSTMENT, { elevationDeg: -90 });

  expect(POSE.elevationDeg + elevationDeg).toBeGreaterThan(0);
});

it.each(['pins', 'column'])('separates two labels with one anchor in the %s layout', (layout) => {
  const [first, second] = layOutLabels(createLabels(2), layout, POSE, SIZE);

  expect(Math.abs(first.top - second.top)).toBeGreaterThanOrEqual(first.height);
});

it('keeps a full column inside the viewport', () => {
  const lastLabel = layOutLabels(createLabels(8), 'column', POSE, SIZE).at(-1);

  expect(lastLabel.top + lastLabel.height).toBeLessThanOrEqual(SIZE.height);
});

it('hides a label whose cutaway faces away from the camera', () => {
  expect(layOutLabels(createLabels(1, { facingDeg: 180 }), 'pins', POSE, SIZE)).toEqual([]);
});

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

it.each(['pins', 'column'])('separates two labels with one anchor in the %s layout', (layout) => {
  const [first, second] = layOutLabels(createLabels(2), layout, POSE, SIZE);

  expect(Math.abs(first.top - second.top)).toBeGreaterThanOrEqual(first.height);
});

it('retains a full column inside the viewport', () => {
  const lastLabel = layOutLabels(createLabels(8), 'column', POSE, SIZE).at(-1);

  expect(lastLabel.top + lastLabel.height).toBeLessThanOrEqual(SIZE.height);
});

it('drops the second lines of a column that has no room for them', () => {
  const [{ label }] = layOutLabels(createLabels(8, { detail: '1,490 °C' }), 'column', POSE, {
    ...SIZE,
    height: 216,
  });

  expect(label.detail).toBeUndefined();
});

it('hides a label whose cutaway faces away from the camera', () => {
  expect(layOutLabels(createLabels(1, { facingDeg: 180 }), 'pins', POSE, SIZE)).toEqual([]);
});

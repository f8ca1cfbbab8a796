import { Color } from 'three';
import { createBox, createLathe, mergeParts } from '@/lib/scenes/solids';

const RED_BOX = createBox([0, 0, 0], [1, 1, 1], 'red');
const BLUE_BOX = createBox([5, 0, 0], [1, 1, 1], 'blue');

function listCorners(geometry) {
  return [...geometry.toNonIndexed().attributes.position.array];
}

it('keeps the triangles of each merged part', () => {
  expect(listCorners(mergeParts([RED_BOX, BLUE_BOX]))).toEqual([
    ...listCorners(RED_BOX),
    ...listCorners(BLUE_BOX),
  ]);
});

it('paints a solid up to its last vertex', () => {
  expect([...BLUE_BOX.attributes.color.array.slice(-3)]).toEqual(new Color('blue').toArray());
});

it('gives a lathe the normals that its winding implies', () => {
  const outline = [
    [2, 0],
    [1, 1],
  ];
  const lathe = createLathe(outline, 'red', { startDeg: 0, lengthDeg: 2, segmentCount: 1 });
  const faces = lathe.clone();

  faces.computeVertexNormals();

  expect([...lathe.attributes.normal.array]).toEqual(
    [...faces.attributes.normal.array].map((value) => expect.closeTo(value, 1)),
  );
});

import { Color } from 'three';
import { mergeSolids } from '@/lib/scenes/mergeSolids';
import { SCENE_COLORS } from '@/lib/scenes/sceneColors';
import { createBox, createLathe } from '@/lib/scenes/solids';

const RED_BOX = createBox('red', [0, 0, 0], [1, 1, 1]);
const WHITE_BOX = createBox('white', [5, 0, 0], [1, 1, 1]);

function listCorners(solids) {
  return [...mergeSolids(solids).toNonIndexed().attributes.position.array];
}

it('retains the triangles of each merged solid', () => {
  expect(listCorners([RED_BOX, WHITE_BOX])).toEqual([...listCorners([RED_BOX]), ...listCorners([WHITE_BOX])]);
});

it('paints a solid up to its last vertex', () => {
  const colors = mergeSolids([WHITE_BOX]).attributes.color.array;

  expect([...colors.slice(-3)]).toEqual(new Color(SCENE_COLORS.white).toArray().map(Math.fround));
});

it('returns lathe normals that agree with the winding', () => {
  const arc = { startDeg: 0, lengthDeg: 2, segmentCount: 1 };
  const lathe = mergeSolids([
    createLathe(
      'red',
      [
        [2, 0],
        [1, 1],
      ],
      { arc },
    ),
  ]);
  const faces = lathe.clone();
  faces.computeVertexNormals();

  expect([...lathe.attributes.normal.array]).toEqual(
    [...faces.attributes.normal.array].map((value) => expect.closeTo(value, 1)),
  );
});

import { Box3, Vector3 } from 'three';
import { evaluateTestProject } from '@/__tests__/support/projectBuilders';
import { sumBy } from '@/lib/core/arithmetic';
import { FACILITY_TYPES } from '@/lib/engine/projects/studies/facilityTypes';
import { getSitePose, listSiteLabels } from '@/lib/features/projects/studies/frameSite';
import { layOutLabels } from '@/lib/scenes/layOutLabels';
import { buildFacilityGeometry } from '@/lib/scenes/projects/studies/buildFacilityGeometry';
import { buildPartGeometry } from '@/lib/scenes/projects/studies/buildPartGeometry';
import { buildGroundGeometry, buildPlotGeometry } from '@/lib/scenes/projects/studies/buildSiteGeometry';
import { frameFacility } from '@/lib/scenes/projects/studies/frameFacility';
import { buildFacilityModel } from '@/lib/scenes/projects/studies/models/buildFacilityModel';
import { createBeam, createBox, createCone, createRidge, createRod } from '@/lib/scenes/solids';

const SMALL_PHONE_WIDTH = 288;

function getLayout(fields = {}) {
  return evaluateTestProject({ sourcing: { sinter: 'make', pellet: 'make', coke: 'make' }, ...fields }).layout
    .value;
}

function countSiteTriangles(layout) {
  return countTriangles([
    ...buildGroundGeometry(layout),
    ...layout.plots.flatMap((plot) => buildPlotGeometry(layout, plot)),
  ]);
}

function countTriangles(meshes) {
  return sumBy(meshes, ({ geometry, matrices }) => (matrices.length * geometry.index.count) / 3);
}

function measureBounds(meshes) {
  const boxes = meshes.map(({ geometry, matrices }) =>
    new Box3().setFromBufferAttribute(geometry.attributes.position).applyMatrix4(matrices[0]),
  );
  return boxes.reduce((bounds, box) => bounds.union(box));
}

/** Sums signed tetrahedra, so the result is the true volume only for a closed surface that faces outward. */
function measureVolume({ geometry: { index, attributes } }) {
  let volume = 0;
  for (let start = 0; start < index.count; start += 3) {
    const [first, second, third] = [0, 1, 2].map((corner) =>
      new Vector3().fromBufferAttribute(attributes.position, index.getX(start + corner)),
    );
    volume += first.dot(second.cross(third)) / 6;
  }
  return volume;
}

it.each([
  ['box', createBox('steel', [1, 2, 3], [2, 3, 4]), 24],
  ['ridge', createRidge('steel', [1, 2, 3], [2, 3, 4]), 12],
  ['beam', createBeam('steel', [1, 1, 1], [4, 5, 1], 2, 3), 30],
  ['rod', createRod('steel', [1, 1, 1], [1, 4, 5], 1), 10],
  ['cone', createCone('steel', [0, 0, 0], 1, 3), 2],
])('tessellates a four-sided %s to its volume', (_name, part, expectedVolume) => {
  expect(measureVolume(buildPartGeometry([part], 4)[0])).toBeCloseTo(expectedVolume);
});

describe.each(getLayout().plots)('the $type model', (facility) => {
  it('remains inside its footprint', () => {
    const {
      parts,
      bounds: [width, , depth],
    } = buildFacilityModel(facility);
    const { min, max } = measureBounds(buildPartGeometry(parts, 8));

    expect(Math.max(-min.x / width, max.x / width, -min.z / depth, max.z / depth)).toBeLessThanOrEqual(0.5);
  });

  it('shrinks with its size', () => {
    const halfSize = measureBounds(buildFacilityGeometry({ ...facility, size: facility.size / 2 }));

    expect(halfSize.max.x).toBeLessThan(measureBounds(buildFacilityGeometry(facility)).max.x);
  });

  it('displays every label on a small phone', () => {
    const { pose, labels } = frameFacility(facility);

    expect(layOutLabels(labels, 'pins', pose, { width: SMALL_PHONE_WIDTH, height: 272 })).toHaveLength(
      labels.length,
    );
  });
});

it.each([0.1, 3, 8, 12, 30])('draws the site of %d Mt/y in at most 80,000 triangles', (capacityMtpa) => {
  expect(countSiteTriangles(getLayout({ capacityMtpa }))).toBeLessThanOrEqual(80_000);
});

it.each([3, 99])('draws a site with %d of every unit in at most 80,000 triangles', (count) => {
  const layout = getLayout({ capacityMtpa: 12, facilities: FACILITY_TYPES.map((type) => ({ type, count })) });

  expect(countSiteTriangles(layout)).toBeLessThanOrEqual(80_000);
});

it('labels every plot of the site on a small phone', () => {
  const layout = getLayout();

  expect(
    layOutLabels(listSiteLabels(layout, null), 'pins', getSitePose(layout, null), {
      width: SMALL_PHONE_WIDTH,
      height: 320,
    }),
  ).toHaveLength(10);
});

it('retains the pins at the right edge in the order of their plots in a low picture', () => {
  const layout = getLayout({ capacityMtpa: 3 });
  const expectedIds = ['rawMaterialYard', 'cokeOvens', 'blastFurnace', 'castHouse', 'waterTreatment'];

  const pins = layOutLabels(listSiteLabels(layout, null), 'pins', getSitePose(layout, null), {
    width: SMALL_PHONE_WIDTH,
    height: 216,
  });

  const idsFromTop = pins.sort((first, second) => first.top - second.top).map(({ label }) => label.id);
  expect(idsFromTop.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
});

describe.each([216, 420])('in a picture of height %d', (height) => {
  const layout = getLayout({ capacityMtpa: 3 });

  it.each(FACILITY_TYPES)('displays the label of the focused %s', (type) => {
    const size = { width: SMALL_PHONE_WIDTH, height };

    expect(layOutLabels(listSiteLabels(layout, type), 'pins', getSitePose(layout, type), size)).toHaveLength(
      1,
    );
  });
});

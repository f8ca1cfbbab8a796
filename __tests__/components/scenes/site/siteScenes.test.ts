import { Box3 } from 'three';
import { evaluateTestProject } from '@/__tests__/support/projectBuilders';
import { buildFacilityGeometry } from '@/components/scenes/site/buildFacilityGeometry';
import { buildPartGeometry } from '@/components/scenes/site/buildPartGeometry';
import { buildSiteGeometry } from '@/components/scenes/site/buildSiteGeometry';
import { frameFacility } from '@/components/scenes/site/frameFacility';
import { getSitePose, listSiteLabels } from '@/components/scenes/site/frameSite';
import { buildFacilityModel } from '@/components/scenes/site/models/buildFacilityModel';
import { sumBy } from '@/lib/engine/math/arithmetic';
import { FACILITY_TYPES } from '@/lib/engine/project/facilityTypes';
import { layOutLabels } from '@/lib/scenes/layOutLabels';

const SMALL_PHONE_WIDTH = 288;

function getLayout(fields = {}) {
  return evaluateTestProject({ sourcing: { sinter: 'make', pellet: 'make', coke: 'make' }, ...fields }).layout
    .value;
}

function countTriangles(meshes) {
  return sumBy(meshes, ({ geometry }) => geometry.index.count / 3);
}

function measureBounds(meshes) {
  return meshes.reduce(
    (bounds, { geometry }) => bounds.union(new Box3().setFromBufferAttribute(geometry.attributes.position)),
    new Box3(),
  );
}

describe.each(getLayout().plots)('the $type model', (facility) => {
  it('stays inside its footprint', () => {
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

  it('shows every label on a small phone', () => {
    const { pose, labels } = frameFacility(facility);

    expect(layOutLabels(labels, 'pins', pose, { width: SMALL_PHONE_WIDTH, height: 330 })).toHaveLength(
      labels.length,
    );
  });
});

it.each([0.1, 3, 8, 12, 30])('draws the site of %d Mt/y in at most 80,000 triangles', (capacityMtpa) => {
  expect(countTriangles(buildSiteGeometry(getLayout({ capacityMtpa })))).toBeLessThanOrEqual(80_000);
});

it.each([3, 99])('draws a site with %d of every unit in at most 80,000 triangles', (count) => {
  const layout = getLayout({ capacityMtpa: 12, facilities: FACILITY_TYPES.map((type) => ({ type, count })) });

  expect(countTriangles(buildSiteGeometry(layout))).toBeLessThanOrEqual(80_000);
});

it('labels every plot of the site on a small phone', () => {
  const layout = getLayout();

  expect(
    layOutLabels(listSiteLabels(layout), 'pins', getSitePose(layout, null), {
      width: SMALL_PHONE_WIDTH,
      height: 390,
    }),
  ).toHaveLength(10);
});

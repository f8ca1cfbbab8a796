import fc from 'fast-check';
import { EXAMPLE_A } from '@/__tests__/fixtures/burdenExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { calculateBurden } from '@/lib/engine/furnace/burden/calculateBurden';
import { solveBurdenFlux } from '@/lib/engine/furnace/flux/solveBurdenFlux';
import { solveFluxBalance } from '@/lib/engine/furnace/flux/solveFluxBalance';

const FLUXES = EXAMPLE_A.materials.slice(4);
const ALL_FLUX_IDS = FLUXES.map((flux) => flux.id);

function solveExample(al2o3CeilingPct, fluxIds = ALL_FLUX_IDS) {
  return solveFluxBalance({
    unfluxedSlagKg: { cao: 100, sio2: 105, mgo: 18, al2o3: 68 },
    fluxes: FLUXES.filter(({ id }) => fluxIds.includes(id)).map(({ id, cao, sio2, mgo, al2o3 }) => ({
      id,
      oxidesPerKg: { cao: cao / 100, sio2: sio2 / 100, mgo: mgo / 100, al2o3: al2o3 / 100 },
    })),
    targets: { b2: 1.05, mgoPct: 8, al2o3CeilingPct },
    otherSlagPct: 3,
  });
}

function matchMasses(limestone, dolomite, quartzite, decimals) {
  return {
    limestone: expect.closeTo(limestone, decimals),
    dolomite: expect.closeTo(dolomite, decimals),
    quartzite: expect.closeTo(quartzite, decimals),
  };
}

it('uses all three fluxes when the Al2O3 ceiling binds', () => {
  expect(solveExample(18).value).toEqual(matchMasses(44.6, 54.8, 25.9, 1));
});

it('uses no quartzite when the Al2O3 ceiling has slack', () => {
  expect(solveExample(22).value).toEqual(matchMasses(0.3, 36.2, 0, 1));
});

it.each([
  [[], { target: 'b2', position: 'low' }],
  [['quartzite'], { target: 'b2', position: 'low' }],
  [['limestone', 'quartzite'], { target: 'mgoPct', position: 'low' }],
  [['limestone', 'dolomite'], { target: 'al2o3CeilingPct', position: 'high' }],
])('with fluxes %j fails with %j', (fluxIds, expectedFailure) => {
  expect(solveExample(18, fluxIds).error).toEqual(expectedFailure);
});

it('returns 174, 343 and 543 kg for Example A', () => {
  const solution = solveBurdenFlux(EXAMPLE_A, FLUXES, { b2: 1.1, mgoPct: 8, al2o3CeilingPct: 17.8 });

  expect(solution.value).toEqual(matchMasses(174, 343, 543, 0));
});

it('meets the targets with wet, iron-bearing fluxes', () => {
  const targetsArbitrary = fc.record({
    b2: fc.double({ min: 0.9, max: 1.3, noNaN: true }),
    mgoPct: fc.integer({ min: 6, max: 11 }),
    al2o3CeilingPct: fc.integer({ min: 14, max: 22 }),
  });
  const fluxes = FLUXES.map((flux) => ({ ...flux, fe: 1.5, moisture: 3 }));

  fc.assert(
    fc.property(targetsArbitrary, (targets) => {
      const masses = solveBurdenFlux(EXAMPLE_A, fluxes, targets).value;
      const materials = [
        ...EXAMPLE_A.materials.slice(0, 4),
        ...fluxes.map((flux) => ({ ...flux, chargeKg: masses[flux.id] })),
      ];
      const { b2, slagPct } = calculateBurden({ ...EXAMPLE_A, materials }).value;
      const violations = [
        Math.abs(b2 - targets.b2),
        Math.abs(slagPct.mgo - targets.mgoPct),
        slagPct.al2o3 - targets.al2o3CeilingPct,
      ];

      expect(Math.max(...violations)).toBeLessThan(1e-6);
    }),
    PROPERTY_OPTIONS,
  );
});

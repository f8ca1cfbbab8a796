import { calculateSlagLiquidus } from '@/lib/engine/furnace/burden/calculateSlagLiquidus';
import { calculateSlagProperties } from '@/lib/engine/furnace/burden/calculateSlagProperties';
import { calculateSlagViscosity } from '@/lib/engine/furnace/burden/calculateSlagViscosity';

function createSlag(b2, al2o3, mgo) {
  const sio2 = (100 - al2o3 - mgo) / (1 + b2);
  return { cao: b2 * sio2, sio2, al2o3, mgo };
}

describe('calculateSlagLiquidus', () => {
  it.each([
    [1.1, 19, 8, 1436],
    [0.8, 10, 4, 1358],
    [1.3, 25, 14, 1540],
  ])('returns the grid node at B2 %d, Al2O3 %d and MgO %d', (b2, al2o3, mgo, expectedC) => {
    expect(calculateSlagLiquidus(createSlag(b2, al2o3, mgo))).toBeCloseTo(expectedC, 6);
  });

  it('interpolates linearly between nodes', () => {
    expect(calculateSlagLiquidus(createSlag(1.05, 19, 8))).toBeCloseTo((1399 + 1436) / 2, 6);
  });

  it('normalizes the oxides to 100', () => {
    expect(calculateSlagLiquidus({ cao: 19, sio2: 19, al2o3: 8, mgo: 4 })).toBeCloseTo(1399, 6);
  });

  it.each([
    [1.35, 19, 8],
    [1.1, 9, 8],
    [1.1, 19, 15],
  ])('returns null at B2 %d, Al2O3 %d and MgO %d', (b2, al2o3, mgo) => {
    expect(calculateSlagLiquidus(createSlag(b2, al2o3, mgo))).toBeNull();
  });
});

describe.each([
  { al2o3: 10, mgo: 10, temperatureC: 1400, model: 0.609, measured: 0.646 },
  { al2o3: 10, mgo: 10, temperatureC: 1500, model: 0.336, measured: 0.295 },
  { al2o3: 15, mgo: 5, temperatureC: 1450, model: 0.805, measured: 0.813 },
  { al2o3: 20, mgo: 10, temperatureC: 1500, model: 0.499, measured: 0.41 },
])(
  'calculateSlagViscosity at Al2O3 $al2o3, MgO $mgo and $temperatureC °C',
  ({ al2o3, mgo, temperatureC, model, measured }) => {
    const viscosityPaS = calculateSlagViscosity(createSlag(1, al2o3, mgo), temperatureC);

    it('equals the tabulated model value', () => {
      expect(viscosityPaS).toBeCloseTo(model, 3);
    });

    it('is within 25 % of the measurement by Machin', () => {
      expect(Math.abs(viscosityPaS / measured - 1)).toBeLessThan(0.25);
    });
  },
);

it('withholds the viscosity when the liquidus exceeds 1,500 °C', () => {
  expect(calculateSlagProperties(createSlag(1.2, 25, 14)).viscosityPaS).toBeNull();
});

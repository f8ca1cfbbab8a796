import { calculatePelletBalance } from '@/lib/engine/plants/cases/calculatePelletBalance';
import { calculateSinterBalance } from '@/lib/engine/plants/cases/calculateSinterBalance';
import { solveFeedMix } from '@/lib/engine/plants/cases/solveFeedMix';

const INERT = { fe: 0, feo: 0, sio2: 0, al2o3: 0, cao: 0, mgo: 0, loi: 0, c: 0 };
const ORE = { ...INERT, fe: 66.4, sio2: 5, sharePct: 100 };
const CARBON = { ...INERT, loi: 100, c: 100 };
const MIX = {
  blend: [ORE],
  limestone: { ...INERT, cao: 56, loi: 44 },
  dolomite: { ...INERT, cao: 30, mgo: 20, loi: 50 },
  targetB2: 2,
  targetMgoPct: 0,
  productFeoPct: 0,
};
const SINTER = {
  ...MIX,
  breeze: CARBON,
  breezeKgPerT: 50,
  returnFinesPct: 30,
  mixMoisturePct: 7,
  flameFrontMmPerMin: 20,
  bulkDensityTPerM3: 1.8,
  bedDepthMm: 600,
  strandAreaM2: 360,
  strandWidthM: 4,
  operatingDays: 330,
};
const PELLET = {
  ...MIX,
  targetB2: 0,
  bentonite: INERT,
  bentoniteKgPerT: 0,
  solidFuel: CARBON,
  solidFuelKgPerT: 10,
  heatGjPerT: 1,
  ballMoisturePct: 9,
  grateAreaM2: 342,
  grateFactorTPerM2D: 23,
  operatingDays: 330,
};

describe('solveFeedMix', () => {
  it('matches a hand calculation for basicity alone', () => {
    // Each kg of ore needs 0.1 kg of CaO, so ore = 1000 / 1.1 and limestone = 90.91 / 0.56.
    expect(solveFeedMix(MIX, []).value).toMatchObject({
      blendKg: expect.closeTo(909.09, 2),
      limestoneKg: expect.closeTo(162.34, 2),
      dolomiteKg: 0,
    });
  });

  it('matches a hand calculation for basicity and MgO', () => {
    // 20 kg of MgO takes 100 kg of dolomite with 30 kg of CaO. Ore = 980 / 1.1.
    expect(solveFeedMix({ ...MIX, targetMgoPct: 2 }, []).value).toMatchObject({
      blendKg: expect.closeTo(890.91, 2),
      limestoneKg: expect.closeTo(105.52, 2),
      dolomiteKg: expect.closeTo(100, 2),
    });
  });

  it('gains 3.45 % in mass on pure magnetite', () => {
    const magnetite = { ...ORE, fe: 72.36, feo: 31.03, sio2: 0.001 };

    const { blendKg } = solveFeedMix({ ...MIX, blend: [magnetite], targetB2: 0 }, []).value;

    expect(1000 / blendKg).toBeCloseTo(1.0345, 3);
  });

  it('requires more feed when the product is reduced to FeO', () => {
    expect(solveFeedMix({ ...MIX, targetB2: 0, productFeoPct: 10 }, []).value.blendKg).toBeCloseTo(1011.1, 3);
  });

  it('retains all the iron of the feed', () => {
    const { blendKg, productPct } = solveFeedMix(MIX, []).value;

    expect(1000 * productPct.fe).toBeCloseTo(blendKg * ORE.fe, 6);
  });

  it('adds no flux to a blend that is already above the target basicity', () => {
    expect(solveFeedMix({ ...MIX, blend: [{ ...ORE, cao: 15 }] }, []).value).toMatchObject({
      limestoneKg: 0,
      dolomiteKg: 0,
      b2: 3,
    });
  });

  it('meets basicity and not MgO when the two conflict', () => {
    const mix = solveFeedMix({ ...MIX, targetB2: 0.2, targetMgoPct: 3 }, []).value;

    expect(mix.b2).toBeCloseTo(0.2, 6);
    expect(mix.productPct.mgo).toBeLessThan(1);
  });

  it('reports the total of a blend that is not 100 %', () => {
    expect(solveFeedMix({ ...MIX, blend: [{ ...ORE, sharePct: 96 }] }, []).error).toEqual({
      code: 'blendTotal',
      totalPct: 96,
    });
  });

  it('rejects a mix without silica', () => {
    expect(solveFeedMix({ ...MIX, blend: [{ ...ORE, sio2: 0 }] }, []).error).toEqual({ code: 'noSilica' });
  });
});

describe('calculateSinterBalance', () => {
  it('preserves the chemistry when return fines rise', () => {
    expect(calculateSinterBalance({ ...SINTER, returnFinesPct: 50 }).value.productPct).toEqual(
      calculateSinterBalance(SINTER).value.productPct,
    );
  });

  it('matches a hand calculation of productivity', () => {
    // Wet mix = 1121.43 / 0.70 / 0.93 = 1722.6 kg, so productivity = 60 × 0.020 × 1.8 / 1.7226.
    expect(calculateSinterBalance(SINTER).value.productivityTPerM2H).toBeCloseTo(1.254, 3);
  });

  it('moves a 90 m strand at 3 m/min for a 30 min burn-through', () => {
    expect(calculateSinterBalance(SINTER).value.strandSpeedMPerMin).toBe(3);
  });
});

describe('calculatePelletBalance', () => {
  it('subtracts the heat of the solid fuel from the burners', () => {
    expect(calculatePelletBalance(PELLET).value.burnerHeatGj).toBeCloseTo(0.672, 6);
  });

  it('adds the silica of the binder to the pellets', () => {
    const inputs = { ...PELLET, bentonite: { ...INERT, sio2: 55 }, bentoniteKgPerT: 10 };

    expect(calculatePelletBalance(inputs).value.productPct.sio2).toBeCloseTo(5.5, 6);
  });
});

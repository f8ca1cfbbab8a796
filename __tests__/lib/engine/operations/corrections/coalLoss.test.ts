import { EXAMPLE_C } from '@/__tests__/fixtures/fuelExamples';
import { calculateHeatBalance } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { calculateCoalLossCorrection } from '@/lib/engine/operations/corrections/calculateCoalLossCorrection';
import {
  calculateAirFraction,
  createRacewayModel,
  solveBlastCorrection,
  solveInjectionRate,
} from '@/lib/engine/operations/corrections/solveBlastCorrection';

const FURNACE = {
  hotMetalPerChargeT: 40.27,
  cokeKgPerThm: 381.4,
  cokeMoisturePct: 4,
  productionTph: 5000 / 24,
  transitH: 6.023,
};
const LOSS = { lostKgPerThm: 150, replacementRatio: 0.9, outageH: 8, elapsedH: 0 };

const calculateLoss = (loss = {}, furnace = {}) =>
  calculateCoalLossCorrection({ ...LOSS, ...loss }, { ...FURNACE, ...furnace });

describe('calculateCoalLossCorrection', () => {
  it('returns 5,663 kg of coke a charge for all 150 kg/t lost', () => {
    expect(calculateLoss().extraCokeKg).toBeCloseTo(5663, 0);
  });

  it('returns an ore factor of 0.7386, from 66,500 to 49,115 kg', () => {
    expect(66_500 * calculateLoss().oreFactor).toBeCloseTo(49_115, 0);
  });

  it.each([
    [2, 56.25],
    [8, 169.4],
    [Infinity, 169.4],
  ])('returns, for an outage of %s h, a deficit of %s t', (outageH, expectedT) => {
    expect(calculateLoss({ outageH }).deficitT).toBeCloseTo(expectedT, 1);
  });

  it.each([
    [{ elapsedH: 1 }, {}],
    [{ replacementRatio: 1 }, {}],
    [{ lostKgPerThm: 160 }, {}],
    [{}, { productionTph: 220 }],
    [{}, { transitH: 7 }],
  ])('returns a larger deficit for %j %j', (loss, furnace) => {
    expect(calculateLoss(loss, furnace).deficitT).toBeGreaterThan(calculateLoss().deficitT);
  });
});

describe('the raceway of the example blast', () => {
  const model = createRacewayModel(EXAMPLE_C, calculateHeatBalance(EXAMPLE_C).value, 'coal');
  const calculateOxygen = (enrichmentPct) => model.airNm3PerThm * model.calculateOxygenRatio(enrichmentPct);
  const allCoke = { kgPerThm: 0, oxygenEnrichmentPct: 0 };

  it('lowers the oxygen from 52.7 to 25.9 Nm³/t for 50 kg/t lost', () => {
    const enrichmentsPct = [model.normal, solveBlastCorrection(model, 100)].map(
      (blast) => blast.oxygenEnrichmentPct,
    );

    expect(enrichmentsPct.map(calculateOxygen)).toEqual([expect.closeTo(52.7, 1), expect.closeTo(25.9, 1)]);
  });

  it('returns no oxygen and 33.4 g/Nm³ for all coal lost', () => {
    expect(solveBlastCorrection(model, 0)).toEqual({
      oxygenEnrichmentPct: 0,
      blastHumidityGPerNm3: expect.closeTo(33.4, 1),
    });
  });

  it('rises from 2,172 to 2,438 °C without coal, or 2,271 °C without oxygen too', () => {
    const raceways = [model.normal, { ...model.normal, kgPerThm: 0 }, allCoke].map(model.calculateRaceway);

    expect(raceways.map(({ temperatureC }) => Math.round(temperatureC))).toEqual([2172, 2438, 2271]);
  });

  it('returns 187/248 of the air without coal or oxygen', () => {
    expect(calculateAirFraction(model, allCoke)).toBeCloseTo(187 / 248, 2);
  });

  it('returns at most the normal air', () => {
    expect(calculateAirFraction(model, { kgPerThm: 150, oxygenEnrichmentPct: 0 })).toBe(1);
  });

  it('returns 100 kg/t of coal for the oxygen that 100 kg/t takes', () => {
    expect(solveInjectionRate(model, solveBlastCorrection(model, 100).oxygenEnrichmentPct)).toBeCloseTo(
      100,
      1,
    );
  });

  it('returns less coal for less oxygen', () => {
    expect(solveInjectionRate(model, 0)).toBeLessThan(solveInjectionRate(model, 1));
  });
});

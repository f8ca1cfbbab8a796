import { COMMISSION_EXAMPLE, FOUR_PLANT_ROUTE, resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import { getEffectSign, listIneffectiveKeys } from '@/__tests__/support/sensitivity';
import { calculateCbamEmissions } from '@/lib/engine/plants/carbon/calculateCbamEmissions';
import { calculateCokeBalance } from '@/lib/engine/plants/cases/calculateCokeBalance';
import { calculatePelletBalance } from '@/lib/engine/plants/cases/calculatePelletBalance';
import { calculateSinterBalance } from '@/lib/engine/plants/cases/calculateSinterBalance';
import { calculateCbamCertificates } from '@/lib/engine/plants/cbam/calculateCbamCertificates';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import {
  evaluateCokeCase,
  evaluatePelletCase,
  evaluateSinterCase,
} from '@/lib/features/plants/cases/evaluatePlantCase';
import { evaluateFootprint } from '@/lib/features/plants/carbon/evaluateFootprint';

const PLANTS = {
  sinter: { evaluateCase: evaluateSinterCase, calculateBalance: calculateSinterBalance },
  pellet: { evaluateCase: evaluatePelletCase, calculateBalance: calculatePelletBalance },
  coke: { evaluateCase: evaluateCokeCase, calculateBalance: calculateCokeBalance },
};
const COKE_ASH_KEYS = ['ashSio2Pct', 'ashAl2o3Pct', 'ashCaoPct', 'ashMgoPct', 'ashFe2o3Pct'];
const getDefaultInputs = (plant) => PLANTS[plant].evaluateCase(createPlantCase(plant, 'Case')).value.inputs;

describe('a plant balance', () => {
  it.each([
    // The energy rates feed the carbon case, the ash analysis the product, and the limits the checks.
    ['sinter', ['ignitionGjPerT', 'electricityKwhPerT']],
    ['pellet', ['electricityKwhPerT']],
    ['coke', ['electricityKwhPerT', ...COKE_ASH_KEYS, 'maxAshPct', 'maxSulfurPct', 'minCsr', 'maxCri']],
  ])('of %s depends on every input except %j', (plant, expectedKeys) => {
    expect(listIneffectiveKeys(getDefaultInputs(plant), PLANTS[plant].calculateBalance)).toEqual(
      expectedKeys,
    );
  });

  it.each([
    ['sinter', 'strandAreaM2', 'outputTpd', 1],
    ['sinter', 'bulkDensityTPerM3', 'productivityTPerM2H', 1],
    ['sinter', 'operatingDays', 'outputTpy', 1],
    ['pellet', 'grateAreaM2', 'outputTpd', 1],
    ['pellet', 'solidFuelKgPerT', 'burnerHeatGj', -1],
    ['pellet', 'heatGjPerT', 'burnerHeatGj', 1],
    ['pellet', 'ballMoisturePct', 'greenBallsKg', 1],
    ['coke', 'cycleH', 'pushesPerDay', -1],
    ['coke', 'ovenCount', 'dryCoalTpd', 1],
  ])('of %s responds to a higher %s in %s with sign %d', (plant, key, resultKey, expectedSign) => {
    const calculateResult = (inputs) => PLANTS[plant].calculateBalance(inputs).value[resultKey];

    expect(getEffectSign(getDefaultInputs(plant), key, calculateResult)).toBe(expectedSign);
  });
});

describe('the carbon footprint', () => {
  const { site } = resolveTestCase(FOUR_PLANT_ROUTE);

  it.each([
    ['gridTco2PerMwh', 1],
    ['cokingCoalCarbonPct', 1],
    ['injectedCoalCarbonPct', 1],
    ['anthraciteCarbonPct', 1],
    ['limestoneCarbonPct', 1],
    ['dolomiteCarbonPct', 1],
    ['naturalGasTco2PerTj', 1],
    ['hotMetalCarbonPct', -1],
    ['tarCarbonPct', -1],
    ['benzolCarbonPct', -1],
  ])('responds to a higher %s with sign %d', (key, expectedSign) => {
    const calculateTotal = (factors) => evaluateFootprint({ ...site, factors }).value.tco2PerT;

    expect(getEffectSign(site.factors, key, calculateTotal)).toBe(expectedSign);
  });
});

describe('CBAM', () => {
  const CERTIFICATE_INPUTS = {
    shipmentT: 1000,
    see: 2,
    benchmarkTco2PerT: 1,
    precursorTPerT: 1.2,
    precursorBenchmarkTco2PerT: 0.1,
    cbamFactorPct: 80,
    certificatePriceEur: 80,
    paidEurPerT: 8,
  };

  it('emissions depend on every input', () => {
    expect(listIneffectiveKeys(COMMISSION_EXAMPLE, calculateCbamEmissions)).toEqual([]);
  });

  it.each([
    ['shipmentT', 1],
    ['see', 1],
    ['certificatePriceEur', 1],
    ['benchmarkTco2PerT', -1],
    ['precursorTPerT', -1],
    ['precursorBenchmarkTco2PerT', -1],
    ['cbamFactorPct', -1],
    ['paidEurPerT', -1],
  ])('cost responds to a higher %s with sign %d', (key, expectedSign) => {
    const calculateCost = (inputs) => calculateCbamCertificates(inputs).costEur;

    expect(getEffectSign(CERTIFICATE_INPUTS, key, calculateCost)).toBe(expectedSign);
  });
});

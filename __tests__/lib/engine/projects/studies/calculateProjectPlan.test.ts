import { evaluateTestProject } from '@/__tests__/support/projectBuilders';
import { sumBy } from '@/lib/core/arithmetic';

const FURNACE_TYPES = ['blastFurnace', 'stoves', 'gasCleaning', 'castHouse'];
const BUY_ALL = { sinter: 'buy', pellet: 'buy', coke: 'buy' };

function getFacility(type, fields = {}) {
  return evaluateTestProject(fields).plan.facilities.find((facility) => facility.type === type);
}

function getInstalledSize(type, fields) {
  const { count, size } = getFacility(type, fields);
  return count.value * size.value;
}

describe('sizing', () => {
  it.each([
    ['Nagarnar furnace', 4506, 'blastFurnace', { capacityMtpa: (9500 * 350) / 1e6 }],
    ['Rourkela furnace 5', 4060, 'blastFurnace', { capacityMtpa: (8000 * 350) / 1e6 }],
    [
      'RINL sinter machine 1',
      378,
      'sinterPlant',
      { overrides: { sinter: 3640 }, inputs: { screeningPct: 0 } },
    ],
    [
      'RINL sinter machine 2',
      312,
      'sinterPlant',
      { overrides: { sinter: 2850 }, inputs: { screeningPct: 0 } },
    ],
    ['Zhaofeng pellet grate', 342, 'pelletPlant', { overrides: { pellet: 2600 } }],
    ['RINL coke ovens', 335, 'cokeOvens', { overrides: { coke: 3700 } }],
  ])('is within 15 %% of the published %s (%d)', (_name, publishedSize, type, fields) => {
    expect(Math.abs(getInstalledSize(type, fields) / publishedSize - 1)).toBeLessThan(0.15);
  });

  it.each([
    [4, 1],
    [4.1, 2],
    [30, 8],
  ])('sizes %d Mt/y as %d furnace(s) of at most 5,500 m³', (capacityMtpa, expectedCount) => {
    expect(getFacility('blastFurnace', { capacityMtpa }).count.value).toBe(expectedCount);
  });

  it('blows 2,000 to 2,300 Nm³/min per Mt/y', () => {
    expect(Math.abs(getInstalledSize('stoves', { capacityMtpa: 1 }) - 2150)).toBeLessThan(150);
  });

  it.each([
    [599, 'buy'],
    [600, 'make'],
  ])('sources %d kt of pellets by "%s"', (pellet, expected) => {
    expect(evaluateTestProject({ overrides: { pellet } }).plan.flow.sourcing.pellet).toBe(expected);
  });

  it('builds no ovens for bought coke', () => {
    expect(getFacility('cokeOvens', { sourcing: BUY_ALL })).toBeUndefined();
  });

  it('ignores an entered coal quantity once coke is bought', () => {
    const { flow } = evaluateTestProject({ sourcing: BUY_ALL, overrides: { cokingCoal: 900 } }).plan;

    expect(flow.annualKt.cokingCoal.value).toBe(0);
  });

  it('requires coking coal for the yield and the breeze', () => {
    const { flow } = evaluateTestProject({ overrides: { cokeYieldPct: 76 } }).plan;

    expect(flow.annualKt.cokingCoal.value).toBeCloseTo(1200 / 0.76 / 0.9);
  });
});

describe('overrides', () => {
  it('divides the volume among an entered furnace count', () => {
    expect(getFacility('blastFurnace', { facilities: [{ type: 'blastFurnace', count: 2 }] }).size.value).toBe(
      2050,
    );
  });

  it('counts the furnaces of an entered volume', () => {
    expect(
      getFacility('blastFurnace', { facilities: [{ type: 'blastFurnace', size: 1500 }] }).count.value,
    ).toBe(3);
  });

  it('assigns each entered furnace its own stoves', () => {
    expect(getFacility('stoves', { facilities: [{ type: 'blastFurnace', count: 3 }] }).count.value).toBe(3);
  });

  it('costs 2^0.33 times as much for two half-size furnaces', () => {
    const { cost } = getFacility('blastFurnace', { facilities: [{ type: 'blastFurnace', count: 2 }] });

    expect(cost.value / getFacility('blastFurnace').cost.value).toBeCloseTo(2 ** 0.33, 2);
  });

  it('limits generation to the entered generators', () => {
    const { plan } = evaluateTestProject({ facilities: [{ type: 'powerPlant', count: 1, size: 20 }] });

    expect(plan.generationMw).toBeCloseTo((20 * 350) / 365);
  });
});

describe('scaling', () => {
  it.each([
    ['cost', 600],
    ['areaHa', 28],
    ['headcount', 450],
    ['powerMw', (3000 * 135) / 8760],
  ])('assigns the 3 Mt/y furnace plant its reference %s', (key, expected) => {
    expect(sumBy(FURNACE_TYPES, (type) => getFacility(type)[key].value)).toBeCloseTo(expected);
  });

  it.each([
    ['cost', 0.67],
    ['areaHa', 0.7],
    ['headcount', 0.4],
  ])('scales %s with size^%d', (key, exponent) => {
    const ratio =
      getFacility('blastFurnace', { capacityMtpa: 1.5 })[key].value / getFacility('blastFurnace')[key].value;

    expect(ratio).toBeCloseTo(0.5 ** exponent, 2);
  });

  it('adds utilities, owner’s cost and contingency', () => {
    expect(evaluateTestProject({ sourcing: BUY_ALL }).plan.budget.total.value).toBeCloseTo(
      600 * 1.3 * 1.15 * 1.15,
    );
  });
});

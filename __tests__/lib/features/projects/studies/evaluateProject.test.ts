import fc from 'fast-check';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { createTestProject, evaluateTestProject } from '@/__tests__/support/projectBuilders';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { sumBy } from '@/lib/core/arithmetic';
import { FACILITY_TYPES } from '@/lib/engine/projects/studies/facilityTypes';
import { PRICE_INPUTS } from '@/lib/features/projects/pricing/pricingInputs';
import { buildProjectReport } from '@/lib/features/projects/studies/buildProjectReport';
import { calculateRates } from '@/lib/features/projects/studies/calculateRates';
import {
  BURDEN_MIX_INPUTS,
  CAPACITY_INPUT,
  FLOW_INPUTS,
  RATE_INPUTS,
} from '@/lib/features/projects/studies/capacityInputs';
import { listFacilityAdvice } from '@/lib/features/projects/studies/describeFacility';
import { DESIGN_INPUTS } from '@/lib/features/projects/studies/designInputs';
import {
  changeProjectCurrency,
  countOverrides,
  replaceOverrides,
} from '@/lib/features/projects/studies/editProject';
import { evaluateProject } from '@/lib/features/projects/studies/evaluateProject';
import { FACILITY_SIZE_INPUTS, FACILITY_VALUE_INPUTS } from '@/lib/features/projects/studies/facilityInputs';
import { BUDGET_INPUTS, SITE_INPUTS, TOTAL_INPUTS } from '@/lib/features/projects/studies/studyInputs';
import { listBudgetBars, listShiftBars } from '@/lib/features/projects/studies/studyTables';
import { renderReportHtml } from '@/lib/reports/renderReportHtml';

const RUPEES = { currency: 'INR', exchangeRate: 85 };
const sourcing = fc.constantFrom(null, 'make', 'buy');
const studies = fc
  .tuple(
    createInputsArbitrary({ ...TOTAL_INPUTS, capacityMtpa: CAPACITY_INPUT }),
    fc.record({
      inputs: createInputsArbitrary({
        ...BURDEN_MIX_INPUTS,
        ...DESIGN_INPUTS,
        ...BUDGET_INPUTS,
        ...SITE_INPUTS,
      }).filter(({ sinterPct, pelletPct }) => sinterPct + pelletPct <= 100),
      overrides: createInputsArbitrary({ ...RATE_INPUTS, ...FLOW_INPUTS }),
      prices: createInputsArbitrary(PRICE_INPUTS),
      sourcing: fc.record({ sinter: sourcing, pellet: sourcing, coke: sourcing }),
      facilities: fc.tuple(
        ...FACILITY_TYPES.map((type) =>
          createInputsArbitrary({ ...FACILITY_VALUE_INPUTS, size: FACILITY_SIZE_INPUTS[type] }).map(
            (values) => ({ ...values, type }),
          ),
        ),
      ),
    }),
  )
  .map(([totals, fields]) => evaluateTestProject({ ...totals, ...fields }));

function assertForAllStudies(checkStudy, numRuns = PROPERTY_OPTIONS.numRuns) {
  fc.assert(
    fc.property(studies, (study) => void checkStudy(study)),
    { ...PROPERTY_OPTIONS, numRuns },
  );
}

function getBudget(fields) {
  return evaluateTestProject(fields).plan.budget.total.value;
}

it.each([0.09, 30.1])('names the capacity range for %d Mt/y', (capacityMtpa) => {
  expect(evaluateProject(createTestProject({ capacityMtpa })).error).toMatch(
    /capacity is outside 0.1 to 30\sMt\/y/,
  );
});

it('names the burden shares when they exceed 100 %', () => {
  expect(evaluateProject(createTestProject({ inputs: { sinterPct: 90, pelletPct: 20 } })).error).toMatch(
    /Sinter and pellets add up/,
  );
});

it('lowers the default pellet share to fit an entered sinter share', () => {
  expect(evaluateTestProject({ inputs: { sinterPct: 95 } }).inputs.pelletPct).toBe(5);
});

it.each([
  [100, 0, 55.5],
  [0, 100, 64],
  [0, 0, 62.5],
])(
  'charges the iron of the hot metal with %d %% sinter and %d %% pellets at any fuel rate',
  (sinterPct, pelletPct, fePct) => {
    for (const [cokeKgPerThm, coalKgPerThm] of [
      [250, 0],
      [800, 0],
      [250, 300],
      [800, 300],
    ]) {
      const { oreKgPerThm } = calculateRates({ sinterPct, pelletPct, cokeKgPerThm, coalKgPerThm });
      expect((oreKgPerThm * fePct) / 100).toBeCloseTo(948, -1);
    }
  },
);

it('warns of an entered facility that is too small', () => {
  const { plan } = evaluateTestProject({ facilities: [{ type: 'blastFurnace', count: 1, size: 3000 }] });

  expect(plan.facilities.flatMap(listFacilityAdvice)).toEqual([
    { tone: 'amber', text: expect.stringMatching(/3,000\sm³ is less than the 4,082\sm³/) },
  ]);
});

it('commissions the battery, then the sinter plant, then the furnace', () => {
  const { tasks } = evaluateTestProject().schedule.value;

  expect(
    tasks.filter((task) => task.isCritical && task.phase === 'commissioning').map(({ id }) => id),
  ).toEqual(['heatUp', 'firstSinter', 'blowIn']);
});

it('schedules 15 months of approvals, 30 to build and 3 to start a 3 Mt/y furnace alone', () => {
  const { schedule } = evaluateTestProject({ sourcing: { sinter: 'buy', coke: 'buy' } });

  expect(schedule.value.durationDays / 30.44).toBeCloseTo(48, 0);
});

it('clears every override on reset', () => {
  const project = createTestProject({
    landHa: 500,
    overrides: { coke: 900 },
    facilities: [{ type: 'stoves', count: 2 }],
  });

  expect([project, replaceOverrides(project, null)].map(countOverrides)).toEqual([3, 0]);
});

describe('prices', () => {
  it('states rupees in crore', () => {
    expect(getBudget(RUPEES) / getBudget()).toBeCloseTo(8.5);
  });

  it('states dong in billions', () => {
    expect(getBudget({ currency: 'VND', exchangeRate: 25_000 }) / getBudget()).toBeCloseTo(25);
  });

  it('applies escalation and the location factor', () => {
    expect(getBudget({ prices: { priceYear: 2030, locationFactor: 0.8 } }) / getBudget()).toBeCloseTo(
      0.8 * 1.03 ** 10,
    );
  });

  it('converts an entered cost to a new currency', () => {
    const project = createTestProject({ facilities: [{ type: 'stoves', cost: 100 }] });

    expect(changeProjectCurrency(project, RUPEES).facilities[0].cost).toBe(850);
  });

  it('retains an entered cost when only the rate changes', () => {
    const project = createTestProject({ ...RUPEES, budget: 20000 });

    expect(changeProjectCurrency(project, { currency: 'INR', exchangeRate: 90 }).budget).toBe(20000);
  });
});

describe('across the input ranges', () => {
  it('returns only finite numbers', () => {
    assertForAllStudies((study) => expect(listNonFinitePaths(study)).toEqual([]));
  });

  it.each(['unit', 'head'])('adds the budget by %s up to the total', (breakdown) => {
    assertForAllStudies((study) =>
      expect(sumBy(listBudgetBars(study, breakdown), (bar) => bar.value)).toBeCloseTo(
        study.plan.budget.total.value,
        3,
      ),
    );
  });

  it('adds the shifts up to the total manpower', () => {
    assertForAllStudies((study) =>
      expect(sumBy(listShiftBars(study), (bar) => bar.value)).toBe(study.plan.manpower.total.value),
    );
  });

  it('renders a report without an undefined value', () => {
    assertForAllStudies(
      (study) =>
        expect(renderReportHtml(buildProjectReport(study), new Date())).not.toMatch(/NaN|Infinity|undefined/),
      25,
    );
  });
});

it('reports the calculated value of an overridden total', () => {
  const report = buildProjectReport(evaluateTestProject({ landHa: 400 }));

  expect(renderReportHtml(report, new Date())).toMatch(
    /site area was entered\. The study calculates 330\sha/,
  );
});

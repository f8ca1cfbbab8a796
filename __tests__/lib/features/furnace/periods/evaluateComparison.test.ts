import fc from 'fast-check';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { buildCauseChart } from '@/lib/features/furnace/periods/comparisonFigures';
import { evaluateComparison, listComparisonAdvice } from '@/lib/features/furnace/periods/evaluateComparison';
import { COEFFICIENT_INPUTS, PERIOD_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import { createPeriodComparison } from '@/lib/storage/tables/furnace/periodComparisons';

function createComparison(baseValues, comparedValues, coefficients = {}) {
  const empty = createPeriodComparison('furnace');
  const createColumn = (values) => ({
    name: 'Period',
    values: { ...empty.base.values, ...values, cokeKgPerThm: values.cokeKgPerThm ?? 380 },
  });
  return {
    ...empty,
    base: createColumn(baseValues),
    compared: createColumn(comparedValues),
    coefficients: { ...empty.coefficients, ...coefficients },
  };
}

function listAdviceTexts(comparison) {
  return listComparisonAdvice(comparison, evaluateComparison(comparison)).map((advice) => advice.text);
}

it('has no result without coke rates', () => {
  expect(evaluateComparison(createPeriodComparison('furnace'))).toBeNull();
});

it('uses an entered coefficient', () => {
  const comparison = createComparison({ coalKgPerThm: 150 }, { coalKgPerThm: 170 }, { coalKgPerThm: -8 });

  expect(evaluateComparison(comparison).explainedKgPerThm).toBe(-16);
});

it('assigns no share to CO utilization', () => {
  expect(
    evaluateComparison(createComparison({ coUtilizationPct: 48 }, { coUtilizationPct: 45 }))
      .explainedKgPerThm,
  ).toBe(0);
});

it('points to a fall in CO utilization when coke is unexplained', () => {
  const comparison = createComparison(
    { coalKgPerThm: 150, coUtilizationPct: 48 },
    { cokeKgPerThm: 395, coalKgPerThm: 150, coUtilizationPct: 46 },
  );

  expect(listAdviceTexts(comparison)).toEqual([expect.stringContaining('CO utilisation fell by 2.0')]);
});

it('reports a cause that only one period has', () => {
  expect(listAdviceTexts(createComparison({ cokeAshPct: 12 }, {}))).toEqual([
    expect.stringContaining('Coke ash'),
  ]);
});

it('returns no non-finite number across the input ranges', () => {
  fc.assert(
    fc.property(
      ...[PERIOD_INPUTS, PERIOD_INPUTS, COEFFICIENT_INPUTS].map(createInputsArbitrary),
      (base, compared, coefficients) => {
        const result = evaluateComparison(createComparison(base, compared, coefficients));

        expect(listNonFinitePaths([result, buildCauseChart(result, 320)])).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

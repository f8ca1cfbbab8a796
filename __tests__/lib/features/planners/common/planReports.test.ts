import fc from 'fast-check';
import { createOverride, evaluateBlowDown, evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { BLOW_DOWN_PURPOSES } from '@/lib/engine/planners/blow-down/blowDownInputs';
import { BLOW_IN_PURPOSES } from '@/lib/engine/planners/blow-in/blowInInputs';
import { BLOW_DOWN_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import { buildBlowDownReport } from '@/lib/features/planners/blow-down/buildBlowDownReport';
import { BLOW_IN_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import { buildBlowInReport } from '@/lib/features/planners/blow-in/buildBlowInReport';
import { OVERRIDE_INPUTS } from '@/lib/features/planners/common/overrideInputs';

const OVERRIDE_TARGETS = {
  layerCokeT: 'stack4',
  layerOreRatio: 'stack1',
  blastNm3min: 2,
  restartBlastNm3min: 0,
  blastTemperatureC: 4,
  openTuyereCount: 3,
  castTimeH: 1,
  castOpenH: 2,
  castIronT: 1,
  castSlagT: 2,
  dailyOutputT: 2,
  dailyOreRatio: 3,
  sprayTph: 1,
};

const overridesArbitrary = createInputsArbitrary(OVERRIDE_INPUTS).map((values) =>
  Object.entries(values)
    .filter(([, value]) => value !== null)
    .map(([quantity, value]) => createOverride(quantity, OVERRIDE_TARGETS[quantity] ?? null, value)),
);

describe.each([
  ['blow-in', evaluateBlowIn, buildBlowInReport, BLOW_IN_PURPOSES, BLOW_IN_INPUTS],
  ['blow-down', evaluateBlowDown, buildBlowDownReport, BLOW_DOWN_PURPOSES, BLOW_DOWN_INPUTS],
])('a %s', (_name, evaluatePlan, buildReport, purposes, definitions) => {
  const listSections = (example) =>
    buildReport(example.plan, example.basis, example, example.result).sections;

  it.each(purposes)('for %s reports charts, tables and its checklist', (purpose) => {
    const kinds = listSections(evaluatePlan({ purpose })).map((section) => section.kind);

    expect(kinds).toEqual(expect.arrayContaining(['figures', 'chart', 'table', 'checklist']));
  });

  it('states first in its advice that it breaches a limit', () => {
    const [, adviceSection] = listSections(evaluatePlan({ inputs: { b2: 1.4 } }));

    expect(adviceSection.items[0].text).toContain('breaches a safety limit');
  });

  it('calculates and draws only finite numbers across its input ranges', () => {
    const fieldsArbitrary = fc.record({
      furnace: fc.record({ innerVolumeM3: fc.integer({ min: 100, max: 7000 }) }),
      purpose: fc.constantFrom(...purposes),
      inputs: createInputsArbitrary(definitions),
      overrides: overridesArbitrary,
    });
    fc.assert(
      fc.property(fieldsArbitrary, (fields) => {
        const example = evaluatePlan(fields);
        const drawings = example.result
          ? listSections(example).map((section) => section.buildDrawing?.(320))
          : [];

        expect(listNonFinitePaths([example.outcome, drawings])).toEqual([]);
        fc.pre(example.outcome.isOk);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });
});

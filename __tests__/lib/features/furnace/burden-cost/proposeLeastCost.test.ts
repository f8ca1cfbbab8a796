import fc from 'fast-check';
import { createPricedFurnace, patchMaterials } from '@/__tests__/fixtures/fuelExamples';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { createPricedBenchmarkFurnace } from '@/dev/benchmarks/createPricedBenchmarkFurnace';
import { calculateSharePct } from '@/lib/engine/furnace/burden-cost/burdenShares';
import { BAND_INPUTS } from '@/lib/features/furnace/burden/bandInputs';
import { createMaterial } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { buildCostReport } from '@/lib/features/furnace/burden-cost/buildCostReport';
import { calculateBurdenCost } from '@/lib/features/furnace/burden-cost/burdenCost';
import { calculateSavingPerThm, listSavingFigures } from '@/lib/features/furnace/burden-cost/costFigures';
import {
  BURDEN_COEFFICIENT_INPUTS,
  COST_INPUTS,
  SHARE_INPUTS,
} from '@/lib/features/furnace/burden-cost/costInputs';
import { proposeLeastCost } from '@/lib/features/furnace/burden-cost/proposeLeastCost';
import { renderReportHtml } from '@/lib/reports/renderReportHtml';

const { furnaceBurden, settings } = createPricedFurnace();

function setPrice(baseSettings, material, pricePerT) {
  return {
    ...baseSettings,
    pricesByMaterial: { ...baseSettings.pricesByMaterial, [material.id]: pricePerT },
  };
}

const findMaterial = (type) => furnaceBurden.materials.find((material) => material.type === type);

function calculateCost(burden, costSettings = settings) {
  return calculateBurdenCost(burden, costSettings, evaluateBurden(burden).value);
}

function getNewKg(outcome, type) {
  return outcome.value.proposed.inputs.materials.find((material) => material.type === type).chargeKg;
}

it('prices the wet charge and the dry coal per tonne of hot metal', () => {
  const chargeCost = 46 * 110 + 12.5 * 150 + 8 * 105 + 16 * 330 + 0.6 * 30 + 0.6 * 20;

  expect(calculateCost(furnaceBurden).totalPerThm).toBeCloseTo(chargeCost / 40.27 + 0.15 * 180, 1);
});

it('returns no cost while a charged material has no price', () => {
  expect(calculateCost(furnaceBurden, setPrice(settings, findMaterial('pellet'), null))).toBeNull();
});

it('never charges a material without a price', () => {
  const unpriced = setPrice(settings, findMaterial('limestone'), null);

  expect(
    getNewKg(proposeLeastCost(furnaceBurden, setPrice(unpriced, findMaterial('sinter'), 300)), 'limestone'),
  ).toBe(0);
});

it('removes a flux that is out of stock', () => {
  expect(
    getNewKg(
      proposeLeastCost(
        patchMaterials(furnaceBurden, 'dolomite', { isInStock: false, minSharePct: 1 }),
        settings,
      ),
      'dolomite',
    ),
  ).toBe(0);
});

it.each([
  [null, 0],
  [15, 15],
])('charges a cheaper coke with a maximum of %s up to %d per cent', (maxSharePct, expectedPct) => {
  const nutCoke = {
    ...createMaterial(furnaceBurden.furnace.id, 'coke'),
    isCharged: false,
    maxSharePct,
  };

  const { proposed } = proposeLeastCost(
    { ...furnaceBurden, materials: [...furnaceBurden.materials, nutCoke] },
    setPrice(settings, nutCoke, 200),
  ).value;

  expect(calculateSharePct(proposed.inputs.materials.at(-1), proposed.inputs.materials)).toBeCloseTo(
    expectedPct,
    1,
  );
});

it('finds no further saving after the proposal is applied', () => {
  const { proposedBurden, proposedSettings } = proposeLeastCost(furnaceBurden, settings).value;

  expect(proposeLeastCost(proposedBurden, proposedSettings).value.isAlreadyCheapest).toBe(true);
});

it('stores the default maximum share of a coke in the proposed burden', () => {
  const nutCoke = { ...createMaterial(furnaceBurden.furnace.id, 'coke'), chargeKg: 4000 };
  const materials = [...furnaceBurden.materials, nutCoke];

  const { proposedBurden } = proposeLeastCost(
    { ...furnaceBurden, materials },
    setPrice(settings, nutCoke, 200),
  ).value;

  expect(proposedBurden.materials.at(-1).maxSharePct).toBe(20);
});

it('displays an extra cost when the current charge breaks a limit', () => {
  const proposal = proposeLeastCost(
    patchMaterials(furnaceBurden, 'pellet', { minSharePct: 35 }),
    settings,
  ).value;

  expect(listSavingFigures(proposal)[0].label).toBe('Extra cost');
});

it('multiplies the saving by the annual output', () => {
  const proposal = proposeLeastCost(furnaceBurden, {
    ...settings,
    inputs: { ...settings.inputs, annualOutputT: 1_000_000 },
  }).value;

  const [perTonne, perYear] = listSavingFigures(proposal);

  expect(perYear).toMatchObject({ value: perTonne.value, unit: 'USD million' });
});

it('reports a share to relax when the minimum shares exceed 100 %', () => {
  const burden = patchMaterials(patchMaterials(furnaceBurden, 'sinter', { minSharePct: 80 }), 'pellet', {
    minSharePct: 25,
  });

  expect(proposeLeastCost(burden, settings).error).toMatch(/share: lower the minimum/);
});

it('improves a green burden of any size and keeps it green', () => {
  fc.assert(
    fc.property(fc.integer({ min: 7, max: 40 }), fc.nat(1000), (materialCount, priceSeed) => {
      const furnace = createPricedBenchmarkFurnace(materialCount, priceSeed);

      const proposal = proposeLeastCost(furnace.furnaceBurden, furnace.settings).value;

      expect([
        proposal.current.status,
        proposal.proposed.status,
        calculateSavingPerThm(proposal) >= 0,
      ]).toEqual(['green', 'green', true]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns no non-finite number across the input ranges', () => {
  const arbitraries = [
    { ...MATERIAL_INPUTS, ...SHARE_INPUTS },
    BAND_INPUTS,
    COST_INPUTS,
    BURDEN_COEFFICIENT_INPUTS,
  ].map(createInputsArbitrary);
  fc.assert(
    fc.property(
      fc.constantFrom('sinter', 'ore', 'coke', 'dolomite'),
      ...arbitraries,
      (type, materialInputs, bands, inputs, coefficients) => {
        const burden = patchMaterials(
          { ...furnaceBurden, burden: { ...furnaceBurden.burden, bands } },
          type,
          materialInputs,
        );

        expect(listNonFinitePaths(proposeLeastCost(burden, { ...settings, inputs, coefficients }))).toEqual(
          [],
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('escapes a material name as text in the report', () => {
  const burden = patchMaterials(furnaceBurden, 'pellet', { name: '<b>Ore</b>' });

  const html = renderReportHtml(
    buildCostReport(burden, settings, proposeLeastCost(burden, settings).value),
    new Date(),
  );

  expect(html).toContain('&lt;b&gt;Ore&lt;/b&gt; share');
});

it('excludes a cheap ore that the user switched out of the charge', () => {
  const burden = patchMaterials(furnaceBurden, 'ore', { isCharged: false });

  expect(getNewKg(proposeLeastCost(burden, setPrice(settings, findMaterial('ore'), 10)), 'ore')).toBe(0);
});

it('proposes no change when every price is 0', () => {
  const freeSettings = furnaceBurden.materials.reduce(
    (current, material) => setPrice(current, material, 0),
    settings,
  );

  expect(proposeLeastCost(furnaceBurden, freeSettings).error).toMatch(/Every price is 0/);
});

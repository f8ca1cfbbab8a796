import { createBurden, evaluateDefaultBlast } from '@/__tests__/fixtures/chemistryExamples';
import { evaluateBlowDown, evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import { listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { getKeys } from '@/lib/core/records';
import { classifyRangeCheck } from '@/lib/display/rangeCheck';
import { listBurdenAdvice } from '@/lib/features/furnace/burden/burdenAdvice';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { evaluateFurnaceCharging } from '@/lib/features/furnace/charging/evaluateCharging';
import { proposeFlux } from '@/lib/features/furnace/flux/proposeFlux';
import { listBlastChecks } from '@/lib/features/furnace/heat-balance/blastChecks';
import { BLAST_INPUTS } from '@/lib/features/furnace/heat-balance/blastInputs';
import { getBlastDefaults } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { findProfileConflict } from '@/lib/features/furnace/setup/findProfileConflict';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { listRangeAdvice } from '@/lib/features/furnace/setup/furnaceKinds';
import {
  getFurnaceDefaults,
  resolveFurnaceProfile,
} from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { isInRange } from '@/lib/inputs/validateInput';
import { matrixSettingsSchema } from '@/lib/storage/tables/furnace/chargingMatrices';

const SIZED_KINDS = [
  ['sinterCoal', 30],
  ['pelletGas', 30],
  ['pelletGas', 2200],
  ['pelletGas', 4500],
  ['charcoal', 30],
  ['charcoal', 250],
  ['charcoal', 600],
];

describe.each(SIZED_KINDS)('a new %s furnace of %d m³', (kind, innerVolumeM3) => {
  const furnaceBurden = createBurden({ kind, innerVolumeM3 });

  it('has a consistent profile', () => {
    expect(findProfileConflict(resolveFurnaceProfile(furnaceBurden.furnace))).toBeNull();
  });

  it('has every default inside the range of its input', () => {
    const defaults = { ...getFurnaceDefaults(furnaceBurden.furnace), ...getBlastDefaults(furnaceBurden) };
    const definitions = { ...FURNACE_INPUTS, ...BLAST_INPUTS };

    expect(getKeys(definitions).filter((key) => !isInRange(definitions[key], defaults[key]))).toEqual([]);
  });

  it('returns no burden advice', () => {
    expect(listBurdenAdvice(evaluateBurden(furnaceBurden).value)).toEqual([]);
  });

  it('has every blast result inside its band', () => {
    const checks = listBlastChecks(evaluateDefaultBlast(furnaceBurden).value.checks);

    expect(checks.filter((check) => classifyRangeCheck(check).status !== 'green')).toEqual([]);
  });

  it('charges the fuel that the heat balance requires', () => {
    const { result, massBalance } = evaluateDefaultBlast(furnaceBurden).value;

    expect(massBalance.cokeKgPerThm / result.cokeKgPerThm).toBeCloseTo(1, 1.7);
  });

  it('has layers', () => {
    expect(evaluateFurnaceCharging(furnaceBurden, matrixSettingsSchema.parse({})).distribution.isOk).toBe(
      true,
    );
  });

  it.each([
    ['blow-in', evaluateBlowIn],
    ['blow-down', evaluateBlowDown],
  ])('has a finite %s plan', (_name, evaluatePlan) => {
    const { outcome } = evaluatePlan({ furnace: { kind, innerVolumeM3 } });

    expect([outcome.isOk, listNonFinitePaths(outcome)]).toEqual([true, []]);
  });
});

it.each(['pelletGas', 'charcoal'])(
  'starts a %s furnace with the flux that the flux balance solves',
  (kind) => {
    const { fluxChanges } = proposeFlux(createBurden({ kind })).value;

    expect(fluxChanges.filter(({ oldKg, newKg }) => Math.abs(newKg - oldKg) > 10)).toEqual([]);
  },
);

it.each([
  [249, 1],
  [250, 0],
  [5601, 1],
])('at %d m³ returns %d notes on the fitted range', (innerVolumeM3, count) => {
  expect(listRangeAdvice(createFurnace({ innerVolumeM3 }))).toHaveLength(count);
});

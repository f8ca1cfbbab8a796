import fc from 'fast-check';
import {
  COLD_FURNACE,
  createCorrectionDevice,
  findWeight,
  WET_COKE,
} from '@/__tests__/support/correctionRecords';
import { getLogTime } from '@/__tests__/support/logRecords';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { buildRecord, getKeys } from '@/lib/core/records';
import { isCokeType, isOreType } from '@/lib/engine/furnace/burden/materials';
import { calculateStopBurden } from '@/lib/engine/planners/common/stopBurden';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import {
  readCorrectionRecords,
  resolveCorrectionContext,
} from '@/lib/features/operations/corrections/correctionContext';
import { CORRECTION_INPUTS } from '@/lib/features/operations/corrections/correctionInputs';
import {
  buildOrderHeadline,
  formatCorrectionInstruction,
  resolveCorrectionOrder,
} from '@/lib/features/operations/corrections/correctionInstruction';
import { answerCorrection } from '@/lib/features/operations/corrections/correctionKinds';
import { sumWeightChange } from '@/lib/features/operations/corrections/describeCorrection';
import { FURNACE_KINDS } from '@/lib/storage/tables/furnace/furnaces';
import { correctionKindSchema } from '@/lib/storage/tables/operations/correctionKind';
import { CORRECTIONS_TABLE } from '@/lib/storage/tables/operations/corrections';
import { CORRECTION_SETTINGS_TABLE } from '@/lib/storage/tables/operations/correctionSettings';

let device;
beforeEach(async () => {
  device = await createCorrectionDevice();
});

const readCorrection = async (request, time = '10:00') =>
  (await device.readOutcome(request, time)).value.correction;
const readRefusal = async (request) => (await device.readOutcome(request)).error.title;
const saveSettings = (fields) =>
  device.addRecord(CORRECTION_SETTINGS_TABLE, { id: device.furnaceId, ...fields });

describe('a cold furnace', () => {
  it('returns 340 kg for 31 charges from a cast 0.2 % below its target', async () => {
    await device.addSample(13, '09:00', { siPct: 0.3, temperatureC: 1490 });

    expect(await readCorrection({ kind: 'coldFurnace' })).toMatchObject({
      weights: [{ newKg: 16_340 }],
      chargeCount: 31,
    });
  });

  it('returns 10,450 kg for a single charge', async () => {
    const { weights } = await readCorrection({ kind: 'coldFurnace', inputs: { siPct: 0.3, chargeCount: 1 } });

    expect(weights[0].newKg - 16_000).toBe(10_450);
  });

  it('returns one step of coke while the casts are normal', async () => {
    await device.addSample(13, '09:00', { siPct: 0.55, temperatureC: 1500 });

    expect((await readCorrection({ kind: 'coldFurnace' })).weights).toMatchObject([{ newKg: 16_170 }]);
  });

  it('rejects typed values while the thermal state is red', async () => {
    await device.addSample(13, '09:00', { siPct: 0.4, temperatureC: 1420 });

    expect(await readRefusal({ kind: 'coldFurnace', inputs: { temperatureC: 1480 } })).toBe(
      'Too cold for a rule of thumb',
    );
  });
});

describe('a hot furnace', () => {
  it('cuts the coal by 4 kg/t', async () => {
    expect((await readCorrection({ kind: 'hotFurnace' })).injection).toMatchObject({
      fuel: 'coal',
      newKgPerThm: 146,
    });
  });

  it('cuts the coke by 5 kg/t eight hours after a cut of coal', async () => {
    await device.applyRequest({ kind: 'hotFurnace' }, '02:00');

    expect((await readCorrection({ kind: 'hotFurnace' })).weights).toMatchObject([{ newKg: 15_790 }]);
  });

  it('rejects a cut after a cold cast', async () => {
    await device.addSample(13, '09:00', { siPct: 0.28, temperatureC: 1460 });

    expect(await readRefusal({ kind: 'hotFurnace' })).toBe('The last analysis is cold');
  });

  it.each([
    ['shortStop', 'A stop is near'],
    ['injectionLoss', 'Injection is already cut'],
  ])('rejects a cut after a %s correction', async (kind, expectedTitle) => {
    await device.applyRequest({ kind }, '09:00');

    expect(await readRefusal({ kind: 'hotFurnace' })).toBe(expectedTitle);
  });
});

describe('wet coke', () => {
  it('returns 16,880 kg and a shortage of 20 kg/t for 4 to 9 %', async () => {
    expect((await device.readOutcome(WET_COKE)).value).toMatchObject({
      correction: { weights: [{ newKg: 16_880 }] },
      explanation: expect.stringMatching(/20\skg\/t short/),
    });
  });

  it('rejects an unchanged moisture', async () => {
    expect(await readRefusal({ kind: 'wetMaterial' })).toBe('Enter the moisture now');
  });
});

describe('lost injection', () => {
  it('returns 5,660 kg a charge, no oxygen and 76 % of the air for all coal', async () => {
    const correction = await readCorrection({ kind: 'injectionLoss' });
    const { newAirNm3min, oldAirNm3min, newEnrichmentPct } = correction.blast;

    expect([findWeight(correction, 'coke').newKg, newEnrichmentPct, newAirNm3min / oldAirNm3min]).toEqual([
      21_660,
      0,
      expect.closeTo(0.76, 2),
    ]);
  });

  it('returns 56.3 t of dry coke at once for an outage of 2 h', async () => {
    const { extraCokeKg } = await readCorrection({ kind: 'injectionLoss', inputs: { remainingH: 2 } });

    expect(extraCokeKg * 0.96).toBeCloseTo(56_250, -2);
  });

  it('reduces the ore to 49,115 kg where the plant has chosen less ore', async () => {
    await saveSettings({ replacementMethod: 'lessOre' });

    const { weights } = await readCorrection({ kind: 'injectionLoss' });

    expect(66_500 + sumWeightChange(weights, isOreType)).toBeCloseTo(49_115, -2);
  });

  it('preserves the B2 of the slag with new flux weights', async () => {
    await device.applyRequest({ kind: 'injectionLoss', isLasting: true });

    expect((await device.readContext()).normalResult.b2).toBeCloseTo(1.084, 2);
  });

  it('reads the hours already lost from a running injection delay', async () => {
    await device.addDelay(13, '08:30', 5, 'injection', { kind: 'reduced' });

    expect((await readCorrection({ kind: 'injectionLoss' })).inputs.elapsedH).toBe(1.5);
  });

  it('returns only the remaining deficit when an outage of 2 h goes on', async () => {
    const first = await device.applyRequest({ kind: 'injectionLoss', inputs: { remainingH: 2 } }, '08:00');

    const second = await readCorrection({ kind: 'injectionLoss' });

    expect(((first.extraCokeKg + second.extraCokeKg) * 0.96) / 1000).toBeCloseTo(169.4, 0);
  });

  it('orders no oxygen while the oxygen is lost', async () => {
    await device.applyRequest({ kind: 'oxygenLoss' }, '09:00');

    const { blast } = await readCorrection({ kind: 'injectionLoss', inputs: { injectionKgPerThm: 100 } });

    expect(blast.newEnrichmentPct).toBe(0);
  });
});

it('adds 0.9 kg of coke per kg of coal that lost oxygen cuts', async () => {
  const correction = await readCorrection({ kind: 'oxygenLoss' });
  const addedKgPerThm = ((findWeight(correction, 'coke').newKg - 16_000) * 0.96) / 40.27;

  expect(addedKgPerThm / (150 - correction.injection.newKgPerThm)).toBeCloseTo(0.9, 2);
});

describe('a short stop', () => {
  it('returns the coke rate of the planner’s stop burden', async () => {
    const context = await device.readContext();
    const planned = calculateStopBurden({ basis: context, values: context.coefficients, overrides: [] }, 10);

    const { weights } = await readCorrection({ kind: 'shortStop', inputs: { stopH: 24 } });

    const oreFactor = 1 + sumWeightChange(weights, isOreType) / 66_500;
    expect(context.normalResult.cokeKgPerThm / oreFactor).toBeCloseTo(planned.cokeKgPerThm.value, 0);
  });

  it('starts one descent before blast off', async () => {
    expect((await readCorrection({ kind: 'shortStop' })).at).toBe('2027-01-13T11:58:00.000Z');
  });
});

/** Returns the fuel that a correction adds, less the ore, in kg: larger for a hotter furnace. */
function sumAddedFuel({ weights, extraCokeKg, injection, kind }) {
  const injectedKg = kind === 'hotFurnace' && injection ? injection.newKgPerThm - injection.oldKgPerThm : 0;
  return (
    sumWeightChange(weights, isCokeType) - sumWeightChange(weights, isOreType) + extraCokeKg + injectedKg
  );
}

it.each([
  [COLD_FURNACE, { siPct: 0.27 }],
  [COLD_FURNACE, { temperatureC: 1460 }],
  [COLD_FURNACE, { chargeCount: 8 }],
  [{ kind: 'hotFurnace' }, { cutKgPerThm: 3 }],
  [WET_COKE, { newMoisturePct: 10 }],
  [WET_COKE, { oldMoisturePct: 3 }],
  [{ kind: 'injectionLoss', inputs: { injectionKgPerThm: 100 } }, { injectionKgPerThm: 90 }],
  [{ kind: 'injectionLoss' }, { elapsedH: 1 }],
  [{ kind: 'injectionLoss', inputs: { remainingH: 1 } }, { remainingH: 2 }],
  [{ kind: 'oxygenLoss', inputs: { enrichmentPct: 2 } }, { enrichmentPct: 1 }],
  [{ kind: 'shortStop' }, { stopH: 16 }],
])('adds more fuel to %j with %j', async (request, inputs) => {
  const changed = await readCorrection({ ...request, inputs: { ...request.inputs, ...inputs } });

  expect(sumAddedFuel(changed)).toBeGreaterThan(sumAddedFuel(await readCorrection(request)));
});

it.each([
  [COLD_FURNACE, { targetSiPct: 0.55 }],
  [{ kind: 'coldFurnace', inputs: { temperatureC: 1475 } }, { targetTemperatureC: 1500 }],
  [COLD_FURNACE, { cokeStepKgPerThm: 5 }],
  [COLD_FURNACE, { siStepPct: 0.08 }],
  [{ kind: 'coldFurnace', inputs: { temperatureC: 1475 } }, { temperatureStepC: 8 }],
  [{ kind: 'hotFurnace' }, { injectionCutKgPerThm: 3 }],
  [{ kind: 'hotFurnace', fuel: 'coke' }, { cokeCutKgPerThm: 3 }],
  [{ kind: 'oxygenLoss' }, { coalReplacementRatio: 1 }],
  [{ kind: 'shortStop' }, { cokeAllowancePct: 10 }],
])('adds more fuel to %j with the coefficient %j', async (request, inputs) => {
  const typical = await readCorrection(request);

  await saveSettings({ inputs });

  expect(sumAddedFuel(await readCorrection(request))).toBeGreaterThan(sumAddedFuel(typical));
});

it.each(FURNACE_KINDS)(
  'returns a storable order without steam or more air for any input on a %s furnace',
  async (furnaceKind) => {
    const furnaceBurden = createStartingBurden(
      createFurnace({ name: 'BF 3', innerVolumeM3: 400, kind: furnaceKind }),
    );
    await addFurnace(device.connection, furnaceBurden);
    const nowMs = getLogTime(13, '10:00');
    const context = resolveCorrectionContext(
      await readCorrectionRecords(device.connection, furnaceBurden.furnace.id, nowMs),
      nowMs,
    ).value;
    const inputs = fc.record(
      buildRecord(getKeys(CORRECTION_INPUTS), (key) => {
        const { min, max } = CORRECTION_INPUTS[key];
        return fc.option(fc.integer({ min: Math.ceil(min), max }), { freq: 2 });
      }),
    );
    let orderCount = 0;

    fc.assert(
      fc.property(
        fc.constantFrom(...correctionKindSchema.options),
        inputs,
        fc.boolean(),
        (kind, typed, isLasting) => {
          const { outcome } = answerCorrection(context, { kind, inputs: typed, isLasting });
          if (!outcome.isOk) return;
          const correction = CORRECTIONS_TABLE.schema.parse(outcome.value.correction);
          const order = resolveCorrectionOrder(correction, context.log, nowMs);
          orderCount += 1;

          expect(
            formatCorrectionInstruction(order, 'BF 3', nowMs) + buildOrderHeadline(order).value,
          ).not.toMatch(/steam|NaN|undefined|–/i);
          expect(correction.blast?.newAirNm3min ?? 0).toBeLessThanOrEqual(
            correction.blast?.oldAirNm3min ?? 0,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
    expect(orderCount).toBeGreaterThan(40);
  },
);

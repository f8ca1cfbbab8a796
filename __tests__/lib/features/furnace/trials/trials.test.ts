import { createBurden } from '@/__tests__/fixtures/chemistryExamples';
import { patchMaterials } from '@/__tests__/fixtures/fuelExamples';
import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createMaterial } from '@/lib/features/furnace/burden/createBurden';
import { keepTrial } from '@/lib/features/furnace/trials/keepTrial';
import { findTrialReview } from '@/lib/features/furnace/trials/reviewTrial';
import { selectTrialSources } from '@/lib/features/furnace/trials/trialChanges';
import { deleteRecord, findRecord, saveRecord } from '@/lib/storage/records';
import { readBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { findFurnaceBurden, selectFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { findFurnaceState } from '@/lib/storage/tables/furnace/furnaceState';
import { countRecipes, RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';
import { createTrial, findTrial, TRIALS_TABLE } from '@/lib/storage/tables/furnace/trials';

const CREATED_AT = '2027-01-09T08:00:00.000Z';

let connection;
let furnaceId;
let trialSources;

async function editSource(source, update) {
  await source.saveValue(connection, update(await source.findValue(connection)));
}

const patchInputs = (record, patch) => ({ ...record, inputs: { ...record.inputs, ...patch } });
const editTrialMaterial = (type, patch) =>
  editSource(trialSources.furnaceBurden, (current) => patchMaterials(current, type, patch));
const editTrialBlast = (patch) =>
  editSource(trialSources.blastSettings, (current) => patchInputs(current, patch));
const readBurden = () => findFurnaceBurden(connection, furnaceId);

beforeEach(async () => {
  ({ connection } = await createTestDatabase());
  const furnaceBurden = createBurden();
  furnaceBurden.burden.overrides.al2o3 = 19;
  furnaceId = furnaceBurden.furnace.id;
  await addFurnace(connection, furnaceBurden);
  await saveRecord(connection, TRIALS_TABLE, createTrial(furnaceId, CREATED_AT));
  trialSources = selectTrialSources({ furnaceId, createdAt: CREATED_AT });
});

it('does not modify the furnace', async () => {
  const before = await findFurnaceState(connection, furnaceId);

  await editTrialMaterial('sinter', { chargeKg: 40_000 });
  await editTrialBlast({ blastTemperatureC: 1100 });
  await editSource(trialSources.matrix, (current) => patchInputs(current, { stocklineDepthM: 2 }));

  expect(await findFurnaceState(connection, furnaceId)).toEqual(before);
});

it('has no change after an edit is typed back', async () => {
  await editTrialMaterial('sinter', { chargeKg: 40_000 });
  await editTrialMaterial('sinter', { chargeKg: null });

  expect((await findTrialReview(connection, furnaceId)).changes).toEqual([]);
});

it('lists a change with its old and new value', async () => {
  await editTrialBlast({ blastTemperatureC: 1100 });

  expect((await findTrialReview(connection, furnaceId)).changes).toEqual([
    { title: 'Blast temperature', text: '1,180\u00A0°C → 1,100\u00A0°C' },
  ]);
});

it('reports a trial that leaves a tool with no result', async () => {
  await editTrialMaterial('coke', { isCharged: false });

  expect((await findTrialReview(connection, furnaceId)).error).toMatch(/^Blast and fuel: .*no coke/);
});

describe('keepTrial', () => {
  it('preserves an edit that the furnace received during the trial', async () => {
    await editTrialMaterial('sinter', { chargeKg: 40_000 });
    await editSource(selectFurnaceBurden(furnaceId), (current) =>
      patchMaterials(current, 'sinter', { fe: 56 }),
    );

    await keepTrial(connection, furnaceId, 'recipe');

    expect((await readBurden()).materials[0]).toMatchObject({ chargeKg: 40_000, fe: 56 });
  });

  it('adds and deletes the materials of the trial', async () => {
    await editSource(trialSources.furnaceBurden, (current) => ({
      ...current,
      materials: [...current.materials.slice(0, 6), createMaterial(furnaceId, 'hbi')],
    }));

    await keepTrial(connection, furnaceId, 'recipe');

    expect((await readBurden()).materials.map(({ type }) => type).slice(5)).toEqual(['dolomite', 'hbi']);
  });

  it('saves the old burden, with its slag analysis, as a recipe', async () => {
    await editTrialMaterial('sinter', { chargeKg: 40_000 });

    await keepTrial(connection, furnaceId, 'recipe');

    expect(await findRecord(connection, RECIPES_TABLE, 'recipe')).toMatchObject({
      entered: { overrides: { al2o3: 19 } },
      result: { slagKgPerThm: expect.closeTo(342.7, 1) },
    });
  });

  it('clears the slag analysis of a changed burden', async () => {
    await editTrialMaterial('sinter', { chargeKg: 40_000 });

    await keepTrial(connection, furnaceId, 'recipe');

    expect((await readBurden()).burden.overrides.al2o3).toBeNull();
  });

  describe('with only the blast changed', () => {
    beforeEach(async () => {
      await editTrialBlast({ blastTemperatureC: 1100 });
      await keepTrial(connection, furnaceId, 'recipe');
    });

    it('stores the blast', async () => {
      expect((await readBlastSettings(connection, furnaceId)).inputs.blastTemperatureC).toBe(1100);
    });

    it('preserves the slag analysis', async () => {
      expect((await readBurden()).burden.overrides.al2o3).toBe(19);
    });

    it('saves no recipe', async () => {
      expect(await countRecipes(connection, furnaceId)).toBe(0);
    });

    it('deletes the trial', async () => {
      expect(await findTrial(connection, furnaceId)).toBeNull();
    });
  });
});

it('drops an edit that arrives after the trial is discarded', async () => {
  const before = await readBurden();
  await deleteRecord(connection, TRIALS_TABLE, furnaceId);

  await editTrialMaterial('sinter', { chargeKg: 40_000 });

  expect([await readBurden(), await findTrial(connection, furnaceId)]).toEqual([before, null]);
});

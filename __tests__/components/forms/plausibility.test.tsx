import { screen } from '@testing-library/react-native';
import { patchMaterials } from '@/__tests__/fixtures/fuelExamples';
import { createTestFurnace, pressButton, renderFurnaceTool, typeKeys } from '@/__tests__/support/renderApp';
import { createRecipe } from '@/lib/features/furnace/recipes/recipes';
import { findRecord, saveRecord } from '@/lib/storage/records';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { MATERIALS_TABLE } from '@/lib/storage/tables/furnace/materials';
import { RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';

describe('a slipped digit in a main constituent', () => {
  let readPelletFe;
  beforeEach(async () => {
    const furnaceBurden = createTestFurnace();
    const pellet = furnaceBurden.materials.find(({ type }) => type === 'pellet');
    const { connection } = await renderFurnaceTool(`materials/${pellet.id}`, { furnaceBurden });
    readPelletFe = async () => (await findRecord(connection, MATERIALS_TABLE, pellet.id)).fe;
    await typeKeys('Fe', '6.4');
  });

  it('withholds the results', () => {
    expect(screen.getByText('Results on hold')).toBeOnTheScreen();
  });

  it('is not stored', async () => {
    expect(await readPelletFe()).toBeNull();
  });

  it('is stored once it is confirmed', async () => {
    await pressButton('Confirm Fe');

    expect(await readPelletFe()).toBe(6.4);
  });
});

it('keeps deriving Hot metal Fe after Confirm all', async () => {
  const { connection, furnaceId } = await renderFurnaceTool('burden');
  await pressButton(/^Uses defaults/);

  await pressButton('Confirm all');

  expect([
    screen.queryByText(/^Uses defaults/),
    (await findFurnaceBurden(connection, furnaceId)).burden.inputs.hotMetalFePct,
  ]).toEqual([null, null]);
});

it('preserves the charge when a material is added and left at once', async () => {
  const { connection, furnaceId } = await renderFurnaceTool('burden');
  await pressButton('Add material');

  await pressButton('Sinter');

  expect((await findFurnaceBurden(connection, furnaceId)).materials.at(-1)).toMatchObject({
    name: 'Sinter 2',
    isCharged: false,
  });
});

it('sends a saved recipe as the change to that recipe', async () => {
  const furnaceBurden = createTestFurnace();
  const recipe = createRecipe(patchMaterials(furnaceBurden, 'coke', { chargeKg: 17_000 }), 'Winter').value;
  const { services } = await renderFurnaceTool(`recipes/${recipe.id}`, {
    furnaceBurden,
    seed: (connection) => saveRecord(connection, RECIPES_TABLE, recipe),
  });

  await pressButton('Send to stockhouse');

  expect(services.files.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Change to the recipe “Winter”[^]*Coke: 16,000 → 17,000/),
  );
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TextInput } from 'react-native';
import { patchMaterials } from '@/__tests__/fixtures/fuelExamples';
import { countRows } from '@/__tests__/support/createTestDatabase';
import {
  createTestFurnace,
  doubleTapButton,
  fillField,
  pressButton,
  renderApp,
  renderFurnaceTool,
  typeKeys,
} from '@/__tests__/support/renderApp';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createRecipe } from '@/lib/features/furnace/recipes/recipes';
import { findRecord, saveRecord } from '@/lib/storage/records';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';

it('returns to the Furnace tab when Back follows a change of production at once', async () => {
  await renderApp('/furnace', { seed: (connection) => addFurnace(connection, createTestFurnace()) });
  await pressButton(/^Hearth level/);
  await typeKeys('Production', '210');

  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: 'Shift' })).toBeOnTheScreen();
});

describe('an edit that ends in a conflict', () => {
  async function renderSetup() {
    const furnaceBurden = createTestFurnace({ workingVolumeM3: 1500, innerVolumeM3: 1750 });
    const { connection, furnaceId } = await renderFurnaceTool('setup', { furnaceBurden });
    return async () => (await findRecord(connection, FURNACES_TABLE, furnaceId)).workingVolumeM3;
  }

  it('stores the value from before the edit', async () => {
    const readVolume = await renderSetup();

    await typeKeys('Working volume', '1800');

    expect(await readVolume()).toBe(1500);
  });

  it('stores the last consistent value after a second conflicting edit', async () => {
    const readVolume = await renderSetup();
    await typeKeys('Working volume', '1800');
    fireEvent(screen.getByLabelText('Working volume'), 'blur');

    await typeKeys('Working volume', '1900');

    expect(await readVolume()).toBe(1500);
  });
});

describe('a double tap', () => {
  it.each([
    ['setup', 'Duplicate furnace', 'furnaces', 2],
    ['flux', /^Apply/, 'recipes', 1],
    ['tuyeres', 'All bright', 'tuyere_rounds', 1],
  ])('on %s %s stores one record', async (toolPath, buttonName, tableName, expectedCount) => {
    const { connection } = await renderFurnaceTool(toolPath);

    await doubleTapButton(buttonName);

    expect(await countRows(connection, tableName)).toBe(expectedCount);
  });

  it('on Reopen saves the replaced burden once', async () => {
    const furnaceBurden = createTestFurnace();
    const recipe = createRecipe(patchMaterials(furnaceBurden, 'coke', { chargeKg: 17_000 }), 'Winter').value;
    const seed = (connection) => saveRecord(connection, RECIPES_TABLE, recipe);
    const { connection } = await renderFurnaceTool(`recipes/${recipe.id}`, { furnaceBurden, seed });

    await doubleTapButton(/^Reopen/);

    expect(await countRows(connection, 'recipes')).toBe(2);
  });
});

it('selects the text of a number field once, when it gains the focus', async () => {
  await renderFurnaceTool('setup', { furnaceBurden: createTestFurnace({ workingVolumeM3: 1900 }) });
  const field = await screen.findByLabelText('Working volume');

  fireEvent(field, 'focus');
  await typeKeys('Working volume', '1850');

  expect([TextInput.prototype.setSelection.mock.calls, field.props.selectTextOnFocus]).toEqual([
    [[0, 4]],
    undefined,
  ]);
});

describe('a failed write', () => {
  async function failEdit(message) {
    const app = await renderFurnaceTool('setup');
    await screen.findByLabelText('Furnace name');
    jest.spyOn(app.connection, 'runAsync').mockRejectedValue(new Error(message));
    await fillField('Furnace name', 'BF 9');
    return app;
  }

  it('displays its cause', async () => {
    await failEdit('database is locked');

    expect(screen.getByText(/Cause: database is locked/)).toBeOnTheScreen();
  });

  it('prompts for storage only when the disk is full', async () => {
    await failEdit('database or disk is full');

    expect(screen.getByText(/Free some storage/)).toBeOnTheScreen();
  });

  it('can be shared from About', async () => {
    const { services } = await failEdit('database is locked');
    act(() => router.push('/more/about'));

    await pressButton(/^Share the error log/);

    expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining('database is locked'));
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createPricedFurnace } from '@/__tests__/fixtures/fuelExamples';
import { advanceTime, fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { saveCostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { listRecipes } from '@/lib/storage/tables/furnace/recipes';

function renderPricedTool(toolPath) {
  const { furnaceBurden, settings } = createPricedFurnace();
  return renderFurnaceTool(toolPath, {
    furnaceBurden,
    seed: (connection) => saveCostSettings(connection, settings),
  });
}

it('prompts for prices on a new furnace', async () => {
  await renderFurnaceTool('least-cost');

  expect(await screen.findByRole('button', { name: 'Enter prices' })).toBeOnTheScreen();
});

it('saves the old and the new charge as recipes on Apply', async () => {
  const { connection, furnaceId } = await renderPricedTool('least-cost');

  await pressButton('Apply to burden');

  const { records } = await listRecipes(connection, furnaceId);
  expect(records.map((recipe) => recipe.name).sort()).toEqual(['Before least cost', 'Least-cost burden']);
});

it('applies once on a double tap', async () => {
  const { connection, furnaceId } = await renderPricedTool('least-cost');
  const button = await screen.findByRole('button', { name: 'Apply to burden' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect((await listRecipes(connection, furnaceId)).records).toHaveLength(2);
});

it('disables Apply when no charge meets the limits', async () => {
  await renderPricedTool('least-cost');

  await fillField('Slag rate ceiling', '250');

  expect(screen.getByRole('button', { name: 'Apply to burden' })).toBeDisabled();
});

it('labels the cost with the chosen currency', async () => {
  await renderPricedTool('prices');
  await pressButton(/^Currency/);

  await pressButton('INR', 'radio');

  expect(screen.getByLabelText(/^Cost per tonne of hot metal: 351\.9\d INR\/t$/)).toBeOnTheScreen();
});

it('displays the cost per tonne on the burden screen', async () => {
  await renderPricedTool('burden');

  expect(await screen.findByText(/^351\.9\d$/)).toBeOnTheScreen();
});

it('repeats the limit to relax below the limit fields', async () => {
  await renderPricedTool('least-cost');

  await fillField('Slag rate ceiling', '250');

  expect(screen.getAllByText(/Slag rate: raise the maximum/)).toHaveLength(2);
});

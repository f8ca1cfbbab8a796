import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

it('reports the target that is unreachable without quartzite', async () => {
  await renderFurnaceTool('flux');

  await pressButton(/Quartzite/, 'checkbox');

  expect(screen.getByText(/B2 stays above its target/)).toBeOnTheScreen();
});

it('switches a flux that is solved to 0 kg out of the charge', async () => {
  const { connection, furnaceId } = await renderFurnaceTool('flux');
  await fillField('Al₂O₃ ceiling', '22');

  await pressButton('Apply to burden');

  const { materials } = await findFurnaceBurden(connection, furnaceId);
  expect(materials.filter((material) => !material.isCharged).map((material) => material.name)).toEqual([
    'Limestone',
  ]);
});

it('restores the old weights when the automatic recipe is reopened', async () => {
  await renderFurnaceTool('flux');
  await pressButton('Apply to burden');

  await pressButton('Reopen as current burden');

  expect(await screen.findByText('1.08')).toBeOnTheScreen();
});

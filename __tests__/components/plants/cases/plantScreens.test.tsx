import { screen } from '@testing-library/react-native';
import { createTestFurnace, fillField, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { listRecipes } from '@/lib/storage/tables/furnace/recipes';
import { listPlantCases, savePlantCase } from '@/lib/storage/tables/plants/plantCases';

async function renderPlantCase(plant, furnaceBurden = createTestFurnace()) {
  const plantCase = createPlantCase(plant, 'May mix');
  const app = await renderApp(`/plants/cases/${plantCase.id}`, {
    async seed(connection) {
      await addFurnace(connection, furnaceBurden);
      await savePlantCase(connection, plantCase);
    },
  });
  return { ...app, furnaceId: furnaceBurden.furnace.id };
}

async function findSinter({ connection, furnaceId }) {
  return (await findFurnaceBurden(connection, furnaceId)).materials.find(({ type }) => type === 'sinter');
}

it('saves a new case and its edits', async () => {
  const { connection } = await renderApp('/plants/coke');
  await pressButton('New case');

  await fillField('Ovens', '134');

  expect((await listPlantCases(connection, 'coke')).records).toMatchObject([
    { name: 'Coal blend 1', inputs: { ovenCount: 134 } },
  ]);
});

it('withholds the result until the blend is scaled to 100 %', async () => {
  await renderPlantCase('coke');
  await fillField('Hard coking coal share', '40');
  expect(screen.getByText(/^The blend totals 80\.0/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use in burden' })).toBeDisabled();

  await pressButton('Scale shares to 100 %');

  expect(screen.getByLabelText('Hard coking coal share')).toHaveDisplayValue('50');
});

it('displays the effect on the slag without changing the burden', async () => {
  const app = await renderPlantCase('sinter');
  await fillField('Target B2', '2.6');

  await pressButton('Use in burden');

  expect(await screen.findByLabelText('B2: Too high, red')).toBeOnTheScreen();
  expect((await findSinter(app)).cao).toBeNull();
});

it('previews the entered FeO that the analysis replaces', async () => {
  const furnaceBurden = createTestFurnace();
  furnaceBurden.materials.find(({ type }) => type === 'sinter').feo = 11.5;
  await renderPlantCase('sinter', furnaceBurden);

  await pressButton('Use in burden');

  expect(await screen.findByText('FeO')).toBeOnTheScreen();
  expect(screen.getByText('11.50')).toBeOnTheScreen();
});

it('applies the analysis and keeps the old burden as a recipe', async () => {
  const app = await renderPlantCase('sinter');
  await fillField('Target B2', '2');
  await pressButton('Use in burden');

  await pressButton('Apply to burden');

  const { cao, sio2 } = await findSinter(app);
  expect(cao / sio2).toBeCloseTo(2, 2);
  expect((await listRecipes(app.connection, app.furnaceId)).records).toMatchObject([
    { name: 'Before new sinter' },
  ]);
});

it('deletes a case after confirmation', async () => {
  await renderApp('/plants/pellet', {
    seed: (connection) => savePlantCase(connection, createPlantCase('pellet', 'Acid')),
  });
  await pressButton('Options for Acid');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
});

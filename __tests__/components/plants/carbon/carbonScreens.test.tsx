import { screen } from '@testing-library/react-native';
import { FOUR_PLANT_ROUTE, resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import { createTestFurnace, fillField, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { deriveLinkedValues } from '@/lib/features/plants/carbon/linkedValues';
import { saveCarbonCase } from '@/lib/storage/tables/plants/carbonCases';

function renderCarbonCase(subpath = '', fields = {}) {
  const { carbonCase } = resolveTestCase(fields);
  return renderApp(`/plants/carbon/${carbonCase.id}${subpath}`, {
    seed: (connection) => saveCarbonCase(connection, carbonCase),
  });
}

it('starts a case from the saved burden', async () => {
  const furnaceBurden = createTestFurnace();
  furnaceBurden.burden.inputs.coalKgPerThm = 175;
  await renderApp('/plants/carbon/new', { seed: (connection) => addFurnace(connection, furnaceBurden) });
  await pressButton('Furnace', 'radio');
  await pressButton(/^My saved work/, 'radio');

  await pressButton('Create case');

  expect(await screen.findByLabelText('Injected coal')).toHaveProp('placeholder', '175');
});

/** Renders a case that was linked to a burden with 150 kg/t of coal, which now has 175 kg/t. */
async function renderOutdatedCase() {
  const furnaceBurden = createTestFurnace();
  const linkedValues = deriveLinkedValues({ furnaceBurden, plantCases: [] }).value;
  const { carbonCase } = resolveTestCase({
    plant: 'bf',
    defaultsSource: 'linked',
    furnaceId: furnaceBurden.furnace.id,
    linkedValues,
  });
  furnaceBurden.burden.inputs.coalKgPerThm = 175;
  await renderApp(`/plants/carbon/${carbonCase.id}`, {
    async seed(connection) {
      await addFurnace(connection, furnaceBurden);
      await saveCarbonCase(connection, carbonCase);
    },
  });
}

it('uses a changed burden only on Update', async () => {
  await renderOutdatedCase();
  expect(await screen.findByLabelText('Injected coal')).toHaveProp('placeholder', '150');

  await pressButton('Update');

  expect(screen.getByLabelText('Injected coal')).toHaveProp('placeholder', '175');
});

it('uses a changed burden on Update after every default is confirmed', async () => {
  await renderOutdatedCase();
  await pressButton(/Uses defaults/);
  await pressButton('Confirm all');
  expect(screen.queryByText(/Uses defaults/)).toBeNull();

  await pressButton('Update');

  expect(screen.getByLabelText('Injected coal')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Injected coal')).toHaveProp('placeholder', '175');
});

it('displays bought coke among the route’s contributors', async () => {
  await renderCarbonCase();
  await pressButton('Coke', 'radio');
  await pressButton('All bought', 'radio');

  await pressButton('Route', 'radio');

  expect(screen.getByLabelText(/Bought coke 0\.12/)).toBeOnTheScreen();
});

it('names zero output as the cause of no result', async () => {
  await renderCarbonCase();
  await pressButton('Sinter', 'radio');

  await fillField('Output', '0');

  expect(screen.getByText(/^Sinter plant: output is zero/)).toBeOnTheScreen();
});

it('updates a measure’s effect with its amount', async () => {
  await renderCarbonCase('/measures');

  await fillField('Turbine power', '55');

  expect(screen.getByLabelText('CO₂, alone: −39 kg/t')).toBeOnTheScreen();
});

it('does not recommend an excluded measure', async () => {
  await renderCarbonCase('', { excludedMeasures: ['dryQuenchingPct'] });
  await screen.findByText('Inject green hydrogen');

  expect(screen.queryByText('Quench coke dry')).not.toBeOnTheScreen();
});

it('counts the default shipment and certificate price in the defaults flag', async () => {
  await renderCarbonCase('/cbam', FOUR_PLANT_ROUTE);

  expect(await screen.findByText('Uses defaults · 2')).toBeOnTheScreen();
});

it('stops marking the CBAM figure as an estimate once its typical values are confirmed', async () => {
  await renderCarbonCase('/cbam');
  expect(await screen.findByText('Estimate')).toBeOnTheScreen();

  await pressButton(/Uses defaults/);
  await pressButton('Confirm all');

  expect(screen.queryByText('Estimate')).not.toBeOnTheScreen();
});

it('shares the working paper as a spreadsheet', async () => {
  const { services } = await renderCarbonCase('/cbam');

  await pressButton('Working paper spreadsheet');

  expect(services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: expect.stringMatching(/^CBAM-Route-Pig-iron-2026.*\.xlsx$/) }),
  );
});

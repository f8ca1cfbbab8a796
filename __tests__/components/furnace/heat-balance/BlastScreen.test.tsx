import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';

it('displays the change from the baseline after a calibration', async () => {
  await renderFurnaceTool('blast');
  await pressButton(/Calibrate to my furnace/);
  await fillField('Coke rate', '395');
  await fillField('CO utilisation', '47');
  await pressButton('Set as baseline');
  await advanceTime(1000);

  await fillField('Injected coal', '160');

  expect(screen.getByLabelText('Coke change: −9 kg/t')).toBeOnTheScreen();
});

it('displays the measured coke rate after a calibration with another coal rate than the default', async () => {
  await renderFurnaceTool('blast');
  await pressButton(/Calibrate to my furnace/);
  await fillField('Coke rate', '460');
  await fillField('CO utilisation', '42');
  await fillField('Injected coal', '110');

  await pressButton('Set as baseline');
  await advanceTime(1000);

  expect(screen.getByLabelText(/^Coke: 460/)).toBeOnTheScreen();
});

it('reports the likely input of a point with no physical solution', async () => {
  await renderFurnaceTool('blast');

  await fillField('Oxygen enrichment', '20');

  expect(screen.getByText(/The likely input is Oxygen enrichment/)).toBeOnTheScreen();
});

it('draws the Rist diagram', async () => {
  await renderFurnaceTool('blast');

  await pressButton('Rist', 'radio');

  expect(await screen.findByLabelText(/^Rist diagram.*slope of 2.23/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '@/__tests__/support/renderApp';

it('acceptance 8: 0.5 t of carbon and 0 MWh for 1 t of product give 1.83 tCO2/t', async () => {
  await renderApp('/plants');
  await pressButton('Carbon and CBAM');
  await pressButton('New case');
  await pressButton(/^An empty case/, 'radio');
  await pressButton('Create case');

  await fillField('Other carbon', '0.5');
  await fillField('Electricity', '0');
  await fillField('Output', '1');

  expect(screen.getByLabelText('Per tonne of hot metal: 1.83 tCO₂/t')).toBeOnTheScreen();
});

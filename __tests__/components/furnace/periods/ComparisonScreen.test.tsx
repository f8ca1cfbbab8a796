import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';

async function saveBasePeriod() {
  await fillField('Coke rate before', '380');
  await pressButton('Save the period before');
  await fillField('Name', 'March');
  await pressButton('Save period');
}

it('splits a typed change into explained and unexplained coke', async () => {
  await renderFurnaceTool('comparison');

  await fillField('Coke rate before', '380');
  await fillField('Coke rate after', '395');
  await fillField('Injected coal before', '150');
  await fillField('Injected coal after', '140');

  expect(screen.getByLabelText('Unexplained: +6.0 kg/t')).toBeOnTheScreen();
});

it('loads a saved period into the other column', async () => {
  await renderFurnaceTool('comparison');
  await saveBasePeriod();

  await pressButton('Load the period after');
  await pressButton(/^March/);

  expect(screen.getByLabelText('Coke rate after')).toHaveDisplayValue('380');
});

it('asks before a saved period replaces typed values', async () => {
  await renderFurnaceTool('comparison');
  await saveBasePeriod();
  await fillField('Coke rate after', '395');

  await pressButton('Load the period after');
  await pressButton(/^March/);

  expect(screen.getByText('Replace what you typed?')).toBeOnTheScreen();
});

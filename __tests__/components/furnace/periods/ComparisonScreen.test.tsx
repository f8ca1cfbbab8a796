import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { listOperatingPeriods } from '@/lib/storage/tables/furnace/operatingPeriods';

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

it('prompts before a saved period replaces typed values', async () => {
  await renderFurnaceTool('comparison');
  await saveBasePeriod();
  await fillField('Coke rate after', '395');

  await pressButton('Load the period after');
  await pressButton(/^March/);

  expect(screen.getByText('Replace what you typed?')).toBeOnTheScreen();
});

it.each([
  ['the same name', 'March', ['March']],
  ['a new name', 'April', ['April', 'March']],
])(
  'stores the corrected values of a period that is saved again under %s',
  async (_description, name, expectedNames) => {
    const { connection, furnaceId } = await renderFurnaceTool('comparison');
    await saveBasePeriod();
    await advanceTime(1000);
    await fillField('Coke rate before', '390');

    await pressButton('Save the period before');
    await fillField('Name', name);
    await pressButton('Save period');

    const { records } = await listOperatingPeriods(connection, furnaceId);
    expect(records.map((period) => period.name).sort()).toEqual(expectedNames);
    expect(records.find((period) => period.name === name).values.cokeKgPerThm).toBe(390);
  },
);

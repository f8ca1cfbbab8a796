import { fireEvent, screen } from '@testing-library/react-native';
import { selectUnits } from '@/__tests__/support/displayUnits';
import { advanceTime, renderFurnaceTool, typeKeys } from '@/__tests__/support/renderApp';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

afterEach(() => selectUnits('si'));

async function choosePounds() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Change the unit kg' })[0]);
  fireEvent.press(await screen.findByRole('radio', { name: /NT, lb/ }));
  await advanceTime(600);
}

it('converts the open screen’s results when a field’s unit is changed', async () => {
  await renderFurnaceTool('burden');

  await choosePounds();

  expect(screen.getAllByLabelText(/^Hot metal.*: 44\.4 NT/)).not.toHaveLength(0);
});

it('stores a weight typed in pounds as kilograms', async () => {
  const { connection, furnaceId } = await renderFurnaceTool('burden');
  await choosePounds();

  await typeKeys('Coke weight', '35000');
  await advanceTime(600);

  const { materials } = await findFurnaceBurden(connection, furnaceId);
  expect(materials.find(({ type }) => type === 'coke').chargeKg).toBeCloseTo(15_875.733, 3);
});

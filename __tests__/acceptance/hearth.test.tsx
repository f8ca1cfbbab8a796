import { screen } from '@testing-library/react-native';
import { createTestFurnace, fillField, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { pickTime, setClock } from '@/__tests__/support/timeActions';

it('acceptance 5: 250 t/h for 2 h in a 10 m hearth of porosity 0.3 shows 3.03 m of iron', async () => {
  await renderFurnaceTool('hearth', { furnaceBurden: createTestFurnace({ hearthDiameterM: 10 }) });
  await setClock('14:00');

  await fillField('Hearth porosity', '0.3');
  await fillField('Production', '250');
  await pickTime('Last cast ended dry', '12:00');
  await fillField('Iron tapped since', '0');

  expect(screen.getByRole('img', { name: /Iron 3\.03\sm/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp, renderFurnaceTool } from '@/__tests__/support/renderApp';

it('acceptance 1: a fresh install shows the empty state and Create furnace', async () => {
  await renderApp('/');

  expect(await screen.findByText('Add your first furnace')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create furnace' })).toBeOnTheScreen();
});

it('acceptance 2: slag CaO 40 and SiO2 36 give B2 1.11 with a green chip', async () => {
  await renderFurnaceTool('burden');

  await fillField('Slag CaO', '40');
  await fillField('Slag SiO₂', '36');

  expect(screen.getByText('1.11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Basicity B2: In range, green')).toBeOnTheScreen();
});

it('acceptance 3: slag Al2O3 of 22 % turns the chip red within 1 s', async () => {
  await renderFurnaceTool('burden');

  await fillField('Slag Al₂O₃', '22');

  expect(screen.getByLabelText('Slag Al₂O₃: Too high, red')).toBeOnTheScreen();
});

it('acceptance 4: a blank coke moisture shows its default and flags the results', async () => {
  await renderFurnaceTool('burden');
  await pressButton('Edit Coke');
  await fillField('Moisture', '5');

  await fillField('Moisture', '');

  expect(screen.getByLabelText('Moisture')).toHaveProp('placeholder', '4.0');
  expect(screen.getByText(/^Uses defaults/)).toBeOnTheScreen();
});

it('acceptance 11: Share on a burden report opens the share sheet with a PDF', async () => {
  const { services } = await renderFurnaceTool('burden');
  await pressButton('Report');

  await pressButton('Share');

  expect(services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'application/pdf', name: expect.stringMatching(/^Burden.*\.pdf$/) }),
  );
});

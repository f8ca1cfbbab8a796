import { fireEvent, screen } from '@testing-library/react-native';
import { countRows } from '@/__tests__/support/createTestDatabase';
import { advanceTime, fillField, pressButton } from '@/__tests__/support/renderApp';
import { chooseStep, renderPlan } from '@/__tests__/support/renderPlan';

function readFirstCastH() {
  return Number(/[\d.]+/.exec(screen.getByLabelText(/^First cast: /).props['aria-label'])[0]);
}

it('acceptance 6: a coke blank typed in step 5 updates the timeline and predictions in place', async () => {
  await renderPlan('blowIn', { step: 5 });
  await screen.findByLabelText('Coke blank');
  const initialFirstCastH = readFirstCastH();

  await fillField('Coke blank', '320');

  const firstCastH = readFirstCastH();
  expect(firstCastH).toBeGreaterThan(initialFirstCastH + 1);
  expect(screen.getByText(`First cast at ${firstCastH.toFixed(1)} h`)).toBeOnTheScreen();
});

it('acceptance 7: ticking every item makes a ready plan done, and an edit makes it ready', async () => {
  await renderPlan('blowIn');
  await chooseStep('Checklist');
  expect(screen.getByLabelText(/^Plan state: Ready/)).toBeOnTheScreen();

  for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
  await advanceTime();
  expect(screen.getByLabelText(/^Plan state: Done/)).toBeOnTheScreen();

  await chooseStep('Inputs');
  await fillField('Blast temperature', '780');
  expect(screen.getByLabelText(/^Plan state: Ready/)).toBeOnTheScreen();
});

it('acceptance 12: the plans of a deleted furnace leave the list', async () => {
  const { connection } = await renderPlan('blowIn', { url: '/' });
  expect(await screen.findByText('Blow-in after reline')).toBeOnTheScreen();
  await pressButton('Furnace', 'tab');
  await pressButton('Furnace setup');

  await pressButton('Delete furnace');
  await pressButton('Delete');

  await pressButton('Home', 'tab');
  expect(screen.queryByText('Blow-in after reline')).toBeNull();
  expect(await countRows(connection, 'plans')).toBe(0);
});

import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '@/__tests__/support/renderApp';

const FIRST_STEP = /Clear the tuyere platform, the stack/;

async function editFirstStep() {
  await renderApp('/action-plans/hanging');
  await pressButton(/^Edit the steps/);
  await fillField('Step 1', 'Sound the horn.');
}

it('opens a plan in two taps from Home with no furnace', async () => {
  await renderApp('/');

  await pressButton(/^Emergency action plans/);
  await pressButton(/^Hanging/);

  expect(await screen.findByText(/Plant SOPs and safety rules take priority/)).toBeOnTheScreen();
});

it('keeps progress across a restart', async () => {
  const { connection } = await renderApp('/action-plans/hanging');
  await pressButton(FIRST_STEP, 'checkbox');
  screen.unmount();

  await renderApp('/action-plans/hanging', { services: { openConnection: async () => connection } });

  expect(await screen.findByRole('checkbox', { name: FIRST_STEP })).toBeChecked();
});

it('resets the boxes and keeps the incident in the history when it is closed', async () => {
  await renderApp('/action-plans');
  await pressButton(/^Hanging/);
  await pressButton(FIRST_STEP, 'checkbox');

  await pressButton('Close incident');
  await pressButton('Close incident');

  expect(screen.getByText('0 of 8 done')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Incident history');
  expect(await screen.findByText(/1 of 8 done/)).toBeOnTheScreen();
});

it('shows the steps as the plant edited them', async () => {
  await editFirstStep();

  await pressButton('Back');

  expect(await screen.findByRole('checkbox', { name: /Sound the horn/ })).toBeOnTheScreen();
});

it('restores the original steps', async () => {
  await editFirstStep();

  await pressButton('Restore the original steps');
  await pressButton('Restore');

  expect(await screen.findByRole('checkbox', { name: FIRST_STEP })).toBeOnTheScreen();
});

it('shows the original steps when the stored edit is unreadable', async () => {
  const seedDatabase = (connection) =>
    connection.runAsync(`INSERT INTO action_plan_edits (id, data) VALUES ('hanging', '{}')`, []);

  await renderApp('/action-plans/hanging', { seed: seedDatabase });

  expect(await screen.findByRole('checkbox', { name: FIRST_STEP })).toBeOnTheScreen();
});

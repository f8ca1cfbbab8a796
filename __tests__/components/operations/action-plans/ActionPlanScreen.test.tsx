import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import {
  createTestFurnace,
  fillField,
  pressButton,
  renderApp,
  typeKeys,
} from '@/__tests__/support/renderApp';
import { renderRoute } from '@/__tests__/support/renderRoute';
import { ActionPlanScreen } from '@/components/operations/action-plans/ActionPlanScreen';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';

const FIRST_STEP = /Clear the tuyere platform, the stack/;

async function editFirstStep() {
  await renderApp('/action-plans/hanging');
  await pressButton(/^Edit this plan/);
  await fillField('Step 1', 'Sound the horn.');
}

it('opens a plan in two taps from Home with no furnace', async () => {
  await renderApp('/');

  await pressButton(/^Emergency action plans/);
  await pressButton(/^Hanging/);

  expect(await screen.findByText(/Plant SOPs and safety rules take priority/)).toBeOnTheScreen();
});

it('persists progress across a restart', async () => {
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

it('displays the steps as the plant edited them', async () => {
  await editFirstStep();

  await pressButton('Back');

  expect(await screen.findByRole('checkbox', { name: /Sound the horn/ })).toBeOnTheScreen();
});

it('restores the original steps', async () => {
  await editFirstStep();

  await pressButton('Restore the original steps');
  await pressButton('Restore');
  await pressButton('Back');

  expect(await screen.findByRole('checkbox', { name: FIRST_STEP })).toBeOnTheScreen();
});

it('displays the original steps when the stored edit is unreadable', async () => {
  const seedDatabase = (connection) =>
    connection.runAsync(`INSERT INTO action_plan_edits (id, data) VALUES ('hanging', '{}')`, []);

  await renderApp('/action-plans/hanging', { seed: seedDatabase });

  expect(await screen.findByRole('checkbox', { name: FIRST_STEP })).toBeOnTheScreen();
});

it('opens the plan that a step names', async () => {
  await renderApp('/action-plans/high-sulphur');

  await pressButton('Cooling furnace');

  expect(await screen.findByRole('checkbox', { name: /Look for water leaks/ })).toBeOnTheScreen();
});

it('renders the route’s correction link for a step that needs a quantity', async () => {
  const furnaceBurden = createTestFurnace();
  const PlanRoute = () => (
    <ActionPlanScreen renderCorrectionLink={(kind, furnaceId) => <Text>{`${kind} for ${furnaceId}`}</Text>} />
  );
  const { connection } = await createTestDatabase();
  await addFurnace(connection, furnaceBurden);

  await renderRoute(connection, 'action-plans/[actionPlanId]', PlanRoute, '/action-plans/cooling-furnace');

  expect(await screen.findByText(`coldFurnace for ${furnaceBurden.furnace.id}`)).toBeOnTheScreen();
});

it('displays the most urgent plans when a search matches nothing', async () => {
  await renderApp('/action-plans');

  await typeKeys('Search by symptom', 'earthquake');

  expect(screen.getByText('No plan found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Emergency blast off/ })).toBeOnTheScreen();
});

it('displays a built-in plan when storage cannot be read', async () => {
  await renderApp('/action-plans/hanging', {
    seed: (connection) => connection.runAsync('DROP TABLE action_plan_edits', []),
  });

  expect(await screen.findByRole('checkbox', { name: FIRST_STEP })).toBeOnTheScreen();
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

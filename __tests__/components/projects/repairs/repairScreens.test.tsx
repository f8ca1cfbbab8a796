import { fireEvent, screen } from '@testing-library/react-native';
import { createTestRepairPlan } from '@/__tests__/support/projectBuilders';
import {
  advanceTime,
  createTestFurnace,
  fillField,
  pressButton,
  renderApp,
} from '@/__tests__/support/renderApp';
import { seedPremium } from '@/__tests__/support/seedPremium';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { listPlans } from '@/lib/storage/tables/planners/plans';
import { saveRepairPlan } from '@/lib/storage/tables/projects/repairPlans';

function renderRepairs(url = '/projects/repairs/reline') {
  const furnaceBurden = createTestFurnace({ ratedOutputTpd: 4000 });
  return renderApp(url, {
    async seed(connection) {
      await seedPremium(connection);
      await addFurnace(connection, furnaceBurden);
      await saveRepairPlan(
        connection,
        createTestRepairPlan({ id: 'battery', name: 'Battery 1', unit: 'cokeOvens' }),
      );
      await saveRepairPlan(
        connection,
        createTestRepairPlan({ id: 'reline', furnaceId: furnaceBurden.furnace.id }),
      );
    },
  });
}

it('lists the plans by unit', async () => {
  await renderRepairs('/projects');

  await pressButton('Repair plans', 'radio');

  const texts = screen.getAllByText(/^(Blast furnace|BF 2 reline|Coke ovens|Battery 1)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Blast furnace',
    'BF 2 reline',
    'Coke ovens',
    'Battery 1',
  ]);
});

it('derives the lost production of a new plan from the chosen furnace', async () => {
  await renderRepairs('/projects/repairs/new');

  await pressButton('BF 2', 'radio');
  await pressButton('Create repair plan');

  expect(await screen.findByLabelText('Hot metal loss: 360 kt')).toBeOnTheScreen();
});

it('lengthens the outage with a critical task', async () => {
  await renderRepairs();

  await pressButton(/^Repair the shell/);
  await fillField('Duration', '15');
  await pressButton('Done');

  expect(screen.getByLabelText('Outage: 95 days')).toBeOnTheScreen();
});

it('plans backward from the outage date', async () => {
  await renderRepairs();

  await pressButton('Outage start date');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2029, 0, 1));
  await advanceTime();

  expect(screen.getByText(/Outage: 1 Jan 2029 – 31 Mar 2029/)).toBeOnTheScreen();
});

it('creates, links and opens a blow-down plan', async () => {
  const { connection } = await renderRepairs();

  await pressButton('Furnace', 'radio');
  await pressButton(/^Blow-down plan/);
  await pressButton('Create and link');
  await pressButton(/^Blow-down plan/);

  const [plan] = (await listPlans(connection)).records;
  expect(screen).toHavePathname(`/plans/${plan.id}`);
});

import { screen } from '@testing-library/react-native';
import { createTestFurnace, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { findActionPlan } from '@/lib/features/operations/action-plans/actionPlans';
import { setIncidentStep } from '@/lib/features/operations/action-plans/incidents';
import { saveRecord } from '@/lib/storage/records';
import { ACTION_PLAN_EDITS_TABLE } from '@/lib/storage/tables/operations/actionPlanEdits';
import { listOpenIncidents } from '@/lib/storage/tables/operations/incidents';

describe('a plan that was edited before its revision', () => {
  beforeEach(() =>
    renderApp('/action-plans/emergency-blast-off', {
      seed: (connection) =>
        saveRecord(connection, ACTION_PLAN_EDITS_TABLE, {
          id: 'emergency-blast-off',
          steps: [{ id: '0', text: 'Our own step' }],
        }),
    }),
  );

  it('displays the revision note with the plant’s steps', async () => {
    await screen.findByText(/Our own step/);

    expect(screen.getByText(/Cast only if the cast house is safe/)).toBeOnTheScreen();
  });

  it('hides the revision note once it is acknowledged', async () => {
    await pressButton('I have checked');

    expect(screen.queryByText('This plan has been corrected')).toBeNull();
  });
});

describe('an open incident', () => {
  const plan = findActionPlan('hanging');
  const [first, second] = ['BF A', 'BF B'].map((name) => createTestFurnace({ name }));

  function renderPlanWithIncident(furnaceId) {
    return renderApp('/action-plans/hanging', {
      async seed(connection) {
        await addFurnace(connection, first);
        await addFurnace(connection, second);
        await setIncidentStep(connection, { plan, furnaceId }, 0, true);
      },
    });
  }

  it('of another furnace is not shown for the selected one', async () => {
    await renderPlanWithIncident(first.furnace.id);

    expect((await screen.findAllByRole('checkbox'))[0]).not.toBeChecked();
  });

  it('without a furnace can be assigned to one', async () => {
    const { connection } = await renderPlanWithIncident(null);
    await screen.findByText(/has no furnace/);

    await pressButton('BF A', 'radio');

    expect((await listOpenIncidents(connection)).records[0].furnaceId).toBe(first.furnace.id);
  });
});

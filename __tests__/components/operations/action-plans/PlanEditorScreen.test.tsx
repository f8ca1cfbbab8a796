import { screen } from '@testing-library/react-native';
import { doubleTapButton, fillField, pressButton, renderApp, typeKeys } from '@/__tests__/support/renderApp';
import { listRecords } from '@/lib/storage/records';
import { ACTION_PLAN_EDITS_TABLE } from '@/lib/storage/tables/operations/actionPlanEdits';

describe('a built-in plan', () => {
  async function editList(tabName, fieldLabel, text) {
    await pressButton(/^Edit this plan/);
    await pressButton(tabName, 'radio');
    await typeKeys(fieldLabel, text);
  }

  beforeEach(() => renderApp('/action-plans/slip'));

  it.each([
    ['Signs', 'Sign 1', 'A thud'],
    ['Never', 'Rule 1', 'Never run.'],
  ])('displays the plant’s %s list', async (tabName, fieldLabel, text) => {
    await editList(tabName, fieldLabel, text);

    await pressButton('Back');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('preserves the edited signs when the Never list is restored', async () => {
    await editList('Signs', 'Sign 1', 'A thud');
    await pressButton('Never', 'radio');
    await fillField('Rule 1', 'Never run.');

    await pressButton('Restore the original Never list');
    await pressButton('Restore');
    await pressButton('Back');

    expect(await screen.findByText('A thud')).toBeOnTheScreen();
    expect(screen.getByText('Never take one drop as recovery.')).toBeOnTheScreen();
  });

  it('preserves the Never list of an open incident', async () => {
    await pressButton(/Clear the top/, 'checkbox');

    await editList('Never', 'Rule 1', 'Never run.');
    await pressButton('Back');

    expect(await screen.findByText(/keeps the text that it started with/)).toBeOnTheScreen();
    expect(screen.getByText('Never take one drop as recovery.')).toBeOnTheScreen();
  });

  it('links a step to the chosen correction', async () => {
    await pressButton(/^Edit this plan/);

    await pressButton('Correction for step 2');
    await pressButton('Oxygen lost', 'radio');

    expect(screen.getByText('Opens the correction: Oxygen lost')).toBeOnTheScreen();
  });
});

describe('a plan of the plant’s own', () => {
  async function nameNewPlan() {
    const app = await renderApp('/action-plans');
    await pressButton('Add a plan');
    await fillField('Name', 'Earthquake');
    return app;
  }

  async function addPlan() {
    await nameNewPlan();
    await pressButton('Write its steps');
    await fillField('Step 1', 'Get outside, then follow Gas leak or CO exposure.');
  }

  async function openNewPlan() {
    await addPlan();
    await pressButton('Back');
    await pressButton(/^Earthquake/);
  }

  async function deletePlan() {
    await pressButton(/^Edit this plan/);
    await pressButton('Details', 'radio');
    await pressButton('Delete this plan');
    await pressButton('Delete');
  }

  it('is added once on a double tap', async () => {
    const { connection } = await nameNewPlan();

    await doubleTapButton('Write its steps');

    expect(await listRecords(connection, ACTION_PLAN_EDITS_TABLE)).toHaveLength(1);
  });

  it('is found by its search words', async () => {
    await addPlan();
    await pressButton('Details', 'radio');
    await typeKeys('Search words', 'tremor');
    await pressButton('Back');

    await typeKeys('Search by symptom', 'tremors');

    expect(screen.getByRole('button', { name: /^Earthquake/ })).toBeOnTheScreen();
  });

  it('is labelled as the plant’s', async () => {
    await openNewPlan();

    expect(await screen.findByText('Written by your plant.')).toBeOnTheScreen();
  });

  it('links the plan that its step names', async () => {
    await openNewPlan();

    expect(await screen.findByRole('button', { name: 'Gas leak or CO exposure' })).toBeOnTheScreen();
  });

  it('is removed from the list when it is deleted', async () => {
    await openNewPlan();

    await deletePlan();

    await screen.findByLabelText('Search by symptom');
    expect(screen.queryByText('Earthquake')).toBeNull();
  });

  it('preserves its open incident when it is deleted', async () => {
    await openNewPlan();
    await pressButton(/Get outside/, 'checkbox');

    await deletePlan();
    await pressButton(/^Earthquake/);

    expect(await screen.findByRole('checkbox', { name: /Get outside/ })).toBeChecked();
  });

  it('returns to the list when the incident of a deleted plan is closed', async () => {
    await openNewPlan();
    await pressButton(/Get outside/, 'checkbox');
    await deletePlan();
    await pressButton(/^Earthquake/);

    await pressButton('Close incident');
    await pressButton('Close incident');

    expect(await screen.findByLabelText('Search by symptom')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { createOverride } from '@/__tests__/fixtures/planExamples';
import { fillField, pressButton } from '@/__tests__/support/renderApp';
import { renderPlan } from '@/__tests__/support/renderPlan';
import { listPlans } from '@/lib/storage/tables/planners/plans';

describe('the wizard', () => {
  it('displays a free user the lock on a deep link', async () => {
    await renderPlan('blowIn', { isPremium: false });

    expect(await screen.findByRole('button', { name: /^Unlock Premium/ })).toBeOnTheScreen();
    expect(screen.queryByText('First cast')).toBeNull();
  });

  it('stores an input on the keystroke', async () => {
    const { connection } = await renderPlan('blowIn', { step: 2 });

    await fillField('Initial blast', '1300');

    expect((await listPlans(connection)).records[0].inputs.initialBlastNm3min).toBe(1300);
  });

  it('retains an impossible coke blank editable beside its message', async () => {
    await renderPlan('blowIn', { step: 5 });

    await fillField('Coke blank', '9000');

    expect(screen.getByText(/coke blank is larger than the furnace/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coke blank')).toHaveDisplayValue('9000');
  });

  it('marks an hour whose blast is overridden', async () => {
    await renderPlan('blowIn', { step: 5 });
    await pressButton(/Connect the gas if it passes/);

    await fillField('Blast', '1500');
    await pressButton('Done');

    expect(screen.getByText('entered')).toBeOnTheScreen();
  });

  it('marks a blow-down cast whose iron is overridden', async () => {
    await renderPlan('blowDown', { step: 4 });
    await pressButton(/Cast 2/);

    await fillField('Iron tapped', '150');
    await pressButton('Done');

    expect(screen.getByText('entered')).toBeOnTheScreen();
  });

  it('states the entered O2 warning as the condition for reconnecting the gas', async () => {
    await renderPlan('blowDown', { step: 3, purpose: 'tuyere', inputs: { oxygenWarningPct: 0.4 } });

    expect(await screen.findByText(/Connect the gas only with O₂ below 0.4/)).toBeOnTheScreen();
  });

  it('moves the first cast after a restart to the entered time', async () => {
    await renderPlan('blowDown', { purpose: 'tuyere', step: 3, inputs: { stopHours: 8 } });
    await pressButton(/Open the taphole by now/);

    await fillField('First cast after restart', '0.5');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Open the taphole by now/ })).toHaveTextContent(
      /8\.5\sh/,
    );
  });

  it('prompts for two tapholes when one is too slow for the output', async () => {
    await renderPlan('blowDown', { step: 4, furnace: { innerVolumeM3: 5500 } });

    expect(await screen.findByText(/Overlap two tapholes/)).toBeOnTheScreen();
  });

  it('resets an override that leaves the plan without a result', async () => {
    await renderPlan('blowIn', { overrides: [createOverride('castTimeH', 3, 1)] });

    await pressButton('Values you entered');
    await pressButton('Reset Cast 3: Cast time');

    expect(screen.getByLabelText(/^First cast: /)).toBeOnTheScreen();
  });

  it('moves the forecast by a logged stop', async () => {
    await renderPlan('blowIn', { step: 5, overrides: [createOverride('castTimeH', 1, 19)] });
    await pressButton('Actual', 'radio');
    await pressButton('The blast came on now');

    await fillField('Actual blast, hour 1', '0');

    expect(screen.getByLabelText('First cast, forecast: 20.0 h')).toBeOnTheScreen();
  });

  it('returns a reading of 1 % O2 with a controlled stop', async () => {
    await renderPlan('blowDown', { step: 3 });
    await pressButton('Gas readings', 'radio');
    await pressButton('Add a reading');

    await fillField('Measured O₂', '1');
    await pressButton('Save');

    expect(screen.getByText(/^Measured O₂ is 1.00 %.*controlled stop/)).toBeOnTheScreen();
  });

  it('sends the user to the burden when the furnace has no coke', async () => {
    await renderPlan('blowDown', { furnace: { materials: { coke: { isCharged: false } } } });

    expect(await screen.findByRole('button', { name: 'Open the burden' })).toBeOnTheScreen();
  });
});

describe('the plan list', () => {
  beforeEach(async () => {
    await renderPlan('blowDown', { url: '/plans', name: 'Reline' });
    await pressButton('Options for Reline');
  });

  it('renames a plan', async () => {
    await pressButton('Rename');
    await fillField('Name', 'Spring reline');
    await pressButton('Rename');

    expect(await screen.findByText('Spring reline')).toBeOnTheScreen();
  });

  it('duplicates a plan', async () => {
    await pressButton('Duplicate');

    expect(await screen.findByText('Reline copy')).toBeOnTheScreen();
  });

  it('deletes a plan after confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });
});

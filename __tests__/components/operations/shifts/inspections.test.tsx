import { screen } from '@testing-library/react-native';
import { createTestFurnace, fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { saveRecord } from '@/lib/storage/records';
import { TAPHOLE_LOGS_TABLE } from '@/lib/storage/tables/operations/tapholeLogs';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';

const furnaceBurden = createTestFurnace({ tuyereCount: 12, tapholeCount: 1 });
const entry = { id: 'entry', furnaceId: furnaceBurden.furnace.id, note: '', at: '2020-01-01T12:00:00.000Z' };

it('links a leak found after a bright round to its action plan', async () => {
  await renderFurnaceTool('tuyeres', { furnaceBurden });
  await pressButton('All bright');
  await pressButton('Tuyere 7: bright');
  await pressButton('Leaking');

  await pressButton(/^Tuyere water leak/);

  expect(await screen.findByText('Water on hot metal can explode.')).toBeOnTheScreen();
});

it('names the tuyere count when a number exceeds it', async () => {
  await renderFurnaceTool('tuyeres', { furnaceBurden });
  await pressButton('Tuyere 7: unchecked');
  await pressButton('Note, time or number');

  await fillField('Tuyere number', '13');

  expect(screen.getByText('There is no tuyere 13: this furnace has 12 tuyeres.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dark' })).toBeDisabled();
});

it('preserves the history of a tuyere beyond a reduced count', async () => {
  const seedDatabase = (connection) =>
    saveRecord(connection, TUYERE_ROUNDS_TABLE, { ...entry, observations: { 14: 'dark' } });

  await renderFurnaceTool('tuyeres/history', { furnaceBurden, seed: seedDatabase });

  expect(await screen.findByText('Tuyere 14 · Dark')).toBeOnTheScreen();
});

it('preserves the history of a taphole beyond a reduced count', async () => {
  const seedDatabase = (connection) =>
    saveRecord(connection, TAPHOLE_LOGS_TABLE, {
      ...entry,
      tapholeNo: 2,
      lengthM: 3,
      drillTimeMin: 8,
      targetLengthM: 3,
    });
  await renderFurnaceTool('tapholes', { furnaceBurden, seed: seedDatabase });

  await pressButton('Taphole 2', 'radio');

  expect(await screen.findByText(/3\.00\sm in 8\smin/)).toBeOnTheScreen();
});

it('displays the condition of a new taphole check', async () => {
  await renderFurnaceTool('tapholes', { furnaceBurden });
  await pressButton('New check');
  await fillField('Taphole length', '2.3');
  await fillField('Drill time', '10');

  await pressButton('Save');

  expect(screen.getByLabelText('Taphole: Too short, red')).toBeOnTheScreen();
});

describe('after the clock is set back', () => {
  const futureEntry = { ...entry, at: '2999-01-01T12:00:00.000Z' };
  const seedTuyere = (observation) => (connection) =>
    saveRecord(connection, TUYERE_ROUNDS_TABLE, { ...futureEntry, observations: { 7: observation } });

  it('displays a new taphole check instead of one that is dated later', async () => {
    const check = { ...futureEntry, tapholeNo: 1, lengthM: 3, drillTimeMin: 8, targetLengthM: 3 };
    await renderFurnaceTool('tapholes', {
      furnaceBurden,
      seed: (connection) => saveRecord(connection, TAPHOLE_LOGS_TABLE, check),
    });
    await pressButton('New check');
    await fillField('Taphole length', '2.3');
    await fillField('Drill time', '10');

    await pressButton('Save');

    expect(screen.getByLabelText('Taphole: Too short, red')).toBeOnTheScreen();
  });

  it('records a leak on a tuyere whose last observation is dated later', async () => {
    await renderFurnaceTool('tuyeres', { furnaceBurden, seed: seedTuyere('bright') });
    await pressButton('Tuyere 7: unchecked');

    await pressButton('Leaking');

    expect(screen.getByRole('button', { name: 'Tuyere 7: leaking' })).toBeOnTheScreen();
  });

  it('restores the later-dated observation when the round that superseded it is undone', async () => {
    await renderFurnaceTool('tuyeres', { furnaceBurden, seed: seedTuyere('bright') });
    await pressButton('All bright');
    await screen.findByRole('button', { name: 'Tuyere 7: bright' });

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Tuyere 7: unchecked' })).toBeOnTheScreen();
  });
});

it('prompts before it discards a typed check', async () => {
  await renderFurnaceTool('tapholes', { furnaceBurden });
  await pressButton('New check');
  await fillField('Taphole length', '2.3');

  await pressButton('Close');

  expect(screen.getByText('This entry is not saved.')).toBeOnTheScreen();
});

it('shares the handover as text with its note', async () => {
  const { services } = await renderFurnaceTool('handover', { furnaceBurden });
  await fillField('Note for the next shift', 'Ladle 14 is out.');

  await pressButton('Send text');

  expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining('Ladle 14 is out.'));
});

it('persists a note with its own shift', async () => {
  await renderFurnaceTool('handover', { furnaceBurden });
  await fillField('Note for the next shift', 'Ladle 14 is out.');

  await pressButton('Previous shift');
  expect(await screen.findByLabelText('Note for the next shift')).toHaveDisplayValue('');
  await pressButton('Next shift');
  expect(await screen.findByLabelText('Note for the next shift')).toHaveDisplayValue('Ladle 14 is out.');
});

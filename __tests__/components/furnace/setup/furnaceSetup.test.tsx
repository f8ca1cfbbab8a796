import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';

it('requires a name for a new furnace', async () => {
  await renderApp('/new-furnace');

  await pressButton('Create furnace');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('prompts before discarding a new furnace', async () => {
  await renderApp('/new-furnace');
  await fillField('Furnace name', 'BF 3');

  await pressButton('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

it('does not store contradictory dimensions', async () => {
  const { connection } = await renderFurnaceTool('setup');

  await fillField('Working volume', '3000');

  expect((await listFurnaces(connection)).records[0].workingVolumeM3).toBeNull();
});

it('replaces the create button with the reason when dimensions contradict each other', async () => {
  await renderApp('/new-furnace');
  await fillField('Working volume', '3400');

  await fillField('Inner volume', '3000');

  expect(screen.getByText(/^The working volume must be smaller/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create furnace' })).toBeNull();
});

it('selects the duplicate of a furnace', async () => {
  await renderFurnaceTool('setup');

  await pressButton('Duplicate furnace');

  expect(await screen.findByRole('button', { name: 'Change furnace, now BF 2 copy' })).toBeOnTheScreen();
});

it('displays the empty state after the only furnace is deleted', async () => {
  await renderFurnaceTool('setup');
  await pressButton('Delete furnace');

  await pressButton('Delete');

  expect(await screen.findByText('Add your first furnace')).toBeOnTheScreen();
});

it('marks the burden of a new furnace as typical', async () => {
  await renderApp('/new-furnace');
  await fillField('Furnace name', 'BF 3');

  await pressButton('Create furnace');
  await pressButton('Process', 'radio');

  expect(await screen.findByRole('button', { name: /^Burden and charge.*Typical/ })).toBeOnTheScreen();
});

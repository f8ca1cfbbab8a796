import { fireEvent, screen } from '@testing-library/react-native';
import { createTestFurnace, pressButton, renderApp, typeKeys } from '@/__tests__/support/renderApp';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';

const FIELD_LABEL = 'Tool, symptom, input or term';

async function searchFromHome(query, seed = (connection) => addFurnace(connection, createTestFurnace())) {
  await renderApp('/', { seed });
  await pressButton('Search');
  await typeKeys(FIELD_LABEL, query);
}

it('opens a tool of the selected furnace', async () => {
  await searchFromHome('dolomite');

  await pressButton(/^Flux balance/);

  expect(await screen.findByRole('heading', { name: 'Flux balance' })).toBeOnTheScreen();
});

it('opens an action plan by its symptom', async () => {
  await searchFromHome('hanging');

  fireEvent.press(screen.getAllByRole('button', { name: /^Hanging/ })[0]);

  expect(await screen.findByText(/Plant SOPs and safety rules take priority/)).toBeOnTheScreen();
});

it('opens the tool that holds an input from its glossary entry', async () => {
  await searchFromHome('stockline');

  await pressButton(/^Stockline depth/);

  expect(await screen.findByRole('button', { name: 'Open Charging matrix' })).toBeOnTheScreen();
});

it('opens the form for a new furnace when a tool has none to open', async () => {
  await searchFromHome('peephole', async () => {});

  await pressButton(/^Tuyere watch/);

  expect(await screen.findByLabelText('Furnace name')).toBeOnTheScreen();
});

it('displays the emergency action plans when nothing matches', async () => {
  await searchFromHome('qqqq');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Emergency action plans/ })).toBeOnTheScreen();
});

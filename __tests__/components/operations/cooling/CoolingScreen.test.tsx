import { fireEvent, screen, within } from '@testing-library/react-native';
import { countRows } from '@/__tests__/support/createTestDatabase';
import {
  advanceTime,
  createTestFurnace,
  doubleTapButton,
  fillField,
  pressButton,
  renderFurnaceTool,
  typeKeys,
} from '@/__tests__/support/renderApp';
import { NOW_MS, seedCircuits, seedCoolingRound } from '@/__tests__/support/roundRecords';
import { setClock } from '@/__tests__/support/timeActions';

async function renderCooling(
  path = 'cooling',
  seed = (connection, furnace) => seedCircuits(connection, furnace),
  services = {},
) {
  const furnaceBurden = createTestFurnace();
  jest.useFakeTimers({ now: NOW_MS });
  const app = await renderFurnaceTool(path, {
    furnaceBurden,
    services,
    seed: (connection) => seed(connection, furnaceBurden.furnace),
  });
  await setClock('12:00');
  return app;
}

async function seedRound(connection, furnace, getValues) {
  await seedCoolingRound(connection, await seedCircuits(connection, furnace), 1, getValues);
}

async function enterNorthCircuit(flow, outlet) {
  await pressButton('New round');
  await typeKeys('Inlet', '32');
  await typeKeys('Belly, north: Flow', flow);
  await typeKeys('Belly, north: Outlet', outlet);
}

it('creates a layout once on a double tap', async () => {
  const { connection } = await renderCooling('cooling', async () => {});
  await pressButton('Set up the circuits');
  await doubleTapButton('Create 26 circuits');

  expect(await countRows(connection, 'cooling_circuits')).toBe(26);
});

it('displays the load of a typed round as partial', async () => {
  await renderCooling();
  await enterNorthCircuit('180', '36');
  await pressButton('Save');

  expect(await screen.findByLabelText('Heat load, partial: 0.8 MW')).toBeOnTheScreen();
});

it('stores one round on a double tap', async () => {
  const { connection } = await renderCooling();
  await enterNorthCircuit('180', '36');
  await doubleTapButton('Save');

  expect(await countRows(connection, 'cooling_rounds')).toBe(1);
});

it('opens the water failure plan from zero flow', async () => {
  await renderCooling('cooling', (connection, furnace) => seedRound(connection, furnace, () => [0]));
  await pressButton(/^Cooling water failure/);

  expect(await screen.findByText('Start the emergency water supply.')).toBeOnTheScreen();
});

it('prompts for the common inlet before it saves an outlet', async () => {
  await renderCooling('cooling/round');
  await typeKeys('Belly, north: Outlet', '36');
  await pressButton('Save');

  expect(screen.getByText('Enter the inlet temperature, at the top.')).toBeOnTheScreen();
});

it('withholds a slipped digit until it is confirmed', async () => {
  await renderCooling('cooling', (connection, furnace) => seedRound(connection, furnace, undefined));
  await enterNorthCircuit('1200', '36');
  await pressButton('Save');

  expect(screen.getByText('Check Belly, north: Flow.')).toBeOnTheScreen();
});

it('prompts before it discards a typed round', async () => {
  await renderCooling();
  await enterNorthCircuit('180', '36');
  await pressButton('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

it('returns to the log after a round is deleted', async () => {
  await renderCooling('cooling/rounds', (connection, furnace) => seedRound(connection, furnace, undefined));
  await pressButton(/4 circuits/);
  await pressButton('Delete');
  fireEvent.press(
    within(screen.getByLabelText('Delete this round?')).getByRole('button', { name: 'Delete' }),
  );

  expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
});

it('stops being green when the round turns overdue', async () => {
  await renderCooling('cooling', (connection, furnace) => seedRound(connection, furnace, undefined));
  screen.getByLabelText('Cooling: In range, green');
  await setClock('11:01', 11);

  expect(screen.getByLabelText('Cooling: Round due, amber')).toBeOnTheScreen();
});

it('requires the area of a new circuit', async () => {
  await renderCooling('cooling/circuits');
  await pressButton('Add a circuit');
  await fillField('Name', 'Stave 7');
  await pressButton('Save');

  expect(screen.getByText('Enter the cooled area.')).toBeOnTheScreen();
});

it('rejects a make-up total below the last one', async () => {
  await renderCooling('cooling/loops');
  await pressButton('Add a loop');
  await fillField('Loop volume', '400');
  await fillField('Expansion tank area', '3');
  await pressButton('Save');
  for (const total of ['1000', '1.2']) {
    await advanceTime(1000);
    await pressButton('New reading');
    for (const [label, text] of Object.entries({
      'Tank level': '1500',
      'Make-up meter': total,
      Supply: '36',
      Return: '40',
    }))
      await fillField(label, text);
    await pressButton('Save');
  }

  expect(screen.getByText(/Enter its running total/)).toBeOnTheScreen();
});

describe('a pasted table without dates', () => {
  // @exodus/bytes takes a global Buffer, which Hermes lacks, to mean that TextDecoder is Node's and not Expo's.
  beforeAll(() => {
    const { Buffer } = globalThis;
    globalThis.Buffer = undefined;
    jest.requireActual('@exodus/bytes/encoding-lite.js');
    globalThis.Buffer = Buffer;
  });

  async function pasteTable() {
    const clipboard = { readText: async () => 'Circuit\tFlow\tInlet\tOutlet\nBelly north\t180\t32\t36' };
    const app = await renderCooling('cooling', undefined, { clipboard });
    await pressButton('Import');
    await pressButton('Paste a table');
    await advanceTime(500);
    await screen.findByText('The table has no dates. When was it read?');
    return app;
  }

  it('waits for its time', async () => {
    await pasteTable();

    expect(screen.getAllByRole('button', { name: 'Import' }).at(-1)).toBeDisabled();
  });

  it('is imported without Premium, and can be undone', async () => {
    const { connection } = await pasteTable();
    await pressButton('Just now');
    await pressButton('Import');
    await screen.findByLabelText('Heat load, partial: 0.8 MW');
    await pressButton('Undo');

    expect(await countRows(connection, 'cooling_rounds')).toBe(0);
  });
});

it('offers Premium instead of a file picker to a free user', async () => {
  await renderCooling('cooling/import');
  await pressButton('Choose a file, with Premium');

  expect(screen).toHavePathname('/premium');
});

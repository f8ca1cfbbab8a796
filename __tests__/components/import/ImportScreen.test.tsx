import { fireEvent, screen, within } from '@testing-library/react-native';
import { failEachWrite } from '@/__tests__/support/failEachWrite';
import { createPickedFile, loadTextDecoder } from '@/__tests__/support/importFiles';
import { advanceTime, fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { seedPremium } from '@/__tests__/support/seedPremium';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

let app;

async function openImport(toolPath) {
  app = await renderFurnaceTool(toolPath, { seed: seedPremium });
  await pressButton(/^Import/);
}

async function chooseFile(file) {
  app.services.files.pickFile.mockResolvedValue(file);
  await pressButton('Choose a file');
  await advanceTime();
}

async function pasteTable(text) {
  app.services.clipboard.readText.mockResolvedValue(text);
  await pressButton('Paste a table');
  await advanceTime();
}

function readBurden() {
  return findFurnaceBurden(app.connection, app.furnaceId);
}

async function readSinter() {
  return (await readBurden()).materials[0];
}

/** Returns the successive states that `readState` finds as each write of Apply fails in turn. */
async function applyWithEachWriteFailing(readState) {
  const outcomes = await failEachWrite(app, {
    runOperation: () => pressButton(/^Apply/),
    readState,
    undoOperation: () => pressButton('Undo'),
    isPersistent: true,
  });
  return outcomes.map(({ state }) => state);
}

beforeAll(loadTextDecoder);

it('displays a free user the lock', async () => {
  await renderFurnaceTool('burden');

  await pressButton('Import materials');

  expect(await screen.findByRole('button', { name: /^Unlock Premium/ })).toBeOnTheScreen();
});

describe('into a burden', () => {
  beforeEach(() => openImport('burden'));

  it('changes nothing before Apply', async () => {
    const oldBurden = await readBurden();

    await chooseFile(createPickedFile('clean.csv'));

    expect(await readBurden()).toEqual(oldBurden);
  });

  it('restores the burden on Undo', async () => {
    const oldBurden = await readBurden();
    await pasteTable('Material\tFe\nSinter\t55,1\nMill scale\t70');
    await pressButton('Apply 2 materials');

    await pressButton('Undo');

    expect(await readBurden()).toEqual(oldBurden);
  });

  it('omits a deselected row', async () => {
    await chooseFile(createPickedFile('clean.csv'));

    await pressButton(/^Sinter/, 'checkbox');
    await pressButton('Apply 4 materials');

    expect(await readSinter()).toMatchObject({ fe: null });
  });

  it('disables Apply while a question is open', async () => {
    await pasteTable('Material\tFe\tCharge kg\nSinter\t55\t46,000');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('stores an edited name', async () => {
    await pasteTable('Material\tFe\nMin\uFFFDrio\t62');

    await pressButton('Edit Min\uFFFDrio');
    await fillField('Name', 'Minério');
    await pressButton('Use this');
    await pressButton(/^Apply/);

    expect((await readBurden()).materials.at(-1).name).toBe('Minério');
  });

  it('imports the table that the user chooses', async () => {
    await pasteTable('Material;Fe;SiO2\nSinter;55;5\nName;Fe\nSinter;57');

    await pressButton(/^Table 1/);
    await pressButton(/^Table 2/, 'radio');
    await pressButton(/^Apply/);

    expect(await readSinter()).toMatchObject({ fe: 57 });
  });

  it('remembers a mapping for the same headers', async () => {
    await pasteTable('Material;Fe;Kalk\nSinter;55;10');
    await pressButton(/^Columns/);
    await pressButton(/^Kalk/);
    await pressButton(/^CaO(?! in ash)/, 'radio');
    await pressButton('Close');
    await pressButton(/^Apply/);
    await pressButton('Done');

    await pressButton('Import materials');
    await pasteTable('Material;Fe;Kalk\nSinter;55;11');
    await pressButton(/^Apply/);

    expect(await readSinter()).toMatchObject({ cao: 11 });
  });

  it('remembers the destination that the user chose for a name', async () => {
    await pasteTable('Material;Fe\nRedhill;61');
    await pressButton('Edit Redhill');
    fireEvent.press(within(screen.getByLabelText('Import into')).getByRole('radio', { name: 'Lump ore' }));
    await pressButton('Use this');
    await pressButton(/^Apply/);
    await pressButton('Done');

    await pressButton('Import materials');
    await pasteTable('Material;Fe\nRedhill;60');

    expect(screen.getByText('Lump ore · Updates “Lump ore”')).toBeOnTheScreen();
  });

  it('displays the coke rate beside its earlier value', async () => {
    await pasteTable('Material;Weight kg\nBF coke;17000');

    expect(screen.getByText('was 381')).toBeOnTheScreen();
  });

  it('removes the materials that a charge sheet omits when the user says so', async () => {
    await pasteTable('Material;Weight kg\nSinter;66000\nCoke;16000');

    await pressButton(/^Take out what/, 'checkbox');
    await pressButton(/^Apply/);

    expect((await readBurden()).materials.filter((material) => material.isCharged)).toHaveLength(2);
  });

  it('states once in which unit a column without one is read', async () => {
    await pasteTable('Material;Weight\nSinter;45000\nCoke;16500');

    expect(screen.getAllByText(/is read in kg/)).toHaveLength(1);
  });

  it('reports text without a table', async () => {
    await pasteTable('Please find the report attached.');

    expect(screen.getByText('No recognisable table found')).toBeOnTheScreen();
  });

  it('rejects a file over 10 MB without reading it', async () => {
    await chooseFile({ name: 'large.xlsx', sizeBytes: 11_000_000, readBytes: () => new Promise(() => {}) });

    expect(screen.getByText(/The limit is 10 MB/)).toBeOnTheScreen();
  });

  it('displays no preview for a read that was canceled', async () => {
    const file = createPickedFile('clean.csv');
    await chooseFile({
      ...file,
      readBytes: () => new Promise((resolve) => setTimeout(resolve, 500)).then(file.readBytes),
    });

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('stores the materials wholly or not at all when any write fails', async () => {
    const oldBurden = await readBurden();
    await pasteTable('Material;Fe\nSinter;55.1\nPellet;64\nMill scale;70');

    const states = await applyWithEachWriteFailing(readBurden);

    expect(states.map((state) => JSON.stringify(state))).toEqual([
      JSON.stringify(oldBurden),
      expect.stringMatching(/55\.1.*"fe":64.*Mill scale/),
    ]);
  });
});

describe('into the furnace form', () => {
  beforeEach(() => openImport('setup'));

  it('rejects dimensions that contradict each other', async () => {
    await pasteTable('Hearth diameter;12\nBelly diameter;9');

    expect(screen.getByText('This cannot be applied')).toBeOnTheScreen();
  });

  it('stores the values wholly or not at all when any write fails', async () => {
    await pasteTable('Tuyeres;28\nTapholes;2');

    const states = await applyWithEachWriteFailing(async () => {
      const { furnace } = await readBurden();
      return [furnace.tuyereCount, furnace.tapholeCount];
    });

    expect(states).toEqual([
      [null, null],
      [28, 2],
    ]);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { strToU8 } from 'fflate';
import { countRows } from '@/__tests__/support/createTestDatabase';
import {
  advanceTime,
  createTestFurnace,
  doubleTapButton,
  pressButton,
  renderApp,
  typeKeys,
} from '@/__tests__/support/renderApp';
import { renderRoute } from '@/__tests__/support/renderRoute';
import {
  addCast,
  createFile,
  createPhonePair,
  createSender,
  FURNACE_BURDEN,
  FURNACE_ID,
  patchRecord,
  readFileContent,
} from '@/__tests__/support/testPhone';
import { redirectSystemPath } from '@/app/+native-intent';
import { LockedPlanWarnings } from '@/components/dashboard/sharing/GasWarnings';
import { PremiumGuard } from '@/components/system/premium/PremiumGuard';
import { decodeFurnaceFile } from '@/lib/features/dashboard/sharing/furnaceFile';
import { mergeFurnaceFile } from '@/lib/features/dashboard/sharing/mergeFurnaceFile';
import { addFurnace, createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createPlan } from '@/lib/features/planners/plans/createPlan';
import { saveRecord } from '@/lib/storage/records';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { MATERIALS_TABLE } from '@/lib/storage/tables/furnace/materials';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';
import { savePlan } from '@/lib/storage/tables/planners/plans';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

const formatMinutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const createPickedFile = (bytes) => ({
  name: 'BF-2.bin',
  sizeBytes: bytes.length,
  readBytes: async () => bytes,
});
const seedFurnace = (connection) => addFurnace(connection, FURNACE_BURDEN);

/** Renders More, and opens `bytes` from its row. */
async function openFile(bytes, options = {}) {
  const app = await renderApp('/more', options);
  app.services.files.pickFile.mockResolvedValue(createPickedFile(bytes));
  await pressButton(/^Open a received file/);
  await advanceTime(1000);
  return app;
}

async function createShiftFile() {
  const sender = await createSender();
  await updatePreferences(sender.connection, { userName: 'A shift' });
  await addCast(sender.connection, formatMinutesAgo(120), formatMinutesAgo(5), { isDry: true });
  await saveRecord(sender.connection, TUYERE_ROUNDS_TABLE, {
    id: 'round',
    furnaceId: FURNACE_ID,
    at: formatMinutesAgo(30),
    observations: { 16: 'plugged' },
  });
  return createFile(sender);
}

describe('Send', () => {
  it('shares one file with the typed name on a double tap', async () => {
    const { services } = await renderApp(`/send?furnaceId=${FURNACE_ID}`, { seed: seedFurnace });
    // The share sheet stays open.
    services.files.shareFile.mockReturnValue(new Promise(() => {}));
    await typeKeys('Your name (optional)', 'A shift ');

    await doubleTapButton('Send file');
    await advanceTime(1000);

    expect(services.files.shareFile).toHaveBeenCalledTimes(1);
    const [name, , bytes] = services.files.createFile.mock.lastCall;
    expect([name, (await readFileContent(bytes)).header.senderName]).toEqual([
      expect.stringMatching(/^BF-2-.*\.ironfurnace$/),
      'A shift',
    ]);
  });

  it('displays that anyone can read the file', async () => {
    await renderApp('/send', { seed: seedFurnace });

    expect(await screen.findByText(/^Anyone who gets the file can read it/)).toBeOnTheScreen();
  });

  it('offers no button for the sample furnace', async () => {
    await renderApp('/send', { seed: (connection) => addFurnace(connection, createSampleFurnace()) });

    await screen.findByText('The sample stays on this phone');
    expect(screen.queryByRole('button', { name: 'Send file' })).toBeNull();
  });
});

describe('Receive', () => {
  it('displays the sender and the state, and stores nothing before Accept', async () => {
    const { connection } = await openFile(await createShiftFile());

    await screen.findByText(/^Sent .* by A shift$/);
    await screen.findByText(/No\. 16 plugged/);
    await pressButton('Not now');
    expect(await countRows(connection, 'furnaces')).toBe(0);
  });

  it('adds the furnace to an empty app once on a double tap', async () => {
    const { connection } = await openFile(await createShiftFile());

    await doubleTapButton('Accept handover');
    await pressButton('Open the furnace');

    await screen.findByRole('button', { name: 'Furnace setup' });
    expect(await countRows(connection, 'casts')).toBe(1);
  });

  it('schedules hearth alerts from the merged log when the receiver turns them on', async () => {
    const { services } = await openFile(await createShiftFile());
    await pressButton('Accept handover');

    fireEvent(await screen.findByLabelText('Hearth alerts on this phone'), 'valueChange', true);
    await advanceTime(1000);

    expect(await services.notifications.listScheduled()).toContainEqual(
      expect.objectContaining({ title: 'Hearth at its red limit' }),
    );
  });

  it('opens a file that another app hands over', async () => {
    const bytes = await createShiftFile();
    const { services } = await renderApp('/');
    services.files.openIncomingFile.mockReturnValue(createPickedFile(bytes));

    act(() => router.navigate(redirectSystemPath({ path: 'content://media/item/7' })));
    await advanceTime(1000);

    expect(await screen.findByText('Receive BF 2')).toBeOnTheScreen();
  });

  it('returns an ordinary link unchanged', () => {
    expect(redirectSystemPath({ path: 'ironstave://receive?file=file:///a' })).toBe(
      'ironstave://receive?file=file:///a',
    );
  });

  it('lists the old and the new value of a changed burden', async () => {
    const { id } = FURNACE_BURDEN.materials[0];
    const [sender, receiver] = await createPhonePair((connection) =>
      patchRecord({ connection }, MATERIALS_TABLE, id, { chargeKg: 30_000 }),
    );
    await patchRecord(sender, MATERIALS_TABLE, id, { chargeKg: 32_000 });
    await openFile(await createFile(sender), { openDatabase: async () => receiver });

    await pressButton(/^Burden/);

    expect(await screen.findByText('30,000 kg → 32,000 kg')).toBeOnTheScreen();
  });

  it('rejects a file of another kind', async () => {
    await openFile(strToU8('Material,Fe'));

    expect(await screen.findByText('This is not a furnace file')).toBeOnTheScreen();
  });

  it('reports a failed merge and keeps the preview', async () => {
    const { connection } = await openFile(await createShiftFile());
    await screen.findByText('Receive BF 2');
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Accept handover');

    expect(await screen.findByText(/^Free some storage/)).toBeOnTheScreen();
  });

  it('replaces a furnace of the same name only after a backup', async () => {
    const { connection } = await openFile(await createShiftFile(), {
      seed: (connection) => addFurnace(connection, createTestFurnace()),
    });
    await pressButton(/^Replace mine/, 'radio');
    expect(screen.getByRole('button', { name: 'Accept handover' })).toBeDisabled();

    await pressButton(/^Export a backup file/);
    await advanceTime(1000);
    await pressButton('Accept handover');
    await pressButton('Replace and accept');

    expect((await listFurnaces(connection)).records).toMatchObject([{ id: FURNACE_ID }]);
  });
});

describe('a plan with a red gas reading, without Premium', () => {
  const plan = createPlan(FURNACE_ID, { kind: 'blowDown' });
  const seedPlan = (connection) =>
    savePlan(connection, {
      ...plan,
      gasReadings: [
        {
          id: 'reading',
          furnaceId: FURNACE_ID,
          planId: plan.id,
          at: formatMinutesAgo(1),
          hydrogenPct: 15,
          oxygenPct: 2,
          topTempC: 300,
        },
      ],
    });

  it('warns in the preview', async () => {
    const sender = await createSender();
    await seedPlan(sender.connection);

    await openFile(await createFile(sender));

    expect(await screen.findByText(`Gas alarm: ${plan.name}`)).toBeOnTheScreen();
  });

  it('warns above the lock', async () => {
    const { connection } = await createSender();
    await seedPlan(connection);
    const LockedRoute = () => <PremiumGuard title="Planners" warning={<LockedPlanWarnings />} />;

    await renderRoute(connection, 'plans/[planId]', LockedRoute, `/plans/${plan.id}`);

    expect(await screen.findByText(`Gas alarm: ${plan.name}`)).toBeOnTheScreen();
  });
});

it.each(['setup', 'handover'])('opens the Send screen from %s', async (path) => {
  await renderApp(`/furnace/${FURNACE_ID}/${path}`, { seed: seedFurnace });

  await pressButton(/^Send to another phone/);

  expect(await screen.findByRole('button', { name: 'Send file' })).toBeOnTheScreen();
});

it('displays the sender’s name on a received cast', async () => {
  const sender = await createSender();
  await updatePreferences(sender.connection, { userName: 'A shift' });
  await addCast(sender.connection, formatMinutesAgo(120), formatMinutesAgo(5), { isDry: true });
  const file = await decodeFurnaceFile(await createFile(sender));
  await renderApp(`/furnace/${FURNACE_ID}/casts`, {
    seed: (connection) => mergeFurnaceFile(connection, ALL_TABLES, file),
  });

  await pressButton(/\d\d:\d\d.* to /);

  expect(await screen.findByText('Entered by A shift')).toBeOnTheScreen();
});

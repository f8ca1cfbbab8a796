import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { advanceTime, createTestFurnace, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { listRecords, saveRecords } from '@/lib/storage/records';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';

function renderArchive() {
  const furnaceBurden = createTestFurnace();
  const createRound = (id, ageDays) => ({
    id,
    furnaceId: furnaceBurden.furnace.id,
    at: subDays(new Date(), ageDays).toISOString(),
    observations: { 1: 'bright' as const },
  });
  return renderApp('/archive', {
    async seed(connection) {
      await addFurnace(connection, furnaceBurden);
      await saveRecords(connection, TUYERE_ROUNDS_TABLE, [createRound('old', 500), createRound('recent', 1)]);
    },
  });
}

it('disables archiving before an export', async () => {
  await renderArchive();
  await screen.findByLabelText(/^Log entries before this date: 1/);

  expect(screen.getByRole('button', { name: 'Archive' })).toBeDisabled();
});

it('disables archiving after a failed export', async () => {
  const { services } = await renderArchive();
  services.files.saveFile.mockRejectedValueOnce(new Error('No space left on device.'));

  await pressButton(/^Export a backup file/);

  expect(await screen.findByText(/The file was not exported/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Archive' })).toBeDisabled();
});

it('disables archiving after a cancelled export', async () => {
  const { services } = await renderArchive();
  services.files.saveFile.mockResolvedValueOnce(false);

  await pressButton(/^Export a backup file/);
  await waitFor(() => expect(services.files.saveFile).toHaveBeenCalled());
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Archive' })).toBeDisabled();
});

it('removes only the old entries after an export and a confirmation', async () => {
  const { connection } = await renderArchive();
  await pressButton(/^Export a backup file/);
  await screen.findByText(/^Keep that file/);

  await pressButton('Archive');
  const [confirmButton] = screen.getAllByRole('button', { name: 'Archive' });
  fireEvent.press(confirmButton);

  expect(await screen.findByText('1 log entry archived')).toBeOnTheScreen();
  expect((await listRecords(connection, TUYERE_ROUNDS_TABLE)).map(({ id }) => id)).toEqual(['recent']);
});

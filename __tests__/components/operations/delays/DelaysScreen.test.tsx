import { screen } from '@testing-library/react-native';
import { pressButton } from '@/__tests__/support/renderApp';
import { renderLog, setLogClock } from '@/__tests__/support/renderLog';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';

const seedHearth = async (log) => {
  for (const day of [10, 11, 12]) await log.addDay(day, { outputT: 4800 });
  await log.addCast(13, '10:20');
};

it('starts and ends a delay with one tap each', async () => {
  const { listStored } = await renderLog('delays');

  await pressButton('Tuyere or blowpipe');
  await setLogClock(13, '11:10');
  await pressButton('End the delay');

  expect(await listStored(DELAYS_TABLE)).toMatchObject([
    {
      cause: 'tuyere',
      kind: 'off',
      startedAt: '2027-01-13T10:30:00.000Z',
      endedAt: '2027-01-13T11:10:00.000Z',
    },
  ]);
});

it('undoes a start', async () => {
  const { listStored } = await renderLog('delays');
  await pressButton('Tuyere or blowpipe');

  await pressButton('Undo');

  expect(await listStored(DELAYS_TABLE)).toEqual([]);
});

it('displays lost hours and tonnes at the recent rate', async () => {
  await renderLog('delays', async (log) => {
    await seedHearth(log);
    await log.addDelay(13, '07:00', 1.5, 'ladles');
  });

  expect(screen.getByText(/^1.5\sh · about 300\st$/)).toBeOnTheScreen();
});

it('rejects an added delay that overlaps another', async () => {
  await renderLog('delays', (log) => log.addDelay(13, '10:00', 2, 'planned'));

  await pressButton('Add a delay');
  await pressButton('Slag handling');

  expect(await screen.findByText(/^This overlaps the delay “Planned maintenance”/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('displays a green hearth from three recorded days', async () => {
  await renderLog('hearth', seedHearth);

  expect(screen.getByLabelText('Hearth: Normal, green')).toBeOnTheScreen();
});

describe('a stop on the hearth screen', () => {
  async function renderStop() {
    const { openTool } = await renderLog('delays', seedHearth);
    await pressButton('Tuyere or blowpipe');
    await openTool('hearth');
  }

  it('offers no one-tap end once it is an hour unconfirmed', async () => {
    await renderStop();

    await setLogClock(13, '11:30');

    expect(screen.getByRole('button', { name: 'Still off blast' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'End the delay' })).toBeNull();
  });

  it('resumes after a confirmation with one tap', async () => {
    await renderStop();
    await setLogClock(13, '12:00');

    await pressButton('Still off blast');

    expect(screen.getByLabelText('Hearth: Blast off, amber')).toBeOnTheScreen();
  });

  it('prompts for confirmation when a taphole opens', async () => {
    await renderStop();

    await pressButton('Taphole 2 opened');

    expect(screen.getByLabelText('Hearth: Still off blast?, amber')).toBeOnTheScreen();
  });
});

it('warns in the trends that a forgotten delay counts as lost time', async () => {
  await renderLog('trends', (log) => log.addDelay(11, '08:00', 0, 'tuyere', { endedAt: null }));

  expect(screen.getByText(/^A delay has no end and is not confirmed/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { countRows } from '@/__tests__/support/createTestDatabase';
import { FakeApiServer } from '@/__tests__/support/FakeApiServer';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  renderFurnaceTool,
} from '@/__tests__/support/renderApp';
import { enqueueRequest } from '@/lib/storage/tables/system/requestQueue';
import { enqueueSuggestion } from '@/lib/storage/tables/system/suggestions';

const DESKTOP_REQUEST = {
  name: 'Test Requester',
  email: 'requester@example.test',
  company: 'East Works',
  operatingSystem: 'Windows',
  note: '',
};

let network;

beforeEach(() => {
  network = new FakeApiServer();
});

function seedSuggestion(connection) {
  const createdAt = new Date().toISOString();
  return enqueueSuggestion(connection, {
    id: crypto.randomUUID(),
    screen: '/',
    text: 'Add stoves',
    createdAt,
    sentAt: null,
  });
}

async function sendSuggestion(text) {
  await fillField('Your suggestion', text);
  await pressButton('Send suggestion');
}

async function sendDesktopRequest({ name, email, company }) {
  await renderApp('/more/desktop', { services: { network } });
  await fillField('Your name', name);
  await fillField('Email', email);
  await fillField('Plant, company or college', company);
  await pressButton('Send request');
}

describe('suggestion', () => {
  it('sends the text and the route pattern from the header', async () => {
    await renderFurnaceTool('recipes', { services: { network } });
    await pressButton('Suggest');

    await sendSuggestion('Add stoves');

    await screen.findByText('Suggestion sent');
    expect(network.posts[0].body).toEqual({
      id: expect.any(String),
      screen: '/furnace/[furnaceId]/recipes',
      text: 'Add stoves',
    });
  });

  it('rejects blank text', async () => {
    await renderApp('/more/suggestions');

    await sendSuggestion('  ');

    expect(await screen.findByText('Write your suggestion first.')).toBeOnTheScreen();
  });

  it('retains the text when the user cancels closing the sheet', async () => {
    await renderApp('/');
    await screen.findByText('Add your first furnace');
    await pressButton('Suggest');
    await fillField('Your suggestion', 'Add stoves');

    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Your suggestion')).toHaveDisplayValue('Add stoves');
  });
});

describe('desktop request', () => {
  it('sends the form', async () => {
    await sendDesktopRequest(DESKTOP_REQUEST);

    await screen.findByText('Request sent');
    expect(network.posts).toMatchObject([{ path: '/desktop-requests', body: DESKTOP_REQUEST }]);
  });

  it('explains an invalid email address', async () => {
    await sendDesktopRequest({ ...DESKTOP_REQUEST, email: 'requester' });

    expect(await screen.findByText(/^Enter an address such as/)).toBeOnTheScreen();
  });
});

describe('request queue', () => {
  it('sends a stored request on launch', async () => {
    await renderApp('/more/suggestions', { services: { network }, seed: seedSuggestion });

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('retries only after the backoff', async () => {
    network.isOnline = false;
    await renderApp('/more/pending', { services: { network }, seed: seedSuggestion });
    await screen.findByText('Offline, will retry');
    network.isOnline = true;

    await advanceTime(14_000);
    expect(network.posts).toHaveLength(0);

    await advanceTime(1000);
    expect(network.posts).toHaveLength(1);
  });

  it('sends the other requests when one is refused', async () => {
    network.errorStatusByPath['/suggestions'] = 400;
    await renderApp('/more/pending', {
      services: { network },
      async seed(connection) {
        await seedSuggestion(connection);
        await enqueueRequest(connection, crypto.randomUUID(), {
          kind: 'desktopRequest',
          body: DESKTOP_REQUEST,
        });
      },
    });

    await screen.findByText('Not accepted');

    expect(network.posts).toMatchObject([{ path: '/desktop-requests' }]);
  });

  it('discards a suggestion together with its request', async () => {
    const { connection } = await renderApp('/more/pending', { seed: seedSuggestion });

    await pressButton('Discard suggestion');
    await pressButton('Discard');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
    expect(await countRows(connection, 'suggestions')).toBe(0);
  });
});

describe('update banner with version 1.9.0 installed', () => {
  it.each([
    ['1.9.0', 'Version 1.10.0 is available'],
    ['1.9.1', 'Update Ironstave now'],
  ])('with minimum version %s, shows "%s" and blocks nothing', async (minSupported, expectedText) => {
    network.versionInfo = { latest: '1.10.0', minSupported };

    await renderApp('/', { services: { network } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create furnace' })).toBeEnabled();
  });

  it('displays nothing when the check fails', async () => {
    await renderApp('/');
    await screen.findByText('Add your first furnace');

    await advanceTime();

    expect(screen.queryByText(/version|offline/i)).toBeNull();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/AppProviders';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createTestDatabase } from './createTestDatabase';
import { createTestServices } from './createTestServices';

/** Advances the fake clock, and lets database operations and renders finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app at `initialUrl` on a new database.
 * `seed(connection)` fills the database first, and `services` replaces some of the fakes.
 */
export async function renderApp(
  initialUrl,
  { seed = async (_connection) => {}, services = {}, openDatabase = createTestDatabase } = {},
) {
  const { connection } = await openDatabase();
  await seed(connection);
  const allServices = { ...createTestServices(connection), ...services };
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={allServices}>{children}</AppProviders>,
  });
  await advanceTime();
  return { connection, services: allServices };
}

/** Returns an unsaved 2,200 m³ furnace "BF 2" with the default burden. */
export function createTestFurnace(fields = {}) {
  return createStartingBurden(createFurnace({ name: 'BF 2', innerVolumeM3: 2200, ...fields }));
}

/** Stores `furnaceBurden` and renders `/furnace/<id>/<toolPath>`. */
export async function renderFurnaceTool(
  toolPath,
  { furnaceBurden = createTestFurnace(), seed = async (_connection) => {}, services = {} } = {},
) {
  const furnaceId = furnaceBurden.furnace.id;
  const app = await renderApp(`/furnace/${furnaceId}/${toolPath}`, {
    services,
    async seed(connection) {
      await addFurnace(connection, furnaceBurden);
      await seed(connection);
    },
  });
  return { ...app, furnaceId };
}

/** Presses the last match, which is the one in a sheet when a sheet is open. */
export async function pressButton(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime();
}

/** Presses the last match twice, 150 ms apart. */
export async function doubleTapButton(name) {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  fireEvent.press(button);
  await advanceTime(150);
  fireEvent.press(button);
  await advanceTime();
}

/** Replaces the text of a field key by key. */
export async function typeKeys(label, text) {
  for (let length = 1; length <= text.length; length += 1) await fillField(label, text.slice(0, length));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

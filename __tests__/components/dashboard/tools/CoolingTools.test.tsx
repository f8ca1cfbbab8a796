import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createTestServices } from '@/__tests__/support/createTestServices';
import {
  createFurnaceDatabase,
  NOW_MS,
  seedPastHigh,
  seedWall,
  seedWearRound,
} from '@/__tests__/support/roundRecords';
import { setClock } from '@/__tests__/support/timeActions';
import { AppProviders } from '@/components/AppProviders';
import { CoolingTools } from '@/components/dashboard/tools/CoolingTools';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';

it('shows a wear status that turns overdue without a write', async () => {
  jest.useFakeTimers({ now: NOW_MS });
  const { connection, furnace } = await createFurnaceDatabase();
  await seedWall(connection, furnace);
  await seedPastHigh(connection, furnace, { A: [230, 370] });
  await seedWearRound(connection, furnace, 1, { A: [150, 240] });
  const services = createTestServices(connection);
  renderRouter(
    {
      appDir: 'app',
      overrides: { rows: () => <CoolingTools furnaceBurden={createStartingBurden(furnace)} /> },
    },
    {
      initialUrl: '/rows',
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    },
  );
  await setClock('12:00');
  await screen.findByText('In limits');
  await setClock('11:01', 11);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

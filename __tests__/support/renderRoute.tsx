import { renderRouter } from 'expo-router/testing-library';
import RootLayout from '@/app/_layout';
import { AppProviders } from '@/components/AppProviders';
import { createTestServices } from './createTestServices';
import { advanceTime } from './renderApp';

/** Renders `Route` as the only route, `pattern`, under the app's providers on the database of `connection`. */
export async function renderRoute(connection, pattern, Route, initialUrl = `/${pattern}`) {
  const services = createTestServices(connection);
  renderRouter(
    { _layout: RootLayout, [pattern]: Route },
    { initialUrl, wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  await advanceTime();
}

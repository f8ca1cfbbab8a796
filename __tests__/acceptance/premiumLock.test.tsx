import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@/__tests__/support/renderApp';

it('acceptance 10: Projects is locked for a free user, and a purchase opens it and removes the ad', async () => {
  await renderApp('/');
  expect(await screen.findByText('Advertisement')).toBeOnTheScreen();

  await pressButton('Projects', 'tab');
  expect(await screen.findByText('Ironstave Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New study' })).not.toBeOnTheScreen();

  await pressButton(/^Unlock Premium/);
  expect(await screen.findByRole('button', { name: 'New study' })).toBeOnTheScreen();

  await pressButton('Home', 'tab');
  expect(screen.getByText('Add your first furnace')).toBeOnTheScreen();
  expect(screen.queryByText('Advertisement')).not.toBeOnTheScreen();
});

it.each(['/projects/new', '/projects/any-id', '/projects/repairs/new', '/projects/repairs/any-id'])(
  'locks the deep link %s for a free user',
  async (url) => {
    await renderApp(url);

    expect(await screen.findByText('Ironstave Premium')).toBeOnTheScreen();
  },
);

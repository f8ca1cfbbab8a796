import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, renderApp } from '@/__tests__/support/renderApp';
import { PRIVACY_POLICY } from '@/lib/api/privacyPolicy';

it('displays every item of the public policy', async () => {
  await renderApp('/more/privacy');

  for (const { text } of Object.values({ ...PRIVACY_POLICY.sent.items, ...PRIVACY_POLICY.kept.items }))
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('opens the public policy on the server', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/more/privacy', { services: { apiBaseUrl: 'https://api.example.com' } });

  await pressButton(/^Privacy policy online/);

  expect(openUrl).toHaveBeenCalledWith('https://api.example.com/privacy');
});

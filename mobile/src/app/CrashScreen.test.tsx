import { screen } from '@testing-library/react-native';

import { createTestApp, pressButton, renderApp } from '../../test/renderApp';

it('recovers from a failed start when "Try again" is pressed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = createTestApp();
  jest.spyOn(app.services.tokenStore, 'getToken').mockRejectedValueOnce(new Error('Keychain unavailable'));
  await renderApp(app);

  await pressButton('Try again');

  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
});

import { NavigationContainer } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';

import { pressButton } from '../../../../test/renderApp';
import { AppThemeProvider } from '../../../app/AppThemeProvider';
import { i18n } from '../../../i18n/i18n';
import { ServicesContext } from '../../../services/ServicesContext';
import { SharedPassportScreen } from './SharedPassportScreen';

const SHARE_URL = 'https://tickover.example/p/token';

/** `loadPage` receives the web view's props each time that it mounts. */
async function renderSharedPassport(loadPage) {
  function WebView(props) {
    useEffect(() => void loadPage(props), []);
    return null;
  }

  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={{ services: { WebView } }}>
        <AppThemeProvider>
          <NavigationContainer>
            <SharedPassportScreen route={{ params: { url: SHARE_URL } }} />
          </NavigationContainer>
        </AppThemeProvider>
      </ServicesContext>
    </I18nextProvider>,
  );
  await screen.findByRole('heading', { name: 'Car Passport' });
}

it('loads the share URL', async () => {
  const loadPage = jest.fn();

  await renderSharedPassport(loadPage);

  expect(loadPage).toHaveBeenCalledWith(expect.objectContaining({ source: { uri: SHARE_URL } }));
});

it('loads the page again when the app returns to the foreground', async () => {
  const loadPage = jest.fn(({ onLoad }) => onLoad());
  await renderSharedPassport(loadPage);

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  expect(loadPage).toHaveBeenCalledTimes(2);
});

it('retries a page that failed to load', async () => {
  const loadPage = jest.fn().mockImplementationOnce(({ onError }) => onError());
  await renderSharedPassport(loadPage);

  await pressButton('Try again');

  expect(loadPage).toHaveBeenCalledTimes(2);
});

import type { Browser, BrowserContextOptions, CDPSession, Locator, Page } from 'playwright-core';

import type { Session } from '@tickover/contracts/auth';
import { TOKEN_STORAGE_KEY } from '@tickover/dev/preview/browserStorage';
import type { PreviewServices } from '@tickover/dev/preview/createPreviewServices';

import { collectPageErrors } from './pageErrors';

export const ACTION_TIMEOUT_MS = 60_000;
export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const devToolsSessions = new WeakMap<Page, CDPSession>();

interface PhoneOptions extends Pick<BrowserContextOptions, 'viewport' | 'deviceScaleFactor'> {
  previewUrl: string;
  /** Null for a new installation. */
  session: Session | null;
}

/** Returns what the app has in storage after a sign-in. */
function buildStorageItems({ token, user }: Session) {
  const serializeStore = (state: object) => JSON.stringify({ state });
  return [
    { name: TOKEN_STORAGE_KEY, value: token },
    { name: 'localAccount', value: serializeStore({ user: { id: user.id, email: user.email } }) },
    { name: 'preferences', value: serializeStore({ hasSeenIntroduction: true }) },
  ];
}

/** Creates a blank phone-sized page with storage of its own. `pageErrors` collects its errors. */
export async function createPhone(browser: Browser, { previewUrl, session, ...display }: PhoneOptions) {
  const localStorage = session === null ? [] : buildStorageItems(session);
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Chromium does not treat a page that `restartApp` serves as loopback, and would block its API calls.
    permissions: ['local-network-access'],
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] },
    ...display,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const devToolsSession = await page.context().newCDPSession(page);
  devToolsSessions.set(page, devToolsSession);
  // Sets CSS env(safe-area-inset-*), which react-native-safe-area-context reads in a browser.
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  return { page, pageErrors: collectPageErrors(page) };
}

/** Runs `configure` before each later start of the app. It runs in the page, so it can use no outer variable. */
export async function configureFakes(
  page: Page,
  configure: (services: PreviewServices) => void,
): Promise<void> {
  await page.addInitScript(
    `addEventListener('previewservicescreated', () => (${configure.toString()})(window.previewServices))`,
  );
}

/** Simulates aeroplane mode: every request fails, and the network monitor reports the change. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const devToolsSession = devToolsSessions.get(page);
  if (devToolsSession === undefined) throw new Error('page was not created by createPhone');

  await page.context().setOffline(isOffline);
  // Playwright's offline mode alone resets navigator.onLine to true on a reload.
  await devToolsSession.send('Network.enable');
  await devToolsSession.send('Network.overrideNetworkState', {
    offline: isOffline,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}

/** Waits until the app has persisted `text`. It throttles its writes, so call this before `restartApp`. */
export async function waitForStoredText(page: Page, text: string): Promise<void> {
  await page.waitForFunction((expectedText) => JSON.stringify(localStorage).includes(expectedText), text);
}

/** Simulates a cold start, online or offline: storage is preserved and memory is not. */
export async function restartApp(page: Page): Promise<void> {
  // A phone holds the app's files itself. route.fetch runs in Node, so offline mode does not affect it.
  await page.route(`${new URL(page.url()).origin}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  await page.reload();
}

/** Like `page.getByText`, but excludes the hidden screens lower in the navigation stack. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

import type { Page } from 'playwright-core';

import { getVisibleText, setOffline } from '../../support/phone';
import { createUniqueEmail } from '../../support/users';
import type { Scenario } from '../scenario';

async function openSignIn(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
}

async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

export const scenarios: Scenario[] = [
  {
    name: 'introduction',
    login: 'signedOut',
    steps: ({ page }) => getVisibleText(page, 'Just type your reg').waitFor(),
  },
  {
    name: 'sign-in',
    login: 'signedOut',
    steps: ({ page }) => openSignIn(page),
  },
  {
    name: 'sign-in-invalid-email',
    login: 'signedOut',
    steps: async ({ page }) => {
      await openSignIn(page);
      await submitEmail(page, 'sam@example');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-offline',
    login: 'signedOut',
    steps: async ({ page }) => {
      await openSignIn(page);
      await setOffline(page, true);
      await getVisibleText(page, 'Connect to sign in').waitFor();
    },
  },
  {
    name: 'code',
    login: 'signedOut',
    steps: async ({ page }) => {
      await openSignIn(page);
      await submitEmail(page, createUniqueEmail());
      await page.getByRole('textbox', { name: '6-digit code' }).fill('482');
    },
  },
  {
    name: 'code-wrong',
    login: 'signedOut',
    steps: async ({ page }) => {
      await openSignIn(page);
      await submitEmail(page, createUniqueEmail());
      await page.getByRole('textbox', { name: '6-digit code' }).fill('000000');
      await getVisibleText(page, 'That code is wrong').waitFor();
    },
  },
];

import { expect } from '@playwright/test';
import type { Page } from 'playwright-core';

import { fillField, pressButton, waitForText } from '../../support/actions';
import { respondWithError } from '../../support/network';
import { setOffline } from '../../support/phone';
import { createUniqueEmail } from '../../support/users';
import type { Scenario } from '../scenario';

async function showNextPage(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
}

async function openSignIn(page: Page): Promise<void> {
  await pressButton(page, 'Skip');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
}

async function submitEmail(page: Page, email: string): Promise<void> {
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Email me a code');
}

export const scenarios: Scenario[] = [
  {
    name: 'introduction',
    login: 'signedOut',
    steps: ({ page }) => waitForText(page, 'Just type your reg'),
  },
  {
    name: 'introduction-reminders',
    login: 'signedOut',
    steps: ({ page }) => showNextPage(page, "We'll remind you in time"),
  },
  {
    name: 'introduction-history',
    login: 'signedOut',
    steps: async ({ page }) => {
      await showNextPage(page, "We'll remind you in time");
      await showNextPage(page, 'Know your car inside out');
    },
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
      await submitEmail(page, 'sam@example.com');
      await waitForText(page, 'Connect to sign in');
    },
  },
  {
    name: 'sign-in-session-ended',
    login: 'newUser',
    arrange: ({ page }) => respondWithError(page, '**/v1/vehicles', 401, 'unauthenticated'),
    steps: ({ page }) => waitForText(page, "You've been signed out"),
  },
  {
    name: 'code',
    login: 'signedOut',
    steps: async ({ page }) => {
      await openSignIn(page);
      await submitEmail(page, createUniqueEmail());
      await fillField(page, '6-digit code', '482');
    },
  },
  {
    name: 'code-wrong',
    login: 'signedOut',
    steps: async ({ page }) => {
      await openSignIn(page);
      await submitEmail(page, createUniqueEmail());
      await fillField(page, '6-digit code', '000000');
      await waitForText(page, 'That code is wrong');
    },
  },
];

import { pressButton, selectTab, waitForText } from '../../support/actions';
import { configureFakes } from '../../support/phone';
import type { Scenario } from '../scenario';

function buildMoreScenario(name: string, buttonNames: RegExp[], expectedText: string): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await selectTab(page, 'More');
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
      await waitForText(page, expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  buildMoreScenario('more', [], 'Signed in as'),
  { ...buildMoreScenario('more-new-user', [], 'Signed in as'), login: 'newUser' },
  buildMoreScenario('settings', [/^Settings/], 'When should we remind you?'),
  {
    ...buildMoreScenario(
      'settings-notifications-denied',
      [/^Settings/],
      "turned off in your phone's settings",
    ),
    arrange: ({ page }) =>
      configureFakes(page, ({ notifier }) => {
        notifier.permissionStatus = 'denied';
      }),
  },
  buildMoreScenario('sign-out', [/^Settings/, /^Sign out/], 'Sign out?'),
  buildMoreScenario('delete-account', [/^Settings/, /^Delete account/], 'Delete your account?'),
  buildMoreScenario('about', [/^About/], 'Privacy policy'),
];

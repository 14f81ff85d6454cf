import { fillField, pressButton, waitForText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createUniqueEmail, readSignInCode } from '../support/users';

test.override('isSignedIn', false);

test('signs in with the emailed code', async ({ api, page, openApp }) => {
  const email = createUniqueEmail();
  await openApp();
  await pressButton(page, 'Skip');

  await fillField(page, 'Email address', email);
  await pressButton(page, 'Email me a code');
  await waitForText(page, 'Check your email');
  await fillField(page, '6-digit code', await readSignInCode(api, email));

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

import { expect, test } from '../support/fixtures';
import { createUniqueEmail, readSignInCode } from '../support/users';

test.override('isSignedIn', false);

test('signs in with the emailed code', async ({ api, page, openApp }) => {
  const email = createUniqueEmail();
  await openApp();
  await page.getByRole('button', { name: 'Skip' }).click();

  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readSignInCode(api, email));

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

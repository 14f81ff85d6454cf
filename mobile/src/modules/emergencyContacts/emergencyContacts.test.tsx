import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders';
import { buildContact } from '../../../test/helpNow';
import {
  createTestApp,
  fillField,
  openMoreRow,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

async function renderWithContact() {
  const app = createTestApp();
  app.api.respond('GET /v1/emergency-contacts', buildPage([buildContact()]));
  return renderApp(app);
}

it('calls a contact after an offline cold start', async () => {
  const app = await renderWithContact();
  await setOnline(app, false);
  await restartApp(app);

  await openMoreRow(/^Emergency contacts/);
  await pressButton('Call Priya Shah');

  expect(app.services.linkOpener.openedUrls).toEqual(['tel:07700900123']);
});

it('lists an added contact', async () => {
  const { api } = await renderWithContact();
  api.respond('POST /v1/emergency-contacts', ({ body }) => buildContact({ ...body, id: 'contact-2' }));
  await openMoreRow(/^Emergency contacts/);

  await pressButton('Add a contact');
  await fillField('Name', 'Dad');
  await fillField('Phone number', '+44 (0)7700 900456');
  await pressButton('Save contact');

  expect(await screen.findByRole('button', { name: 'Call Dad' })).toBeOnTheScreen();
});

it('refuses an incomplete phone number with an inline error', async () => {
  await renderWithContact();
  await openMoreRow(/^Emergency contacts/);

  await pressButton('Edit Priya Shah');
  await fillField('Phone number', '07700');
  await pressButton('Save contact');

  expect(await screen.findByText('Enter a full phone number, with its area code')).toBeOnTheScreen();
});

it('lists an edited contact', async () => {
  const { api } = await renderWithContact();
  api.respond('PATCH /v1/emergency-contacts/contact-1', ({ body }) => buildContact(body));
  await openMoreRow(/^Emergency contacts/);

  await pressButton('Edit Priya Shah');
  await fillField('Relationship (optional)', 'Wife');
  await pressButton('Save contact');

  expect(await screen.findByText('Wife · 07700 900123')).toBeOnTheScreen();
});

it('deletes a contact after a confirmation', async () => {
  const { api } = await renderWithContact();
  api.respond('DELETE /v1/emergency-contacts/contact-1');
  await openMoreRow(/^Emergency contacts/);

  await pressButton('Edit Priya Shah');
  await pressButton('Delete contact');
  await pressButton('Delete');

  expect(await screen.findByText('Who should know?')).toBeOnTheScreen();
});

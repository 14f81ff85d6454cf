import { screen, waitFor } from '@testing-library/react-native';

import { createAppWithRecords } from '../../../test/records';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openRecordForm() {
  const app = await renderApp(createAppWithRecords());
  await pressButton('Add record (Fiesta)');
  return app;
}

it('opens one of several library photos in the viewer', async () => {
  const { services } = await openRecordForm();
  services.photoPicker.libraryCaptureTimes = [null, null];

  await pressButton('Choose from library');
  await pressButton('Open photo 2');

  expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('offers the library when the camera is denied', async () => {
  const { services } = await openRecordForm();
  services.camera.promptResult = 'denied';

  await pressButton('Take a photo');
  await pressButton('Choose a photo');

  expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
});

it('opens a PDF in the share sheet', async () => {
  const { services } = await openRecordForm();

  await pressButton('Attach a PDF');
  await pressButton('Open Invoice 20418.pdf');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Invoice 20418.pdf' }]));
});

it('refuses a PDF over 15 MB', async () => {
  const { services } = await openRecordForm();
  services.documentPicker.documents.pdf.sizeBytes = 15 * 1024 * 1024 + 1;

  await pressButton('Attach a PDF');

  expect(await screen.findByText('That file is too big. Choose one under 15 MB.')).toBeOnTheScreen();
});

it('deletes the photos of a discarded form', async () => {
  const { services } = await openRecordForm();
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Open photo 1' });

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(services.fileStore.files).toEqual({}));
});

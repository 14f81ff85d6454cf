import { Linking } from 'react-native';

import { createDeviceLinkOpener } from './deviceLinkOpener';

it('passes a URL to the system', async () => {
  await createDeviceLinkOpener().openUrl('https://www.gov.uk/vehicle-tax');

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.gov.uk/vehicle-tax');
});

it('rejects when no app can open the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(createDeviceLinkOpener().openUrl('tel:07700900123')).rejects.toThrow('Unable to open URL');
});

it('opens the system settings', async () => {
  await createDeviceLinkOpener().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

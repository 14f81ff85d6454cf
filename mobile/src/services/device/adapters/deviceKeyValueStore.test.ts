import Storage from 'expo-sqlite/kv-store';

import { createDeviceKeyValueStore } from './deviceKeyValueStore';

jest.mock('expo-sqlite/kv-store');

it('returns the value stored under a key', async () => {
  jest.mocked(Storage.getItem).mockImplementationOnce(async (key) => (key === 'theme' ? 'dark' : null));

  expect(await createDeviceKeyValueStore().getItem('theme')).toBe('dark');
});

it('writes a value under its key', async () => {
  await createDeviceKeyValueStore().setItem('theme', 'dark');

  expect(Storage.setItem).toHaveBeenCalledWith('theme', 'dark');
});

it('rejects when a write fails', async () => {
  jest.mocked(Storage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(createDeviceKeyValueStore().setItem('theme', 'dark')).rejects.toThrow('disk is full');
});

it('removes a key', async () => {
  await createDeviceKeyValueStore().removeItem('theme');

  expect(Storage.removeItem).toHaveBeenCalledWith('theme');
});

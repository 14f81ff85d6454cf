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

it('applies overlapping writes in call order', async () => {
  const storedValues = [];
  const writeAfter = (delayMs) => (_key, value) =>
    new Promise((resolve) => setTimeout(() => resolve(storedValues.push(value)), delayMs));
  jest.mocked(Storage.setItem).mockImplementationOnce(writeAfter(20)).mockImplementationOnce(writeAfter(1));
  const store = createDeviceKeyValueStore();

  void store.setItem('uploadQueue', 'older');
  void store.setItem('uploadQueue', 'newer');
  await jest.runAllTimersAsync();

  expect(storedValues).toEqual(['older', 'newer']);
});

it('accepts a write after a failed one', async () => {
  jest.mocked(Storage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  const store = createDeviceKeyValueStore();
  await store.setItem('theme', 'dark').catch(() => undefined);

  await store.setItem('theme', 'light');

  expect(Storage.setItem).toHaveBeenLastCalledWith('theme', 'light');
});

it('removes a key', async () => {
  await createDeviceKeyValueStore().removeItem('theme');

  expect(Storage.removeItem).toHaveBeenCalledWith('theme');
});

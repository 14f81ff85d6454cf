import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../idGenerator';

export function createDeviceIdGenerator(): IdGenerator {
  return { generateId: () => randomUUID() };
}

import type { ServerContext } from '@tickover/server/context';

import { setPlan } from '../plans';
import type { SampleUsers } from './account';

export async function createSamplePurchases(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  await setPlan(context, owner.id, 'premium');
}

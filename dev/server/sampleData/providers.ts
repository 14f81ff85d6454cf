import { PROVIDER_KINDS, type ProviderKind } from '@tickover/contracts/providers';
import type { ServerContext } from '@tickover/server/context';
import { upsertProviders } from '@tickover/server/modules/providers/import/queries';

import type { SampleUsers } from './account';
import { buildSampleProviders } from './directory/buildSampleProviders';
import { createSampleBookings } from './directory/createSampleBookings';

/** Repeating it changes only the timestamps of the fuel prices. */
export function saveSampleProviders({ database, clock }: ServerContext, kind: ProviderKind): Promise<void> {
  return upsertProviders(database, 'sample', buildSampleProviders(kind, clock.now()));
}

export async function createSampleProviders(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  await Promise.all(PROVIDER_KINDS.map((kind) => saveSampleProviders(context, kind)));
  await createSampleBookings(context, owner.id);
}

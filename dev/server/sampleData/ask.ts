import type { ServerContext } from '@tickover/server/context';
import { createAskMessage } from '@tickover/server/modules/ask/service';
import { listActiveVehicles } from '@tickover/server/modules/vehicles/queries';

import type { SampleUsers } from './account';

const QUESTIONS = ['What did I spend last year?', 'What should I fix before the MOT?', 'and the tax?'];

export async function createSampleAskMessages(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  const vehicles = await listActiveVehicles(context.database, owner.id);
  for (const vehicle of vehicles.filter(({ registration }) => registration === 'AB18CDE')) {
    for (const text of QUESTIONS) await createAskMessage(context, owner.id, vehicle.id, { text });
  }
}

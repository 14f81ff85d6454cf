import type { ServerContext } from '@tickover/server/context';
import { createAskMessage } from '@tickover/server/modules/ask/service';

import type { SampleUsers } from './account';
import { getSampleVehicle } from './vehicles';

const QUESTIONS = ['What did I spend last year?', 'What should I fix before the MOT?', 'and the tax?'];

export async function createSampleAskMessages(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  const vehicle = await getSampleVehicle(context, owner.id, 'AB18CDE');
  for (const text of QUESTIONS) await createAskMessage(context, owner.id, vehicle.id, { text });
}

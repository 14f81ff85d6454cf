import type { AskMessage } from '@tickover/contracts/ask';

import type { AskMessageRow } from './tables';

export function toAskMessage({ id, vehicleId, question, reply, createdAt }: AskMessageRow): AskMessage {
  return { id, vehicleId, question, ...reply, createdAt: createdAt.toISOString() };
}

import { randomUUID } from 'node:crypto';

import type { AskMessage, AskReply, AskRequest } from '@tickover/contracts/ask';
import type { Page } from '@tickover/contracts/common';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { decodeCursor, toPage } from '../../http/paging';
import { requireEntitlement } from '../billing/entitlements';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { getOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { toAskMessage } from './mappers';
import { insertMessageOnce, listMessages, listUserMessages } from './queries';
import { createVehicleData } from './vehicleData';

const PAGE_SIZE = 30;
const EARLIER_QUESTION_COUNT = 5;
const QUESTIONS_PER_USER_LIMIT: RateLimit = { name: 'askQuestions', maxRequests: 300, windowMinutes: 60 };

const cursorSchema = z
  .tuple([z.coerce.number().int().positive()])
  .transform(([sequenceNumber]) => ({ sequenceNumber }));

async function requestReply(context: ServerContext, vehicle: VehicleRow, text: string): Promise<AskReply> {
  const { database, clock, answerService, logger } = context;
  const earlierMessages = await listMessages(database, vehicle.id, { limit: EARLIER_QUESTION_COUNT });
  const question = { text, earlierTexts: earlierMessages.map((message) => message.question) };

  try {
    return await answerService.answerQuestion(question, createVehicleData(database, vehicle, clock.now()));
  } catch (error) {
    logger.error({ err: error, vehicleId: vehicle.id }, 'Answer service failed');
    throw new ApiError(503, 'answer_unavailable', `Answer service failed: vehicleId=${vehicle.id}`);
  }
}

/** Repeating a request with the same `id` returns the stored message. */
export async function createAskMessage(
  context: ServerContext,
  userId: string,
  vehicleId: string,
  { id = randomUUID(), text }: AskRequest,
): Promise<AskMessage> {
  const { database, clock } = context;
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  await requireEntitlement(context, userId, 'ask');
  await enforceRateLimit(context, QUESTIONS_PER_USER_LIMIT, userId);

  const reply = await requestReply(context, vehicle, text);
  const values = { id, vehicleId, question: text, reply, createdAt: clock.now() };
  return toAskMessage(await insertMessageOnce(database, values));
}

export async function listAskMessages(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
  cursor?: string,
): Promise<Page<AskMessage>> {
  await getOwnedVehicle(database, userId, vehicleId);
  const position = cursor === undefined ? undefined : decodeCursor(cursor, cursorSchema);
  const rows = await listMessages(database, vehicleId, { position, limit: PAGE_SIZE + 1 });
  return toPage(rows, {
    pageSize: PAGE_SIZE,
    toItem: toAskMessage,
    getSortValues: (row) => [row.sequenceNumber],
  });
}

export async function exportAskMessages({ database }: ServerContext, userId: string) {
  const rows = await listUserMessages(database, userId);
  return { askMessages: rows.map(toAskMessage) };
}

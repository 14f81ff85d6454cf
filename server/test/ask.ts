import type { AskMessage } from '@tickover/contracts/ask';
import { expect } from 'vitest';

import { setPlan } from './billing';
import { createVehicleOwner } from './records';
import type { TestContext } from './testContext';

/** A Plus subscriber with one vehicle. */
export async function createAskUser(context: TestContext, registration?: string) {
  const owner = await createVehicleOwner(context, registration);
  await setPlan(context, owner.client.userId, 'plus');
  const threadPath = `${owner.vehiclePath}/ask-messages`;

  async function askQuestion(text: string): Promise<AskMessage> {
    const response = await owner.client.post(threadPath, { text });
    expect(response.statusCode, response.body).toBe(201);
    return response.json();
  }

  return { ...owner, threadPath, askQuestion };
}

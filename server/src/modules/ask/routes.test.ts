import { randomUUID } from 'node:crypto';

import { describe, expect, vi } from 'vitest';

import { FakeAnswerService } from '../../../../dev/server/fakes/fakeAnswerService';
import { expectError, findTablesContaining, it, runJobs } from '../../../test';
import { createAskUser } from '../../../test/ask';
import { setPlan } from '../../../test/billing';
import { rateLimitCounters } from '../rateLimits/tables';
import { exportAskMessages } from './service';

const QUESTION = 'When is my MOT due?';

function installFakeAnswerService(context) {
  const fake = new FakeAnswerService();
  context.answerService.answerQuestion = () => fake.answerQuestion();
  return fake;
}

describe('POST /v1/vehicles/:id/ask-messages', () => {
  it('returns the reply with the fields that it used', async ({ context }) => {
    const { askQuestion } = await createAskUser(context);

    expect(await askQuestion(QUESTION)).toMatchObject({
      question: QUESTION,
      text: expect.stringContaining('The MOT is due on 28 Jan 2027, in 20 days.'),
      fieldsUsed: ['motDue', 'motTests'],
    });
  });

  it('refuses a Basic subscriber', async ({ context }) => {
    const { client, threadPath } = await createAskUser(context);
    await setPlan(context, client.userId, 'basic');

    expectError(await client.post(threadPath, { text: QUESTION }), 403, 'plan_required');
  });

  it.for([
    ['a blank question', '  '],
    ['501 characters', 'a'.repeat(501)],
    ['a NUL character', 'mot\0'],
  ])('refuses %s', async ([, text], { context }) => {
    const { client, threadPath } = await createAskUser(context);

    expectError(await client.post(threadPath, { text }), 400, 'validation_failed');
  });

  it('refuses a question past the hourly limit', async ({ context }) => {
    const { client, threadPath, askQuestion } = await createAskUser(context);
    await askQuestion(QUESTION);
    await context.database.update(rateLimitCounters).set({ requestCount: 300 });

    expectError(await client.post(threadPath, { text: QUESTION }), 429, 'rate_limited');
  });

  it('stores one message when a slow request is retried', async ({ context }) => {
    const { client, threadPath } = await createAskUser(context);
    const fake = installFakeAnswerService(context);
    const resumeReplies = fake.pauseReplies();
    const request = { id: randomUUID(), text: QUESTION };

    const responses = Promise.all([client.post(threadPath, request), client.post(threadPath, request)]);
    await vi.waitUntil(() => fake.requestCount === 2, { timeout: 10_000 });
    resumeReplies();

    expect((await responses).map(({ statusCode }) => statusCode)).toEqual([201, 201]);
    expect((await client.get(threadPath)).json().items).toHaveLength(1);
  });

  it('stores nothing when the answer service fails', async ({ context }) => {
    const { client, threadPath } = await createAskUser(context);
    installFakeAnswerService(context).isFailing = true;

    expectError(await client.post(threadPath, { text: QUESTION }), 503, 'answer_unavailable');
    expect((await client.get(threadPath)).json().items).toEqual([]);
  });
});

describe('GET /v1/vehicles/:id/ask-messages', () => {
  it('pages from the newest message to the oldest', async ({ context }) => {
    const { client, threadPath, askQuestion } = await createAskUser(context);
    for (let index = 0; index < 32; index += 1) await askQuestion(`mot ${index}`);

    const firstPage = (await client.get(threadPath)).json();
    const secondPage = (await client.get(`${threadPath}?cursor=${firstPage.nextCursor}`)).json();

    expect(secondPage).toMatchObject({
      items: [{ question: 'mot 1' }, { question: 'mot 0' }],
      nextCursor: null,
    });
  });

  it('refuses a malformed cursor', async ({ context }) => {
    const { client, threadPath } = await createAskUser(context);

    expectError(await client.get(`${threadPath}?cursor=abc`), 400, 'validation_failed');
  });
});

it("hides another user's thread", async ({ context }) => {
  const { threadPath } = await createAskUser(context);
  const { client } = await createAskUser(context);

  const responses = await Promise.all([client.get(threadPath), client.post(threadPath, { text: QUESTION })]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 404]);
});

it("exports only the user's own messages", async ({ context }) => {
  const { client, askQuestion } = await createAskUser(context);
  const message = await askQuestion(QUESTION);
  await (await createAskUser(context)).askQuestion('Is it taxed?');

  expect(await exportAskMessages(context, client.userId)).toEqual({ askMessages: [message] });
});

it('deletes the thread with the account', async ({ context }) => {
  const { client, askQuestion } = await createAskUser(context);
  const { id } = await askQuestion(QUESTION);

  await client.delete('/v1/account');
  await runJobs(context);

  expect(await findTablesContaining(context, id)).toEqual([]);
});

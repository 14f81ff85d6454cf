import { describe, expect, vi } from 'vitest';

import { createClient, createSignedInClient, expectError, findTablesContaining, it } from '../../../test';
import { deleteExpiredSignInCodesJob } from './jobs';

const EMAIL = 'sam@example.com';

function postCodeRequest(context, email = EMAIL) {
  return createClient(context).post('/v1/auth/codes', { email });
}

async function requestCode(context, email = EMAIL) {
  await postCodeRequest(context, email);
  return context.mailer.sentEmails.at(-1).text.match(/\d{6}/)[0];
}

function submitCode(context, code, email = EMAIL) {
  return createClient(context).post('/v1/auth/tokens', { email, code });
}

function submitWrongCodesInParallel(context, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => submitCode(context, wrongCode)));
}

describe('POST /v1/auth/codes', () => {
  it('responds identically whether or not the account exists', async ({ context }) => {
    await createSignedInClient(context, EMAIL);

    const existingResponse = await postCodeRequest(context, EMAIL);
    const unknownResponse = await postCodeRequest(context, 'unknown@example.com');

    expect([existingResponse.statusCode, unknownResponse.statusCode]).toEqual([202, 202]);
    expect(existingResponse.body).toBe(unknownResponse.body);
  });

  it('does not store the code in plain text', async ({ context }) => {
    const code = await requestCode(context);

    expect(await findTablesContaining(context, code)).toEqual([]);
  });

  it('rejects a malformed address', async ({ context }) => {
    expectError(await postCodeRequest(context, 'sam@'), 400, 'validation_failed');
  });

  it('rejects the sixth request for one address', async ({ context }) => {
    await Promise.all(Array.from({ length: 5 }, () => postCodeRequest(context)));

    const response = await postCodeRequest(context, 'SAM@example.com');

    expectError(response, 429, 'rate_limited');
    expect(response.headers['retry-after']).toBe('1800');
  });

  it('resets the address limit after a successful sign-in', async ({ context }) => {
    await Promise.all(Array.from({ length: 4 }, () => postCodeRequest(context)));
    await submitCode(context, await requestCode(context));

    expect((await postCodeRequest(context)).statusCode).toBe(202);
  });

  it('reports a mail server failure', async ({ context }) => {
    vi.spyOn(context.mailer, 'sendEmail').mockRejectedValue(new Error('ECONNREFUSED'));

    expectError(await postCodeRequest(context), 503, 'service_unavailable');
  });

  it('does not count the requests that failed in an SMTP outage', async ({ context }) => {
    const sendEmail = vi.spyOn(context.mailer, 'sendEmail').mockRejectedValue(new Error('ECONNREFUSED'));
    await Promise.all(Array.from({ length: 10 }, () => postCodeRequest(context)));
    sendEmail.mockRestore();

    expect((await postCodeRequest(context)).statusCode).toBe(202);
  });
});

describe.each([
  { trustedProxies: undefined, expectedStatus: 429 },
  { trustedProxies: '127.0.0.1', expectedStatus: 202 },
])('client limit with trustedProxies=$trustedProxies', ({ trustedProxies, expectedStatus }) => {
  it.override({ configOverrides: { signInClientLimit: 1, trustedProxies } });

  it(`responds ${expectedStatus} to a second request with a new X-Forwarded-For`, async ({ context }) => {
    await postCodeRequest(context);

    const response = await context.app.inject({
      method: 'POST',
      url: '/v1/auth/codes',
      headers: { 'x-forwarded-for': '203.0.113.7' },
      payload: { email: 'other@example.com' },
    });

    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe('POST /v1/auth/tokens', () => {
  it('creates an account with default settings and returns a working token', async ({ context }) => {
    const { token } = (await submitCode(context, await requestCode(context))).json();

    const response = await createClient(context, token).get('/v1/account');

    expect(response.json()).toMatchObject({ email: EMAIL, reminderLeadDays: [30, 7, 1] });
  });

  it('ignores case and spaces in the address', async ({ context }) => {
    const client = await createSignedInClient(context, EMAIL);
    const code = await requestCode(context, ' Sam@Example.com ');

    const response = await submitCode(context, code, 'SAM@EXAMPLE.COM');

    expect(response.json().user.id).toBe(client.userId);
  });

  it('does not store the token in plain text', async ({ context }) => {
    const response = await submitCode(context, await requestCode(context));

    expect(response.json().token).toHaveLength(43);
    expect(await findTablesContaining(context, response.json().token)).toEqual([]);
  });

  it('accepts a code once when it is submitted twice in parallel', async ({ context }) => {
    const code = await requestCode(context);

    const responses = await Promise.all([submitCode(context, code), submitCode(context, code)]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 401]);
  });

  it.for([
    [9, 200],
    [10, 401],
  ])('after %i minutes responds %i', async ([elapsedMinutes, expectedStatus], { context }) => {
    const code = await requestCode(context);
    context.clock.advanceMinutes(elapsedMinutes);

    expect((await submitCode(context, code)).statusCode).toBe(expectedStatus);
  });

  it.for([
    [4, 200],
    [5, 401],
    [20, 401],
  ])(
    'after %i parallel wrong codes responds %i to the correct one',
    async ([attemptCount, expectedStatus], { context }) => {
      const code = await requestCode(context);
      await submitWrongCodesInParallel(context, code, attemptCount);

      expect((await submitCode(context, code)).statusCode).toBe(expectedStatus);
    },
  );

  it('rejects a code that was sent to another address', async ({ context }) => {
    const code = await requestCode(context, 'other@example.com');

    expectError(await submitCode(context, code), 401, 'invalid_code');
  });
});

describe('DELETE /v1/auth/tokens/current', () => {
  it('revokes only the token of the request', async ({ context }) => {
    const firstClient = await createSignedInClient(context, EMAIL);
    const secondClient = await createSignedInClient(context, EMAIL);

    await firstClient.delete('/v1/auth/tokens/current');

    expectError(await firstClient.get('/v1/account'), 401, 'unauthenticated');
    expect((await secondClient.get('/v1/account')).statusCode).toBe(200);
  });
});

describe('deleteExpiredSignInCodesJob', () => {
  it('deletes the address of a sign-in that was never completed', async ({ context }) => {
    await requestCode(context);
    context.clock.advanceMinutes(10);

    await deleteExpiredSignInCodesJob.run(context);

    expect(await findTablesContaining(context, EMAIL)).toEqual([]);
  });
});

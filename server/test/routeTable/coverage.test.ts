import { expect } from 'vitest';

import { createSignedInClient, it, runJobs } from '..';
import { createPopulatedAccount } from './populatedAccount';
import { ROUTE_NAMES, ROUTES } from './routes';
import { sendRequest } from './sendRequest';
import { buildValidRequests } from './validRequests';

/** Signs in again for each request, because one of them signs out. */
async function sendEveryValidRequest(context, account) {
  const results = [];
  for (const routeName of Object.keys(buildValidRequests(account))) {
    const request = buildValidRequests(account)[routeName];
    const { token } = await createSignedInClient(context, account.email);
    const { statusCode, body } = await sendRequest(context, routeName, request, token);
    results.push({ routeName, statusCode, body, token });
  }
  return results;
}

it('has a valid request for every route', () => {
  expect(Object.keys(buildValidRequests({ ids: {} })).toSorted()).toEqual(ROUTE_NAMES.toSorted());
});

it('sets every ID field of every request body and query', () => {
  const requests = buildValidRequests({ ids: {} });

  const unsetFields = ROUTES.flatMap(({ name, fields }) =>
    Object.entries({ ...fields.query, ...fields.body })
      .filter(([, schema]) => JSON.stringify(schema).includes('"uuid"'))
      .filter(([fieldName]) => !(fieldName in { ...requests[name]?.query, ...requests[name]?.body }))
      .map(([fieldName]) => `${name} ${fieldName}`),
  );

  expect(unsetFields).toEqual([]);
});

it('accepts every valid request', async ({ context }) => {
  const results = await sendEveryValidRequest(context, await createPopulatedAccount(context));

  expect(results.filter(({ statusCode }) => statusCode >= 400)).toEqual([]);
});

it('logs no token, sign-in code, email address or policy number on any route', async ({ context }) => {
  context.logger.level = 'debug';
  const account = await createPopulatedAccount(context);

  const results = await sendEveryValidRequest(context, account);
  await runJobs(context);

  const { email, signInCode, shareToken, bookingToken, unsubscribeToken, privateText } = account;
  const secrets = [
    email,
    signInCode,
    shareToken,
    bookingToken,
    unsubscribeToken,
    privateText,
    ...results.map(({ token }) => token),
  ];
  // Six digits of a timestamp or a process ID can equal the sign-in code.
  const log = context.logLines.join('').replace(/"(time|pid)":\d+/g, '');
  expect(log).toContain('/p/:token');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

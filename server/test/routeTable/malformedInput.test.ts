import { describe, expect } from 'vitest';

import { it } from './fixtures';
import { generateMalformedRequests } from './malformedRequests';
import { createPopulatedAccount } from './populatedAccount';
import { ROUTES } from './routes';
import { sendRequest } from './sendRequest';
import { buildValidRequests } from './validRequests';

const READ_ROUTES = ROUTES.filter(({ name }) => name.startsWith('GET'));
const WRITE_ROUTES = ROUTES.filter(({ name }) => /^(POST|PUT|PATCH)/.test(name));
const DELETE_ROUTES = ROUTES.filter(({ name }) => name.startsWith('DELETE'));

/** Makes room under a limit, which would otherwise hide the route's handling of the remaining requests. */
const LIMIT_RESETS = {
  rate_limited: 'delete from rate_limit_counters',
  too_many_files: 'delete from files where sequence = (select max(sequence) from files)',
};

async function sendWithinLimits(context, routeName, request, account) {
  const response = await sendRequest(context, routeName, request, account.token);
  const errorCode = Object.keys(LIMIT_RESETS).find((code) =>
    response.body.startsWith(`{"error":{"code":"${code}"`),
  );
  if (!errorCode) return response;

  await context.database.$client.query(LIMIT_RESETS[errorCode]);
  return sendRequest(context, routeName, request, account.token);
}

/** Returns a description of each malformed request that got a 5xx. */
async function findServerErrors(context, route, account): Promise<string[]> {
  const descriptions = [];
  for (const { request, description } of generateMalformedRequests(
    route,
    () => buildValidRequests(account)[route.name],
  )) {
    const { statusCode } = await sendWithinLimits(context, route.name, request, account);
    if (statusCode >= 500) descriptions.push(description);
  }
  return descriptions;
}

/** A value that a write accepted can still break a later read. */
async function findFailingReads(context, account): Promise<string[]> {
  const requests = buildValidRequests(account);
  const responses = await Promise.all(
    READ_ROUTES.map(({ name }) => sendWithinLimits(context, name, requests[name], account)),
  );
  return READ_ROUTES.filter((_, index) => responses[index].statusCode >= 500).map(({ name }) => name);
}

describe('malformed input causes no 5xx', () => {
  it.for([...READ_ROUTES, ...DELETE_ROUTES].map((route) => [route.name, route]))(
    'in %s',
    async ([, route], { sharedContext, account }) => {
      expect(await findServerErrors(sharedContext, route, account)).toEqual([]);
    },
  );

  it.for(WRITE_ROUTES.map((route) => [route.name, route]))(
    'in or after %s',
    async ([, route], { sharedContext }) => {
      const account = await createPopulatedAccount(sharedContext);

      expect.soft(await findServerErrors(sharedContext, route, account)).toEqual([]);
      expect(await findFailingReads(sharedContext, account)).toEqual([]);
    },
  );
});

import { isDeepStrictEqual } from 'node:util';

import { describe, expect } from 'vitest';

import { expectError } from '../responses';
import { it as baseIt } from './fixtures';
import { createPopulatedAccount } from './populatedAccount';
import { ROUTE_NAMES, ROUTES } from './routes';
import { sendRequest } from './sendRequest';
import { buildValidRequests } from './validRequests';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /v1/openapi.json',
  'POST /v1/auth/codes',
  'POST /v1/auth/tokens',
  'POST /v1/app-store/notifications',
  'GET /p/:token',
  'GET /booking-requests/:token',
  'POST /booking-requests/:token',
  'GET /unsubscribe/:token',
  'POST /unsubscribe/:token',
];
const ROUTES_WITH_PUBLIC_IDS = ['GET /v1/providers/:id', 'GET /v1/providers/:id/slots'];

/** A valid request can hold an unknown ID in these positions. It is ignored, and so is another user's. */
const IGNORED_IDS = {
  // The register can withdraw an MOT test while a record is in the upload queue. A 404 would reject the record.
  'POST /v1/vehicles/:id/records': 'motTestId',
  'PUT /v1/vehicles/:id/records/:recordId': 'motTestId',
  // The phone saves a listing before it uploads the photos that the listing names.
  'PUT /v1/vehicles/:id/listing': 'listingPhotoId',
  // A buyer can unsave a listing that its seller has since withdrawn or deleted.
  'DELETE /v1/saved-listings/:id': 'otherListingId',
};

const NEW_ID = '00000000-0000-4000-8000-000000000001';

const ROUTES_WITH_PRIVATE_IDS = ROUTES.filter(({ fields }) => JSON.stringify(fields).includes('"uuid"'))
  .map(({ name }) => name)
  .filter((name) => !ROUTES_WITH_PUBLIC_IDS.includes(name));

const it = baseIt.extend({
  // Separate from `account`, because it ends up with rows of its own under the other account's IDs.
  idReusingAccount: [
    async ({ sharedContext }, provide) => provide(await createPopulatedAccount(sharedContext)),
    { scope: 'file' },
  ],
});

/** Each ID of the route's request on its own, and then all of them together. */
function listIdCombinations(routeName, account): string[][] {
  const requestText = JSON.stringify(buildValidRequests(account)[routeName]);
  const idNames = Object.keys(account.ids).filter((idName) => requestText.includes(account.ids[idName]));
  return [...idNames.map((idName) => [idName]), idNames];
}

/** `otherListingId` is a dealer's public listing, so the other account's withdrawn one replaces it. */
function getForeignIds({ ids }) {
  return { ...ids, otherListingId: ids.ownListingId };
}

function buildRequestWithForeignIds(routeName, account, otherAccount, idNames: string[]) {
  const foreignIds = getForeignIds(otherAccount);
  const ids = {
    ...account.ids,
    ...Object.fromEntries(idNames.map((idName) => [idName, foreignIds[idName]])),
  };
  return buildValidRequests({ ...account, ids })[routeName];
}

/** Gives each of the other account's IDs as the client-generated ID, if the route takes one. */
function buildRequestsWithReusedIds(routeName, account, otherAccount) {
  const requests = Object.values(otherAccount.ids).map((id) => buildValidRequests(account, id)[routeName]);
  return requests.filter(
    (request) => !isDeepStrictEqual(request, buildValidRequests(account, NEW_ID)[routeName]),
  );
}

async function exportAccount(context, { token }) {
  const response = await sendRequest(context, 'GET /v1/account/export', {}, token);
  expect(response.statusCode).toBe(200);
  return response.json();
}

// An earlier test's tombstone or counter would refuse a request before its ownership is checked.
it.beforeEach(async ({ sharedContext }) => {
  await sharedContext.database.$client.query('delete from tombstones; delete from rate_limit_counters');
});

describe.for(ROUTE_NAMES.filter((name) => !PUBLIC_ROUTES.includes(name)))('%s', (routeName) => {
  it.for([undefined, 'unknown'])('refuses the token %s', async (token, { sharedContext, account }) => {
    const response = await sendRequest(
      sharedContext,
      routeName,
      buildValidRequests(account)[routeName],
      token,
    );

    expectError(response, 401, 'unauthenticated');
  });
});

describe.for(ROUTES_WITH_PRIVATE_IDS)('%s', (routeName) => {
  it("responds 404 to another user's IDs", async ({ sharedContext, account, otherAccount }) => {
    for (const idNames of listIdCombinations(routeName, account)) {
      const request = buildRequestWithForeignIds(routeName, account, otherAccount, idNames);

      const { statusCode } = await sendRequest(sharedContext, routeName, request, account.token);

      const isIgnored = isDeepStrictEqual(idNames, [IGNORED_IDS[routeName]]);
      expect(statusCode, `idNames=${idNames}`).toBeOneOf(isIgnored ? [200, 201, 204] : [404]);
    }
  });

  it("neither reveals nor changes another user's data", async ({
    sharedContext,
    idReusingAccount: account,
    otherAccount,
  }) => {
    const exportBefore = await exportAccount(sharedContext, otherAccount);
    const requests = [
      ...listIdCombinations(routeName, account).map((idNames) =>
        buildRequestWithForeignIds(routeName, account, otherAccount, idNames),
      ),
      ...buildRequestsWithReusedIds(routeName, account, otherAccount),
    ];

    for (const request of requests) {
      const response = await sendRequest(sharedContext, routeName, request, account.token);

      expect(response.statusCode).toBeLessThan(500);
      expect(response.body).not.toContain(otherAccount.privateText);
    }
    expect(await exportAccount(sharedContext, otherAccount)).toEqual(exportBefore);
  });
});

it.for(Object.entries(IGNORED_IDS).filter(([routeName]) => !routeName.startsWith('DELETE')))(
  "%s does not store another user's %s",
  async ([routeName, idName], { sharedContext, account, otherAccount }) => {
    const request = buildRequestWithForeignIds(routeName, account, otherAccount, [idName]);

    await sendRequest(sharedContext, routeName, request, account.token);

    const exportText = JSON.stringify(await exportAccount(sharedContext, account));
    expect(exportText).not.toContain(getForeignIds(otherAccount)[idName]);
  },
);

import { createPageSchema, idParamsSchema } from '@tickover/contracts/common';
import { fileDownloadQuerySchema, storedFileSchema } from '@tickover/contracts/files';
import {
  enquiryRequestSchema,
  listedMakeSchema,
  listingCountSchema,
  listingCriteriaSchema,
  listingDetailSchema,
  listingSearchSchema,
  listingStateRequestSchema,
  listingSummarySchema,
  MAX_LISTING_PHOTOS,
  reportRequestSchema,
  saleListingRequestSchema,
  saleListingSchema,
} from '@tickover/contracts/market';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { toStoredFile } from '../files/mappers';
import { receiveFile, registerMultipart, sendFile } from '../files/transfer';
import { createEnquiry } from './enquiries';
import { getListing } from './listingDetail';
import { reportListing } from './moderation';
import { appendListingPhoto, getOwnedListingId, getVisiblePhoto } from './photos';
import { listSaleListings, saveSaleListing, setSaleListingState } from './saleListings';
import { addSavedListing, listSavedListings, removeSavedListing } from './savedListings';
import { countListings, listMakes, searchListings } from './search';

const listingPageSchema = createPageSchema(listingSummarySchema);
const photoParamsSchema = idParamsSchema.extend({ fileId: z.uuid() });

function registerBrowsingRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/listings',
    { schema: { querystring: listingSearchSchema, response: { 200: listingPageSchema } } },
    ({ query }) => searchListings(context, query),
  );

  app.get(
    '/v1/listings/count',
    { schema: { querystring: listingCriteriaSchema, response: { 200: listingCountSchema } } },
    ({ query }) => countListings(context, query),
  );

  app.get('/v1/listings/makes', { schema: { response: { 200: createPageSchema(listedMakeSchema) } } }, () =>
    listMakes(context),
  );

  app.get(
    '/v1/listings/:id',
    { schema: { params: idParamsSchema, response: { 200: listingDetailSchema } } },
    ({ userId, params }) => getListing(context, userId, params.id),
  );

  app.get(
    '/v1/listings/:id/photos/:fileId',
    { schema: { params: photoParamsSchema, querystring: fileDownloadQuerySchema } },
    async ({ userId, params, query }, reply) =>
      sendFile(context, reply, await getVisiblePhoto(context, userId, params.id, params.fileId), query.size),
  );
}

function registerBuyerRoutes(app: App, context: ServerContext): void {
  app.get('/v1/saved-listings', { schema: { response: { 200: listingPageSchema } } }, ({ userId }) =>
    listSavedListings(context, userId),
  );

  app.put(
    '/v1/saved-listings/:id',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await addSavedListing(context, userId, params.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/v1/saved-listings/:id',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await removeSavedListing(context, userId, params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/v1/listings/:id/enquiries',
    { schema: { params: idParamsSchema, body: enquiryRequestSchema, response: { 204: noContentSchema } } },
    async ({ userId, params, body }, reply) => {
      await createEnquiry(context, userId, params.id, body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/v1/listings/:id/reports',
    { schema: { params: idParamsSchema, body: reportRequestSchema, response: { 204: noContentSchema } } },
    async ({ userId, params, body }, reply) => {
      await reportListing(context, userId, params.id, body);
      return reply.status(204).send();
    },
  );
}

function registerSellerRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/sale-listings',
    { schema: { response: { 200: createPageSchema(saleListingSchema) } } },
    ({ userId }) => listSaleListings(context, userId),
  );

  app.put(
    '/v1/vehicles/:id/listing',
    {
      schema: {
        params: idParamsSchema,
        body: saleListingRequestSchema,
        response: { 200: saleListingSchema },
      },
    },
    ({ userId, params, body }) => saveSaleListing(context, userId, params.id, body),
  );

  app.put(
    '/v1/vehicles/:id/listing/state',
    {
      schema: {
        params: idParamsSchema,
        body: listingStateRequestSchema,
        response: { 200: saleListingSchema },
      },
    },
    ({ userId, params, body }) => setSaleListingState(context, userId, params.id, body.state),
  );

  app.put(
    '/v1/vehicles/:id/listing/photos/:fileId',
    { schema: { params: photoParamsSchema, response: { 200: storedFileSchema } } },
    async (request) => {
      const file = await receiveFile(context, request, {
        id: request.params.fileId,
        parentType: 'listing',
        parentId: await getOwnedListingId(context.database, request.userId, request.params.id),
        maxCount: MAX_LISTING_PHOTOS,
        attachToParent: appendListingPhoto,
      });
      return toStoredFile(file);
    },
  );
}

export async function registerMarketRoutes(app: App, context: ServerContext): Promise<void> {
  await registerMultipart(app);
  registerBrowsingRoutes(app, context);
  registerBuyerRoutes(app, context);
  registerSellerRoutes(app, context);
}

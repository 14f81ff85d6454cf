import {
  availabilityQuerySchema,
  CATALOGUE,
  PRODUCT_CODES,
  productSchema,
  receiptSchema,
  subscriptionSchema,
  trialRequestSchema,
} from '@tickover/contracts/billing';
import { checkPurchaseSchema } from '@tickover/contracts/checks';
import { createPageSchema } from '@tickover/contracts/common';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { toSinglePage } from '../../http/paging';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import { assertOnSale } from './availability';
import { getSubscription, startTrial } from './entitlements';
import { applyAppStoreNotification, submitPurchaseReceipt, submitSubscriptionReceipt } from './receipts';

export function registerBillingRoutes(app: App, context: ServerContext): void {
  app.get('/v1/products', { schema: { response: { 200: createPageSchema(productSchema) } } }, () =>
    toSinglePage(PRODUCT_CODES.map((code) => ({ code, ...CATALOGUE[code] }))),
  );

  app.get(
    '/v1/products/availability',
    { schema: { querystring: availabilityQuerySchema, response: { 204: noContentSchema } } },
    ({ query }, reply) => {
      assertOnSale(context.config, query.productId, query.store);
      return reply.status(204).send();
    },
  );

  app.get('/v1/subscription', { schema: { response: { 200: subscriptionSchema } } }, ({ userId }) =>
    getSubscription(context, userId),
  );

  app.post(
    '/v1/subscription/trial',
    { schema: { body: trialRequestSchema, response: { 200: subscriptionSchema } } },
    async ({ userId, body }) => {
      await startTrial(context, userId, new Date(body.startedAt));
      return getSubscription(context, userId);
    },
  );

  app.post(
    '/v1/subscription/receipts',
    { schema: { body: receiptSchema, response: { 200: subscriptionSchema } } },
    ({ userId, body }) => submitSubscriptionReceipt(context, userId, body),
  );

  app.post(
    '/v1/purchases/receipts',
    { schema: { body: receiptSchema, response: { 200: checkPurchaseSchema } } },
    ({ userId, body }) => submitPurchaseReceipt(context, userId, body),
  );
}

/** App Store Server Notifications, version 2. The payload's signature authenticates the caller. */
export function registerStoreNotificationRoutes(app: App, context: ServerContext): void {
  app.post(
    '/v1/app-store/notifications',
    { schema: { body: z.object({ signedPayload: z.string() }), response: { 204: noContentSchema } } },
    async ({ body }, reply) => {
      await applyAppStoreNotification(context, body.signedPayload);
      return reply.status(204).send();
    },
  );
}

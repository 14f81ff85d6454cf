import {
  CATALOGUE,
  PRODUCT_CODES,
  productSchema,
  subscriptionSchema,
  trialRequestSchema,
} from '@tickover/contracts/billing';
import { createPageSchema } from '@tickover/contracts/common';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { getSubscription, startTrial } from './entitlements';

export function registerBillingRoutes(app: App, context: ServerContext): void {
  app.get('/v1/products', { schema: { response: { 200: createPageSchema(productSchema) } } }, () => ({
    items: PRODUCT_CODES.map((code) => ({ code, ...CATALOGUE[code] })),
    nextCursor: null,
  }));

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
}

import { emailSchema } from '@tickover/contracts/auth';
import { PLANS } from '@tickover/contracts/billing';
import { instantSchema } from '@tickover/contracts/common';
import type { App } from '@tickover/server/http/types';
import { findOrCreateUser } from '@tickover/server/modules/account/queries';
import { getSubscription } from '@tickover/server/modules/billing/entitlements';
import { z } from 'zod';

import type { DevServices } from '../devServices';
import { setPlan, setTrialStart } from '../plans';

const planRequestSchema = z.object({
  email: emailSchema,
  plan: z.enum(PLANS),
  trialStartedAt: instantSchema.optional(),
});

export function registerSubscriptionRoutes(app: App, { context }: DevServices): void {
  app.put('/dev/subscriptions', { schema: { body: planRequestSchema } }, async ({ body }) => {
    const user = await findOrCreateUser(context.database, body.email, context.clock.now());
    await setPlan(context, user.id, body.plan);
    if (body.trialStartedAt) await setTrialStart(context, user.id, body.trialStartedAt);
    return getSubscription(context, user.id);
  });
}

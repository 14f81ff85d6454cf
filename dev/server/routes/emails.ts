import { emailSchema } from '@tickover/contracts/auth';
import type { App } from '@tickover/server/http/types';
import { z } from 'zod';

import type { DevServices } from '../devServices';

const emailQuerySchema = z.object({ to: emailSchema.optional() });

export function registerEmailRoutes(app: App, { inbox }: DevServices): void {
  app.get('/dev/emails', { schema: { querystring: emailQuerySchema } }, ({ query }) =>
    inbox
      .listEmails(query.to)
      .map(({ recipients, subject, text, html }) => ({ to: recipients, subject, text, html })),
  );
}

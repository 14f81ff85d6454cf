import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';

const healthSchema = z.object({ status: z.string() });

export function registerHealthRoutes(app: App, context: ServerContext): void {
  app.get('/health', { logLevel: 'warn', schema: { response: { 200: healthSchema } } }, async (request) => {
    try {
      await context.database.execute(sql`select 1`);
    } catch (error) {
      request.log.warn({ err: error }, 'Health check failed');
      throw new ApiError(503, 'service_unavailable', 'PostgreSQL is unreachable');
    }
    return { status: 'ok' };
  });
}

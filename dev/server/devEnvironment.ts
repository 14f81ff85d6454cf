import { z } from 'zod';

export const devEnvironment = z
  .object({
    DATABASE_URL: z.string().optional(),
    // All interfaces, so that a phone on the same network can connect.
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().default(4000),
    METRO_PORT: z.coerce.number().default(8081),
    LOG_LEVEL: z.string().optional(),
  })
  .parse(process.env);

import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const positiveIntegerSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(4).default(10),
  DATA_DIRECTORY: z.string(),
  FILE_DIRECTORY: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: httpUrlSchema,
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  SIGN_IN_CLIENT_LIMIT: positiveIntegerSchema.default(60),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  VEHICLE_REGISTER_URL: httpUrlSchema,
  VEHICLE_REGISTER_API_KEY: z.string().optional(),
  VEHICLE_SYNC_CONCURRENCY: positiveIntegerSchema.default(20),
});

export type Environment = z.infer<typeof environmentSchema>;

/** The settings that feature code reads. An adapter's own settings go to its factory instead. */
export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
  /** Where the operator puts the seed files of postcodes and providers. */
  dataDirectory: string;
  /** Base of the links in emails, with no trailing slash. */
  publicUrl: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  signInCodeSecret: string;
  /** Sign-in requests allowed per client IP address per hour. */
  signInClientLimit: number;
  vehicleSyncConcurrency: number;
}

/** Throws an error that names every missing or invalid variable. An empty value counts as missing. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const nonEmptyVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environmentSchema.safeParse(nonEmptyVariables, {
    error: (issue) => (issue.input === undefined ? 'required but not set' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}

import { createPrivateKey, X509Certificate } from 'node:crypto';

import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const positiveIntegerSchema = z.coerce.number().int().positive();

/** Reports an error thrown by `parseValue` as an invalid variable, without quoting its value. */
function createParsedSchema<Value>(expectedFormat: string, parseValue: (text: string) => Value) {
  return z.string().transform((text, context) => {
    try {
      return parseValue(text);
    } catch {
      context.addIssue(`Expected ${expectedFormat}`);
      return z.NEVER;
    }
  });
}

const certificateSchema = createParsedSchema(
  'a Base64 DER certificate',
  (text) => new X509Certificate(Buffer.from(text, 'base64')),
);
// Google's key file writes each line break as `\n`, which a shell or a container does not expand.
const privateKeySchema = createParsedSchema('a PEM private key', (text) =>
  createPrivateKey(text.replaceAll('\\n', '\n')),
);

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
  CHECK_PROVIDER_URL: httpUrlSchema,
  CHECK_PROVIDER_API_KEY: z.string().optional(),
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ROOT_CERTIFICATE: certificateSchema,
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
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

import { createPrivateKey, X509Certificate } from 'node:crypto';

import type { Store } from '@tickover/contracts/billing';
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

const namedRangeSchema = z.enum(['loopback', 'linklocal', 'uniquelocal']);
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), namedRangeSchema]);
const proxyListSchema = z
  .string()
  .refine(
    (text) => text.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
    'Expected a comma-separated list of IP addresses or CIDR ranges',
  );

const coreSchema = z.object({
  DATABASE_URL: z.string(),
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(4).default(10),
  DATA_DIRECTORY: z.string().default('/var/lib/tickover/data'),
  FILE_DIRECTORY: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: httpUrlSchema,
  TRUSTED_PROXIES: proxyListSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  SIGN_IN_CLIENT_LIMIT: positiveIntegerSchema.default(60),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  VEHICLE_REGISTER_URL: httpUrlSchema,
  VEHICLE_REGISTER_API_KEY: z.string().optional(),
  VEHICLE_SYNC_CONCURRENCY: positiveIntegerSchema.default(20),
});

const checkProviderSchema = z.object({
  CHECK_PROVIDER_URL: httpUrlSchema,
  CHECK_PROVIDER_API_KEY: z.string().optional(),
});

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ROOT_CERTIFICATE: certificateSchema,
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
});

const environmentSchema = coreSchema.extend({
  checkProvider: checkProviderSchema.optional(),
  appStore: appStoreSchema.optional(),
  googlePlay: googlePlaySchema.optional(),
});

export const VARIABLE_NAMES = [coreSchema, checkProviderSchema, appStoreSchema, googlePlaySchema].flatMap(
  (schema) => Object.keys(schema.shape),
);

export type Environment = z.infer<typeof environmentSchema>;
type Variables = Record<string, string | undefined>;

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
  /** The stores whose receipts can be verified. Nothing is sold in any other. */
  stores: Store[];
  /** Without a check provider, no check or Passport is sold. */
  hasCheckProvider: boolean;
}

/** An optional group is absent when none of its variables is set. Setting one makes its required ones required. */
function selectGroup(groupSchema: z.ZodObject, variables: Variables): Variables | undefined {
  return Object.keys(groupSchema.shape).some((name) => name in variables) ? variables : undefined;
}

/** Throws an error that names every missing or invalid variable. An empty value counts as missing. */
export function parseEnvironment(allVariables: Variables): Environment {
  const variables = Object.fromEntries(Object.entries(allVariables).filter(([, value]) => value));
  const result = environmentSchema.safeParse(
    {
      ...variables,
      checkProvider: selectGroup(checkProviderSchema, variables),
      appStore: selectGroup(appStoreSchema, variables),
      googlePlay: selectGroup(googlePlaySchema, variables),
    },
    { error: (issue) => (issue.input === undefined ? 'required but not set' : undefined) },
  );
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${String(issue.path.at(-1))}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}

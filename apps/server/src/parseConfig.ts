import type { IdentityProviderName } from '@dental-photo-journal/sync-protocol';
import * as z from 'zod';

export interface IdentityProviderConfig {
  issuers: string[];
  audience: string;
  jwksUrl: string;
}

export interface ServerConfig {
  databaseUrl: string;
  databaseTimeoutMs: number;
  requestTimeoutMs: number;
  host: string;
  port: number;
  accountSecret: string;
  /** A provider without an entry is refused at sign-in. */
  identityProviders: Partial<Record<IdentityProviderName, IdentityProviderConfig>>;
  trustedProxies: string[];
  requestsPerMinute: number;
  registrationsPerHour: number;
  logLevel: string;
}

const positiveInteger = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  DATABASE_TIMEOUT_MS: positiveInteger.default(3000),
  REQUEST_TIMEOUT_MS: positiveInteger.default(10_000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  ACCOUNT_SECRET: z.string({ error: 'expected at least 32 random characters' }).min(32),
  APPLE_BUNDLE_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or ranges'),
      ),
    )
    .default([]),
  REQUESTS_PER_MINUTE: positiveInteger.default(600),
  REGISTRATIONS_PER_HOUR: positiveInteger.default(60),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  // Deployment templates often define a variable that is not in use as the empty string.
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;

  const identityProviders: ServerConfig['identityProviders'] = {};
  if (variables.APPLE_BUNDLE_ID) {
    identityProviders.apple = {
      issuers: ['https://appleid.apple.com'],
      audience: variables.APPLE_BUNDLE_ID,
      jwksUrl: 'https://appleid.apple.com/auth/keys',
    };
  }
  if (variables.GOOGLE_WEB_CLIENT_ID) {
    identityProviders.google = {
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      audience: variables.GOOGLE_WEB_CLIENT_ID,
      jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    };
  }

  return {
    databaseUrl: variables.DATABASE_URL,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
    requestTimeoutMs: variables.REQUEST_TIMEOUT_MS,
    host: variables.HOST,
    port: variables.PORT,
    accountSecret: variables.ACCOUNT_SECRET,
    identityProviders,
    trustedProxies: variables.TRUSTED_PROXIES,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    registrationsPerHour: variables.REGISTRATIONS_PER_HOUR,
    logLevel: variables.LOG_LEVEL,
  };
}

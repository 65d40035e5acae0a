import path from 'node:path';

import { z } from 'zod';

import { OperatorError } from './OperatorError';

const BYTES_PER_MEGABYTE = 1_000_000;

type Environment = Partial<Record<string, string>>;

/** What operator commands need. */
export interface StorageConfig {
  databaseUrl: string;
  /** Absolute path. */
  dataDirectory: string;
}

/** Identifies the released phone app to share links. Every field is optional. */
interface AppLinkConfig {
  /** `TEAM_ID.BUNDLE_ID` */
  iosAppId?: string;
  androidPackageName?: string;
  androidCertificateFingerprints?: string[];
  appStoreUrl?: string;
  playStoreUrl?: string;
}

export interface ServerConfig extends StorageConfig {
  host: string;
  port: number;
  /** Origin that phones and browsers reach, without a trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  /** Number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  logLevel: string;
  tileCacheMaxBytes: number;
  /** Memory of one process for customized routing metrics. */
  metricCacheBytes: number;
  appLinks: AppLinkConfig;
}

const requiredTextSchema = z.string('is required');
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });
const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hexadecimal bytes separated by colons');

const storageEnvironmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATA_DIRECTORY: z.string().default('.data'),
});

const serverEnvironmentSchema = storageEnvironmentSchema
  .extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrlSchema.optional(),
    SMTP_URL: requiredTextSchema.regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
    MAIL_FROM: z.string().optional(),
    AUTH_SECRET: requiredTextSchema.min(32, 'must have at least 32 characters'),
    TRUST_PROXY: z
      .union([z.stringbool().transform(Number), z.coerce.number().int().min(0)], {
        error: 'must be true, false or the number of proxies',
      })
      .default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    TILE_CACHE_SIZE_MB: z.coerce.number().positive().default(2000),
    METRIC_CACHE_MB: z.coerce.number().positive().default(600),
    IOS_APP_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}\.\S+$/, 'must have the form TEAM_ID.BUNDLE_ID')
      .optional(),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(fingerprintSchema))
      .optional(),
    APP_STORE_URL: httpUrlSchema.optional(),
    PLAY_STORE_URL: httpUrlSchema.optional(),
  })
  .refine(
    (variables) => !variables.ANDROID_PACKAGE_NAME === !variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    {
      path: ['ANDROID_PACKAGE_NAME'],
      error: 'must be set together with ANDROID_CERTIFICATE_FINGERPRINTS',
    },
  );

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const definedVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(definedVariables));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(['Invalid environment variables:', ...lines].join('\n'));
}

export function readStorageConfig(environment: Environment): StorageConfig {
  const variables = parseEnvironment(storageEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
  };
}

export function readServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  const publicUrl = variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`;
  return {
    ...readStorageConfig(environment),
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: publicUrl.replace(/\/+$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM ?? `Fernmile <no-reply@${new URL(publicUrl).hostname}>`,
    authSecret: variables.AUTH_SECRET,
    trustedProxyCount: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    tileCacheMaxBytes: variables.TILE_CACHE_SIZE_MB * BYTES_PER_MEGABYTE,
    metricCacheBytes: variables.METRIC_CACHE_MB * BYTES_PER_MEGABYTE,
    appLinks: {
      iosAppId: variables.IOS_APP_ID,
      androidPackageName: variables.ANDROID_PACKAGE_NAME,
      androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
      appStoreUrl: variables.APP_STORE_URL,
      playStoreUrl: variables.PLAY_STORE_URL,
    },
  };
}

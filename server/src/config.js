import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { loadStoreConfig } from './receipts/index.js';
import { parseInput } from './utils/parseInput.js';

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected an IP address or a CIDR range',
});

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'expected an https:// URL' }).optional();

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string({ error: 'expected an email address' }).includes('@'),
  APP_STORE_URL: storeUrlSchema,
  GOOGLE_PLAY_URL: storeUrlSchema,
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default(['127.0.0.0/8', '::1']),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  MAX_CONCURRENT_REQUESTS: z.coerce.number().int().min(1).default(100),
  STORAGE_QUOTA_BYTES: z.coerce
    .number()
    .int()
    .min(0)
    .default(100 * 1024 ** 3),
  DISK_RESERVE_BYTES: z.coerce
    .number()
    .int()
    .min(0)
    .default(1024 ** 3),
  ACCEL_REDIRECT_PREFIX: z
    .string()
    .regex(/^(\/[\w-]+)+\/?$/, 'expected a URL path such as /internal-media/')
    .optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/** `npm run -w` changes the working directory, and keeps the operator's in INIT_CWD. */
export function resolveOperatorPath(env, typedPath) {
  return path.resolve(env.INIT_CWD ?? '.', typedPath);
}

/** A relative DATA_DIRECTORY resolves from npm's working directory if shared.db exists there. */
function getDataDirectory(env) {
  const directory = path.resolve(env.DATA_DIRECTORY || './data');
  if (!env.DATA_DIRECTORY || existsSync(path.join(directory, 'shared.db'))) return directory;
  return resolveOperatorPath(env, env.DATA_DIRECTORY);
}

export function getStorageQuotaBytes(env) {
  return environmentSchema.shape.STORAGE_QUOTA_BYTES.parse(env.STORAGE_QUOTA_BYTES || undefined);
}

export function getDirectories(env) {
  const dataDirectory = getDataDirectory(env);
  const mediaPath = env.MEDIA_DIRECTORY || path.join(dataDirectory, 'media');
  return { dataDirectory, mediaDirectory: resolveOperatorPath(env, mediaPath) };
}

/** Throws an error that names each missing or invalid variable. An empty variable is unset. */
export function loadConfig(env) {
  const definedEntries = Object.entries(env).filter(([, value]) => value !== '');
  const variables = parseInput(
    environmentSchema,
    Object.fromEntries(definedEntries),
    'invalid_config',
  );
  return {
    host: variables.HOST,
    port: variables.PORT,
    ...getDirectories(env),
    diskReserveBytes: variables.DISK_RESERVE_BYTES,
    accelRedirectPrefix: variables.ACCEL_REDIRECT_PREFIX,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    appStoreUrl: variables.APP_STORE_URL,
    googlePlayUrl: variables.GOOGLE_PLAY_URL,
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    maxConcurrentRequests: variables.MAX_CONCURRENT_REQUESTS,
    storageQuotaBytes: variables.STORAGE_QUOTA_BYTES,
    logLevel: variables.LOG_LEVEL,
    stores: loadStoreConfig(env),
  };
}

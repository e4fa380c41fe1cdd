import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const APPLE_VARIABLES = ['APPLE_BUNDLE_ID', 'APPLE_ROOT_CERTIFICATE_PATH', 'APPLE_ENVIRONMENTS'];
const GOOGLE_VARIABLES = ['GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT_PATH', 'GOOGLE_API_URL'];
const DEFAULT_VALUES = {
  APPLE_ENVIRONMENTS: 'Production',
  GOOGLE_API_URL: 'https://androidpublisher.googleapis.com',
};

const applicationIdSchema = z.string().regex(/^[\w-]+(\.[\w-]+)+$/, 'expected a reverse-DNS name');
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const environmentSchema = z.enum(['Production', 'Sandbox']);
const serviceAccountSchema = z.object({
  client_email: z.string().min(1),
  private_key: z.string().min(1),
  token_uri: httpUrlSchema,
});

/**
 * Returns `{ apple, google }`, with null for a store that has no variable in `env`. Throws with the
 * variable's name when a store's settings are partial or invalid.
 */
export function loadStoreConfig(env) {
  return { apple: loadAppleConfig(env), google: loadGoogleConfig(env) };
}

function loadAppleConfig(env) {
  if (!APPLE_VARIABLES.some((name) => env[name])) return null;
  return {
    bundleId: readVariable(env, 'APPLE_BUNDLE_ID', applicationIdSchema.parse),
    rootCertificate: readVariable(env, 'APPLE_ROOT_CERTIFICATE_PATH', readCertificate),
    environments: readVariable(env, 'APPLE_ENVIRONMENTS', parseEnvironments),
  };
}

function readVariable(env, name, parseValue) {
  const value = env[name]?.trim() || DEFAULT_VALUES[name];
  if (!value) throw new Error(`${name} is required when another variable of its store is set`);
  try {
    return parseValue(value);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`${name} is invalid: ${reason}`);
  }
}

/** Returns the DER bytes of the PEM or DER certificate at `path`. */
function readCertificate(path) {
  return new X509Certificate(readFileSync(path)).raw;
}

function parseEnvironments(list) {
  return list.split(',').map((name) => environmentSchema.parse(name.trim()));
}

function loadGoogleConfig(env) {
  if (!GOOGLE_VARIABLES.some((name) => env[name])) return null;
  return {
    packageName: readVariable(env, 'GOOGLE_PACKAGE_NAME', applicationIdSchema.parse),
    serviceAccount: readVariable(env, 'GOOGLE_SERVICE_ACCOUNT_PATH', readServiceAccount),
    apiUrl: readVariable(env, 'GOOGLE_API_URL', httpUrlSchema.parse),
  };
}

function readServiceAccount(path) {
  const keyFile = serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  return {
    email: keyFile.client_email,
    privateKey: createPrivateKey(keyFile.private_key),
    tokenUrl: keyFile.token_uri,
  };
}

import * as z from 'zod';
import { createEnvironmentReader, type Environment, type EnvironmentReader } from './environment';
import {
  certificateFileSchema,
  createListSchema,
  httpUrlSchema,
  originSchema,
  portSchema,
  privateKeyFileSchema,
  serviceAccountFileSchema,
  textSchema,
} from './setting-schemas';

export type Settings = ReturnType<typeof readSettings>;

const databaseUrlSchema = textSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL');
const smtpUrlSchema = z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' });
const secretSchema = textSchema.min(32, 'must have at least 32 characters');
const positiveIntegerSchema = textSchema
  .regex(/^[1-9]\d*$/, 'must be a positive integer')
  .transform(Number);
const logLevelSchema = z.enum(
  ['debug', 'info', 'warn', 'error'],
  'must be debug, info, warn or error',
);
const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);
const fingerprintSchema = textSchema
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list SHA-256 fingerprints, as in AB:CD:…');

function readAiProvider({ readValue }: EnvironmentReader, prefix: 'MODERATION' | 'IDEAS') {
  return {
    baseUrl: readValue(`${prefix}_URL`, httpUrlSchema),
    apiKey: readValue(`${prefix}_API_KEY`, textSchema),
    model: readValue(`${prefix}_MODEL`, textSchema),
    providerName: readValue(`${prefix}_PROVIDER_NAME`, textSchema),
  };
}

function readIosApp({ readValue }: EnvironmentReader) {
  return {
    teamId: readValue('APPLE_TEAM_ID', textSchema),
    bundleId: readValue('APPLE_BUNDLE_ID', textSchema),
  };
}

function readAppleKey(reader: EnvironmentReader, prefix: 'APPLE_SIGN_IN' | 'APNS') {
  return {
    ...readIosApp(reader),
    keyId: reader.readValue(`${prefix}_KEY_ID`, textSchema),
    privateKey: reader.readValue(`${prefix}_KEY_FILE`, privateKeyFileSchema),
  };
}

/** A feature is off while none of its settings is given. One of them makes the others required. */
function readOptionalFeatures(reader: EnvironmentReader) {
  const { readValue } = reader;
  const readIfAny = <Value>(names: string[], readFeature: () => Value) =>
    reader.hasAny(...names) ? readFeature() : undefined;

  return {
    ideas: readIfAny(['IDEAS_URL', 'IDEAS_API_KEY', 'IDEAS_MODEL', 'IDEAS_PROVIDER_NAME'], () =>
      readAiProvider(reader, 'IDEAS'),
    ),
    appleSignIn: readIfAny(['APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_KEY_FILE'], () =>
      readAppleKey(reader, 'APPLE_SIGN_IN'),
    ),
    appStore: readIfAny(['APP_STORE_APP_ID', 'APP_STORE_ROOT_CERTIFICATE_FILES'], () => ({
      bundleId: readIosApp(reader).bundleId,
      appAppleId: readValue('APP_STORE_APP_ID', positiveIntegerSchema),
      rootCertificates: readValue(
        'APP_STORE_ROOT_CERTIFICATE_FILES',
        createListSchema(certificateFileSchema),
      ),
      checksRevocation: readValue(
        'APP_STORE_CHECK_REVOCATION',
        z.stringbool('must be true or false').default(true),
      ),
    })),
    apns: readIfAny(['APNS_KEY_ID', 'APNS_KEY_FILE', 'APNS_URL'], () => ({
      ...readAppleKey(reader, 'APNS'),
      baseUrl: readValue('APNS_URL', httpUrlSchema.optional()),
    })),
    fcm: readValue('FCM_SERVICE_ACCOUNT_FILE', serviceAccountFileSchema.optional()),
    appLinks: {
      ios: readIfAny(['APPLE_TEAM_ID', 'APPLE_BUNDLE_ID'], () => readIosApp(reader)),
      android: readIfAny(['ANDROID_PACKAGE_NAME', 'ANDROID_CERTIFICATE_FINGERPRINTS'], () => ({
        packageName: readValue('ANDROID_PACKAGE_NAME', textSchema),
        certificateFingerprints: readValue(
          'ANDROID_CERTIFICATE_FINGERPRINTS',
          createListSchema(fingerprintSchema),
        ),
      })),
    },
  };
}

/** Throws one StartUpError that names every missing or invalid setting. */
export function readSettings(environment: Environment) {
  const reader = createEnvironmentReader(environment);
  const { readValue } = reader;
  const settings = {
    databaseUrl: readValue('DATABASE_URL', databaseUrlSchema),
    config: {
      secret: readValue('SECRET', secretSchema),
      publicUrl: readValue('PUBLIC_URL', originSchema),
      operatorName: readValue('OPERATOR_NAME', textSchema),
      contactEmail: readValue('CONTACT_EMAIL', z.email('must be an email address')),
    },
    mail: {
      smtpUrl: readValue('SMTP_URL', smtpUrlSchema),
      from: readValue('MAIL_FROM', textSchema.includes('@', 'must hold an email address')),
    },
    moderation: readAiProvider(reader, 'MODERATION'),
    host: readValue('HOST', textSchema.default('0.0.0.0')),
    port: readValue('PORT', portSchema.default(3000)),
    poolSize: readValue('DATABASE_POOL_SIZE', positiveIntegerSchema.optional()),
    trustedProxies: readValue('TRUSTED_PROXIES', createListSchema(addressRangeSchema).optional()),
    metricsHost: readValue('METRICS_HOST', textSchema.default('127.0.0.1')),
    metricsPort: readValue('METRICS_PORT', portSchema.optional()),
    logLevel: readValue('LOG_LEVEL', logLevelSchema.default('info')),
    ...readOptionalFeatures(reader),
  };
  reader.assertValid();
  return settings;
}

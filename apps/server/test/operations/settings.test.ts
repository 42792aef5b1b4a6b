import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { parseEnv } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../../src/settings/read-settings';

const directory = mkdtempSync(join(tmpdir(), 'settings-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createFile(name, content) {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

const exampleSettings = parseEnv(readFileSync('.env.example', 'utf8'));
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const keyPem = privateKey.export({ type: 'pkcs8', format: 'pem' });

const requiredSettings = {
  DATABASE_URL: 'postgres://letters@db.example.org/letters',
  SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://letters.example.org',
  OPERATOR_NAME: 'Example Ltd',
  CONTACT_EMAIL: 'hello@example.org',
  SMTP_URL: 'smtps://user:password@mail.example.org',
  MAIL_FROM: 'Pen Pal Letter <post@example.org>',
  MODERATION_URL: 'https://ai.example.org/v1',
  MODERATION_API_KEY: 'key',
  MODERATION_MODEL: 'model',
  MODERATION_PROVIDER_NAME: 'Example AI',
};

const featureSettings = {
  IDEAS_URL: 'https://ai.example.org/v1',
  IDEAS_API_KEY: 'key',
  IDEAS_MODEL: 'chat-model',
  IDEAS_PROVIDER_NAME: 'Example AI',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_BUNDLE_ID: 'org.example.letters',
  APPLE_SIGN_IN_KEY_ID: 'SIGN-IN',
  APPLE_SIGN_IN_KEY_FILE: createFile('sign-in.p8', keyPem),
  APP_STORE_APP_ID: '1234',
  APP_STORE_ROOT_CERTIFICATE_FILES: createFile('Root CA.pem', rootCertificates[0]),
  APNS_KEY_ID: 'APNS',
  APNS_KEY_FILE: createFile('apns.p8', keyPem),
  FCM_SERVICE_ACCOUNT_FILE: createFile(
    'fcm.json',
    JSON.stringify({ project_id: 'letters', client_email: 'a@example.org', private_key: keyPem }),
  ),
  ANDROID_PACKAGE_NAME: 'org.example.letters',
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('ab').join(':'),
};

test('an unedited .env.example gets one error that names every required setting', () => {
  const expectedLines = Object.keys(requiredSettings).map((name) => `  ${name} is missing`);

  expect(() => readSettings(exampleSettings)).toThrow(
    new RegExp(`:\n${expectedLines.join('\n')}$`),
  );
});

test('.env.example lists exactly the settings that the server reads', () => {
  const readNames = new Set();
  const environment = new Proxy(
    { ...requiredSettings, ...featureSettings },
    {
      get(values, name) {
        readNames.add(name);
        return values[name];
      },
    },
  );

  readSettings(environment);

  expect(readNames).toEqual(new Set(Object.keys(exampleSettings)));
});

test.each(['ideas', 'appleSignIn', 'appStore', 'apns', 'fcm'])('%s is off by default', (name) => {
  expect(readSettings(requiredSettings)).toHaveProperty(name, undefined);
});

test('each optional feature gets its own settings', () => {
  expect(readSettings({ ...requiredSettings, ...featureSettings })).toMatchObject({
    ideas: { model: 'chat-model' },
    appleSignIn: { teamId: 'TEAM', keyId: 'SIGN-IN', privateKey: keyPem },
    appStore: { appAppleId: 1234, rootCertificates: [expect.any(Buffer)], checksRevocation: true },
    apns: { bundleId: 'org.example.letters', keyId: 'APNS' },
    fcm: { projectId: 'letters', privateKey: keyPem },
    appLinks: { android: { certificateFingerprints: [expect.stringMatching(/^AB:/)] } },
  });
});

test('a partly configured feature names its missing settings', () => {
  expect(() => readSettings({ ...requiredSettings, APNS_KEY_ID: 'APNS' })).toThrow(
    'APPLE_TEAM_ID is missing\n  APPLE_BUNDLE_ID is missing\n  APNS_KEY_FILE is missing',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.org'],
  ['SECRET', 'too-short'],
  ['PUBLIC_URL', 'letters.example.org'],
  ['PUBLIC_URL', 'http://letters.example.org'],
  ['PUBLIC_URL', 'https://example.org/letters'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['PORT', '70000'],
  ['DATABASE_POOL_SIZE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['APNS_KEY_FILE', 'no-such-file.p8'],
  ['FCM_SERVICE_ACCOUNT_FILE', 'package.json'],
])('%s=%s is refused by name, and its value is not printed', (name, value) => {
  const readInvalidSettings = () => readSettings({ ...requiredSettings, [name]: value });

  expect(readInvalidSettings).toThrow(`${name} must`);
  expect(readInvalidSettings).not.toThrow(value);
});

test('stray spaces and a trailing slash are ignored', () => {
  const settings = readSettings({
    ...requiredSettings,
    PUBLIC_URL: ' https://Letters.example.org/ ',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1,',
  });

  expect(settings.config.publicUrl).toBe('https://letters.example.org');
  expect(settings.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

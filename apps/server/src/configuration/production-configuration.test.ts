import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAppleSigner } from '../../test/apple-certificates';
import { createProviders } from './create-providers';
import { readProductionConfiguration } from './production-configuration';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  SERVER_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'codes@example.com',
};

const readConfiguration = (variables) => readProductionConfiguration({ ...REQUIRED_VARIABLES, ...variables });

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'rehearsal-reader-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'file'), content);
  return join(directory, 'file');
}

test('configures Apple without Google', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificatePath = await writeTemporaryFile((await createAppleSigner()).rootCertificate);
  const configuration = readConfiguration({
    APPLE_BUNDLE_ID: 'com.example.reader',
    APPLE_APP_ID: '1234',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY_FILE: await writeTemporaryFile(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    APPLE_ROOT_CERTIFICATE_FILES: `${certificatePath}, ${certificatePath}`,
    GOOGLE_PACKAGE_NAME: '',
  });

  expect(createProviders(configuration, vi.fn())).toMatchObject({
    appleIdentityProvider: expect.anything(),
    storeVerifiers: { apple: expect.anything(), google: null },
  });
});

test('configures Google without Apple', async () => {
  const serviceAccountKey = JSON.stringify({ client_email: 'server@example.com', private_key: 'key' });
  const configuration = readConfiguration({
    GOOGLE_PACKAGE_NAME: 'com.example.reader',
    GOOGLE_SERVICE_ACCOUNT_KEY_FILE: await writeTemporaryFile(serviceAccountKey),
    GOOGLE_PUSH_AUDIENCE: 'rehearsal-reader',
    GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL: 'push@example.com',
  });

  expect(createProviders(configuration, vi.fn())).toMatchObject({
    appleIdentityProvider: null,
    storeVerifiers: { apple: null, google: expect.anything() },
  });
});

test('reads a list of trusted proxies', () => {
  const configuration = readConfiguration({ TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,2001:db8::1' });

  expect(configuration.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8', '2001:db8::1']);
});

test.each([
  ['SERVER_SECRET is missing', { SERVER_SECRET: '' }],
  ['SERVER_SECRET is invalid', { SERVER_SECRET: 'short' }],
  ['LOG_LEVEL is invalid', { LOG_LEVEL: 'trace' }],
  ['TRUSTED_PROXIES is invalid', { TRUSTED_PROXIES: '10.0.0.0/8, proxy.example.com' }],
  ['PORT is invalid', { PORT: 'http' }],
  ['APPLE_PRIVATE_KEY_FILE is missing', { APPLE_BUNDLE_ID: 'com.example.reader' }],
  ['GOOGLE_PACKAGE_NAME is missing', { GOOGLE_PUSH_AUDIENCE: 'rehearsal-reader' }],
  ['APPLE_ROOT_CERTIFICATE_FILES is invalid', { APPLE_ROOT_CERTIFICATE_FILES: import.meta.filename }],
  ['GOOGLE_SERVICE_ACCOUNT_KEY_FILE is invalid', { GOOGLE_SERVICE_ACCOUNT_KEY_FILE: 'missing.json' }],
])('reports that %s', (message, variables) => {
  expect(() => readConfiguration(variables)).toThrow(message);
});

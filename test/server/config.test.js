import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { loadConfig } from '../../server/src/config.js';

const REQUIRED_ENV = {
  PUBLIC_URL: 'https://minnebo.example.test/',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Minnebo <minnebo@example.test>',
};

for (const [key, expectedValue] of Object.entries({
  host: '127.0.0.1',
  port: 3000,
  dataDirectory: path.resolve('data'),
  maxConcurrentRequests: 100,
  rateLimitPerMinute: 6000,
  storageQuotaBytes: 107_374_182_400,
})) {
  test(`${key} has a default`, () => {
    assert.equal(loadConfig(REQUIRED_ENV)[key], expectedValue);
  });
}

test('treats an empty variable as unset', () => {
  assert.equal(loadConfig({ ...REQUIRED_ENV, PORT: '' }).port, 3000);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  assert.equal(loadConfig(REQUIRED_ENV).publicUrl, 'https://minnebo.example.test');
});

test('parses TRUST_PROXY as a list', () => {
  const { trustProxy } = loadConfig({ ...REQUIRED_ENV, TRUST_PROXY: '10.0.0.0/8, ::1' });

  assert.deepEqual(trustProxy, ['10.0.0.0/8', '::1']);
});

for (const [name, value] of [
  ['PUBLIC_URL', undefined],
  ['PUBLIC_URL', 'minnebo.example.test'],
  ['SMTP_URL', undefined],
  ['SMTP_URL', 'https://mail.example.test'],
  ['MAIL_FROM', undefined],
  ['MAIL_FROM', 'Minnebo'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['STORAGE_QUOTA_BYTES', '100GB'],
  ['LOG_LEVEL', 'verbose'],
]) {
  test(`names ${name} when it is ${value}`, () => {
    assert.throws(() => loadConfig({ ...REQUIRED_ENV, [name]: value }), {
      message: new RegExp(`^${name}`),
    });
  });
}

import { expect, it } from 'vitest';

import { readServerConfig } from './config';

const environment = {
  DATABASE_URL: 'postgres://localhost/fernmile',
  SMTP_URL: 'smtp://localhost:25',
  AUTH_SECRET: 'x'.repeat(32),
};

it.each(Object.keys(environment))('names %s when it is missing', (name) => {
  expect(() => readServerConfig({ ...environment, [name]: '' })).toThrow(`${name}: is required`);
});

it.each([
  [undefined, 0],
  ['false', 0],
  ['true', 1],
  ['2', 2],
])('reads TRUST_PROXY=%s as %d trusted proxies', (value, expected) => {
  expect(readServerConfig({ ...environment, TRUST_PROXY: value }).trustedProxyCount).toBe(expected);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = readServerConfig({ ...environment, PUBLIC_URL: 'https://fernmile.example/' });

  expect(config.publicUrl).toBe('https://fernmile.example');
});

it('refuses an Android package without its certificate', () => {
  expect(() => readServerConfig({ ...environment, ANDROID_PACKAGE_NAME: 'app.fernmile' })).toThrow(
    'ANDROID_CERTIFICATE_FINGERPRINTS',
  );
});

import { afterEach, expect, it, vi } from 'vitest';

import { parseDatabaseUrl } from './connectionOptions';

afterEach(() => vi.unstubAllEnvs());

it('explains a password that is not percent-encoded', () => {
  expect(() => parseDatabaseUrl('postgres://user:pass#word@localhost/fernmile')).toThrow(
    'Percent-encode',
  );
});

it('takes a port that the URL omits from PGPORT', () => {
  vi.stubEnv('PGPORT', '5433');

  expect(parseDatabaseUrl('postgres://localhost/fernmile').port).toBe(5433);
});

import { parseConfig } from './parseConfig';

const required = { DATABASE_URL: 'postgres://127.0.0.1/journal', ACCOUNT_SECRET: 's'.repeat(32) };

test('by default it listens on loopback and trusts no proxy or provider', () => {
  const { host, trustedProxies, identityProviders } = parseConfig(required);

  expect([host, trustedProxies, identityProviders]).toEqual(['127.0.0.1', [], {}]);
});

test('an empty variable counts as unset', () => {
  expect(parseConfig({ ...required, PORT: '' })).toEqual(parseConfig(required));
});

test('the client ids become the audiences of the providers', () => {
  const config = parseConfig({ ...required, APPLE_BUNDLE_ID: 'a', GOOGLE_WEB_CLIENT_ID: 'g' });

  expect(config.identityProviders).toMatchObject({
    apple: { audience: 'a' },
    google: { audience: 'g' },
  });
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  const config = parseConfig({ ...required, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });

  expect(config.trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://127.0.0.1/journal'],
  ['ACCOUNT_SECRET', 'short'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['REQUESTS_PER_MINUTE', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfig({ ...required, [name]: value })).toThrow(name);
});

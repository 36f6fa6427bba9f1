import { createHmac } from 'node:crypto';
import { syncPaths } from '@dental-photo-journal/sync-protocol';
import { startIdentityProvider } from '../dev/startIdentityProvider';
import { createDeviceToken, samplePreferences, setUpTestServer } from '../test/setUpTestServer';
import { deriveNonce } from './deviceToken';

const { startServer, readTables, getIdentityProvider, query } = setUpTestServer();

let server;
beforeEach(async () => {
  server = await startServer();
});

async function registerSignedInDevice(sub, provider) {
  const token = await server.registerDevice();
  expect((await server.linkDevice(token, { sub }, provider)).statusCode).toBe(204);
  return token;
}

test('two devices of one user share values', async () => {
  const phone = await registerSignedInDevice('user-1');
  const tablet = await registerSignedInDevice('user-1');

  await server.send('PUT', syncPaths.prefs, phone, samplePreferences);

  expect(await server.getValue('prefs', tablet)).toEqual(samplePreferences);
});

test.each([
  ['another subject', 'user-2', 'apple'],
  ['the same subject at another provider', 'user-1', 'google'],
])('%s cannot read the account', async (_name, sub, provider) => {
  const owner = await registerSignedInDevice('user-1', 'apple');
  await server.send('PUT', syncPaths.prefs, owner, samplePreferences);

  const otherDevice = await registerSignedInDevice(sub, provider);

  expect(await server.getValue('prefs', otherDevice)).toBeNull();
});

test('linking replaces the anonymous account with HMAC(secret, provider + subject)', async () => {
  const token = await server.registerDevice();
  await server.send('PUT', syncPaths.prefs, token, samplePreferences);

  await server.linkDevice(token, { sub: 'user-1' });

  const id = createHmac('sha256', 's'.repeat(32)).update('apple:user-1').digest('hex');
  expect(await readTables()).toMatchObject({
    accounts: [{ id, prefs: null }],
    devices: [{ account_id: id }],
  });
});

test('registering a linked device again keeps its link', async () => {
  const token = await registerSignedInDevice('user-1');
  const tables = await readTables();

  await server.send('PUT', syncPaths.device, token);

  expect(await readTables()).toEqual(tables);
});

test('concurrent first sign-ins create one account', async () => {
  await Promise.all(Array.from({ length: 8 }, () => registerSignedInDevice('user-1')));

  expect((await readTables()).accounts).toHaveLength(1);
});

test('an unregistered device cannot create an account by linking', async () => {
  const response = await server.linkDevice(createDeviceToken(), { sub: 'user-1' });

  expect([response.statusCode, response.json().code]).toEqual([401, 'unknownDevice']);
  expect((await readTables()).accounts).toEqual([]);
});

test('unlinking one device keeps the values for the other', async () => {
  const phone = await registerSignedInDevice('user-1');
  const tablet = await registerSignedInDevice('user-1');
  await server.send('PUT', syncPaths.prefs, phone, samplePreferences);

  await server.send('DELETE', syncPaths.device, phone);

  expect((await server.send('GET', syncPaths.prefs, phone)).statusCode).toBe(401);
  expect(await server.getValue('prefs', tablet)).toEqual(samplePreferences);
});

test('deleting the account removes all of its devices', async () => {
  const phone = await registerSignedInDevice('user-1');
  const tablet = await registerSignedInDevice('user-1');

  await server.send('DELETE', syncPaths.account, phone);

  expect((await server.send('GET', syncPaths.prefs, tablet)).statusCode).toBe(401);
});

test('deleting the account keeps other accounts', async () => {
  const phone = await registerSignedInDevice('user-1');
  const otherDevice = await registerSignedInDevice('user-2');

  await server.send('DELETE', syncPaths.account, phone);

  expect((await server.send('GET', syncPaths.prefs, otherDevice)).statusCode).toBe(200);
});

test.each([
  ['has expired', { exp: 1 }, /"exp"/],
  ['has no expiry', { exp: undefined }, /"exp"/],
  ['is for another app', { aud: 'another.app' }, /"aud"/],
  ['is from another issuer', { iss: 'https://another.test' }, /"iss"/],
  ['has no subject', { sub: undefined }, /"sub"/],
  ['has no nonce', { nonce: undefined }, /"nonce"/],
  ['has the nonce of another device', { nonce: deriveNonce('0'.repeat(64)) }, /"nonce"/],
])('an ID token that %s gets 401', async (_name, claims, cause) => {
  const token = await server.registerDevice();
  const tables = await readTables();

  const response = await server.linkDevice(token, { sub: 'user-1', ...claims });

  expect(response.statusCode).toBe(401);
  expect(response.json()).toEqual({
    code: 'invalidIdToken',
    message: expect.stringMatching(cause),
  });
  expect(await readTables()).toEqual(tables);
});

test('an ID token signed with another key gets 401', async () => {
  const token = await server.registerDevice();
  const otherProvider = await startIdentityProvider();
  const idToken = await otherProvider.createIdToken({ sub: 'user-1', nonce: deriveNonce(token) });
  await otherProvider.close();

  const response = await server.send('PUT', syncPaths.link, token, { provider: 'apple', idToken });

  expect([response.statusCode, response.json().code]).toEqual([401, 'invalidIdToken']);
});

test('an ID token that is not a JWT gets 401', async () => {
  const body = { provider: 'apple', idToken: 'text' };

  const response = await server.send('PUT', syncPaths.link, await server.registerDevice(), body);

  expect([response.statusCode, response.json().code]).toEqual([401, 'invalidIdToken']);
});

test('a provider that is not configured gets 400', async () => {
  server = await startServer({ identityProviders: {} });

  const response = await server.linkDevice(await server.registerDevice(), { sub: 'user-1' });

  expect([response.statusCode, response.json().code]).toEqual([400, 'providerNotConfigured']);
});

test("a failure to fetch the provider's keys gets 503", async () => {
  const { config } = getIdentityProvider();
  const apple = { ...config, jwksUrl: `${config.jwksUrl}/missing` };
  server = await startServer({ identityProviders: { apple } });

  const response = await server.linkDevice(await server.registerDevice(), { sub: 'user-1' });

  expect([response.statusCode, response.json().code]).toEqual([503, 'providerUnavailable']);
});

test('tables and logs hold no name, e-mail, subject, token or IP address', async () => {
  const claims = { sub: 'marker-subject', name: 'Marker Name', email: 'marker@example.test' };
  const remoteAddress = '192.0.2.77';
  const token = await server.registerDevice();
  const nonce = deriveNonce(token);
  const idToken = await getIdentityProvider().createIdToken({ ...claims, nonce });
  const putValue = (url, body) => server.send('PUT', url, token, body, { remoteAddress });

  await putValue(syncPaths.link, { provider: 'apple', idToken });
  await putValue(syncPaths.prefs, claims);
  await putValue(`/${claims.email}`, {});
  await query('alter table devices rename to renamed_devices');
  await putValue(syncPaths.link, { provider: 'apple', idToken });
  await query('alter table renamed_devices rename to devices');

  const tables = await readTables();
  const log = server.logLines.join('');
  expect(log).toContain('"statusCode":500');
  expect(log).not.toContain(tables.devices[0].token_hash);
  for (const secret of [...Object.values(claims), token, idToken, nonce, remoteAddress]) {
    expect(JSON.stringify(tables) + log).not.toContain(secret);
  }
});

import { createHash } from 'node:crypto';
import { syncPaths } from '@dental-photo-journal/sync-protocol';
import {
  createDeviceToken,
  sampleNote,
  samplePreferences,
  setUpTestServer,
} from '../test/setUpTestServer';

const { startServer, readTables } = setUpTestServer();
const emptyTables = { accounts: [], devices: [] };

let server;
beforeEach(async () => {
  server = await startServer();
});

describe('registration', () => {
  test('stores only the SHA-256 of the device token', async () => {
    const token = await server.registerDevice();

    const tokenHash = createHash('sha256').update(token).digest('hex');
    expect((await readTables()).devices).toEqual([
      { token_hash: tokenHash, account_id: tokenHash },
    ]);
  });

  test('keeps the stored values when it is repeated', async () => {
    const token = await server.registerDevice();
    await server.send('PUT', syncPaths.prefs, token, samplePreferences);

    const response = await server.send('PUT', syncPaths.device, token);

    expect(response.statusCode).toBe(204);
    expect(await server.getValue('prefs', token)).toEqual(samplePreferences);
  });

  test('rejects a body with a field', async () => {
    const response = await server.send('PUT', syncPaths.device, createDeviceToken(), { name: 'A' });

    expect(response.statusCode).toBe(400);
    expect(await readTables()).toEqual(emptyTables);
  });

  test.each(['', 'short', 'A'.repeat(64), 'a'.repeat(65)])(
    'rejects the token %j',
    async (token) => {
      const response = await server.send('PUT', syncPaths.device, token);

      expect([response.statusCode, response.json().code]).toEqual([401, 'invalidDeviceToken']);
    },
  );

  test.each([
    ['GET', syncPaths.prefs, undefined],
    ['PUT', syncPaths.prefs, samplePreferences],
    ['PUT', syncPaths.continue, sampleNote],
    ['DELETE', syncPaths.continue, undefined],
    ['DELETE', syncPaths.device, undefined],
    ['DELETE', syncPaths.account, undefined],
  ])('%s %s with an unregistered token gets 401 and creates nothing', async (method, url, body) => {
    const response = await server.send(method, url, createDeviceToken(), body);

    expect([response.statusCode, response.json().code]).toEqual([401, 'unknownDevice']);
    expect(await readTables()).toEqual(emptyTables);
  });
});

describe('bad input', () => {
  const json = 'application/json';
  const serializePreferences = (changes) => JSON.stringify({ ...samplePreferences, ...changes });

  test.each([
    ['malformed JSON', json, '{"colorScheme":', 400, /not valid JSON/],
    ['an empty body', json, '', 400, /cannot be empty/],
    ['null', json, 'null', 400, /expected object/],
    [
      'an extra field',
      json,
      serializePreferences({ syncOn: true }),
      400,
      /Unrecognized key: "syncOn"/,
    ],
    ['a missing field', json, serializePreferences({ colorScheme: undefined }), 400, /colorScheme/],
    [
      'a value out of range',
      json,
      serializePreferences({ dayStartHour: 5 }),
      400,
      /<=4[^]*dayStartHour/,
    ],
    ['a body over 4 KB', json, serializePreferences({}).padEnd(4097), 413, /4096 bytes/],
    ['plain text', 'text/plain', 'dark', 415, /application\/json/],
    ['an image', 'image/jpeg', Buffer.from([0xff, 0xd8]), 415, /application\/json/],
  ])('%s is refused with its cause', async (_name, contentType, body, statusCode, cause) => {
    const token = await server.registerDevice();

    const response = await server.send('PUT', syncPaths.prefs, token, body, {
      headers: { 'content-type': contentType },
    });

    expect(response.statusCode).toBe(statusCode);
    expect(response.json().message).toMatch(cause);
    expect(await server.getValue('prefs', token)).toBeNull();
  });

  test.each([syncPaths.prefs, syncPaths.device, syncPaths.account])(
    'DELETE %s with a field in its body gets 400 and removes nothing',
    async (url) => {
      const token = await server.registerDevice();
      await server.send('PUT', syncPaths.prefs, token, samplePreferences);

      const response = await server.send('DELETE', url, token, { key: 'continue' });

      expect(response.statusCode).toBe(400);
      expect(await server.getValue('prefs', token)).toEqual(samplePreferences);
    },
  );

  test('a key other than prefs and continue gets 404', async () => {
    const token = await server.registerDevice();

    const response = await server.send('PUT', '/v1/values/photos', token, {});

    expect([response.statusCode, response.json().code]).toEqual([404, 'notFound']);
  });
});

test('responses forbid caching', async () => {
  const response = await server.send('GET', syncPaths.prefs, await server.registerDevice());

  expect(response.headers['cache-control']).toBe('no-store');
});

test.each([syncPaths.device, syncPaths.account])(
  'DELETE %s leaves no row of an anonymous account',
  async (url) => {
    const token = await server.registerDevice();
    await server.send('PUT', syncPaths.continue, token, sampleNote);

    await server.send('DELETE', url, token);

    expect(await readTables()).toEqual(emptyTables);
  },
);

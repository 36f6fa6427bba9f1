import { once } from 'node:events';
import http from 'node:http';

import { getRawNonce } from '@dental-photo-journal/sync-protocol';

import { calculateSha256 } from '../../../../server/src/deviceToken';
import {
  createDeviceToken,
  sampleNote,
  samplePreferences,
  setUpTestServer,
} from '../../../../server/test/setUpTestServer';
import { createFakeSignInProvider } from '../../../dev/fakes/createFakeSignInProvider';
import { createFakeSyncBackend } from '../../../dev/fakes/createFakeSyncBackend';
import { createSyncBackendAdapter } from './createSyncBackendAdapter';

const testServer = setUpTestServer();

const createRequest = () => ({
  deviceToken: createDeviceToken(),
  signal: new AbortController().signal,
});

const implementations = {
  'the HTTP adapter on the real server': async () => ({
    backend: createSyncBackendAdapter(await (await testServer.startServer()).listen()),
    createIdToken: (sub, rawNonce) =>
      testServer.getIdentityProvider().createIdToken({ sub, nonce: calculateSha256(rawNonce) }),
  }),
  'the fake': async () => ({
    backend: createFakeSyncBackend(),
    createIdToken: createFakeSignInProvider('ios').createIdToken,
  }),
};

describe.each(Object.keys(implementations))('contract of %s', (name) => {
  let backend;
  let createIdToken;

  beforeEach(async () => {
    ({ backend, createIdToken } = await implementations[name]());
  });

  async function registerDevice(userId) {
    const request = createRequest();
    await backend.registerDevice(request);
    if (userId) {
      const idToken = await createIdToken(userId, getRawNonce(request.deviceToken));
      await backend.linkDevice({ provider: 'apple', idToken }, request);
    }
    return request;
  }

  const expectFailure = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

  test('get returns null for a key that was never set', async () => {
    expect(await backend.store.get('prefs', await registerDevice())).toBeNull();
  });

  test.each([
    ['prefs', samplePreferences],
    ['continue', sampleNote],
  ])('get returns the %s that was set', async (key, value) => {
    const request = await registerDevice();

    await backend.store.set(key, value, request);

    expect(await backend.store.get(key, request)).toEqual(value);
  });

  test('remove clears one key and keeps the other', async () => {
    const request = await registerDevice();
    await backend.store.set('prefs', samplePreferences, request);
    await backend.store.set('continue', sampleNote, request);

    await backend.store.remove('prefs', request);

    expect(await backend.store.get('prefs', request)).toBeNull();
    expect(await backend.store.get('continue', request)).toEqual(sampleNote);
  });

  test('the change event stops after unsubscribing', async () => {
    const request = await registerDevice();
    const listener = jest.fn();
    const unsubscribe = backend.store.subscribe(listener);

    unsubscribe();
    await backend.store.set('continue', sampleNote, request);

    expect(listener).not.toHaveBeenCalled();
  });

  test('the change event reports acknowledged writes only', async () => {
    const request = await registerDevice();
    const listener = jest.fn();
    backend.store.subscribe(listener);

    await backend.store.set('continue', sampleNote, request);
    await expectFailure(backend.store.set('continue', sampleNote, createRequest()), 'unauthorized');
    await backend.store.remove('continue', request);

    expect(listener.mock.calls).toEqual([
      ['continue', sampleNote],
      ['continue', null],
    ]);
  });

  test('a value with an extra field is refused', async () => {
    const value = { ...sampleNote, note: 'text' };

    await expectFailure(
      backend.store.set('continue', value, await registerDevice()),
      'invalidValue',
    );
  });

  test('an aborted request changes nothing', async () => {
    const request = await registerDevice();
    const abortedRequest = { ...request, signal: AbortSignal.abort() };

    await expectFailure(backend.store.set('continue', sampleNote, abortedRequest), 'unreachable');

    expect(await backend.store.get('continue', request)).toBeNull();
  });

  test('only devices of the same user share values', async () => {
    await backend.store.set('continue', sampleNote, await registerDevice('user-1'));

    expect(await backend.store.get('continue', await registerDevice('user-1'))).toEqual(sampleNote);
    expect(await backend.store.get('continue', await registerDevice('user-2'))).toBeNull();
    expect(await backend.store.get('continue', await registerDevice())).toBeNull();
  });

  test("linking refuses an ID token with another device's nonce", async () => {
    const idToken = await createIdToken('user-1', getRawNonce(createDeviceToken()));

    const linking = backend.linkDevice({ provider: 'apple', idToken }, await registerDevice());

    await expectFailure(linking, 'unauthorized');
  });

  test('unlinking invalidates that device only', async () => {
    const [phone, tablet] = [await registerDevice('user-1'), await registerDevice('user-1')];

    await backend.unlinkDevice(phone);

    await expectFailure(backend.store.get('prefs', phone), 'unauthorized');
    expect(await backend.store.get('prefs', tablet)).toBeNull();
  });

  test('deleting the account invalidates all of its devices', async () => {
    const [phone, tablet] = [await registerDevice('user-1'), await registerDevice('user-1')];

    await backend.deleteAccount(phone);

    await expectFailure(backend.store.get('prefs', tablet), 'unauthorized');
  });
});

describe('the HTTP adapter', () => {
  let server;
  afterEach(() => {
    server?.closeAllConnections();
    server?.close();
  });

  async function connectToHandler(handler, timeoutMs) {
    server = http.createServer(handler);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return createSyncBackendAdapter(`http://127.0.0.1:${server.address().port}/`, timeoutMs);
  }

  test.each([
    [429, '{}', 'quotaExceeded'],
    [404, '{}', 'notFound'],
    [503, '{}', 'unreachable'],
    [200, '<html>Wi-Fi login</html>', 'unreachable'],
    [200, '{"value":{"colorScheme":"pink"}}', 'invalidValue'],
  ])('reports status %i with the body %s as %s', async (statusCode, body, reason) => {
    const backend = await connectToHandler((_, response) =>
      response.writeHead(statusCode).end(body),
    );

    await expect(backend.store.get('prefs', createRequest())).rejects.toMatchObject({ reason });
  });

  test("does not count a captive portal's 200 as a deleted account", async () => {
    const backend = await connectToHandler((_, response) => response.end('Wi-Fi login'));

    await expect(backend.deleteAccount(createRequest())).rejects.toThrow('unreachable');
  });

  test('times out when the server never answers', async () => {
    const backend = await connectToHandler(() => undefined, 50);

    await expect(backend.store.get('prefs', createRequest())).rejects.toThrow('unreachable');
  });

  test('refuses a server without TLS', () => {
    expect(() => createSyncBackendAdapter('http://sync.invalid')).toThrow('must use HTTPS');
  });
});

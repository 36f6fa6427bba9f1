import net from 'node:net';
import { text } from 'node:stream/consumers';
import { syncPaths } from '@dental-photo-journal/sync-protocol';
import { createDeviceToken, samplePreferences, setUpTestServer } from '../test/setUpTestServer';
import { startTcpProxy } from '../test/startTcpProxy';

const { startServer, getDatabaseUrl, query, readTables } = setUpTestServer();

describe.each([
  ['closes its connections', 'disconnect'],
  ['stops answering', 'discard'],
])('when PostgreSQL %s', (_name, outageMode) => {
  let proxy;
  let server;
  let token;
  const putPreferences = () => server.send('PUT', syncPaths.prefs, token, samplePreferences);

  beforeEach(async () => {
    proxy = await startTcpProxy(getDatabaseUrl());
    server = await startServer({ databaseUrl: proxy.url, databaseTimeoutMs: 1000 });
    token = await server.registerDevice();
    proxy.setMode(outageMode);
  });
  afterEach(() => proxy.close());

  test('the health check answers 503', async () => {
    expect((await server.send('GET', '/health')).statusCode).toBe(503);
  });

  test('a write gets 503', async () => {
    const response = await putPreferences();
    expect([response.statusCode, response.json().code]).toEqual([503, 'databaseUnavailable']);
  });

  test('a write succeeds after the outage without a restart', async () => {
    await putPreferences();

    proxy.setMode('forward');

    expect((await putPreferences()).statusCode).toBe(204);
  });
});

test('the health check answers 200', async () => {
  const server = await startServer();

  expect((await server.send('GET', '/health')).json()).toEqual({ status: 'ok' });
});

test('the health check is not rate limited', async () => {
  const server = await startServer({ requestsPerMinute: 1 });

  await server.send('GET', '/health');

  expect((await server.send('GET', '/health')).json()).toEqual({ status: 'ok' });
});

test('a request whose body never arrives gets 408', async () => {
  const server = await startServer({ requestTimeoutMs: 200 });
  const socket = net.connect(Number(new URL(await server.listen()).port), '127.0.0.1');

  socket.write(
    `PUT ${syncPaths.prefs} HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 10\r\n\r\n`,
  );

  expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
});

describe('rate limits', () => {
  test('requests over the limit get 429 with Retry-After', async () => {
    const server = await startServer({ requestsPerMinute: 1 });
    const token = await server.registerDevice();
    await server.send('GET', syncPaths.prefs, token);

    const response = await server.send('GET', syncPaths.prefs, token);

    expect([response.statusCode, response.json().code]).toEqual([429, 'rateLimited']);
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
  });

  test.each([
    ['is ignored by default', [], 429],
    ['identifies the client behind a trusted proxy', ['127.0.0.1'], 204],
  ])('X-Forwarded-For %s', async (_name, trustedProxies, expectedStatusCode) => {
    const server = await startServer({ registrationsPerHour: 1, trustedProxies });
    const registerFromAddress = (address) =>
      server.send('PUT', syncPaths.device, createDeviceToken(), undefined, {
        headers: { 'x-forwarded-for': address },
      });
    await registerFromAddress('192.0.2.1');

    expect((await registerFromAddress('192.0.2.2')).statusCode).toBe(expectedStatusCode);
  });
});

describe('expiry', () => {
  async function registerIdleDevice(idleDayCount) {
    const server = await startServer();
    const token = await server.registerDevice();
    await query('update accounts set last_active_on = current_date - $1::integer', [idleDayCount]);
    return { server, token };
  }

  test.each([
    [365, 1],
    [366, 0],
  ])('after %i idle days, %i accounts remain', async (idleDayCount, expectedCount) => {
    await registerIdleDevice(idleDayCount);

    await (await startServer()).ready();

    const { accounts, devices } = await readTables();
    expect([accounts.length, devices.length]).toEqual([expectedCount, expectedCount]);
  });

  test.each([
    ['GET', undefined],
    ['PUT', samplePreferences],
  ])('%s counts as activity', async (method, body) => {
    const { server, token } = await registerIdleDevice(366);
    await server.send(method, syncPaths.prefs, token, body);

    await (await startServer()).ready();

    expect((await readTables()).accounts).toHaveLength(1);
  });
});

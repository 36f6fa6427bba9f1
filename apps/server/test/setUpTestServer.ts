import { randomBytes } from 'node:crypto';
import { syncPaths } from '@dental-photo-journal/sync-protocol';
import { startIdentityProvider } from '../dev/startIdentityProvider';
import { buildServer } from '../src/buildServer';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { deriveNonce } from '../src/deviceToken';
import { parseConfig } from '../src/parseConfig';
import { createTestSchema } from './createTestSchema';

export const samplePreferences = {
  onDeviceAnswers: true,
  colorScheme: 'dark',
  isCueSoundOn: false,
  dayStartHour: 3,
};

export const sampleNote = {
  tab: 'Record',
  lastPhotoId: '3b241101-e2bb-4255-8caf-4136c566a962',
  updatedAt: '2026-05-01T08:00:00.000Z',
};

export const createDeviceToken = () => randomBytes(32).toString('hex');

/** Gives the calling test file its own schema and identity provider, and each test empty tables. */
export function setUpTestServer() {
  let schema;
  let identityProvider;
  let servers = [];

  beforeAll(async () => {
    schema = await createTestSchema();
    await migrateDatabase(schema.databaseUrl);
    identityProvider = await startIdentityProvider();
  });
  afterEach(async () => {
    await Promise.all(servers.map((server) => server.close()));
    servers = [];
    await schema?.query('delete from accounts');
  });
  afterAll(async () => {
    await identityProvider?.close();
    await schema?.drop();
  });

  async function startServer(configOverrides = {}) {
    const logLines = [];
    const config = {
      ...parseConfig({ DATABASE_URL: schema.databaseUrl, ACCOUNT_SECRET: 's'.repeat(32) }),
      identityProviders: { apple: identityProvider.config, google: identityProvider.config },
      ...configOverrides,
    };
    const server = await buildServer(config, { write: (line) => logLines.push(line) });
    servers.push(server);

    const send = (method, url, deviceToken, payload, options = {}) =>
      server.inject({
        method,
        url,
        payload,
        ...options,
        headers: { authorization: `Bearer ${deviceToken}`, ...options.headers },
      });

    return {
      logLines,
      send,
      ready: () => server.ready(),
      listen: () => server.listen({ host: '127.0.0.1', port: 0 }),
      getValue: async (key, deviceToken) =>
        (await send('GET', syncPaths[key], deviceToken)).json().value,
      async registerDevice() {
        const deviceToken = createDeviceToken();
        expect((await send('PUT', syncPaths.device, deviceToken)).statusCode).toBe(204);
        return deviceToken;
      },
      async linkDevice(deviceToken, claims, provider = 'apple') {
        const nonce = deriveNonce(deviceToken);
        const idToken = await identityProvider.createIdToken({ nonce, ...claims });
        return send('PUT', syncPaths.link, deviceToken, { provider, idToken });
      },
    };
  }

  return {
    startServer,
    getDatabaseUrl: () => schema.databaseUrl,
    getIdentityProvider: () => identityProvider,
    query: (text, values) => schema.query(text, values),
    readTables: async () => ({
      accounts: await schema.query('select * from accounts'),
      devices: await schema.query('select * from devices'),
    }),
  };
}

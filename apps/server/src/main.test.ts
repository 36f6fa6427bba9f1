import { once } from 'node:events';
import http from 'node:http';
import { syncPaths } from '@dental-photo-journal/sync-protocol';
import { createTestSchema } from '../test/createTestSchema';
import { startServerProcess } from '../test/startServerProcess';
import { migrateDatabase } from './database/migrateDatabase';

let schema;
beforeEach(async () => {
  schema = await createTestSchema();
});
afterEach(() => schema?.drop());

test('instances that migrate together apply each migration once', async () => {
  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(schema.databaseUrl)));

  const duplicates = await schema.query(
    'select hash from __drizzle_migrations group by hash having count(*) > 1',
  );
  expect(duplicates).toEqual([]);
  expect(await schema.query('select * from accounts')).toEqual([]);
});

test('SIGTERM lets a request in progress finish, then exits with 0', async () => {
  const server = await startServerProcess({ DATABASE_URL: schema.databaseUrl });
  const headers = { authorization: `Bearer ${'a'.repeat(64)}` };
  await fetch(server.origin + syncPaths.device, { method: 'PUT', headers });
  const request = http.request(server.origin + syncPaths.continue, {
    method: 'PUT',
    headers: { ...headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  const exitCode = server.stop('SIGTERM');
  while (
    await fetch(`${server.origin}/health`).then(
      ({ ok }) => ok,
      () => false,
    )
  );
  request.end('{"tab":"Do","lastPhotoId":null,"updatedAt":"2026-05-01T08:00:00.000Z"}');

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test('invalid configuration exits with 1 and names the variable', async () => {
  await expect(startServerProcess({})).rejects.toThrow(/exitCode=1[^]*DATABASE_URL/);
});

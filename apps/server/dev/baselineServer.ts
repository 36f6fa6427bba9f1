// The benchmark's baseline: one indexed query, with no authentication, rate limit or validation.
import Fastify from 'fastify';
import { Pool } from 'pg';

import { POOL_SIZE } from '../src/database/createPool';

const pool = new Pool({ connectionString: process.env.DATABASE_URL, max: POOL_SIZE });
const server = Fastify();

server.get<{ Params: { id: string } }>('/accounts/:id', async ({ params }) => {
  const { rows } = await pool.query<{ value: unknown }>({
    name: 'select_preferences',
    text: 'select prefs as value from accounts where id = $1',
    values: [params.id],
  });
  return rows[0];
});

void server
  .listen({ host: '127.0.0.1', port: 0 })
  .then((origin) => console.log(`Baseline listening at ${origin}`));

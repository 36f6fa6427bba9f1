// The sync server for the preview: the production server, plus CORS, because the preview is on
// another origin, and a loopback identity provider, so that the preview's sign-in can be verified.
import { buildServer } from '../src/buildServer';
import { calculateSha256 } from '../src/deviceToken';
import { parseConfig } from '../src/parseConfig';
import { exitWithStartupError, runServer } from '../src/runServer';
import { startIdentityProvider } from './startIdentityProvider';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function main(): Promise<void> {
  const identityProvider = await startIdentityProvider();
  const config = {
    ...parseConfig({
      DATABASE_URL: process.env.DATABASE_URL,
      PORT: process.env.PORT,
      ACCOUNT_SECRET: 'account-secret-for-development-only',
    }),
    identityProviders: { apple: identityProvider.config, google: identityProvider.config },
  };
  const server = await buildServer(config);

  server.addHook('onClose', identityProvider.close);
  server.addHook('onRequest', async ({ headers: { origin = '' } }, reply) => {
    if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) return;
    void reply.headers({
      'access-control-allow-origin': origin,
      'access-control-allow-methods': 'GET, PUT, DELETE',
      'access-control-allow-headers': 'authorization, content-type',
    });
  });
  server.options('*', (_request, reply) => reply.code(204).send());
  server.get<{ Querystring: { subject: string; rawNonce: string } }>('/dev/id-token', ({ query }) =>
    identityProvider.createIdToken({ sub: query.subject, nonce: calculateSha256(query.rawNonce) }),
  );

  await runServer(server, config);
}

main().catch(exitWithStartupError);

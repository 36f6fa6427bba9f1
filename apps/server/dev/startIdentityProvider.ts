import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import type { IdentityProviderConfig } from '../src/parseConfig';

const ISSUER = 'https://identity.test';
const AUDIENCE = 'dental-photo-journal.test';
const KEY_ID = 'signing-key';

export interface LoopbackIdentityProvider {
  config: IdentityProviderConfig;
  /** Signs a valid ID token; `claims` can also replace `iss`, `aud` and `exp`. */
  createIdToken(claims: JWTPayload): Promise<string>;
  close(): Promise<void>;
}

/** Stands in for Apple and Google: publishes a JWKS on the loopback interface and signs tokens. */
export async function startIdentityProvider(): Promise<LoopbackIdentityProvider> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: KEY_ID }];
  const server = Fastify();
  server.get('/keys', () => ({ keys }));
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    config: { issuers: [ISSUER], audience: AUDIENCE, jwksUrl: `${origin}/keys` },
    createIdToken: (claims) =>
      new SignJWT({
        iss: ISSUER,
        aud: AUDIENCE,
        exp: Math.floor(Date.now() / 1000) + 600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
        .sign(privateKey),
    close: () => server.close(),
  };
}

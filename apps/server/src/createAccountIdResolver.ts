import { createHmac } from 'node:crypto';
import type { LinkRequest } from '@dental-photo-journal/sync-protocol';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { ApiError } from './errors';
import type { IdentityProviderConfig, ServerConfig } from './parseConfig';

const CLOCK_TOLERANCE_SECONDS = 30;

/** Verifies the request's ID token and returns the id of the signed-in user's account. */
export type AccountIdResolver = (request: LinkRequest, expectedNonce: string) => Promise<string>;

type IdTokenVerifier = (idToken: string) => Promise<JWTPayload>;

export function createAccountIdResolver(
  config: Pick<ServerConfig, 'identityProviders' | 'accountSecret'>,
): AccountIdResolver {
  const { apple, google } = config.identityProviders;
  const verifiers = {
    apple: apple && createIdTokenVerifier(apple),
    google: google && createIdTokenVerifier(google),
  };

  return async ({ provider, idToken }, expectedNonce) => {
    const verifyIdToken = verifiers[provider];
    if (!verifyIdToken) {
      throw new ApiError(400, 'providerNotConfigured', `Sign-in is not set up for ${provider}`);
    }
    const { sub, nonce } = await verifyIdToken(idToken);
    if (nonce !== expectedNonce) {
      throw new ApiError(401, 'invalidIdToken', 'The "nonce" claim is not that of this device');
    }
    return createHmac('sha256', config.accountSecret).update(`${provider}:${sub}`).digest('hex');
  };
}

function createIdTokenVerifier(provider: IdentityProviderConfig): IdTokenVerifier {
  const keySet = createRemoteJWKSet(new URL(provider.jwksUrl));

  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        issuer: provider.issuers,
        audience: provider.audience,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (isTokenError(error)) throw new ApiError(401, 'invalidIdToken', error.message);
      throw new ApiError(503, 'providerUnavailable', "The provider's keys could not be fetched", {
        cause: error,
      });
    }
  };
}

/** Distinguishes a fault of the token from a failure to fetch the provider's keys. */
function isTokenError(error: unknown): error is errors.JOSEError {
  const keySetErrorCodes = [
    errors.JOSEError.code,
    errors.JWKSTimeout.code,
    errors.JWKSInvalid.code,
  ];
  return error instanceof errors.JOSEError && !keySetErrorCodes.includes(error.code);
}

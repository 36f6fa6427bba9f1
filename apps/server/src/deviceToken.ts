import { createHash } from 'node:crypto';
import { deviceTokenSchema, getRawNonce } from '@dental-photo-journal/sync-protocol';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './errors';

const BEARER_PREFIX_PATTERN = /^Bearer /i;

export function getDeviceToken(request: FastifyRequest): string {
  const header = request.headers.authorization ?? '';
  const token = header.replace(BEARER_PREFIX_PATTERN, '');
  if (token === header || !deviceTokenSchema.safeParse(token).success) {
    throw new ApiError(
      401,
      'invalidDeviceToken',
      'Authorization must be "Bearer" and 64 lowercase hexadecimal digits',
    );
  }
  return token;
}

export function calculateSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function deriveNonce(deviceToken: string): string {
  return calculateSha256(getRawNonce(deviceToken));
}

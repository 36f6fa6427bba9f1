import {
  linkRequestSchema,
  SYNC_KEYS,
  syncPaths,
  syncValueSchemas,
  type SyncKey,
  type SyncValues,
} from '@dental-photo-journal/sync-protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { AccountIdResolver } from './createAccountIdResolver';
import type { AccountRepository } from './database/accountRepository';
import { calculateSha256, deriveNonce, getDeviceToken } from './deviceToken';
import { ApiError } from './errors';

const emptyBodySchema = z.optional(z.strictObject({}));

interface SyncRouteOptions {
  repository: AccountRepository;
  resolveAccountId: AccountIdResolver;
  registrationsPerHour: number;
}

export function addSyncRoutes(server: FastifyInstance, options: SyncRouteOptions): void {
  const { repository, resolveAccountId, registrationsPerHour } = options;

  function addDeleteRoute(path: string, remove: (tokenHash: string) => Promise<boolean>): void {
    server.delete(path, async (request, reply) => {
      const tokenHash = getTokenHash(request);
      parseBody(emptyBodySchema, request);
      return sendWriteResult(reply, await remove(tokenHash));
    });
  }

  const rateLimit = { max: registrationsPerHour, timeWindow: '1 hour' };
  server.put(syncPaths.device, { config: { rateLimit } }, async (request, reply) => {
    const tokenHash = getTokenHash(request);
    parseBody(emptyBodySchema, request);
    await repository.registerDevice(tokenHash);
    return reply.code(204).send();
  });

  server.put(syncPaths.link, async (request, reply) => {
    const nonce = deriveNonce(getDeviceToken(request));
    const accountId = await resolveAccountId(parseBody(linkRequestSchema, request), nonce);
    return sendWriteResult(reply, await repository.linkDevice(getTokenHash(request), accountId));
  });

  addDeleteRoute(syncPaths.device, (tokenHash) => repository.unlinkDevice(tokenHash));
  addDeleteRoute(syncPaths.account, (tokenHash) => repository.deleteAccount(tokenHash));

  for (const key of SYNC_KEYS) {
    server.get(syncPaths[key], async (request) => {
      const values = await repository.getValues(getTokenHash(request));
      if (!values) throw createUnknownDeviceError();
      return { value: values[key] };
    });

    server.put(syncPaths[key], async (request, reply) => {
      const tokenHash = getTokenHash(request);
      const value = parseBody<SyncValues[SyncKey]>(syncValueSchemas[key], request);
      return sendWriteResult(reply, await repository.setValue(tokenHash, key, value));
    });

    addDeleteRoute(syncPaths[key], (tokenHash) => repository.setValue(tokenHash, key, null));
  }
}

function getTokenHash(request: FastifyRequest): string {
  return calculateSha256(getDeviceToken(request));
}

function parseBody<Body>(schema: z.core.$ZodType<Body>, request: FastifyRequest): Body {
  const result = z.safeParse(schema, request.body);
  if (!result.success) throw new ApiError(400, 'invalidBody', z.prettifyError(result.error));
  return result.data;
}

function sendWriteResult(reply: FastifyReply, isDeviceKnown: boolean): FastifyReply {
  if (!isDeviceKnown) throw createUnknownDeviceError();
  return reply.code(204).send();
}

function createUnknownDeviceError(): ApiError {
  return new ApiError(401, 'unknownDevice', 'The device token is not registered');
}

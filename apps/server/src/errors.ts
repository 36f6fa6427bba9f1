import { MAX_BODY_BYTES } from '@dental-photo-journal/sync-protocol';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';

/** SQLSTATE classes: connection, deadlock, insufficient resources, shutdown or timeout. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}

/** Describes `error` for the log. Messages are omitted because they quote query parameters. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const name = error.constructor.name;
  const description = 'code' in error ? `${name} ${String(error.code)}` : name;
  return error.cause ? `${description} < ${describeError(error.cause)}` : description;
}

function isDatabaseUnavailable(error: Error): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  return !(cause instanceof DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? '');
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'databaseUnavailable', 'The database is unavailable');
  }
  switch (error.statusCode) {
    case 400:
      return new ApiError(400, 'invalidBody', error.message);
    case 413:
      return new ApiError(413, 'bodyTooLarge', `The body exceeds ${MAX_BODY_BYTES} bytes`);
    case 415:
      return new ApiError(415, 'unsupportedMediaType', 'Content-Type must be application/json');
    case 429:
      return new ApiError(429, 'rateLimited', error.message);
    default:
      return new ApiError(500, 'internalError', 'Internal server error');
  }
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, statusCode, cause: describeError(error) }, 'Request failed');
  }
  void reply.code(statusCode).send({ code, message });
}

import { API_ERROR_STATUS, type ApiErrorCode, type ErrorReply } from '@journal/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

type Details = Pick<ErrorReply['error'], 'field' | 'epoch'> & { retryAfterSeconds?: number };

/** Throw one from a route to refuse the request. Its message goes to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const signedOut = (): ApiError => new ApiError('unauthorized', 'Sign in to continue.');

/** Answers every failure with the one envelope. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = error instanceof ApiError ? error : explain(error, request);
  const { retryAfterSeconds, ...shown } = details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.code(API_ERROR_STATUS[code]).send({ error: { code, message, ...shown } } satisfies ErrorReply);
}

function explain(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500, validationContext = 'body', message } = error;
  const issue = hasZodFastifySchemaValidationErrors(error) ? error.validation[0] : undefined;
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return new ApiError('invalid_request', `${field}: ${issue.message}`, { field });
  }
  if (statusCode === 413) {
    return new ApiError(
      'too_large',
      `The body is over the limit of ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (statusCode < 500) return new ApiError('invalid_request', message);
  request.log.error({ fault: describeFault(error), route: request.routeOptions.url }, 'request failed');
  return new ApiError('internal', 'The server could not handle this request.');
}

/** What may be logged of an error. Its message is left out: drivers and parsers quote the data in theirs. */
export function describeFault(error: unknown): { type: string; code?: string; frames: string[] } {
  const { name, code, message, stack = '' } = error as NodeJS.ErrnoException;
  const frames = stack.replace(message, '').split('\n').slice(1);
  return { type: name, code, frames: frames.map((frame) => frame.trim()) };
}

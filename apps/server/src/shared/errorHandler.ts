import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ForeignKeyConstraintError } from 'sequelize';

import { isConnectionError } from '../database';
import { ApiError } from './ApiError';

function describeValidationError(error: FastifyError): string {
  const [issue] = error.validation ?? [];
  const fieldPath = issue.instancePath.slice(1).replaceAll('/', '.');
  const location = error.validationContext === 'body' ? 'body field' : 'parameter';
  const subject = fieldPath ? `${location} "${fieldPath}"` : 'request body';
  return `Invalid ${subject}: ${issue.message ?? issue.keyword}`;
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('invalid_request', describeValidationError(error));
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (error instanceof ForeignKeyConstraintError) {
    return new ApiError('not_found', 'A route or account was deleted during the request');
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable. Retry the request.');
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Converts any failure to the error that the caller receives, and logs the server's own failures. */
export function reportRequestError(
  error: FastifyError,
  request: Pick<FastifyRequest, 'log'>,
): ApiError {
  const apiError = toApiError(error);
  if (apiError.statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  return apiError;
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = reportRequestError(error, request);
  if (apiError.details.retryAfterS !== undefined) {
    reply.header('retry-after', apiError.details.retryAfterS);
  }
  reply.status(apiError.statusCode).type('application/json').send(apiError.toBody());
}

export function handleUnknownEndpoint(): never {
  throw new ApiError('unknown_endpoint', 'No endpoint matches this method and path');
}

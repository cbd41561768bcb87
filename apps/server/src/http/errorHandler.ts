import { ERROR_STATUSES, type ErrorBody } from '@kinbell/domain';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';

import { HttpError } from './httpError';

/** The shape of the errors that Express and its body parser throw. */
interface ExpressError extends Error {
  status?: number;
  type?: string;
  limit?: number;
}

export function rejectUnknownRoute(request: Request): never {
  throw new HttpError('notFound', `no route matches ${request.method} ${request.path}`);
}

function toHttpError(error: ExpressError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.parse.failed') {
    return new HttpError('invalidInput', 'body: must be a valid JSON object');
  }
  if (error.status === 413) {
    return new HttpError('payloadTooLarge', `body: must not exceed ${error.limit} bytes`);
  }
  if (error.status === 415) return new HttpError('unsupportedMediaType', error.message);
  if (error.status === 404) return new HttpError('notFound', 'file does not exist');
  if (error.status && error.status < 500) return new HttpError('invalidInput', error.message);
  return new HttpError('internal', 'internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: ExpressError, _request, response, next) => {
    const { code, message, headers } = toHttpError(error);
    if (code === 'internal') logger.error({ err: error }, 'Request failed');
    // Express would print the original error, whose message can contain query parameters.
    if (response.headersSent) return next(new HttpError(code, message));
    const body: ErrorBody = { error: { code, message } };
    response.status(ERROR_STATUSES[code]).set(headers).json(body);
  };
}

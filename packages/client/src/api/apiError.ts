import { ERROR_STATUSES, type RequestErrorCode } from '@kinbell/domain';

export class ApiError extends Error {
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof ApiError ? error.code : 'internal';
}

/** True when the server refused the request and would refuse a retry. */
export function isPermanentRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'network') return false;
  const status: number = ERROR_STATUSES[error.code];
  return status < 500 && status !== 401 && status !== 429;
}

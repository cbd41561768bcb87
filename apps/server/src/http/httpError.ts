import type { ErrorCode } from '@kinbell/domain';

/** A failure that the API reports as `{ error: { code, message } }`. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {}
  ) {
    super(message);
  }
}

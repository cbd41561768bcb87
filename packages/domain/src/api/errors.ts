/** The HTTP status of each API error code. */
export const ERROR_STATUSES = {
  invalidInput: 400,
  invalidCode: 400,
  unauthenticated: 401,
  invalidCredentials: 401,
  deviceRevoked: 401,
  forbidden: 403,
  notFound: 404,
  emailTaken: 409,
  versionConflict: 409,
  mediaItemLimitReached: 409,
  reminderLimitReached: 409,
  routineLimitReached: 409,
  todoLimitReached: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internal: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `network` means that no API response arrived. */
export type RequestErrorCode = ErrorCode | 'network';

export interface ErrorBody {
  error: { code: ErrorCode; message: string };
}

export interface ItemList<Item> {
  items: Item[];
}

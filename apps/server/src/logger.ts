import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Omits query parameters and PostgreSQL's `detail`, which contain user text and credentials. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...serializeError(error.cause) };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { name, message, stack, code };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

import { idSchema } from '@kinbell/domain';
import type { Request } from 'express';
import type { z } from 'zod';

import { HttpError } from './httpError';

/** Parses `input`, or throws a 400 that names the first invalid field, else `inputName`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName = 'body'
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new HttpError('invalidInput', `${path.join('.') || inputName}: ${message}`);
}

export function parseIdParameter(request: Request, parameterName: string): string {
  return parseInput(idSchema, request.params[parameterName], parameterName);
}

import type {Request, RequestHandler} from 'express';
import type {z} from 'zod/v3';
import {HttpError} from './errors';

function createValidationError(issue: z.ZodIssue): HttpError {
  const [path, reason] =
    issue.code === 'unrecognized_keys'
      ? [[...issue.path, issue.keys[0]], 'Unknown field']
      : [issue.path, issue.message];
  const field = path.join('.') || 'body';
  return new HttpError(400, `${field}: ${reason}`, {field});
}

/** Returns the parsed `input`, or throws a 400 that names its first invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [firstError] = result.error.issues.map(createValidationError);
    throw firstError;
  }
  return result.data;
}

/** Cloud Functions reads and parses the body before a handler runs, and keeps its bytes in `rawBody`. */
export function getRawBody(request: Request): Buffer {
  return 'rawBody' in request && Buffer.isBuffer(request.rawBody)
    ? request.rawBody
    : Buffer.alloc(0);
}

export function limitBodySize(maxBytes: number): RequestHandler {
  return (request, _response, next) => {
    if (getRawBody(request).length > maxBytes) {
      throw new HttpError(413, `The request body exceeds ${maxBytes} bytes`);
    }
    next();
  };
}

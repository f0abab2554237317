import type {ErrorRequestHandler, RequestHandler} from 'express';
import * as logger from 'firebase-functions/logger';
import {MissingProfileError} from '../data/userWrites';
import {MediaUploadError} from '../MediaStore';

/** An error whose status and message are sent to the caller. */
export class HttpError extends Error {
  readonly status: number;
  /** Dotted path of the invalid field in the request. */
  readonly field?: string;

  constructor(
    status: number,
    message: string,
    options: {field?: string; cause?: unknown} = {},
  ) {
    super(message, options);
    this.status = status;
    this.field = options.field;
  }
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof MissingProfileError) {
    return new HttpError(409, error.message);
  }
  if (error instanceof MediaUploadError) {
    return new HttpError(400, error.message);
  }
  return new HttpError(500, 'Internal server error', {cause: error});
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError(404, 'Unknown route');
};

/** Answers `{error: {message, field?}}`. It never logs the request, which may hold health answers. */
export const sendError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const {status, message, field, cause} = convertToHttpError(error);
  if (status >= 500) {
    logger.error(message, cause);
  }
  response.status(status).json({error: {message, field}});
};

import {existsSync} from 'node:fs';
import path from 'node:path';
import {type Response, Router} from 'express';
import {HttpError} from '../../../functions/http/errors';
import {
  getFileExtension,
  MEDIA_CONTENT_TYPES,
} from '../../../src/domain/mediaFile';
import {signMediaFile} from '../../functions/mediaSignature';
import {CATALOGUE_DIRECTORY} from '../../seed/catalogue';
import type {StackSettings} from '../settings';

/** Streams `fileName` from the first of `directories` that has it, with Range support. */
function streamFile(
  response: Response,
  fileName: string,
  directories: string[],
): void {
  const root = directories.find(directory =>
    existsSync(path.join(directory, fileName)),
  );
  if (!root || fileName !== path.basename(fileName)) {
    throw new HttpError(404, `Unknown file ${fileName}`);
  }
  const extension = getFileExtension(fileName);
  response.type(MEDIA_CONTENT_TYPES.get(extension) ?? extension);
  response.sendFile(fileName, {root}, (error?: Error & {status?: number}) => {
    // An unsatisfiable range has status 416. Later errors are players closing the connection.
    if (error && !response.headersSent) {
      response.sendStatus(error.status ?? 500);
    }
  });
}

export function createMediaRoutes({
  mediaSigningKey,
  uploadDirectory,
}: StackSettings): Router {
  const router = Router();

  router.get('/media/:fileName', (request, response) => {
    const {fileName} = request.params;
    const expiresAtMs = Number(request.query.expires);
    const signature = signMediaFile(mediaSigningKey, fileName, expiresAtMs);
    if (request.query.signature !== signature) {
      throw new HttpError(403, 'The URL signature is invalid');
    }
    if (expiresAtMs <= Date.now()) {
      throw new HttpError(403, 'The URL has expired');
    }
    streamFile(response, fileName, [uploadDirectory, CATALOGUE_DIRECTORY]);
  });

  router.get('/posters/:slug.jpg', (request, response) => {
    streamFile(response, `${request.params.slug}.jpg`, [CATALOGUE_DIRECTORY]);
  });

  return router;
}

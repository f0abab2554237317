import {Router} from 'express';
import {z} from 'zod/v3';
import {
  type MediaFile,
  mediaFileSchema,
  UPLOAD_PIECE_BYTES,
} from '../../src/domain/mediaFile';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {getRawBody, limitBodySize, parseInput} from '../http/validation';
import type {MediaStore, MediaUpload} from '../MediaStore';

const pieceRequestSchema = mediaFileSchema.extend({
  byteCount: z.coerce.number().pipe(mediaFileSchema.shape.byteCount),
  index: z.coerce.number().int().min(0),
});

export function openUpload(
  mediaStore: MediaStore | undefined,
  file: MediaFile,
): Promise<MediaUpload> {
  if (!mediaStore) {
    throw new HttpError(409, 'Uploading a file needs a media store.');
  }
  return mediaStore.upload(file);
}

export function createUploadRoutes({mediaStore}: ServerDependencies): Router {
  return Router().put(
    '/uploads/:id/pieces/:index',
    limitBodySize(UPLOAD_PIECE_BYTES),
    async (request, response) => {
      const {index, ...file} = parseInput(pieceRequestSchema, {
        ...request.query,
        ...request.params,
      });
      const upload = await openUpload(mediaStore, file);
      await upload.writePiece(index, getRawBody(request));
      response.sendStatus(204);
    },
  );
}

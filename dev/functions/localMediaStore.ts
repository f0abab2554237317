import {constants, existsSync} from 'node:fs';
import {mkdir, open, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Firestore} from 'firebase-admin/firestore';
import {readSession} from '../../functions/data/sessions';
import {
  type MediaStore,
  type MediaUpload,
  MediaUploadError,
} from '../../functions/MediaStore';
import {
  getFileExtension,
  listUploadPieces,
  type MediaFile,
  mediaFileSchema,
} from '../../src/domain/mediaFile';
import type {StackSettings} from '../stack/settings';
import {createSignedMediaUrl} from './mediaSignature';

const URL_LIFETIME_MS = 24 * 60 * 60_000;

async function writeAtOffset(
  filePath: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  // eslint-disable-next-line no-bitwise -- No flag string creates a file without truncating or appending.
  const handle = await open(filePath, constants.O_WRONLY | constants.O_CREAT);
  try {
    await handle.write(bytes, 0, bytes.length, offset);
  } finally {
    await handle.close();
  }
}

/** Pieces are written into one sparse file, each followed by an empty marker file. */
async function openUpload(
  uploadDirectory: string,
  file: MediaFile,
): Promise<MediaUpload> {
  const pieces = listUploadPieces(file.byteCount);
  const reference = `${file.id}${getFileExtension(file.name)}`;
  const completedPath = path.join(uploadDirectory, reference);
  const partialDirectory = `${completedPath}.${file.byteCount}.partial`;
  const partialPath = path.join(partialDirectory, 'content');
  const getMarkerPath = (index: number) =>
    path.join(partialDirectory, `piece-${index}`);
  await mkdir(partialDirectory, {recursive: true});

  return {
    async writePiece(index, bytes) {
      const piece = pieces[index];
      if (!piece) {
        throw new MediaUploadError(
          `Piece index ${index} is outside the range 0 to ${pieces.length - 1}`,
        );
      }
      const expectedLength = piece.endByte - piece.startByte;
      if (bytes.length !== expectedLength) {
        throw new MediaUploadError(
          `Piece ${index} has ${bytes.length} bytes; expected ${expectedLength}`,
        );
      }
      if (!existsSync(completedPath)) {
        await writeAtOffset(partialPath, piece.startByte, bytes);
        await writeFile(getMarkerPath(index), '');
      }
    },

    async complete() {
      const missing = pieces.find(
        ({index}) => !existsSync(getMarkerPath(index)),
      );
      if (missing) {
        throw new MediaUploadError(`Piece ${missing.index} is missing`);
      }
      if (!existsSync(completedPath)) {
        await rename(partialPath, completedPath).catch(error => {
          // A concurrent call may have renamed the file first.
          if (!existsSync(completedPath)) {
            throw error;
          }
        });
      }
      return reference;
    },
  };
}

/** Keeps files on disk. The dev server streams them, so playback occupies no function worker. */
export function createLocalMediaStore(
  settings: StackSettings,
  firestore: Firestore,
): MediaStore {
  return {
    async getUrl(sessionId) {
      const session = await readSession(firestore, sessionId);
      if (!session?.mediaUrl) {
        throw new Error(`Session ${sessionId} has no mediaUrl`);
      }
      const expiresAtMs = Date.now() + URL_LIFETIME_MS;
      return createSignedMediaUrl(settings, session.mediaUrl, expiresAtMs);
    },

    async upload(file) {
      // The id and the extension become part of a path.
      return openUpload(settings.uploadDirectory, mediaFileSchema.parse(file));
    },
  };
}

import type {MediaFile} from '../src/domain/mediaFile';

export interface MediaStore {
  /**
   * Returns a URL of the file that the session's `mediaUrl` refers to. The URL
   * needs no headers, answers Range requests, has a path that ends in the
   * file's extension, and is valid for at least 12 hours, since a locked phone
   * cannot request another.
   */
  getUrl(sessionId: string): Promise<string>;

  /**
   * Opens the upload identified by `file.id`. Each piece is a separate request,
   * possibly to another function instance, so an upload keeps no state in memory.
   */
  upload(file: MediaFile): Promise<MediaUpload>;
}

export interface MediaUpload {
  /**
   * Stores one piece of `listUploadPieces(file.byteCount)`. Pieces may arrive in
   * any order and more than once. Rejects with `MediaUploadError` if `index` or
   * the length of `bytes` is wrong.
   */
  writePiece(index: number, bytes: Uint8Array): Promise<void>;

  /**
   * Returns the reference to save as a session's `mediaUrl`. Idempotent. Rejects
   * with `MediaUploadError` while a piece is missing.
   */
  complete(): Promise<string>;
}

/** The uploader's request is invalid, as opposed to a failure of the store. */
export class MediaUploadError extends Error {}

import {z} from 'zod/v3';

/** A function accepts at most 32 MB a request, so a file is uploaded in pieces. */
export const UPLOAD_PIECE_BYTES = 8 * 1024 ** 2;
export const MAX_UPLOAD_BYTES = 4 * 1024 ** 3;

/** The formats that both iOS and Android play, by file extension. */
export const MEDIA_CONTENT_TYPES: ReadonlyMap<string, string> = new Map([
  ['.mp4', 'video/mp4'],
  ['.m4v', 'video/mp4'],
  ['.mov', 'video/quicktime'],
  ['.m4a', 'audio/mp4'],
  ['.mp3', 'audio/mpeg'],
  ['.aac', 'audio/aac'],
  ['.wav', 'audio/wav'],
]);

/** The lower-case extension with its dot, or '' if `fileName` has none. */
export function getFileExtension(fileName: string): string {
  return /\.[^.]+$/.exec(fileName)?.[0].toLowerCase() ?? '';
}

export const mediaFileSchema = z.object({
  /** Chosen by the uploader, and the same in every request of one upload. */
  id: z.string().uuid(),
  name: z
    .string()
    .trim()
    .max(255)
    .refine(
      name => MEDIA_CONTENT_TYPES.has(getFileExtension(name)),
      `Must end in one of ${[...MEDIA_CONTENT_TYPES.keys()].join(', ')}`,
    ),
  byteCount: z.number().int().min(1).max(MAX_UPLOAD_BYTES),
});

export type MediaFile = z.infer<typeof mediaFileSchema>;

export interface UploadPiece {
  index: number;
  startByte: number;
  /** Exclusive, as in `Blob.slice`. */
  endByte: number;
}

export function listUploadPieces(byteCount: number): UploadPiece[] {
  const pieceCount = Math.ceil(byteCount / UPLOAD_PIECE_BYTES);
  return Array.from({length: pieceCount}, (_, index) => ({
    index,
    startByte: index * UPLOAD_PIECE_BYTES,
    endByte: Math.min((index + 1) * UPLOAD_PIECE_BYTES, byteCount),
  }));
}

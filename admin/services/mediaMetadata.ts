import {ADTS, BlobSource, Input, MP3, MP4, QTFF, WAVE} from 'mediabunny';
import type {ParseResult} from '../../src/domain/admin/parseResult';
import {
  getFileExtension,
  MAX_UPLOAD_BYTES,
  MEDIA_CONTENT_TYPES,
} from '../../src/domain/mediaFile';
import {formatBytes} from '../../src/domain/quantity';
import {MAX_DURATION_SEC} from '../../src/domain/session';

export const MEDIA_EXTENSIONS = [...MEDIA_CONTENT_TYPES.keys()].join(', ');

/** Leaves a margin, because some formats only estimate their duration. */
const MIN_PRESENT_FRACTION = 0.95;

interface MediaMetadata {
  mediaType: 'video' | 'audio';
  durationSec: number;
}

/** Reads the container, so the result does not depend on the codecs that this browser plays. */
async function readContainer(
  file: File,
  contentType: string,
): Promise<MediaMetadata> {
  const input = new Input({
    source: new BlobSource(file),
    formats: [MP4, QTFF, WAVE, MP3, ADTS],
  });
  try {
    const durationSec = await input.computeDuration();
    const declaredSec = (await input.getDurationFromMetadata()) ?? durationSec;
    if (durationSec < declaredSec * MIN_PRESENT_FRACTION) {
      throw new Error(
        `The file is truncated at ${durationSec} of ${declaredSec} s`,
      );
    }
    // An audio file can hold its cover art as a video track.
    const isVideo =
      contentType.startsWith('video/') && (await input.getPrimaryVideoTrack());
    return {
      mediaType: isVideo ? 'video' : 'audio',
      durationSec: Math.round(durationSec),
    };
  } finally {
    input.dispose();
  }
}

export async function readFileMetadata(
  file: File,
): Promise<ParseResult<MediaMetadata>> {
  const contentType = MEDIA_CONTENT_TYPES.get(getFileExtension(file.name));
  if (!contentType) {
    return {error: `Choose a file that ends in one of ${MEDIA_EXTENSIONS}.`};
  }
  if (file.size > MAX_UPLOAD_BYTES) {
    return {error: `Choose a file under ${formatBytes(MAX_UPLOAD_BYTES)}.`};
  }
  const metadata = await readContainer(file, contentType).catch(() => null);
  if (!metadata?.durationSec) {
    return {
      error: `“${file.name}” is incomplete, or can't be read as audio or video. Export it again, then choose the new file.`,
    };
  }
  return metadata.durationSec > MAX_DURATION_SEC
    ? {error: `A recording can last up to ${MAX_DURATION_SEC / 3600} hours.`}
    : {value: metadata};
}

/** Uses a media element, which needs no CORS headers. Resolves to null if the link does not play. */
export function readLinkDuration(url: string): Promise<number | null> {
  return new Promise(resolve => {
    const element = document.createElement('video');
    element.preload = 'metadata';
    element.onloadedmetadata = () =>
      resolve(
        Number.isFinite(element.duration) ? Math.round(element.duration) : null,
      );
    element.onerror = () => resolve(null);
    element.src = url;
  });
}

import type {TransferResponse} from '../device/fileStore';

// AVPlayer picks its demuxer by the extension of a local file.
const EXTENSIONS_BY_CONTENT_TYPE: Record<string, string> = {
  'audio/aac': 'aac',
  'audio/m4a': 'm4a',
  'audio/mp3': 'mp3',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/wav': 'wav',
  'audio/x-m4a': 'm4a',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/x-m4v': 'm4v',
};

export interface Segment {
  startByte: number;
  byteCount: number;
  totalBytes: number;
}

/** Throws if the response is not media, such as a captive portal's HTML page. */
export function getMediaExtension(
  response: TransferResponse,
  url: string,
): string {
  const contentType =
    response.headers['content-type']?.split(';')[0]?.trim().toLowerCase() ?? '';
  const urlExtension = /^[^?#]*\.(\w{3,4})(?:[?#]|$)/
    .exec(url)?.[1]
    ?.toLowerCase();
  const mayBeMedia =
    /^(audio|video)\/|\/octet-stream$/.test(contentType) &&
    !contentType.includes('mpegurl');
  const extension =
    EXTENSIONS_BY_CONTENT_TYPE[contentType] ??
    (mayBeMedia ? urlExtension : undefined);
  if (!extension) {
    throw new Error(
      `Content-Type "${contentType}" is not a downloadable media type`,
    );
  }
  return extension;
}

/** The byte range that the response claims to hold. A server that ignores Range answers 200 with the whole file. */
export function parseSegment(
  response: TransferResponse,
  expectedTotalBytes: number | undefined,
): Segment {
  if (response.status === 200) {
    const totalBytes =
      expectedTotalBytes ?? Number(response.headers['content-length']);
    return {startByte: 0, byteCount: totalBytes, totalBytes};
  }
  const contentRange = response.headers['content-range'];
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(contentRange ?? '');
  if (response.status !== 206 || !match) {
    throw new Error(
      `Unexpected status ${response.status} with Content-Range ${contentRange}`,
    );
  }
  const startByte = Number(match[1]);
  const totalBytes = Number(match[3]);
  if (expectedTotalBytes !== undefined && totalBytes !== expectedTotalBytes) {
    throw new Error(
      `Content-Range total is ${totalBytes} bytes; expected ${expectedTotalBytes}`,
    );
  }
  return {startByte, byteCount: Number(match[2]) - startByte + 1, totalBytes};
}

import {getDownloadFileNames, type Download} from '../../domain/download';
import type {FileStore} from '../device/fileStore';
import {getMediaExtension, parseSegment} from './segmentResponse';
import {transferWithTimeout} from './transferWithTimeout';

const MIN_SEGMENT_BYTES = 1024 * 1024;
const MAX_SEGMENT_BYTES = 16 * 1024 * 1024;

export class StorageFullError extends Error {}

export interface MediaRequest {
  download: Download;
  url: string;
  expectedBytes: number | undefined;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

async function assertFreeSpace(
  files: FileStore,
  remainingBytes: number,
): Promise<void> {
  // A segment exists twice while it is appended.
  const requiredBytes = remainingBytes + MAX_SEGMENT_BYTES;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new StorageFullError(
      `${freeBytes} bytes are free; ${requiredBytes} are required`,
    );
  }
}

/** iOS ignores write errors, so only the size on disk shows that a write succeeded. */
async function assertFileSize(
  files: FileStore,
  fileName: string,
  expectedBytes: number,
): Promise<void> {
  const actualBytes = await files.getSize(fileName);
  if (!actualBytes || actualBytes !== expectedBytes) {
    throw new Error(
      `${fileName} has ${actualBytes} bytes; expected ${expectedBytes}`,
    );
  }
}

/**
 * Downloads in Range segments, resuming from the partial file. Android reports a
 * response's status only after its body, so each segment goes to its own file and
 * is verified before it is appended. The partial file never holds unverified bytes.
 */
export async function downloadMedia(
  files: FileStore,
  request: MediaRequest,
): Promise<Pick<Download, 'localPath' | 'bytes'>> {
  const fileNames = getDownloadFileNames(request.download);
  let totalBytes = request.expectedBytes;
  let storedBytes = (await files.getSize(fileNames.partial)) ?? 0;
  let extension: string;

  do {
    await assertFreeSpace(files, (totalBytes ?? storedBytes) - storedBytes);
    // Segments grow with the file: few requests on a good link, little repeated on a poor one.
    const requestedBytes = Math.min(
      Math.max(storedBytes, MIN_SEGMENT_BYTES),
      MAX_SEGMENT_BYTES,
    );
    const response = await transferWithTimeout(files, {
      url: request.url,
      headers: {
        Range: `bytes=${storedBytes}-${storedBytes + requestedBytes - 1}`,
      },
      fileName: fileNames.segment,
      signal: request.signal,
      onProgress: receivedBytes =>
        request.onProgress(
          totalBytes
            ? Math.min((storedBytes + receivedBytes) / totalBytes, 1)
            : 0,
        ),
    });
    if (response.status === 416) {
      // The partial file is not shorter than the remote one, so the next attempt starts again.
      await files.removeFile(fileNames.partial);
    }

    const segment = parseSegment(response, totalBytes);
    extension = getMediaExtension(response, request.url);
    await assertFileSize(files, fileNames.segment, segment.byteCount);
    if (segment.startByte === 0) {
      await files.renameFile(fileNames.segment, fileNames.partial);
    } else if (segment.startByte === storedBytes) {
      await files.appendFile(fileNames.segment, fileNames.partial);
      await files.removeFile(fileNames.segment);
    } else {
      throw new Error(
        `Content-Range starts at byte ${segment.startByte}; expected ${storedBytes}`,
      );
    }
    totalBytes = segment.totalBytes;
    storedBytes = segment.startByte + segment.byteCount;
    await assertFileSize(files, fileNames.partial, storedBytes);
  } while (storedBytes < totalBytes);

  const localPath = fileNames.prefix + extension;
  await files.renameFile(fileNames.partial, localPath);
  return {localPath, bytes: storedBytes};
}

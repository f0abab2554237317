import {getDownloadFileNames, type Download} from '../../domain/download';
import type {Caption, ListedSession} from '../../domain/session';
import type {FileStore} from '../device/fileStore';
import {logFailure} from '../logging';
import {getBackoffMs, sleep} from '../timing';
import {downloadMedia, StorageFullError} from './downloadMedia';
import {transferWithTimeout} from './transferWithTimeout';

const MAX_RETRY_COUNT = 3;

export interface DownloadJob {
  files: FileStore;
  session: ListedSession;
  download: Download;
  signal: AbortSignal;
  fetchUrl(): Promise<string>;
  fetchCaptions(): Promise<Caption[]>;
  onProgress(fraction: number): void;
}

/** Resolves to whether the poster was stored. A session plays without one. */
async function downloadPoster({
  files,
  session,
  download,
  signal,
}: DownloadJob): Promise<boolean> {
  if (!session.posterUrl) {
    return false;
  }
  const fileName = getDownloadFileNames(download).poster;
  try {
    const response = await transferWithTimeout(files, {
      url: session.posterUrl,
      headers: {},
      fileName,
      signal,
      onProgress() {},
    });
    return (
      response.status === 200 &&
      !response.headers['content-type']?.startsWith('text/')
    );
  } catch (error) {
    logFailure('Downloading a poster', error);
    return false;
  }
}

async function attemptDownload(job: DownloadJob): Promise<Download> {
  const {files, session, download, signal, onProgress} = job;
  const [url, captions] = await Promise.all([
    job.fetchUrl(),
    job.fetchCaptions(),
  ]);
  const hasPoster = await downloadPoster(job);
  const media = await downloadMedia(files, {
    download,
    url,
    expectedBytes: session.mediaBytes,
    signal,
    onProgress,
  });
  await files.writeText(
    getDownloadFileNames(download).captions,
    JSON.stringify(captions),
  );
  return {...download, ...media, hasPoster, state: 'done'};
}

/** Resolves to the download as "done" or "failed", or as "queued" if `signal` aborted it. */
export async function downloadSession(job: DownloadJob): Promise<Download> {
  const {files, download, signal} = job;
  let failureCount = 0;
  let maxStoredBytes = 0;

  while (!signal.aborted) {
    try {
      return await attemptDownload(job);
    } catch (error) {
      if (signal.aborted) {
        break;
      }
      logFailure('Downloading a session', error);
      if (error instanceof StorageFullError) {
        return {...download, state: 'failed', failure: 'storage-full'};
      }
    }
    // Progress resets the count: iOS cuts the transfer each time it suspends the app.
    const storedBytes =
      (await files.getSize(getDownloadFileNames(download).partial)) ?? 0;
    failureCount = storedBytes > maxStoredBytes ? 1 : failureCount + 1;
    maxStoredBytes = Math.max(maxStoredBytes, storedBytes);
    if (failureCount > MAX_RETRY_COUNT) {
      return {...download, state: 'failed', failure: 'transfer'};
    }
    await sleep(getBackoffMs(failureCount), signal);
  }
  return {...download, state: 'queued'};
}

import {isDownloadPending} from '../../domain/download';
import type {RootState} from '../store';

export const selectDownloads = (state: RootState) =>
  state.downloads.bySessionId;

export const selectDownload = (state: RootState, sessionId: string) =>
  selectDownloads(state)[sessionId];

export const selectIsDownloaded = (state: RootState, sessionId: string) =>
  selectDownload(state, sessionId)?.state === 'done';

export const selectHasDownloads = (state: RootState) =>
  Object.keys(selectDownloads(state)).length > 0;

export function selectDownloadedBytes(state: RootState): number {
  return Object.values(selectDownloads(state)).reduce(
    (total, download) => total + download.bytes,
    0,
  );
}

/** Why no download may run now, or null if one may. */
export function selectDownloadBlocker({
  runtime,
  downloads,
}: RootState): 'offline' | 'metered' | null {
  if (!runtime.isOnline) {
    return 'offline';
  }
  return runtime.isMetered && !downloads.isMobileDataAllowed ? 'metered' : null;
}

export type DownloadStatus =
  | 'none'
  | 'queued'
  | 'waiting-for-wifi'
  | 'downloading'
  | 'done'
  | 'failed'
  | 'storage-full';

/** The download's state, refined by why it is waiting or why it failed. */
export function selectDownloadStatus(
  state: RootState,
  sessionId: string,
): DownloadStatus {
  const download = selectDownload(state, sessionId);
  if (!download) {
    return 'none';
  }
  const blocker = selectDownloadBlocker(state);
  if (isDownloadPending(download) && blocker !== null) {
    return blocker === 'metered' ? 'waiting-for-wifi' : 'queued';
  }
  return download.failure === 'storage-full' ? 'storage-full' : download.state;
}

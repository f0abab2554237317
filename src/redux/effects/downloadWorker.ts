import {
  isDownloadPending,
  ownsFile,
  type Download,
} from '../../domain/download';
import type {ListedSession} from '../../domain/session';
import type {Services} from '../../services/createServices';
import {downloadSession} from '../../services/downloads/downloadSession';
import {runInBackground} from '../../services/logging';
import {createSerialTask} from '../../services/serialTask';
import {selectUid} from '../selectors/account';
import {selectSession, selectSessions} from '../selectors/catalogue';
import {
  selectDownload,
  selectDownloadBlocker,
  selectDownloads,
} from '../selectors/downloads';
import {downloadUpdated} from '../slice/downloadsSlice';
import {downloadProgressed} from '../slice/runtimeSlice';
import type {AppStore} from '../store';
import {findLocalMediaUri, loadCaptions} from '../thunks/localMedia';
import {fetchMediaUrl} from '../thunks/mediaUri';
import {observeStore} from './observeStore';

/** Runs pending downloads one at a time, and removes files that no download owns. */
export function startDownloadWorker(
  store: AppStore,
  {files}: Services,
): () => void {
  const {dispatch, getState} = store;
  let running: {download: Download; controller: AbortController} | null = null;
  let isStopped = false;

  function listDownloads(): Download[] {
    return Object.values(selectDownloads(getState()));
  }

  function canDownload(): boolean {
    return (
      !isStopped &&
      selectUid(getState()) !== null &&
      selectDownloadBlocker(getState()) === null
    );
  }

  async function removeOrphanedFiles() {
    const fileNames = await files.listFiles();
    const downloads = listDownloads();
    const orphans = fileNames.filter(
      fileName => !downloads.some(download => ownsFile(download, fileName)),
    );
    await Promise.all(orphans.map(fileName => files.removeFile(fileName)));
  }

  async function runDownload(queuedDownload: Download, session: ListedSession) {
    const download: Download = {...queuedDownload, state: 'downloading'};
    const controller = new AbortController();
    dispatch(downloadProgressed(0));
    dispatch(downloadUpdated(download));
    running = {download, controller};
    const result = await downloadSession({
      files,
      session,
      download,
      signal: controller.signal,
      fetchUrl: () => dispatch(fetchMediaUrl(session)),
      fetchCaptions: () => dispatch(loadCaptions(session)),
      onProgress: fraction => dispatch(downloadProgressed(fraction)),
    });
    running = null;
    dispatch(downloadUpdated(result));
  }

  const processQueue = createSerialTask('Processing downloads', async () => {
    await removeOrphanedFiles();
    const download = listDownloads().find(isDownloadPending);
    const session = download && selectSession(getState(), download.sessionId);
    if (download && session && canDownload()) {
      await runDownload(download, session);
    }
  });

  function handleStateChange() {
    if (
      running &&
      (!canDownload() ||
        selectDownload(getState(), running.download.sessionId) !==
          running.download)
    ) {
      running.controller.abort();
    }
    processQueue();
  }

  for (const {sessionId} of listDownloads()) {
    runInBackground(
      'Verifying a download',
      dispatch(findLocalMediaUri(sessionId)),
    );
  }
  const unsubscribe = observeStore(
    store,
    state => [
      selectDownloads(state),
      selectSessions(state),
      selectUid(state),
      selectDownloadBlocker(state),
    ],
    handleStateChange,
  );

  return () => {
    isStopped = true;
    unsubscribe();
    running?.controller.abort();
  };
}

import {z} from 'zod/v3';
import {getDownloadFileNames} from '../../domain/download';
import {
  captionSchema,
  type Caption,
  type ListedSession,
} from '../../domain/session';
import {fetchCaptions} from '../../services/api/catalogueApi';
import {logFailure} from '../../services/logging';
import {requireUid} from '../selectors/account';
import {selectDownload} from '../selectors/downloads';
import {downloadRemoved} from '../slice/downloadsSlice';
import type {AppThunk} from '../store';

/** Resolves to the downloaded file's URI, or to null. Removes a download whose file is missing or truncated. */
export function findLocalMediaUri(
  sessionId: string,
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, {files}) => {
    const download = selectDownload(getState(), sessionId);
    if (download?.state !== 'done') {
      return null;
    }
    if ((await files.getSize(download.localPath)) !== download.bytes) {
      dispatch(downloadRemoved(sessionId));
      return null;
    }
    return files.getUri(download.localPath);
  };
}

function readLocalCaptions(sessionId: string): AppThunk<Promise<Caption[]>> {
  return async (_dispatch, getState, {files}) => {
    const download = selectDownload(getState(), sessionId);
    if (download?.state !== 'done') {
      return [];
    }
    try {
      const json = await files.readText(
        getDownloadFileNames(download).captions,
      );
      return z.array(captionSchema).parse(JSON.parse(json));
    } catch (error) {
      logFailure('Reading downloaded captions', error);
      return [];
    }
  };
}

/** Prefers the downloaded captions to the server's. */
export function loadCaptions(
  session: ListedSession,
): AppThunk<Promise<Caption[]>> {
  return async (dispatch, getState, {api}) => {
    if (!session.hasCaptions) {
      return [];
    }
    const localCaptions = await dispatch(readLocalCaptions(session.id));
    return localCaptions.length > 0
      ? localCaptions
      : fetchCaptions(api, requireUid(getState()), session.id);
  };
}

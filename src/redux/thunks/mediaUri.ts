import type {ListedSession} from '../../domain/session';
import {fetchMediaAddress} from '../../services/api/catalogueApi';
import {logFailure} from '../../services/logging';
import {getMediaUrlCache} from '../../services/playback/mediaUrlCache';
import {requireUid, selectUid} from '../selectors/account';
import {selectIsDownloaded} from '../selectors/downloads';
import {selectIsOnline} from '../selectors/runtime';
import type {AppThunk} from '../store';
import {findLocalMediaUri} from './localMedia';
import {refreshResource} from './refresh';

/** Bounds the requests that scrolling a long list causes. */
const MAX_PREFETCH_COUNT = 24;

function getCacheKey(uid: string, {id, mediaVersion}: ListedSession): string {
  return `${uid}:${id}:${mediaVersion}`;
}

/** If the media has been replaced since `session` was listed, refreshes the catalogue and rejects. */
export function fetchMediaUrl(
  session: ListedSession,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, {api}) => {
    const {url, mediaVersion} = await fetchMediaAddress(
      api,
      requireUid(getState()),
      session.id,
    );
    if (mediaVersion !== session.mediaVersion) {
      await dispatch(refreshResource('catalogue'));
      throw new Error(
        `mediaVersion is ${mediaVersion}; expected ${session.mediaVersion}`,
      );
    }
    return url;
  };
}

/** Saves the Player a round trip, and the function's cold start. No media is transferred. */
export function prefetchMediaUrl(session: ListedSession): AppThunk {
  return async (dispatch, getState, {api}) => {
    const state = getState();
    const uid = selectUid(state);
    const isStreamed =
      session.mediaType !== 'animated' &&
      selectIsOnline(state) &&
      !selectIsDownloaded(state, session.id);
    if (uid === null || !isStreamed) {
      return;
    }
    const cache = getMediaUrlCache(api);
    const key = getCacheKey(uid, session);
    if (cache.has(key) || cache.size >= MAX_PREFETCH_COUNT) {
      return;
    }
    const requestedAtMs = Date.now();
    cache.set(key, {url: null, requestedAtMs});
    try {
      const url = await dispatch(fetchMediaUrl(session));
      cache.set(key, {url, requestedAtMs});
    } catch (error) {
      cache.delete(key);
      logFailure('Prefetching a media URL', error);
    }
  };
}

/**
 * Resolves to the downloaded file, else to a URL, or to null when offline without a download.
 * After a failure the URL is a fresh one, and a download that is `failedUri` is streamed instead.
 */
export function resolveMediaUri(
  session: ListedSession,
  failedUri: string | null,
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, {api}) => {
    const localUri = await dispatch(findLocalMediaUri(session.id));
    const isLocalUsable = localUri !== null && localUri !== failedUri;
    if (isLocalUsable || !selectIsOnline(getState())) {
      return localUri;
    }
    const uid = requireUid(getState());
    const prefetched = getMediaUrlCache(api).get(getCacheKey(uid, session));
    if (prefetched?.url && failedUri === null) {
      return prefetched.url;
    }
    return dispatch(fetchMediaUrl(session));
  };
}

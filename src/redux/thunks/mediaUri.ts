import type {ListedSession} from '../../domain/session';
import {fetchMediaAddress} from '../../services/api/catalogueApi';
import {requireUid} from '../selectors/account';
import {selectIsOnline} from '../selectors/runtime';
import type {AppThunk} from '../store';
import {findLocalMediaUri} from './localMedia';

/**
 * Resolves to the downloaded file, else to a URL, or to null when offline without a download.
 * A download that is `failedUri` is streamed instead when that is possible.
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
    const {url} = await fetchMediaAddress(
      api,
      requireUid(getState()),
      session.id,
    );
    return url;
  };
}

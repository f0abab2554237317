import {
  createResumePosition,
  isResumable,
  type ResumePosition,
} from '../../domain/playback/resumePosition';
import type {PlaybackState} from '../../domain/playback/state';
import {
  listResumeSessionIds,
  readResumePosition,
  writeResumePosition,
} from '../../services/playback/resumeStorage';
import {selectUid} from '../selectors/account';
import {selectSession} from '../selectors/catalogue';
import type {AppThunk} from '../store';

/** Writes nothing once `uid` has signed out, since their keys have been removed. */
export function saveResumePosition(
  uid: string,
  playback: PlaybackState,
): AppThunk {
  return async (_dispatch, getState, {storage}) => {
    if (selectUid(getState()) === uid) {
      await writeResumePosition(
        storage,
        playback.session.id,
        createResumePosition(playback, uid),
      );
    }
  };
}

/** Resolves to null unless the signed-in user can resume the session now. */
export function findResumePosition(
  sessionId: string,
): AppThunk<Promise<ResumePosition | null>> {
  return async (_dispatch, getState, {storage}) => {
    const stored = await readResumePosition(storage, sessionId);
    const session = selectSession(getState(), sessionId);
    const isValid =
      stored?.uid === selectUid(getState()) &&
      session !== undefined &&
      isResumable(stored, session, Date.now());
    return isValid ? stored : null;
  };
}

export function findLatestResumePosition(): AppThunk<
  Promise<ResumePosition | null>
> {
  return async (dispatch, _getState, {storage}) => {
    const sessionIds = await listResumeSessionIds(storage);
    const positions = await Promise.all(
      sessionIds.map(sessionId => dispatch(findResumePosition(sessionId))),
    );
    const [latest] = positions
      .filter(position => position !== null)
      .sort((first, second) => second.lastPlayedAtMs - first.lastPlayedAtMs);
    return latest ?? null;
  };
}

import {useEffect, useState} from 'react';
import {isLoaded} from '../../domain/playback/selectors';
import type {Caption} from '../../domain/session';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectAreCaptionsOn} from '../../redux/selectors/player';
import {selectIsOnline} from '../../redux/selectors/runtime';
import {loadCaptions} from '../../redux/thunks/localMedia';
import {logFailure} from '../../services/logging';
import {usePlayback, usePlayerSession} from './usePlayback';

/** Null while captions are off, absent or loading. */
export type CaptionTrack = Caption[] | 'failed' | null;

/** After a failure, it tries again on reconnection and when captions are switched back on. */
export function useCaptions(): CaptionTrack {
  const dispatch = useAppDispatch();
  const session = usePlayerSession();
  const isEnabled = useAppSelector(selectAreCaptionsOn) && session.hasCaptions;
  const isOnline = useAppSelector(selectIsOnline);
  // Waits for the media, so as not to compete with it on a slow connection.
  const isMediaLoaded = usePlayback(isLoaded);
  const [track, setTrack] = useState<CaptionTrack>(null);
  const shouldLoad = isEnabled && isMediaLoaded && !Array.isArray(track);

  useEffect(() => {
    if (shouldLoad) {
      dispatch(loadCaptions(session)).then(setTrack, error => {
        logFailure('Loading captions', error);
        setTrack(current => current ?? 'failed');
      });
    }
  }, [dispatch, session, shouldLoad, isOnline]);

  return isEnabled ? track : null;
}

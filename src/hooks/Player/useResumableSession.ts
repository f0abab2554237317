import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {convertToElapsed, createPlan} from '../../domain/playback/plan';
import {
  getRewoundPosition,
  isResumable,
  type ResumePosition,
} from '../../domain/playback/resumePosition';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSession} from '../../redux/selectors/catalogue';
import {selectPlaybackOptions} from '../../redux/selectors/player';
import {findLatestResumePosition} from '../../redux/thunks/resumePositions';
import {runInBackground} from '../../services/logging';
import {useClockValue} from '../General/useClock';

/** The unfinished session that was played last, or null. Storage is read when the screen gains focus. */
export function useResumableSession() {
  const dispatch = useAppDispatch();
  const [position, setPosition] = useState<ResumePosition | null>(null);
  useFocusEffect(
    useCallback(() => {
      runInBackground(
        'Listing resume positions',
        dispatch(findLatestResumePosition()).then(setPosition),
      );
    }, [dispatch]),
  );

  const session = useAppSelector(
    state => position && selectSession(state, position.sessionId),
  );
  const isValid = useClockValue('minute', nowMs =>
    Boolean(position && session && isResumable(position, session, nowMs)),
  );
  const remainingSec = useAppSelector(state => {
    if (!position || !session) {
      return 0;
    }
    const plan = createPlan(session, selectPlaybackOptions(state, session));
    return (
      plan.lengthSec - convertToElapsed(plan, getRewoundPosition(position))
    );
  });

  return session && isValid && remainingSec > 0
    ? {session, remainingSec}
    : null;
}
